import { useTranslation } from 'react-i18next';

import type { PunchHistoryEntry } from '@/api/generated';
import { DateTile } from '@/components/DateTile';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { ReviewBadge } from '@/features/approvals/ReviewBadge';
import { formatDate } from '@/lib/dateFormat';
import { useVenueFormat } from '@/store/useVenueFormat';

interface HistoryRowProps {
  /** An edit, or a punch that a manager reviewed. */
  punch: PunchHistoryEntry;
  /** The punch that it replaces. */
  original: PunchHistoryEntry | undefined;
}

function getChangeKind({ punch, original }: HistoryRowProps) {
  if (punch.isVoid) return 'removed';
  if (original) return 'changed';
  return punch.source === 'edit' && !punch.replacedPunchId ? 'added' : 'reviewed';
}

export function HistoryRow({ punch, original }: HistoryRowProps) {
  const { t } = useTranslation('timesheets');
  const { formatTime, formatDateTime, toLocalDate } = useVenueFormat();
  const hasDateChanged =
    original && toLocalDate(original.effectiveAt) !== toLocalDate(punch.effectiveAt);

  function formatPunchTime({ effectiveAt }: PunchHistoryEntry): string {
    const time = formatTime(effectiveAt);
    if (!hasDateChanged) return time;
    return `${formatDate(toLocalDate(effectiveAt), 'weekdayShort')}\u00a0${time}`;
  }

  const title = t(`history.${getChangeKind({ punch, original })}`, {
    type: t(`history.types.${punch.type}`),
    time: formatPunchTime(punch),
    oldTime: original && formatPunchTime(original),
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
