import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';
import { View } from 'react-native';

import { DepartmentDot } from '@/components/DepartmentDot';
import { Text } from '@/components/Text';
import { formatPlannedHours } from '@/lib/numbers';

import { DayCell } from './DayCell';
import type { GridCell } from './gridCells';
import { getRowHeight, ROW_PADDING, TRAILING_PADDING } from './gridLayout';
import type { GridRow, MemberRow } from './gridRows';
import { RowLabel } from './RowLabel';
import { GRID_TEXT_PROPS } from './ShiftBlock';
import type { NewShift } from '../editing/shiftForm';

interface GridRowViewProps {
  row: GridRow;
  nameWidth: number;
  timezone: string;
  isDraggable: boolean;
  /** Absent when the user may not add shifts to this row. */
  onAddShift: ((newShift: NewShift) => void) | undefined;
}

function describeNewShift({ memberId, departmentId, cells }: MemberRow, cell: GridCell): NewShift {
  const template = cells.flatMap(({ shifts }) => shifts)[0]?.shift;
  return { memberId, departmentId, date: cell.date, template };
}

function GridRowContent({ row, nameWidth, timezone, isDraggable, onAddShift }: GridRowViewProps) {
  const height = getRowHeight(row);
  if (row.kind === 'heading') {
    return (
      <View
        className="flex-row items-center gap-2 border-b border-border bg-background px-2.5"
        style={{ height }}
      >
        <DepartmentDot color={row.color} />
        <Text {...GRID_TEXT_PROPS} role="heading" variant="overline" className="flex-1">
          {row.title}
        </Text>
        {row.hours > 0 && (
          <Text {...GRID_TEXT_PROPS} variant="caption" isTabular style={{ fontSize: 12 }}>
            {formatPlannedHours(row.hours)}
          </Text>
        )}
      </View>
    );
  }
  return (
    <View
      className="flex-row border-b border-border bg-surface"
      style={{ height, paddingVertical: ROW_PADDING, paddingRight: TRAILING_PADDING }}
    >
      <RowLabel row={row} width={nameWidth} />
      {row.cells.map((cell, dayIndex) => (
        <DayCell
          key={dayIndex}
          cell={cell}
          name={row.name}
          timezone={timezone}
          isDraggable={isDraggable}
          onAdd={onAddShift && (() => onAddShift(describeNewShift(row, cell)))}
        />
      ))}
    </View>
  );
}

/** Rows are rebuilt after every change, so they are compared by value. */
export const GridRowView = memo(
  GridRowContent,
  (previousProps, nextProps) => replaceEqualDeep(previousProps, nextProps) === previousProps,
);
