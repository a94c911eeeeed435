import { describe, expect, it } from 'vitest';
import { groupByDay } from '../../../core/forecast/days';
import { BERLIN_ZONE, createForecast } from '../../support/factories';
import { createEntries } from '../../support/meteogram';

function getDays(entries, startIso, timeZone = BERLIN_ZONE) {
  return groupByDay(createForecast(entries, Date.parse(startIso)).hours, timeZone);
}

function getHourCounts(days) {
  return days.map((day) => day.hours.length);
}

describe('groupByDay', () => {
  it('gives the day on which daylight saving time ends 25 hours', () => {
    expect(getHourCounts(getDays(createEntries(49), '2027-10-30T22:00Z'))).toEqual([25, 24]);
  });

  it('gives the day on which daylight saving time begins 23 hours', () => {
    expect(getHourCounts(getDays(createEntries(47), '2027-03-27T23:00Z'))).toEqual([23, 24]);
  });

  it('splits at midnight in the zone of the place', () => {
    expect(
      getHourCounts(getDays(createEntries(5), '2027-01-10T03:00Z', 'America/New_York')),
    ).toEqual([2, 3]);
  });

  it('includes the 6-hour extremes in the high and the low', () => {
    const entries = [
      { durationHours: 6, tempC: 5, minTempC: 2 },
      { durationHours: 6, tempC: 6 },
      { durationHours: 6, tempC: 15, maxTempC: 18 },
    ];

    expect(getDays(entries, '2027-04-12T00:00Z')).toMatchObject([{ lowC: 2, highC: 18 }]);
  });

  it('sums the precipitation', () => {
    expect(getDays([{ precipMm: 0.1 }, { precipMm: 0.2 }], '2027-04-12T10:00Z')[0].precipMm).toBe(
      0.3,
    );
  });

  it('takes the symbol from the daytime', () => {
    const entries = createEntries(24, (hour) =>
      hour < 4 ? { symbol: 'rain', precipMm: 1 } : { symbol: 'fair_day' },
    );

    expect(getDays(entries, '2027-04-11T22:00Z')[0].symbol).toBe('fair_day');
  });

  it('shows the sun for a winter day that has more dark hours than light ones', () => {
    const entries = createEntries(24, (hour) => ({
      symbol: hour === 12 ? 'fair_day' : 'fair_night',
    }));

    expect(getDays(entries, '2027-01-09T23:00Z')[0].symbol).toBe('fair_day');
  });

  it('shows the moon when only the late evening is known', () => {
    expect(getDays([{ symbol: 'fair_night' }], '2027-04-11T21:00Z')[0].symbol).toBe('fair_night');
  });
});
