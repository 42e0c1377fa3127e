import { useTranslation } from 'react-i18next';

import type { WorkSessionRead } from '@/api/generated';
import { DateTile } from '@/components/DateTile';
import { ListRow } from '@/components/ListRow';
import { formatMinutes } from '@/lib/dateFormat';
import { formatHours } from '@/lib/numbers';
import { useVenueFormat } from '@/store/useVenueFormat';

import { FlagBadge } from './FlagBadge';

interface WorkSessionRowProps {
  session: WorkSessionRead;
  onPress: () => void;
}

export function WorkSessionRow({ session, onPress }: WorkSessionRowProps) {
  const { t } = useTranslation('timesheets');
  const { formatTime, formatTimeRange, formatCurrency } = useVenueFormat();
  const { clockInAt, clockOutAt, shiftStart, shiftEnd, breakMinutes, hours, cost, flags } = session;
  // The break affects pay, so it precedes the rostered time, which can wrap past the line limit.
  const details = [
    breakMinutes > 0 && t('break', { duration: formatMinutes(breakMinutes) }),
    shiftStart && shiftEnd && t('rostered', { time: formatTimeRange(shiftStart, shiftEnd) }),
  ];
  return (
    <ListRow
      leading={<DateTile date={session.workDate} />}
      title={
        clockOutAt
          ? formatTimeRange(clockInAt, clockOutAt)
          : t('openRange', { time: formatTime(clockInAt) })
      }
      subtitle={details.filter(Boolean).join('\n')}
      value={hours === null ? undefined : formatHours(hours)}
      valueCaption={cost === null ? undefined : formatCurrency(cost)}
      onPress={onPress}
    >
      {flags.length > 0 && flags.map((flag) => <FlagBadge key={flag} flag={flag} />)}
    </ListRow>
  );
}
