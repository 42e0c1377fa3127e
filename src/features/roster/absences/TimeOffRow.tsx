import { useTranslation } from 'react-i18next';

import type { TimeOffRead } from '@/api/generated';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { ReviewBadge } from '@/features/approvals/ReviewBadge';
import { MemberAvatar } from '@/features/team/MemberAvatar';
import { formatDateRange } from '@/lib/dateFormat';
import { getDaysBetween } from '@/lib/dates';
import { joinDetails } from '@/lib/joinDetails';
import { useActiveVenue } from '@/store/activeVenue';

import { useRosterLookups } from '../useRosterLookups';

interface TimeOffRowProps {
  period: TimeOffRead;
  /** Absent unless the user can decide the period's request. */
  onReview: (() => void) | undefined;
  onCancel: () => void;
}

export function TimeOffRow({ period, onReview, onCancel }: TimeOffRowProps) {
  const { t } = useTranslation('roster');
  const { member } = useActiveVenue();
  const { getMemberName } = useRosterLookups();
  const { memberId, reviewStatus, decisionNote } = period;
  const isOwn = memberId === member.id;
  const dates = formatDateRange(period);
  const dayCount = getDaysBetween(period.startDate, period.endDate) + 1;
  const notes = [period.note, decisionNote && t('timeOff.decisionNote', { note: decisionNote })]
    .filter(Boolean)
    .join('\n');

  function renderAction() {
    if (reviewStatus === 'declined') return null;
    if (onReview) {
      return <Button size="small" variant="soft" label={t('timeOff.review')} onPress={onReview} />;
    }
    return (
      <IconButton
        icon="trash-outline"
        variant="plain"
        label={t('timeOff.cancel.label', { dates })}
        onPress={onCancel}
      />
    );
  }

  return (
    <ListRow
      icon="sunny-outline"
      leading={
        isOwn ? undefined : <MemberAvatar memberId={memberId} name={getMemberName(memberId)} />
      }
      title={isOwn ? dates : getMemberName(memberId)}
      subtitle={joinDetails(!isOwn && dates, t('timeOff.dayCount', { count: dayCount }))}
      actions={renderAction()}
    >
      {notes ? (
        <Text variant="caption" className="w-full">
          {notes}
        </Text>
      ) : null}
      <ReviewBadge status={reviewStatus} />
    </ListRow>
  );
}
