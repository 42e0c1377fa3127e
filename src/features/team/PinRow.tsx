import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeamMemberRead } from '@/api/generated';
import { ListRow } from '@/components/ListRow';

import { PinSheet } from './PinSheet';

/** Shows whether `member` has a kiosk PIN, and sets, resets or removes it. */
export function PinRow({ member }: { member: TeamMemberRead }) {
  const { t } = useTranslation('team');
  const [isEditing, setIsEditing] = useState(false);
  const unlockedStatus = member.hasPin ? 'pin.isSet' : 'pin.isMissing';

  return (
    <>
      <ListRow
        icon="keypad-outline"
        iconTone={member.isPinLocked ? 'danger' : 'primary'}
        title={t('fields.pin')}
        subtitle={t(member.isPinLocked ? 'pin.isLocked' : unlockedStatus)}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <PinSheet member={member} onClose={() => setIsEditing(false)} />}
    </>
  );
}
