import proj4 from 'proj4';
import { expect, it } from 'vitest';
import { projectToMercator, unprojectFromMercator } from '../../../core/map/mercator';
import { MUNICH } from '../../support/factories';

const EQUATOR_LENGTH_M = 40_075_016.686;

it('agrees with EPSG:3857', () => {
  const [easting, northing] = proj4('EPSG:3857').forward([MUNICH.lon, MUNICH.lat]);
  expect(projectToMercator(MUNICH)).toEqual({
    x: expect.closeTo(0.5 + easting / EQUATOR_LENGTH_M, 8),
    y: expect.closeTo(0.5 - northing / EQUATOR_LENGTH_M, 8),
  });
});

it('unprojects to the original coordinates', () => {
  expect(unprojectFromMercator(projectToMercator(MUNICH))).toEqual({
    lat: expect.closeTo(48.137, 8),
    lon: expect.closeTo(11.575, 8),
  });
});

it('projects the pole to the edge of the map', () => {
  expect(projectToMercator({ lat: 90, lon: 0 }).y).toBeCloseTo(0, 4);
});
