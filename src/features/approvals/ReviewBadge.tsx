import { useTranslation } from 'react-i18next';

import type { ReviewStatus } from '@/api/generated';
import { Badge } from '@/components/Badge';
import type { StatusTone } from '@/theme/tones';

const TONES: Record<ReviewStatus, StatusTone> = {
  pending: 'warning',
  approved: 'success',
  declined: 'danger',
  withdrawn: 'neutral',
};

export function ReviewBadge({ status }: { status: ReviewStatus }) {
  const { t } = useTranslation('approvals');
  return <Badge label={t(`statuses.${status}`)} tone={TONES[status]} />;
}
