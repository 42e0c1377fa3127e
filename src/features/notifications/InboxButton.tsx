import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';

import { useUnreadCount } from './useUnreadCount';

export function InboxButton() {
  const { t } = useTranslation('notifications');
  const count = useUnreadCount();
  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? t('inbox.buttonWithUnread', { count }) : t('inbox.title')}
      badgeCount={count}
      onPress={() => router.navigate('/inbox')}
    />
  );
}
