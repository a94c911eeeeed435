import { clamp, sum } from '../math';

/** The distance from an edge of the visible area within which a drag scrolls the list. */
const AUTO_SCROLL_ZONE = 96;
/** In points per second, reached at the edge. */
const MAX_AUTO_SCROLL_SPEED = 900;
/** Keeps the list still when a row is merely picked up near an edge. */
const MIN_AUTO_SCROLL_TRAVEL = 12;

export interface RowDrag {
  /** In list order; each includes the gap below its row. */
  rowHeights: readonly number[];
  fromIndex: number;
  /** The number of leading rows that keep their position. */
  pinnedRowCount: number;
}

interface DragPosition {
  /** The top of the dragged row within the list. */
  offset: number;
  dropIndex: number;
}

/** Vertical window coordinates. */
export interface VisibleArea {
  top: number;
  bottom: number;
}

export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const result = [...items];
  result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
}

export function getRowOffset(rowHeights: readonly number[], index: number): number {
  return sum(rowHeights.slice(0, index));
}

/** The row stays within the movable rows, and drops at the index whose offset is nearest. */
export function getDragPosition(
  { rowHeights, fromIndex, pinnedRowCount }: RowDrag,
  distance: number,
): DragPosition {
  const otherHeights = rowHeights.filter((_, index) => index !== fromIndex);
  const offset = clamp(
    getRowOffset(rowHeights, fromIndex) + distance,
    getRowOffset(otherHeights, pinnedRowCount),
    sum(otherHeights),
  );
  const deviations = rowHeights.map((_, index) =>
    Math.abs(getRowOffset(otherHeights, index) - offset),
  );
  return { offset, dropIndex: deviations.indexOf(Math.min(...deviations)) };
}

/** In points per second; negative scrolls up. It grows as `pointerY` approaches an edge. */
export function getAutoScrollSpeed(startY: number, pointerY: number, area: VisibleArea): number {
  const travel = pointerY - startY;
  const edgeDistance = travel > 0 ? area.bottom - pointerY : pointerY - area.top;
  if (Math.abs(travel) < MIN_AUTO_SCROLL_TRAVEL || edgeDistance >= AUTO_SCROLL_ZONE) return 0;
  const intensity = Math.min(1, 1 - edgeDistance / AUTO_SCROLL_ZONE);
  return Math.sign(travel) * intensity * MAX_AUTO_SCROLL_SPEED;
}
