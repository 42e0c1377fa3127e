import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ShiftRead, ShiftStatus } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { formatDate } from '@/lib/dateFormat';
import { joinDetails } from '@/lib/joinDetails';
import { formatPlannedHours } from '@/lib/numbers';
import { useVenueFormat } from '@/store/useVenueFormat';
import type { StatusTone } from '@/theme/tones';

import { useRosterLookups } from '../useRosterLookups';

const STATUS_TONES: Record<ShiftStatus, StatusTone> = {
  draft: 'neutral',
  published: 'success',
  cancelled: 'danger',
};

export function ShiftSummaryCard({ shift }: { shift: ShiftRead }) {
  const { t } = useTranslation('roster');
  const { formatTimeRange, toLocalDate } = useVenueFormat();
  const { getMemberName, getDepartment, canEditDepartment } = useRosterLookups();
  const department = getDepartment(shift.departmentId);
  const name = getMemberName(shift.memberId);
  const isOvernight = toLocalDate(shift.end) !== shift.date;
  const isStatusShown = shift.status !== 'published' || canEditDepartment(shift.departmentId);

  return (
    <RowGroup>
      <View className="gap-1 p-4">
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="label" color="textMuted" className="shrink">
            {formatDate(shift.date, 'long')}
          </Text>
          {isStatusShown && (
            <Badge tone={STATUS_TONES[shift.status]} label={t(`status.${shift.status}`)} />
          )}
        </View>
        <Text variant="figure" className={shift.status === 'cancelled' ? 'line-through' : ''}>
          {formatTimeRange(shift.start, shift.end)}
        </Text>
        <Text variant="caption">
          {joinDetails(formatPlannedHours(shift.hours), isOvernight && t('endsNextDay'))}
        </Text>
      </View>
      <ListRow
        leading={
          shift.memberId ? (
            <Avatar name={name} color={department?.color} />
          ) : (
            <IconTile icon="hand-left-outline" isRound />
          )
        }
        title={name}
        subtitle={joinDetails(shift.roleLabel, department?.name)}
      />
      {shift.note ? (
        <View className="gap-1 p-4">
          <Text variant="overline">{t('form.note')}</Text>
          <Text>{shift.note}</Text>
        </View>
      ) : null}
    </RowGroup>
  );
}
