import { useTranslation } from 'react-i18next';

import type { ShiftCover, ShiftRead } from '@/api/generated';
import { Badge } from '@/components/Badge';

import { getCoverStatus } from '../useShiftCover';

/** Names whatever is unsettled about `shift`; an ordinary published shift has no badge. */
export function ShiftBadge({ shift, cover }: { shift: ShiftRead; cover: ShiftCover | undefined }) {
  const { t } = useTranslation('roster');
  if (shift.status === 'draft') return <Badge icon="create-outline" label={t('status.draft')} />;
  const status = getCoverStatus(cover);
  const tone = status === 'awaitingApproval' ? 'warning' : 'primary';
  return status && <Badge tone={tone} label={t(`status.${status}`)} />;
}
