import type { GridRow } from './gridRows';

export const DAY_COUNT = 7;
export const HEADING_HEIGHT = 30;
/** The height of one shift, with the gap around it. */
export const SLOT_HEIGHT = 48;
export const ROW_PADDING = 2;
export const TRAILING_PADDING = 4;
/** Below this width, a day's column holds five characters at most. */
export const NARROW_GRID_WIDTH = 360;
/** From this width, the grid has room for full names and for roles. */
export const WIDE_GRID_WIDTH = 720;

const ROW_BORDER_WIDTH = 1;

export interface Point {
  x: number;
  y: number;
}

export interface RowFrame {
  top: number;
  height: number;
  isDropTarget: boolean;
}

/** Row heights follow from the data, so a drag can be resolved on the UI thread with no measuring. */
export interface GridLayout {
  nameWidth: number;
  dayWidth: number;
  rowFrames: RowFrame[];
}

export function getNameWidth(gridWidth: number): number {
  return Math.round(Math.min(Math.max(gridWidth * 0.18, 56), 200));
}

export function getRowHeight(row: GridRow): number {
  if (row.kind === 'heading') return HEADING_HEIGHT;
  const slotCounts = row.cells.map(({ shifts, timeOff }) => shifts.length + (timeOff ? 1 : 0));
  return Math.max(1, ...slotCounts) * SLOT_HEIGHT + 2 * ROW_PADDING + ROW_BORDER_WIDTH;
}

export function buildGridLayout(rows: readonly GridRow[], gridWidth: number): GridLayout {
  const nameWidth = getNameWidth(gridWidth);
  const rowFrames: RowFrame[] = [];
  let top = 0;
  for (const row of rows) {
    const height = getRowHeight(row);
    rowFrames.push({ top, height, isDropTarget: row.kind === 'member' && row.isAssignable });
    top += height;
  }
  return { nameWidth, dayWidth: (gridWidth - nameWidth - TRAILING_PADDING) / DAY_COUNT, rowFrames };
}

/** `point` is in the coordinates of the scrolled content. */
export function findCellAt({ nameWidth, dayWidth, rowFrames }: GridLayout, point: Point) {
  'worklet';
  const dayIndex = Math.floor((point.x - nameWidth) / dayWidth);
  const rowIndex = rowFrames.findIndex(
    ({ top, height }) => point.y >= top && point.y < top + height,
  );
  const frame = rowFrames[rowIndex];
  if (!frame || dayIndex < 0 || dayIndex >= DAY_COUNT) return undefined;
  return { ...frame, rowIndex, dayIndex, left: nameWidth + dayIndex * dayWidth };
}

/** Returns the row and cell under `point`, and the shift there with its position, if any. */
export function findGridItemAt(rows: readonly GridRow[], layout: GridLayout, point: Point) {
  const frame = findCellAt(layout, point);
  const row = frame && rows[frame.rowIndex];
  const cell = frame && row?.kind === 'member' && row.cells[frame.dayIndex];
  if (!cell) return undefined;
  const slotIndex = Math.floor((point.y - frame.top - ROW_PADDING) / SLOT_HEIGHT);
  const position = { x: frame.left, y: frame.top + ROW_PADDING + slotIndex * SLOT_HEIGHT };
  return { row, cell, position, gridShift: cell.shifts[slotIndex] };
}
