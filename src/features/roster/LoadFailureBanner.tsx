import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';

interface LoadFailureBannerProps {
  query: Pick<UseQueryResult, 'isLoadingError' | 'refetch'>;
  message: string;
}

/** Shows `message` with a Retry button when `query` has failed and has no cached data. */
export function LoadFailureBanner({ query, message }: LoadFailureBannerProps) {
  const { t } = useTranslation();
  if (!query.isLoadingError) return null;
  const action = { label: t('actions.retry'), onPress: () => query.refetch() };
  return <Banner isInline message={message} action={action} />;
}
