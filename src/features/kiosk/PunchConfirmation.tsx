import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { KioskMember } from '@/api/generated';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { useAnnouncement } from '@/components/useAnnouncement';
import { formatTime } from '@/lib/dateFormat';

import { KioskPanel } from './KioskPanel';
import { type PunchResult, setKioskStep, showMemberList } from './kioskStep';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 15_000;
const BANNER_TONES = {
  queued: 'neutral',
  pendingReview: 'warning',
  overridden: 'success',
} as const;

interface PunchConfirmationProps {
  member: KioskMember;
  result: PunchResult;
  timezone: string;
  canOverride: boolean;
}

/** Returns to the name list by itself, later when there is something to read or decide. */
export function PunchConfirmation({
  member,
  result,
  timezone,
  canOverride,
}: PunchConfirmationProps) {
  const { t } = useTranslation(['kiosk', 'common', 'time_clock']);
  const { type, at, status, earlyPunchId } = result;
  const isPendingReview = status === 'pendingReview';
  const title = t('time_clock:outcomes.saved', {
    punch: t(`time_clock:punches.${type}`),
    time: formatTime(at, timezone),
  });
  const notice = status === 'saved' ? '' : t(`confirmation.${earlyPunchId ? 'early' : status}`);
  useAnnouncement(notice ? `${title}. ${notice}` : title);

  useEffect(() => {
    const timer = setTimeout(
      showMemberList,
      isPendingReview ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [isPendingReview]);

  return (
    <KioskPanel
      figure={
        <IconTile
          icon={isPendingReview ? 'hourglass-outline' : 'checkmark'}
          tone={isPendingReview ? 'warning' : 'success'}
          size={88}
          isRound
        />
      }
      title={title}
      message={member.displayName}
    >
      {status !== 'saved' && <Banner isInline tone={BANNER_TONES[status]} message={notice} />}
      {earlyPunchId && canOverride && (
        <Button
          label={t('override.start')}
          icon="key-outline"
          onPress={() =>
            setKioskStep({ name: 'override', memberId: member.id, result, punchId: earlyPunchId })
          }
        />
      )}
      <Button label={t('common:actions.done')} variant="secondary" onPress={showMemberList} />
    </KioskPanel>
  );
}
