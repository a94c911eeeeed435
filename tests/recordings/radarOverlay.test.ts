import { inflateSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { getDistanceKm } from '../../core/places/coordinates';
import { findGridCell, FULL_GRID, GRID_WIDTH } from '../../core/radar/grid';
import { createFrameRenderer } from '../../core/radar/overlay/frameRenderer';
import { selectOverlayArea } from '../../core/radar/overlay/overlayArea';
import { getRainClass, toHourlyRate } from '../../core/radar/rainClasses';
import { readRecording } from '../../dev/recordings';
import { MUNICH } from '../support/factories';
import {
  createViewport,
  GERMANY_VIEWPORT,
  getCentroid,
  RAIN_COLORS,
  readWetPixels,
  renderWetCell,
} from '../support/radarFrames';
import { createRecordedClients } from './recordedClients';

const TOWN_ZOOM = 9;
const { points } = JSON.parse(readRecording('bright-sky/grid-reference-points.json'));
/** The grid's corners are hundreds of kilometres from any radar, so the overlay omits them. */
const townPoints = points.filter((point) => point.isInsideGrid && !point.name.includes('corner'));

async function renderRecordedFrame(offsetMinutes, viewport) {
  const { brightSky } = createRecordedClients('bright-sky/radar-full-grid-20250615T1820Z.json');
  const { frames } = await brightSky.fetchRadarRun({ crop: FULL_GRID, from: 0, to: 0 });
  const frame = { ...frames[offsetMinutes / 5], crop: FULL_GRID };
  const area = selectOverlayArea(viewport, null);
  const png = await createFrameRenderer(area, RAIN_COLORS)(frame);
  return { frame, pixels: readWetPixels(png, area.bounds) };
}

it.each(townPoints)('draws the cell of $name within 1 km of it at town zoom', async (point) => {
  const pixels = await renderWetCell(point, createViewport({ center: point, zoom: TOWN_ZOOM }));
  expect(getDistanceKm(getCentroid(pixels), point)).toBeLessThan(1);
});

describe('the run of 15 June 2025', () => {
  it.each([
    ['Bavaria', createViewport()],
    ['Germany', GERMANY_VIEWPORT],
  ])('over %s matches an exact projection in 98 of 100 wet pixels', async (_, viewport) => {
    const { frame, pixels } = await renderRecordedFrame(0, viewport);
    const bytes = inflateSync(Buffer.from(frame.compressedCells, 'base64'));
    const matchingPixels = pixels.filter((pixel) => {
      const { row, column } = findGridCell(pixel);
      const stepMm = bytes.readUInt16LE(2 * (row * GRID_WIDTH + column)) / 100;
      return pixel.rainClass === getRainClass(toHourlyRate(stepMm));
    });
    expect(matchingPixels.length / pixels.length).toBeGreaterThan(0.98);
  });

  it('shows the heaviest class over Munich at +30 min', async () => {
    const { pixels } = await renderRecordedFrame(30, createViewport({ zoom: TOWN_ZOOM }));
    expect(pixels.find((pixel) => getDistanceKm(pixel, MUNICH) < 0.15).rainClass).toBe(7);
  });
});
