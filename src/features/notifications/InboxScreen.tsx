import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  listNotificationsInfiniteOptions,
  markAllNotificationsReadMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGINATION, listPageItems } from '@/api/pagination';
import { invalidateTopics } from '@/api/topics';
import { useApiMutation } from '@/api/useApiMutation';
import { CardList } from '@/components/CardList';
import { EmptyView } from '@/components/EmptyView';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { buildDaySections } from '@/lib/daySections';
import { useVenueFormat } from '@/store/useVenueFormat';

import { NotificationRow } from './NotificationRow';
import { NotificationsOffBanner } from './NotificationsOffBanner';
import { useUnreadCount } from './useUnreadCount';

export function InboxScreen() {
  const { t } = useTranslation('notifications');
  const { today, toLocalDate } = useVenueFormat();
  const unreadCount = useUnreadCount();
  const query = useInfiniteQuery({
    ...listNotificationsInfiniteOptions(),
    ...CURSOR_PAGINATION,
    select: listPageItems,
  });
  const markAllRead = useApiMutation({
    ...markAllNotificationsReadMutation(),
    topics: ['notifications'],
  });

  return (
    <Screen
      title={t('inbox.title')}
      subtitle={unreadCount > 0 && t('inbox.unreadCount', { count: unreadCount })}
      isScrollable={false}
      banner={<NotificationsOffBanner />}
      actions={
        <>
          {unreadCount > 0 && (
            <IconButton
              icon="checkmark-done-outline"
              label={t('inbox.markAllRead')}
              isDisabled={markAllRead.isPending}
              onPress={() => markAllRead.mutate({})}
            />
          )}
          <IconButton
            icon="options-outline"
            label={t('inbox.settings')}
            onPress={() => router.navigate('/settings/notifications')}
          />
        </>
      }
    >
      <QueryView query={query}>
        {(notifications) => (
          <CardList
            sections={buildDaySections(
              notifications,
              ({ createdAt }) => toLocalDate(createdAt),
              today,
            )}
            getKey={({ id }) => id}
            renderItem={(notification) => <NotificationRow notification={notification} />}
            onRefresh={() => invalidateTopics(['notifications'])}
            pagedQuery={query}
            empty={
              <EmptyView
                icon="notifications-outline"
                title={t('inbox.emptyTitle')}
                message={t('inbox.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
