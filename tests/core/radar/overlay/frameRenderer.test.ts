import * as fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { getDistanceKm } from '../../../../core/places/coordinates';
import { unprojectFromGrid } from '../../../../core/radar/grid';
import { createFrameRenderer } from '../../../../core/radar/overlay/frameRenderer';
import { selectOverlayArea } from '../../../../core/radar/overlay/overlayArea';
import {
  compressCells,
  createViewport,
  getCentroid,
  RAIN_COLORS,
  readWetPixels,
  renderWetCell,
} from '../../../support/radarFrames';

const MUNICH_CELL = { row: 936, column: 669 };
const SINGLE_CELL_FRAME = {
  crop: { top: 936, left: 669, bottom: 936, right: 669 },
  compressedCells: compressCells([10]),
};

describe.each([6.3, 7.5, 9])('at zoom %d', (zoom) => {
  it.each([
    { row: 305, column: 543, lat: 53.55, lon: 10 },
    { row: 936, column: 669, lat: 48.137, lon: 11.575 },
  ])('draws row $row, column $column within 1 km of $lat, $lon', async (point) => {
    const pixels = await renderWetCell(point, createViewport({ center: point, zoom }));
    expect(getDistanceKm(getCentroid(pixels), point)).toBeLessThan(1);
  });

  it('draws any cell within 1 km of its centre, also away from the middle of the view', async () => {
    const cellArbitrary = fc.record({
      row: fc.integer({ min: 150, max: 1050 }),
      column: fc.integer({ min: 220, max: 900 }),
    });
    await fc.assert(
      fc.asyncProperty(cellArbitrary, async (cell) => {
        const center = unprojectFromGrid({ x: cell.column + 15, y: cell.row - 30 });
        const pixels = await renderWetCell(cell, createViewport({ center, zoom }));
        const cellCenter = unprojectFromGrid({ x: cell.column, y: cell.row });
        expect(getDistanceKm(getCentroid(pixels), cellCenter)).toBeLessThan(1);
      }),
      { seed: 1, numRuns: 25 },
    );
  });
});

it.each([
  [1, 1],
  [4, 1],
  [5, 2],
  [9, 2],
  [10, 3],
  [21, 4],
  [42, 5],
  [84, 6],
  [208, 6],
  [209, 7],
  [65535, 7],
])('draws cell value %d in rain class %d', async (value, rainClass) => {
  const [pixel] = await renderWetCell({ ...MUNICH_CELL, value }, createViewport());
  expect(pixel.rainClass).toBe(rainClass);
});

it('leaves a dry frame transparent', async () => {
  expect(await renderWetCell({ ...MUNICH_CELL, value: 0 }, createViewport())).toEqual([]);
});

it('surrounds a heavy cell with lighter classes at town zoom', async () => {
  const pixels = await renderWetCell({ ...MUNICH_CELL, value: 30 }, createViewport({ zoom: 9 }));
  expect(new Set(pixels.map((pixel) => pixel.rainClass))).toEqual(new Set([1, 2, 3, 4]));
});

it('leaves pixels outside the crop transparent', async () => {
  const area = selectOverlayArea(createViewport(), null);
  const png = await createFrameRenderer(area, RAIN_COLORS)(SINGLE_CELL_FRAME);
  expect(readWetPixels(png, area.bounds).length).toBeLessThanOrEqual(4);
});

it('lets a pending task run before the frame is finished', async () => {
  const pendingTask = vi.fn();
  setTimeout(pendingTask, 0);
  await createFrameRenderer(
    selectOverlayArea(createViewport(), null),
    RAIN_COLORS,
  )(SINGLE_CELL_FRAME);
  expect(pendingTask).toHaveBeenCalled();
});
