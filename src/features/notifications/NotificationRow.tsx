import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { NotificationRead } from '@/api/generated';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/components/useIsLargeText';
import { preventLineBreaks } from '@/lib/lineBreaks';
import { useVenueFormat } from '@/store/useVenueFormat';

import { KIND_APPEARANCES } from './notificationKinds';
import { openNotification } from './openNotification';

export function NotificationRow({ notification }: { notification: NotificationRead }) {
  const { t } = useTranslation('notifications');
  const { formatTime } = useVenueFormat();
  const isStacked = useIsLargeText();
  const { id, kind, title, body, privateDetail, path, createdAt, readAt } = notification;
  const { icon, tone } = KIND_APPEARANCES[kind];
  const time = formatTime(createdAt);
  const subtitle = privateDetail ? `${privateDetail}\n${body}` : body;
  const isUnread = readAt === null;

  return (
    <ListRow
      icon={icon}
      iconTone={isUnread ? tone : 'neutral'}
      title={title}
      subtitle={preventLineBreaks(subtitle)}
      hasFullText
      accessibilityLabel={[isUnread && t('inbox.unread'), title, subtitle, time]
        .filter(Boolean)
        .join(', ')}
      onPress={() => openNotification(id, path)}
      trailing={
        <View
          className={
            isStacked ? 'flex-row items-center gap-2' : 'items-end gap-2 self-start pt-0.5'
          }
        >
          <Text variant="caption" isTabular>
            {time}
          </Text>
          {isUnread && <View className="h-2.5 w-2.5 rounded-full bg-primary" />}
        </View>
      }
    />
  );
}
