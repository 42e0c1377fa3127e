import { useTranslation } from 'react-i18next';

import { EmptyView } from './EmptyView';

export function NoMatchesView({ message }: { message?: string }) {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon="search-outline"
      tone="neutral"
      title={t('states.noMatches')}
      message={message}
    />
  );
}
