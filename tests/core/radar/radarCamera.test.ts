import { expect, it } from 'vitest';
import { containsBounds } from '../../../core/map/bounds';
import { getCoordinatesAt, getViewportBounds } from '../../../core/map/camera';
import { getCoverageCamera, getPlaceCamera } from '../../../core/radar/radarCamera';
import { MUNICH } from '../../support/factories';

const GERMANY_BOUNDS = { west: 5.87, south: 47.27, east: 15.04, north: 55.06 };

it('puts the place in the middle of the focus area', () => {
  const camera = getPlaceCamera(MUNICH, { width: 358, height: 400, offsetX: -30, offsetY: -120 });
  expect(getCoordinatesAt(camera, -30, -120)).toEqual({
    lat: expect.closeTo(48.137, 5),
    lon: expect.closeTo(11.575, 5),
  });
});

it.each([
  [358, 400],
  [800, 300],
])('fits Germany into %d × %d points', (width, height) => {
  const camera = getCoverageCamera({ width, height, offsetX: 0, offsetY: 0 });
  expect(containsBounds(getViewportBounds({ ...camera, width, height }), GERMANY_BOUNDS)).toBe(
    true,
  );
});

it('stops at the minimum zoom when the controls leave no room', () => {
  expect(getCoverageCamera({ width: 288, height: -20, offsetX: 0, offsetY: 0 }).zoom).toBe(3);
});
