import { useTranslation } from 'react-i18next';

import { EmptyView } from './EmptyView';

export function NoPermissionView() {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon="lock-closed-outline"
      tone="neutral"
      title={t('states.noPermissionTitle')}
      message={t('states.noPermissionMessage')}
    />
  );
}
