import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { HOUR_MS, toIsoString } from '../../../core/time/duration';
import {
  getDayNumber,
  getDayStart,
  getZonedTime,
  isValidTimeZone,
} from '../../../core/time/zonedTime';
import { BERLIN_ZONE } from '../../support/factories';

function getLocalHours(isoTimes) {
  return isoTimes.map((isoTime) => getZonedTime(Date.parse(isoTime), BERLIN_ZONE).hour);
}

describe('getZonedTime', () => {
  it('repeats an hour when daylight saving time ends', () => {
    expect(getLocalHours(['2027-10-31T00:00Z', '2027-10-31T01:00Z', '2027-10-31T02:00Z'])).toEqual([
      2, 2, 3,
    ]);
  });

  it('skips an hour when daylight saving time begins', () => {
    expect(getLocalHours(['2027-03-28T00:00Z', '2027-03-28T01:00Z'])).toEqual([1, 3]);
  });

  it('is on the next date after local midnight', () => {
    expect(getZonedTime(Date.parse('2027-01-09T23:30Z'), BERLIN_ZONE)).toEqual({
      year: 2027,
      monthIndex: 0,
      day: 10,
      weekdayIndex: 0,
      hour: 0,
      minute: 30,
    });
  });

  it('applies an offset that is not a whole hour', () => {
    expect(getZonedTime(Date.parse('2027-01-10T00:00Z'), 'Asia/Kathmandu')).toMatchObject({
      hour: 5,
      minute: 45,
    });
  });
});

describe('getDayStart', () => {
  it.each([
    ['2027-03-28', 23],
    ['2027-04-11', 24],
    ['2027-10-31', 25],
  ])('gives %s a length of %i hours', (date, expectedHours) => {
    const dayNumber = getDayNumber(Date.parse(`${date}T12:00Z`), BERLIN_ZONE);

    const lengthMs = getDayStart(dayNumber + 1, BERLIN_ZONE) - getDayStart(dayNumber, BERLIN_ZONE);

    expect(lengthMs / HOUR_MS).toBe(expectedHours);
  });

  it('starts a day without a midnight at 01:00', () => {
    const dayNumber = getDayNumber(Date.parse('2024-09-08T15:00Z'), 'America/Santiago');

    expect(toIsoString(getDayStart(dayNumber, 'America/Santiago'))).toBe(
      '2024-09-08T04:00:00.000Z',
    );
  });

  it('encloses every instant between the start of its day and of the next', () => {
    const times = fc.integer({ min: Date.parse('2026-01-01'), max: Date.parse('2029-01-01') });
    const timeZones = fc.constantFrom(
      BERLIN_ZONE,
      'America/Santiago',
      'America/Havana',
      'Australia/Lord_Howe',
      'Pacific/Kiritimati',
      'Pacific/Pago_Pago',
    );

    fc.assert(
      fc.property(times, timeZones, (time, timeZone) => {
        const dayNumber = getDayNumber(time, timeZone);
        expect(getDayStart(dayNumber, timeZone)).toBeLessThanOrEqual(time);
        expect(getDayStart(dayNumber + 1, timeZone)).toBeGreaterThan(time);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('isValidTimeZone', () => {
  it('accepts an IANA name', () => {
    expect(isValidTimeZone('America/New_York')).toBe(true);
  });

  it.each(['', 'Europe/Atlantis'])('rejects "%s"', (timeZone) => {
    expect(isValidTimeZone(timeZone)).toBe(false);
  });
});
