import { afterEach, describe, expect, it, vi } from 'vitest';
import { findTimeZone } from '../../../core/places/timeZone';
import { MUNICH, NEW_YORK } from '../../support/factories';

afterEach(() => {
  vi.restoreAllMocks();
});

describe('findTimeZone', () => {
  it('finds the zone of a city', () => {
    expect([MUNICH, NEW_YORK].map(findTimeZone)).toEqual(['Europe/Berlin', 'America/New_York']);
  });

  it('falls back to the solar offset when the system does not know the zone', () => {
    vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function rejectTimeZone() {
      throw new RangeError('Invalid time zone');
    });

    expect(findTimeZone({ lat: 50.45, lon: 30.52 })).toBe('Etc/GMT-2');
  });
});
