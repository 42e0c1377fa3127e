import { useTranslation } from 'react-i18next';

import { Badge } from './Badge';

export function PendingSyncBadge() {
  const { t } = useTranslation();
  return <Badge label={t('states.pendingSync')} tone="warning" icon="cloud-upload-outline" />;
}
