import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getDistanceKm } from '../../../core/places/coordinates';
import { findGridCell, FULL_GRID, getCropSize, unprojectFromGrid } from '../../../core/radar/grid';

describe('unprojectFromGrid', () => {
  it.each([
    [
      { x: 543, y: 305 },
      { lat: 53.55, lon: 10 },
    ],
    [
      { x: 669, y: 936 },
      { lat: 48.137, lon: 11.575 },
    ],
  ])('puts cell %j within 1 km of %j', (position, expected) => {
    expect(getDistanceKm(unprojectFromGrid(position), expected)).toBeLessThan(1);
  });
});

describe('findGridCell', () => {
  it('finds a cell from any point within it', () => {
    const cells = fc.record({ row: fc.nat(FULL_GRID.bottom), column: fc.nat(FULL_GRID.right) });
    const offsets = fc.double({ min: -0.49, max: 0.49, noNaN: true });

    fc.assert(
      fc.property(cells, offsets, offsets, (cell, xOffset, yOffset) => {
        const coordinates = unprojectFromGrid({ x: cell.column + xOffset, y: cell.row + yOffset });
        expect(findGridCell(coordinates)).toEqual(cell);
      }),
      { seed: 1 },
    );
  });

  it.each([
    ['Paris', { lat: 48.85, lon: 2.35 }],
    ['the South Pole', { lat: -90, lon: 0 }],
  ])('finds no cell for %s', (_, coordinates) => {
    expect(findGridCell(coordinates)).toBeNull();
  });
});

describe('getCropSize', () => {
  it('counts both edges', () => {
    expect(getCropSize(FULL_GRID)).toEqual({ width: 1100, height: 1200 });
  });
});
