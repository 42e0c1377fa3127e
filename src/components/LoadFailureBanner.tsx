import { useTranslation } from 'react-i18next';

import type { QueryState } from '@/api/queryState';

import { Banner } from './Banner';

interface LoadFailureBannerProps {
  query: QueryState;
  message: string;
  /** Defaults to true. */
  isInline?: boolean;
}

/** Shows `message` with a Retry button when `query` has failed and has no cached data. */
export function LoadFailureBanner({ query, message, isInline = true }: LoadFailureBannerProps) {
  const { t } = useTranslation();
  if (query.data !== undefined || !query.error) return null;
  const action = { label: t('actions.retry'), onPress: () => query.refetch() };
  return <Banner isInline={isInline} message={message} action={action} />;
}
