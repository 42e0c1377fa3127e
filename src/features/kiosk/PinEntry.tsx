import { useTranslation } from 'react-i18next';

import { toApiError } from '@/api/ApiError';
import { type KioskMember, type MemberRead, verifyKioskPin } from '@/api/generated';
import { unlockKiosk } from '@/store/session';

import { KioskPanel } from './KioskPanel';
import { setKioskStep, showMemberList, useKioskStep } from './kioskStep';
import { PanelAvatar } from './PanelAvatar';
import { PinForm } from './PinForm';

// Short, because other members are waiting. After it, the server counts as unreachable.
const VERIFICATION_TIMEOUT_MS = 4000;

/** Resolves to null when the server gives no answer; it then verifies the PIN at sync. */
async function requestPinVerification(headers: Record<string, string>): Promise<MemberRead | null> {
  try {
    return (await verifyKioskPin({ headers, timeout: VERIFICATION_TIMEOUT_MS })).data;
  } catch (error) {
    if (toApiError(error).isRefusal) throw error;
    return null;
  }
}

export function PinEntry({ member }: { member: KioskMember }) {
  const { t } = useTranslation('kiosk');
  const step = useKioskStep();

  async function submitPin(pin: string, headers: Record<string, string>) {
    const verifiedMember = await requestPinVerification(headers);
    // A cancellation or the idle timeout can change `step` while the request is pending.
    if (useKioskStep.getState() !== step) return;
    if (verifiedMember) unlockKiosk(verifiedMember, pin);
    setKioskStep({ name: 'actions', memberId: member.id, pin });
  }

  return (
    <KioskPanel
      figure={<PanelAvatar member={member} />}
      title={member.displayName}
      message={t(member.hasPin ? 'pin.prompt' : 'pin.notSet')}
      link={{ label: t(member.hasPin ? 'pin.notYou' : 'backToNames'), onPress: showMemberList }}
    >
      {member.hasPin && <PinForm memberId={member.id} onSubmit={submitPin} />}
    </KioskPanel>
  );
}
