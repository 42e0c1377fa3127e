import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type KioskMember, overrideEarlyClockIn } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';

import { KioskPanel } from './KioskPanel';
import { showMemberList, useKioskStep } from './kioskStep';
import { PanelAvatar } from './PanelAvatar';
import { PinForm } from './PinForm';

interface ManagerOverrideProps {
  member: KioskMember;
  managers: KioskMember[];
  punchId: string;
  onApproved: () => void;
}

/** A manager picks their name and enters their PIN to approve `member`'s early clock-in. */
export function ManagerOverride({ member, managers, punchId, onApproved }: ManagerOverrideProps) {
  const { t } = useTranslation('kiosk');
  const [manager, setManager] = useState(managers.length === 1 ? managers[0] : undefined);
  const step = useKioskStep();
  const skipLink = { label: t('override.skip'), onPress: showMemberList };
  const changeManagerLink = { label: t('pin.notYou'), onPress: () => setManager(undefined) };

  async function submitPin(_pin: string, headers: Record<string, string>) {
    await overrideEarlyClockIn({ headers, body: { punchId } });
    // The next member may already be at the kiosk.
    if (useKioskStep.getState() === step) onApproved();
  }

  if (manager) {
    return (
      <KioskPanel
        figure={<PanelAvatar member={manager} />}
        title={manager.displayName}
        message={t('override.prompt', { name: member.displayName })}
        link={managers.length > 1 ? changeManagerLink : skipLink}
      >
        <PinForm memberId={manager.id} onSubmit={submitPin} />
      </KioskPanel>
    );
  }
  return (
    <KioskPanel title={t('override.chooseManager')} link={skipLink}>
      <RowGroup>
        {managers.map((candidate) => (
          <ListRow
            key={candidate.id}
            title={candidate.displayName}
            leading={<Avatar name={candidate.displayName} color={candidate.departmentColor} />}
            onPress={() => setManager(candidate)}
          />
        ))}
      </RowGroup>
    </KioskPanel>
  );
}
