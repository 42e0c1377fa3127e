import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { NotificationKind } from '@/api/generated';
import { listNotificationPreferencesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { QueryView } from '@/components/QueryView';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { isRoleAtLeast } from '@/store/activeVenue';
import { useSessionStore } from '@/store/session';

import { MANAGER_KINDS } from './notificationKinds';
import { NotificationsOffBanner } from './NotificationsOffBanner';
import { PreferenceRow } from './PreferenceRow';

export function NotificationSettingsScreen() {
  const { t } = useTranslation('notifications');
  const query = useQuery(listNotificationPreferencesOptions());
  // A preference applies to every venue of the user, whichever is active.
  const managesAnyVenue = useSessionStore(({ memberships }) =>
    memberships.some(({ member }) => isRoleAtLeast(member.role, 'manager')),
  );
  const canReceive = (kind: NotificationKind) => managesAnyVenue || !MANAGER_KINDS.includes(kind);

  return (
    <Screen
      title={t('settings.title')}
      banner={<NotificationsOffBanner />}
      onRefresh={query.refetch}
    >
      <Text variant="caption">{t('settings.explanation')}</Text>
      <QueryView query={query}>
        {(preferences) => (
          <RowGroup>
            {preferences
              .filter(({ kind }) => canReceive(kind))
              .map((preference) => (
                <PreferenceRow key={preference.kind} {...preference} />
              ))}
          </RowGroup>
        )}
      </QueryView>
    </Screen>
  );
}
