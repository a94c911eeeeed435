import { describe, expect, it } from 'vitest';
import { getAutoScrollSpeed, getDragPosition, moveItem } from '../../../core/places/listReorder';

function createRowDrag(overrides = {}) {
  return { rowHeights: [100, 100, 100, 100], fromIndex: 1, pinnedRowCount: 0, ...overrides };
}

describe('moveItem', () => {
  it.each([
    [0, 2, ['b', 'c', 'a']],
    [2, 0, ['c', 'a', 'b']],
    [1, 1, ['a', 'b', 'c']],
  ])('moves index %i to index %i', (fromIndex, toIndex, expected) => {
    expect(moveItem(['a', 'b', 'c'], fromIndex, toIndex)).toEqual(expected);
  });
});

describe('getDragPosition', () => {
  it.each([
    [49, 1],
    [51, 2],
    [-51, 0],
  ])('after a distance of %i drops at index %i', (distance, expected) => {
    expect(getDragPosition(createRowDrag(), distance).dropIndex).toBe(expected);
  });

  it.each([
    [149, 1],
    [151, 2],
  ])('beside a row of height 300, after %i drops at index %i', (distance, expected) => {
    const rowDrag = createRowDrag({ rowHeights: [100, 100, 300, 100] });
    expect(getDragPosition(rowDrag, distance).dropIndex).toBe(expected);
  });

  it('stops at the end of the list', () => {
    expect(getDragPosition(createRowDrag(), 5000)).toEqual({ offset: 300, dropIndex: 3 });
  });

  it('stops below a pinned row', () => {
    const rowDrag = createRowDrag({ fromIndex: 3, pinnedRowCount: 1 });
    expect(getDragPosition(rowDrag, -5000)).toEqual({ offset: 100, dropIndex: 1 });
  });
});

describe('getAutoScrollSpeed', () => {
  const area = { top: 50, bottom: 750 };

  it.each([
    ['in the middle', 500, 0],
    ['halfway into the bottom zone', 702, 450],
    ['beyond the bottom edge', 820, 900],
    ['at the top edge', 50, -900],
  ])('with the pointer %s (y=%i) is %i', (_description, pointerY, expected) => {
    expect(getAutoScrollSpeed(400, pointerY, area)).toBe(expected);
  });

  it('is 0 for a row that is picked up near an edge and held', () => {
    expect(getAutoScrollSpeed(720, 723, area)).toBe(0);
  });

  it('is 0 while a row moves away from the edge that it started at', () => {
    expect(getAutoScrollSpeed(740, 700, area)).toBe(0);
  });
});
