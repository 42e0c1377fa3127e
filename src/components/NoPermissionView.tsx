import { useTranslation } from 'react-i18next';

import { EmptyView } from './EmptyView';

export function NoPermissionView({ message }: { message?: string }) {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon="lock-closed-outline"
      tone="neutral"
      title={t('states.noPermissionTitle')}
      message={message ?? t('states.noPermissionMessage')}
    />
  );
}
