import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { WorkSessionRead } from '@/api/generated';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { formatDate, formatDuration } from '@/lib/dateFormat';
import type { LocalDate } from '@/lib/dates';
import { formatHours } from '@/lib/numbers';
import { useVenueFormat } from '@/store/useVenueFormat';

import { FlagBadge } from './FlagBadge';

export function DateTile({ date }: { date: LocalDate }) {
  return (
    <View className="h-11 w-10 items-center justify-center rounded-control bg-surface-muted">
      <Text variant="micro" color="textMuted" maxFontSizeMultiplier={1.1}>
        {formatDate(date, 'weekdayShort')}
      </Text>
      <Text variant="label" maxFontSizeMultiplier={1.1}>
        {formatDate(date, 'day')}
      </Text>
    </View>
  );
}

interface WorkSessionRowProps {
  session: WorkSessionRead;
  onPress: () => void;
}

export function WorkSessionRow({ session, onPress }: WorkSessionRowProps) {
  const { t } = useTranslation('timesheets');
  const { formatTime, formatTimeRange, formatMoney } = useVenueFormat();
  const { clockInAt, clockOutAt, shiftStart, shiftEnd, breakMinutes, hours, cost, flags } = session;
  const details = [
    shiftStart && shiftEnd && t('rostered', { time: formatTimeRange(shiftStart, shiftEnd) }),
    breakMinutes > 0 && t('break', { duration: formatDuration(breakMinutes) }),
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
      valueCaption={cost === null ? undefined : formatMoney(cost)}
      onPress={onPress}
    >
      {flags.length > 0 && flags.map((flag) => <FlagBadge key={flag} flag={flag} />)}
    </ListRow>
  );
}
