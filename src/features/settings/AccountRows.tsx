import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserRead } from '@/api/generated';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { ChangePasswordSheet } from '@/features/auth/ChangePasswordSheet';
import { MemberAvatar } from '@/features/team/MemberAvatar';
import { PinRow } from '@/features/team/PinRow';
import { useActiveVenue } from '@/store/activeVenue';

import { ProfileSheet } from './ProfileSheet';

export function AccountRows({ user }: { user: UserRead }) {
  const { t } = useTranslation('settings');
  const { member } = useActiveVenue();
  const [openSheet, setOpenSheet] = useState<'profile' | 'password' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<MemberAvatar memberId={member.id} name={member.displayName} />}
          title={member.displayName}
          subtitle={user.email}
          onPress={() => setOpenSheet('profile')}
        />
        <ListRow
          icon="lock-closed-outline"
          title={t('rows.password')}
          subtitle={t('rows.passwordDescription')}
          onPress={() => setOpenSheet('password')}
        />
        <PinRow member={member} />
        <ListRow
          icon="notifications-outline"
          title={t('rows.notifications')}
          subtitle={t('rows.notificationsDescription')}
          onPress={() => router.navigate('/settings/notifications')}
        />
      </RowGroup>
      {openSheet === 'profile' && (
        <ProfileSheet displayName={member.displayName} onClose={closeSheet} />
      )}
      {openSheet === 'password' && <ChangePasswordSheet email={user.email} onClose={closeSheet} />}
    </>
  );
}
