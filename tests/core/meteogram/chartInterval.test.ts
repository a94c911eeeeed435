import { describe, expect, it } from 'vitest';
import { findRangeContaining } from '../../../core/meteogram/chartInterval';
import { HOUR_MS } from '../../../core/time/duration';
import { NOW } from '../../support/factories';

describe('findRangeContaining', () => {
  it('keeps a preferred range that contains the time', () => {
    expect(findRangeContaining(NOW + HOUR_MS, '7d', NOW)).toBe('7d');
  });

  it('widens to the shortest range that contains the time', () => {
    expect(findRangeContaining(NOW + 15 * HOUR_MS, '12h', NOW)).toBe('48h');
  });

  it.each([-1, 168])('finds no range for an offset of %d h', (offsetHours) => {
    expect(findRangeContaining(NOW + offsetHours * HOUR_MS, '48h', NOW)).toBeUndefined();
  });
});
