import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getCoordinatesAt, MAX_ZOOM, MIN_ZOOM } from '../../../../core/map/camera';
import { isCoverageVisible, selectOverlayArea } from '../../../../core/radar/overlay/overlayArea';
import { NEW_YORK, OSLO } from '../../../support/factories';
import { createViewport, GERMANY_VIEWPORT } from '../../../support/radarFrames';

describe('selectOverlayArea', () => {
  const viewport = createViewport();
  const area = selectOverlayArea(viewport, null);

  it('crops the grid to the viewport and its margin', () => {
    expect(area.crop).toEqual({ top: 607, left: 493, bottom: 1194, right: 858 });
  });

  it.each([
    ['a pan within the margin', { center: getCoordinatesAt(viewport, 40, -40) }],
    ['zooming in slightly', { zoom: 6.5 }],
  ])('keeps the area after %s', (_, changes) => {
    expect(selectOverlayArea(createViewport(changes), area)).toBe(area);
  });

  it.each([
    ['a pan beyond the margin', { center: getCoordinatesAt(viewport, 60, 0) }],
    ['zooming out', { zoom: 5.8 }],
    ['zooming in to a town', { zoom: 8 }],
  ])('selects a new area after %s', (_, changes) => {
    expect(selectOverlayArea(createViewport(changes), area)).not.toBe(area);
  });

  it('downsamples all of Germany', () => {
    expect(selectOverlayArea(GERMANY_VIEWPORT, null).pixelsPerCell).toBeCloseTo(0.52, 1);
  });

  it('has between 1 and 400,000 pixels for any viewport that shows coverage', () => {
    const createRange = (min, max) => fc.nat(1000).map((step) => min + ((max - min) * step) / 1000);
    const viewportArbitrary = fc.record({
      center: fc.record({ lat: createRange(40, 62), lon: createRange(-5, 25) }),
      zoom: createRange(MIN_ZOOM, MAX_ZOOM),
      width: createRange(320, 1400),
      height: createRange(320, 1400),
    });
    fc.assert(
      fc.property(viewportArbitrary.filter(isCoverageVisible), (anyViewport) => {
        const { width, height } = selectOverlayArea(anyViewport, null);
        return width * height >= 1 && width * height <= 400_000;
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('isCoverageVisible', () => {
  it.each([
    ['Amsterdam', true, { lat: 52.374, lon: 4.89 }],
    ['Paris', false, { lat: 48.853, lon: 2.349 }],
    ['Oslo', false, OSLO],
    ['New York', false, NEW_YORK],
  ])('around %s is %s', (_, expected, center) => {
    expect(isCoverageVisible(createViewport({ center }))).toBe(expected);
  });
});
