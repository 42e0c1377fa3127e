import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { formatDate } from '@/lib/dateFormat';
import { useColorTokens } from '@/theme/useColorTokens';

import { openShiftDetail } from '../openShiftDetail';
import { formatShiftTime } from '../rosterFormat';
import type { GridCell, GridShift } from './gridCells';
import { BLOCK_CLASS_NAME, BlockLines, ShiftBlock } from './ShiftBlock';
import { UnavailabilityIcon } from './UnavailabilityIcon';
import { DRAGGABLE_PRESS_PROPS } from './useShiftDrag';

interface DayCellProps {
  cell: GridCell;
  name: string;
  timezone: string;
  isDraggable: boolean;
  /** Absent when the user may not add a shift here. */
  onAdd: (() => void) | undefined;
}

function TimeOffBlock({ status }: { status: NonNullable<GridCell['timeOff']> }) {
  const { t } = useTranslation('roster');
  const { textMuted } = useColorTokens();
  const isPending = status === 'pending';
  return (
    <View
      className={clsx(
        BLOCK_CLASS_NAME,
        isPending ? 'border border-dashed border-input-border' : 'bg-surface-muted',
      )}
    >
      <BlockLines lines={t(`grid.timeOff.${status}`).split(' ')} color={textMuted} />
    </View>
  );
}

function FreeSlot({ cell, name, onAdd }: Pick<DayCellProps, 'cell' | 'name' | 'onAdd'>) {
  const { t } = useTranslation('roster');
  if (!onAdd) return cell.timeOff && <TimeOffBlock status={cell.timeOff} />;

  const absence = cell.timeOff ?? cell.unavailability;
  const label = t('grid.addLabel', { name, date: formatDate(cell.date) });
  return (
    <Pressable
      role="button"
      aria-label={absence ? `${label}, ${t(`grid.absences.${absence}`)}` : label}
      onPress={onAdd}
      className="grow rounded-badge active:bg-primary-soft"
    >
      {cell.timeOff ? (
        <TimeOffBlock status={cell.timeOff} />
      ) : (
        <View className={BLOCK_CLASS_NAME}>
          {cell.unavailability ? (
            <UnavailabilityIcon extent={cell.unavailability} />
          ) : (
            <Icon name="add" size={16} color="inputBorder" />
          )}
        </View>
      )}
    </Pressable>
  );
}

export function DayCell({ cell, name, timezone, isDraggable, onAdd }: DayCellProps) {
  const { t } = useTranslation('roster');

  function buildLabel({ shift, marker }: GridShift): string {
    const key = shift.status === 'draft' ? 'grid.draftLabel' : 'grid.shiftLabel';
    const label = t(key, { name, time: formatShiftTime(shift, timezone) });
    return marker ? `${label}, ${t(`grid.markers.${marker}`)}` : label;
  }

  return (
    <View className="flex-1">
      {cell.shifts.map((gridShift, slotIndex) => (
        <Pressable
          {...(isDraggable && DRAGGABLE_PRESS_PROPS)}
          // Keyed by position, so that a recycled row reuses its views.
          key={slotIndex}
          role="button"
          aria-label={buildLabel(gridShift)}
          onPress={() => openShiftDetail(gridShift.shift.id)}
          className="active:opacity-60"
        >
          <ShiftBlock {...gridShift} timezone={timezone} />
        </Pressable>
      ))}
      {(cell.shifts.length === 0 || cell.timeOff) && (
        <FreeSlot cell={cell} name={name} onAdd={onAdd} />
      )}
    </View>
  );
}
