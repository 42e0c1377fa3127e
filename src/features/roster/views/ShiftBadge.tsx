import { useTranslation } from 'react-i18next';

import type { ShiftCover, ShiftRead } from '@/api/generated';
import { Badge } from '@/components/Badge';

/** Names whatever is unsettled about `shift`; an ordinary published shift has no badge. */
export function ShiftBadge({ shift, cover }: { shift: ShiftRead; cover: ShiftCover | undefined }) {
  const { t } = useTranslation('roster');
  if (shift.status === 'draft') return <Badge icon="create-outline" label={t('status.draft')} />;
  if (cover?.claimantId) return <Badge tone="warning" label={t('status.awaitingApproval')} />;
  if (cover?.swapShift) return <Badge tone="primary" label={t('status.swapProposed')} />;
  if (cover && shift.memberId) return <Badge tone="primary" label={t('status.offered')} />;
  return null;
}
