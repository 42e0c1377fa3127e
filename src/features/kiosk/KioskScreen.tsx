import { useTranslation } from 'react-i18next';

import type { KioskMember, VenueRead } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { useBackButton } from '@/components/useBackButton';
import { useRestoredCacheScope } from '@/offline/cachePersistence';
import { type KioskIdentity, useSessionStore } from '@/store/session';

import { ExitSheet } from './ExitSheet';
import { KioskFrame } from './KioskFrame';
import { setKioskStep, showMemberList, useKioskStep } from './kioskStep';
import { ManagerOverride } from './ManagerOverride';
import { MemberActions } from './MemberActions';
import { MemberList } from './MemberList';
import { PinEntry } from './PinEntry';
import { PunchConfirmation } from './PunchConfirmation';
import { useKioskMembers } from './useKioskMembers';

interface CurrentStepProps {
  venue: VenueRead;
  members: KioskMember[];
  onRefresh: () => unknown;
}

function CurrentStep({ venue, members, onRefresh }: CurrentStepProps) {
  const step = useKioskStep();
  const member = members.find(({ id }) => 'memberId' in step && id === step.memberId);
  const managers = members.filter(({ isManager, hasPin }) => isManager && hasPin);
  if (!member || !('memberId' in step)) {
    return <MemberList members={members} onRefresh={onRefresh} />;
  }

  switch (step.name) {
    case 'pinEntry':
      return <PinEntry member={member} />;
    case 'actions':
      return <MemberActions member={member} pin={step.pin} timezone={venue.timezone} />;
    case 'confirmation':
      return (
        <PunchConfirmation
          member={member}
          result={step.result}
          timezone={venue.timezone}
          canOverride={managers.length > 0}
        />
      );
    case 'override': {
      const result = { type: step.result.type, at: step.result.at, status: 'overridden' } as const;
      return (
        <ManagerOverride
          member={member}
          managers={managers}
          punchId={step.punchId}
          onApproved={() => setKioskStep({ name: 'confirmation', memberId: member.id, result })}
        />
      );
    }
  }
}

function KioskView({ kiosk }: { kiosk: KioskIdentity }) {
  const { t } = useTranslation('kiosk');
  const query = useKioskMembers(kiosk.id);
  const stepName = useKioskStep(({ name }) => name);
  useBackButton(showMemberList);
  const exitButton = (
    <IconButton
      icon="lock-closed-outline"
      variant="onBrand"
      label={t('exit.title')}
      onPress={() => setKioskStep({ name: 'exit' })}
    />
  );

  return (
    <KioskFrame venue={kiosk.venue} action={stepName === 'memberList' && exitButton}>
      <QueryView query={query}>
        {(members) => (
          <CurrentStep venue={kiosk.venue} members={members} onRefresh={query.refetch} />
        )}
      </QueryView>
      {stepName === 'exit' && <ExitSheet onClose={showMemberList} />}
    </KioskFrame>
  );
}

export function KioskScreen() {
  const kiosk = useSessionStore((state) => state.kiosk);
  const cacheScope = useRestoredCacheScope();
  return kiosk && cacheScope ? <KioskView kiosk={kiosk} /> : null;
}
