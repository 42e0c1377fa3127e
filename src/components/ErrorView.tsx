import { useTranslation } from 'react-i18next';

import { EmptyView } from './EmptyView';

interface ErrorViewProps {
  message?: string;
  onRetry: () => void;
}

export function ErrorView({ message, onRetry }: ErrorViewProps) {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon="alert-circle-outline"
      tone="danger"
      title={t('states.errorTitle')}
      message={message ?? t('states.errorMessage')}
      action={{ label: t('actions.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
