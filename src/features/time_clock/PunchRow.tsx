import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { PendingSyncBadge } from '@/components/PendingSyncBadge';
import { joinDetails } from '@/lib/joinDetails';
import { useVenueFormat } from '@/store/useVenueFormat';

import { PUNCH_STYLES } from './punchStyles';
import type { ClockPunch } from './useClock';

function SyncBadge({ punch }: { punch: ClockPunch }) {
  const { t } = useTranslation('time_clock');
  if (punch.isPendingSync) {
    return <PendingSyncBadge />;
  }
  if (punch.reviewStatus === 'pending') {
    return <Badge label={t('marks.pendingReview')} tone="primary" icon="hourglass-outline" />;
  }
  return <Badge label={t('marks.synced')} icon="checkmark" />;
}

export function PunchRow({ punch }: { punch: ClockPunch }) {
  const { t } = useTranslation('time_clock');
  const { today, toLocalDate, formatTime, formatDateTime } = useVenueFormat();
  const { type, effectiveAt } = punch;
  const details = [
    toLocalDate(effectiveAt) === today ? formatTime(effectiveAt) : formatDateTime(effectiveAt),
    punch.isUnscheduled && t('marks.unscheduled'),
    punch.source === 'edit' && t('marks.edited'),
  ];
  return (
    <ListRow
      title={t(`punches.${type}`)}
      subtitle={joinDetails(...details)}
      icon={PUNCH_STYLES[type].icon}
      iconTone={PUNCH_STYLES[type].tone}
      trailing={<SyncBadge punch={punch} />}
    />
  );
}
