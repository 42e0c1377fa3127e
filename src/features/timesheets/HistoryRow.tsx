import { daysInWeek } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import type { PunchHistoryEntry } from '@/api/generated';
import { DateTile } from '@/components/DateTile';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { ReviewBadge } from '@/features/approvals/ReviewBadge';
import { formatDate } from '@/lib/dateFormat';
import { getDaysBetween } from '@/lib/dates';
import { useVenueFormat } from '@/store/useVenueFormat';

interface HistoryRowProps {
  /** An edit, or a punch that a manager reviewed. */
  punch: PunchHistoryEntry;
}

function getChangeKind(punch: PunchHistoryEntry) {
  if (punch.isVoid) return 'removed';
  if (punch.replacedPunchId) return 'changed';
  return punch.source === 'edit' ? 'added' : 'reviewed';
}

export function HistoryRow({ punch }: HistoryRowProps) {
  const { t } = useTranslation('timesheets');
  const { formatTime, formatDateTime, toLocalDate } = useVenueFormat();
  const originalAt = punch.replacedEffectiveAt;
  const movedDayCount = originalAt
    ? Math.abs(getDaysBetween(toLocalDate(originalAt), toLocalDate(punch.effectiveAt)))
    : 0;

  function formatPunchTime(effectiveAt: string): string {
    const time = formatTime(effectiveAt);
    if (movedDayCount === 0) return time;
    const dateStyle = movedDayCount < daysInWeek ? 'weekdayShort' : 'medium';
    return `${formatDate(toLocalDate(effectiveAt), dateStyle)}\u00a0${time}`;
  }

  const title = t(`history.${getChangeKind(punch)}`, {
    type: t(`history.types.${punch.type}`),
    time: formatPunchTime(punch.effectiveAt),
    oldTime: originalAt && formatPunchTime(originalAt),
  });
  // Only an edit that was requested has a review status, and its editor is the requester.
  const bylineKey = punch.reviewStatus ? 'history.requestByline' : 'history.byline';
  return (
    <ListRow leading={<DateTile date={punch.workDate} />} title={title} subtitle={punch.editReason}>
      {punch.reviewStatus && <ReviewBadge status={punch.reviewStatus} />}
      {punch.editedByName !== null && (
        <Text variant="caption">
          {t(bylineKey, { name: punch.editedByName, time: formatDateTime(punch.at) })}
        </Text>
      )}
    </ListRow>
  );
}
