import { describe, expect, it } from 'vitest';
import { isInRadarCoverage } from '../../../core/radar/coverage';
import { HAMBURG, MUNICH, NEW_YORK } from '../../support/factories';

describe('isInRadarCoverage', () => {
  it.each([
    MUNICH,
    HAMBURG,
    { name: 'Strasbourg', lat: 48.58, lon: 7.75 },
    { name: 'Salzburg', lat: 47.8, lon: 13.04 },
  ])('includes $name', (location) => {
    expect(isInRadarCoverage(location)).toBe(true);
  });

  it.each([
    NEW_YORK,
    { name: 'Amsterdam', lat: 52.37, lon: 4.89 },
    { name: 'Linz', lat: 48.31, lon: 14.29 },
  ])('excludes $name', (location) => {
    expect(isInRadarCoverage(location)).toBe(false);
  });
});
