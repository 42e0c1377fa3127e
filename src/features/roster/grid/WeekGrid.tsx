import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { useRefreshState } from '@/components/useRefreshState';
import { VirtualList } from '@/components/VirtualList';
import { useActiveVenue } from '@/store/activeVenue';

import type { NewShift } from '../editing/shiftForm';
import { useMoveShift } from '../editing/useMoveShift';
import { useRosterLookups } from '../useRosterLookups';
import type { RosterWeek } from '../useRosterWeek';
import { DragLayer } from './DragLayer';
import { buildGridLayout } from './gridLayout';
import { GridLegend } from './GridLegend';
import type { GridRow } from './gridRows';
import { GridRowView } from './GridRowView';
import { useGridWidth } from './useGridWidth';
import { useShiftDrag } from './useShiftDrag';

interface WeekGridProps {
  week: RosterWeek;
  rows: GridRow[];
  /** Must keep its identity between renders, or every row re-renders. */
  onAddShift: (newShift: NewShift) => void;
  onRefresh: () => unknown;
}

export function WeekGrid({ week, rows, onAddShift, onRefresh }: WeekGridProps) {
  const { timezone } = useActiveVenue().venue;
  const { canEditDepartment, editableDepartments } = useRosterLookups();
  const refreshState = useRefreshState(onRefresh);
  const listRef = useRef<FlashListRef<GridRow>>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const scrollOffset = useSharedValue(0);
  const layout = buildGridLayout(rows, useGridWidth());
  const isEditor = editableDepartments.length > 0;
  const headingIndexes = rows.flatMap(({ kind }, index) => (kind === 'heading' ? index : []));

  const { gesture, drag, pointer } = useShiftDrag({
    rows,
    layout,
    scrollOffset,
    isEnabled: isEditor,
    canMove: (shift) => canEditDepartment(shift.departmentId),
    onMove: useMoveShift(week),
  });

  function canAddTo(row: GridRow): boolean {
    if (!isEditor || row.kind === 'heading' || !row.isAssignable) return false;
    if (row.departmentId === undefined) return true;
    return [row.departmentId, ...row.memberDepartmentIds].some(canEditDepartment);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        className="flex-1"
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      >
        <VirtualList
          {...refreshState}
          ref={listRef}
          data={rows}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.kind}
          renderItem={({ item: row }) => (
            <GridRowView
              row={row}
              nameWidth={layout.nameWidth}
              timezone={timezone}
              isDraggable={isEditor}
              onAddShift={canAddTo(row) ? onAddShift : undefined}
            />
          )}
          stickyHeaderIndices={headingIndexes}
          ListFooterComponent={isEditor ? GridLegend : null}
          maintainVisibleContentPosition={{ disabled: true }}
          onScroll={(event) => scrollOffset.set(event.nativeEvent.contentOffset.y)}
          scrollEventThrottle={16}
        />
        {drag && (
          <DragLayer
            drag={drag}
            layout={layout}
            viewportHeight={viewportHeight}
            timezone={timezone}
            pointer={pointer}
            scrollOffset={scrollOffset}
            onScrollTo={(offset) => listRef.current?.scrollToOffset({ offset, animated: false })}
          />
        )}
      </View>
    </GestureDetector>
  );
}
