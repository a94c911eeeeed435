import { describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../../core/time/duration';
import { NEW_YORK, NOW, US_LOCALE } from '../../support/factories';
import { createWidgetPlace, readTimeline } from '../../support/widgetSnapshots';

function readDataAge(options, time) {
  return readTimeline(createWidgetPlace(options).dataAge, time);
}

describe('the data age timeline', () => {
  it('gives the clock time of the forecast', () => {
    expect(readDataAge({}, '2027-04-11T23:59+02:00').text).toBe('Updated 14:15');
  });

  it('adds the weekday from midnight', () => {
    expect(readDataAge({}, '2027-04-12T00:00+02:00').text).toBe('Updated Sun 14:15');
  });

  it('is not stale at exactly 12 h', () => {
    expect(readDataAge({}, NOW + 12 * HOUR_MS).isStale).toBe(false);
  });

  it('is stale at 12 h 1 min', () => {
    expect(readDataAge({}, NOW + 12 * HOUR_MS + MINUTE_MS).isStale).toBe(true);
  });

  it('shows 2027-01-10T03:00Z as Saturday 22:00 for New York on a phone in Berlin', () => {
    const now = Date.parse('2027-01-10T03:00Z');
    expect(readDataAge({ now, place: NEW_YORK }, now + 3 * HOUR_MS).text).toBe('Updated Sat 22:00');
  });

  it.each([
    [true, 'Updated 18:00'],
    [false, 'Updated 6:00 PM'],
  ])('follows uses24HourClock=%s in en-US', (uses24HourClock, expected) => {
    const now = Date.parse('2027-04-11T18:00+02:00');
    expect(readDataAge({ now, locale: { ...US_LOCALE, uses24HourClock } }, now).text).toBe(
      expected,
    );
  });
});
