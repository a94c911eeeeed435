import { describe, expect, it } from 'vitest';
import { formatSunTimes } from '../../../core/forecast/dayText';
import { getNightIntervals, getSunTimes } from '../../../core/forecast/sun';
import { DAY_MS, toIsoString } from '../../../core/time/duration';
import { createTestFormatter, MUNICH, NEW_YORK, normalizeSpaces } from '../../support/factories';

const TROMSO = { lat: 69.649, lon: 18.955, timeZone: 'Europe/Oslo' };

function describeSun(location, timeIso) {
  const sunTimes = getSunTimes(location, Date.parse(timeIso));
  const { title, message } = formatSunTimes(sunTimes, location.timeZone, createTestFormatter());
  return [title, message].map(normalizeSpaces);
}

/** The nights of two days, each as "day hour/day hour" in UTC. */
function getNights(location, startIso) {
  const start = Date.parse(startIso);
  return getNightIntervals(location, { start, end: start + 2 * DAY_MS }).map((night) =>
    [night.start, night.end].map((time) => toIsoString(time).slice(8, 13)).join('/'),
  );
}

describe('getSunTimes', () => {
  it('gives the sunrise, the sunset and the length of the day', () => {
    expect(describeSun(MUNICH, '2027-04-11T12:15Z')).toEqual([
      'Sunrise 06:33 · Sunset 19:58',
      '13 h 25 min of daylight',
    ]);
  });

  it('uses the calendar day of the place', () => {
    const { sunrise } = getSunTimes(NEW_YORK, Date.parse('2027-01-10T03:00Z'));

    expect(toIsoString(sunrise)).toMatch(/^2027-01-09T12/);
  });

  it('recognises a polar day', () => {
    expect(describeSun(TROMSO, '2027-06-21T12:00Z')).toEqual([
      'Midnight sun',
      'The sun does not set today',
    ]);
  });

  it('recognises a polar night', () => {
    expect(describeSun(TROMSO, '2026-12-21T12:00Z')).toEqual([
      'Polar night',
      'The sun does not rise today',
    ]);
  });
});

describe('getNightIntervals', () => {
  it('runs from each sunset to the next sunrise', () => {
    expect(getNights(MUNICH, '2027-04-11T12:00Z')).toEqual(['11T17/12T04', '12T17/13T04']);
  });

  it('cuts the nights at the ends of the interval', () => {
    expect(getNights(MUNICH, '2027-04-11T00:00Z')).toEqual([
      '11T00/11T04',
      '11T17/12T04',
      '12T17/13T00',
    ]);
  });

  it('is empty during a polar day', () => {
    expect(getNights(TROMSO, '2027-06-21T12:00Z')).toEqual([]);
  });

  it('is the whole interval during a polar night', () => {
    expect(getNights(TROMSO, '2026-12-21T12:00Z')).toEqual(['21T12/23T12']);
  });
});
