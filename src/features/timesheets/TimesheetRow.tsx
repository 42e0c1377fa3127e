import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { TimesheetWeek } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { MemberAvatar } from '@/features/team/MemberAvatar';
import { formatMinutes } from '@/lib/dateFormat';
import { joinDetails } from '@/lib/joinDetails';
import { formatHours, formatPlannedHours } from '@/lib/numbers';
import { useVenueFormat } from '@/store/useVenueFormat';

import { FlagBadge } from './FlagBadge';

export function TimesheetRow({ timesheet }: { timesheet: TimesheetWeek }) {
  const { t } = useTranslation('timesheets');
  const { formatCurrency } = useVenueFormat();
  const { displayName, workSessions, breakMinutes, overtimeHours, cost } = timesheet;
  const flags = timesheet.flags.filter((flag) => flag !== 'on_shift');
  const details = [
    t('shiftCount', { count: workSessions.length }),
    breakMinutes > 0 && t('break', { duration: formatMinutes(breakMinutes) }),
    overtimeHours > 0 && t('overtime', { hours: formatHours(overtimeHours) }),
  ];
  const badges =
    timesheet.status === 'approved' ? (
      <Badge label={t('locked')} tone="success" icon="lock-closed" />
    ) : (
      flags.length > 0 && flags.map((flag) => <FlagBadge key={flag} flag={flag} />)
    );

  return (
    <ListRow
      leading={<MemberAvatar memberId={timesheet.memberId} name={displayName} />}
      title={displayName}
      subtitle={
        workSessions.length > 0
          ? joinDetails(...details)
          : t('rostered', { time: formatPlannedHours(timesheet.rosteredHours) })
      }
      value={formatHours(timesheet.hours)}
      valueCaption={cost === null ? undefined : formatCurrency(cost)}
      onPress={() => router.push(`/timesheets/${timesheet.memberId}?date=${timesheet.weekStart}`)}
    >
      {badges}
    </ListRow>
  );
}
