import { describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../../core/time/duration';
import {
  BERLIN_ZONE,
  createTestFormatter,
  GERMAN_LOCALE,
  normalizeSpaces,
  US_LOCALE,
} from '../../support/factories';

const english = createTestFormatter();
const german = createTestFormatter({ locale: GERMAN_LOCALE });
const american = createTestFormatter({ locale: US_LOCALE });

describe('formatTime', () => {
  it('follows the 24-hour switch in the United States', () => {
    const formatter = createTestFormatter({ locale: { ...US_LOCALE, uses24HourClock: true } });

    expect(formatter.formatTime(Date.parse('2027-01-10T17:00Z'), BERLIN_ZONE)).toBe('18:00');
  });

  it.each([
    ['18:00', '6:00 PM'],
    ['00:05', '12:05 AM'],
    ['12:00', '12:00 PM'],
  ])('writes %s as %s on a 12-hour clock', (clockTime, expected) => {
    const time = Date.parse(`2027-01-10T${clockTime}+01:00`);

    expect(normalizeSpaces(american.formatTime(time, BERLIN_ZONE))).toBe(expected);
  });
});

describe('formatHour', () => {
  it.each([
    ['06', english],
    ['6 AM', american],
  ])('omits the minutes in "%s"', (expected, formatter) => {
    const text = formatter.formatHour(Date.parse('2027-01-10T05:00Z'), BERLIN_ZONE);

    expect(normalizeSpaces(text)).toBe(expected);
  });
});

describe('formatWeekdayTime', () => {
  it("uses the place's zone while the phone is in Berlin", () => {
    expect(english.formatWeekdayTime(Date.parse('2027-01-10T03:00Z'), 'America/New_York')).toBe(
      'Sat 22:00',
    );
  });
});

describe('formatWeekday and formatDate', () => {
  it.each([
    ['Sunday', '10 January', english],
    ['Sunday', 'January 10', american],
    ['Sonntag', '10. Januar', german],
  ])('write %s, %s after local midnight', (expectedWeekday, expectedDate, formatter) => {
    const time = Date.parse('2027-01-09T23:30Z');

    expect(formatter.formatWeekday(time, BERLIN_ZONE)).toBe(expectedWeekday);
    expect(formatter.formatDate(time, BERLIN_ZONE)).toBe(expectedDate);
  });
});

describe('formatDataAge', () => {
  it.each([
    ['Updated just now', MINUTE_MS - 1],
    ['Updated 42 min ago', 42 * MINUTE_MS],
    ['Updated 12 h ago', 12 * HOUR_MS + MINUTE_MS],
    ['Updated 2 days ago', 50 * HOUR_MS],
  ])('writes "%s"', (expected, ageMs) => {
    expect(normalizeSpaces(english.formatDataAge(ageMs))).toBe(expected);
  });

  it('shows no negative age after the clock was set back', () => {
    expect(english.formatDataAge(-HOUR_MS)).toBe('Updated just now');
  });
});
