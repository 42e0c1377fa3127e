import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { TimesheetFlag, TimesheetWeek } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { MemberAvatar } from '@/features/team/MemberAvatar';
import { formatMinutes } from '@/lib/dateFormat';
import { joinDetails } from '@/lib/joinDetails';
import { formatHours, formatPlannedHours } from '@/lib/numbers';
import { useVenueFormat } from '@/store/useVenueFormat';

import { FlagBadge } from './FlagBadge';

/** The flags that still need a manager's action in an approved week. */
const FLAGS_AFTER_APPROVAL: TimesheetFlag[] = ['pending_request', 'rate_missing'];

export function TimesheetRow({ timesheet }: { timesheet: TimesheetWeek }) {
  const { t } = useTranslation('timesheets');
  const { formatCurrency } = useVenueFormat();
  const { displayName, workSessionCount, missedShiftCount, breakMinutes, overtimeHours, cost } =
    timesheet;
  const isApproved = timesheet.status === 'approved';
  const flags = timesheet.flags.filter((flag) =>
    isApproved ? FLAGS_AFTER_APPROVAL.includes(flag) : flag !== 'on_shift',
  );
  const details = [
    t('shiftCount', { count: workSessionCount }),
    breakMinutes > 0 && t('break', { duration: formatMinutes(breakMinutes) }),
  ];
  const badges = flags.map((flag) => <FlagBadge key={flag} flag={flag} />);
  if (missedShiftCount > 0 && !isApproved) {
    const label = t('missedShiftCount', { count: missedShiftCount });
    badges.unshift(<Badge key="missed" label={label} tone="warning" />);
  }
  if (overtimeHours > 0) {
    const label = t('overtime', { hours: formatHours(overtimeHours) });
    badges.push(<Badge key="overtime" label={label} tone="primary" />);
  }
  if (isApproved) {
    badges.unshift(<Badge key="locked" label={t('locked')} tone="success" icon="lock-closed" />);
  }

  return (
    <ListRow
      leading={<MemberAvatar memberId={timesheet.memberId} name={displayName} />}
      title={displayName}
      subtitle={
        workSessionCount > 0
          ? joinDetails(...details)
          : t('rostered', { time: formatPlannedHours(timesheet.rosteredHours) })
      }
      value={formatHours(timesheet.hours)}
      valueCaption={cost === null ? undefined : formatCurrency(cost)}
      onPress={() =>
        router.navigate(`/timesheets/${timesheet.memberId}?date=${timesheet.weekStart}`)
      }
    >
      {badges.length > 0 && badges}
    </ListRow>
  );
}
