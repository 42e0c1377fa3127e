import { useTranslation } from 'react-i18next';

import { LoadFailureBanner } from '@/components/LoadFailureBanner';

import { useDecidableRequestsQuery } from './useDecidableRequests';

/** Offers Retry when a screen's Review buttons are missing because the requests failed to load. */
export function ReviewFailureBanner() {
  const { t } = useTranslation('approvals');
  const query = useDecidableRequestsQuery();
  return query.isEnabled && <LoadFailureBanner query={query} message={t('reviewNotLoaded')} />;
}
