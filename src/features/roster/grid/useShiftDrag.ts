import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ShiftRead } from '@/api/generated';
import { playHaptic } from '@/lib/haptics';

import type { ShiftTarget } from '../shiftRules';
import type { GridShift } from './gridCells';
import { findGridItemAt, type GridLayout, HEADING_HEIGHT, type Point } from './gridLayout';
import type { GridRow } from './gridRows';

const LONG_PRESS_MS = 300;
const REVERT_DURATION_MS = 220;

/** Makes a Pressable give up its tap just before a drag begins, so that a drop opens nothing. */
export const DRAGGABLE_PRESS_PROPS = {
  delayLongPress: LONG_PRESS_MS - 60,
  onLongPress: () => undefined,
};

export interface ShiftDrag extends GridShift {
  /** The block's own position in the scrolled content. */
  position: Point;
  /** Where the finger holds it, from the block's corner. */
  pointerOffset: Point;
}

interface ShiftDragOptions {
  rows: readonly GridRow[];
  layout: GridLayout;
  scrollOffset: SharedValue<number>;
  isEnabled: boolean;
  canMove: (shift: ShiftRead) => boolean;
  /** Returns false to refuse the move, which sends the block back. */
  onMove: (shift: ShiftRead, target: ShiftTarget) => boolean;
}

/**
 * One gesture for the whole grid: it outlives the recycling of the row that a drag began in.
 * Only picking up and dropping run on the JavaScript thread.
 */
export function useShiftDrag(options: ShiftDragOptions) {
  const { rows, layout, scrollOffset, isEnabled, canMove, onMove } = options;
  const [drag, setDrag] = useState<ShiftDrag | null>(null);
  // In the coordinates of the viewport.
  const pointer = useSharedValue({ x: 0, y: 0 });

  // In the coordinates of the scrolled content.
  const startPoint = useSharedValue({ x: 0, y: 0 });

  function findDragAt(point: Point): ShiftDrag | null {
    const item = findGridItemAt(rows, layout, point);
    if (!item?.gridShift || !canMove(item.gridShift.shift)) return null;
    const pointerOffset = { x: point.x - item.position.x, y: point.y - item.position.y };
    return { ...item.gridShift, position: item.position, pointerOffset };
  }

  function startDrag(point: Point) {
    const newDrag = findDragAt(point);
    if (newDrag) playHaptic('selection');
    setDrag(newDrag);
  }

  function revertDrag({ position, pointerOffset }: ShiftDrag) {
    const origin = {
      x: position.x + pointerOffset.x,
      y: position.y + pointerOffset.y - scrollOffset.get(),
    };
    pointer.set(
      withTiming(origin, { duration: REVERT_DURATION_MS }, () => scheduleOnRN(setDrag, null)),
    );
  }

  function dropShift(point: Point | null) {
    // On a busy JavaScript thread the drop can arrive before `drag` has rendered.
    const activeDrag = drag ?? findDragAt(startPoint.get());
    if (!activeDrag) return;
    const item = point && findGridItemAt(rows, layout, point);
    const target = item?.row.isAssignable && { memberId: item.row.memberId, date: item.cell.date };
    if (target && onMove(activeDrag.shift, target)) setDrag(null);
    else revertDrag(activeDrag);
  }

  const gesture = Gesture.Pan()
    .withTestId('shift-drag')
    .enabled(isEnabled)
    // The sticky heading hides the shifts under it.
    .hitSlop({ top: -HEADING_HEIGHT })
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(({ x, y }) => {
      pointer.set({ x, y });
      startPoint.set({ x, y: y + scrollOffset.get() });
      scheduleOnRN(startDrag, startPoint.get());
    })
    .onUpdate(({ x, y }) => pointer.set({ x, y }))
    .onEnd(({ x, y }, isCompleted) => {
      scheduleOnRN(dropShift, isCompleted ? { x, y: y + scrollOffset.get() } : null);
    });

  return { gesture, drag, pointer };
}
