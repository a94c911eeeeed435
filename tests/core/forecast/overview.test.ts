import { describe, expect, it } from 'vitest';
import { formatDayTitle } from '../../../core/forecast/dayText';
import { createForecastOverview, selectListDays } from '../../../core/forecast/overview';
import { HOUR_MS, MINUTE_MS } from '../../../core/time/duration';
import { createForecast, createTestFormatter, MUNICH, NOW } from '../../support/factories';
import { createEntries } from '../../support/meteogram';

function createOverview(entries, { fetchedAt = NOW, ageMs = 0 } = {}) {
  return createForecastOverview(MUNICH, createForecast(entries, fetchedAt), fetchedAt + ageMs);
}

describe('createForecastOverview', () => {
  it('takes today from the zone of the place', () => {
    const overview = createOverview([{}], { fetchedAt: Date.parse('2027-01-09T23:30Z') });

    expect(formatDayTitle(overview.today, overview, createTestFormatter())).toBe(
      'Today, 10 January',
    );
  });

  it('keeps an elapsed hour in the high of today', () => {
    expect(createOverview([{ tempC: 18 }, { tempC: 12 }], { ageMs: HOUR_MS }).today.highC).toBe(18);
  });

  it('has a week of seven days from today', () => {
    const { week } = createOverview(createEntries(240), { ageMs: 24 * HOUR_MS });
    const { formatShortWeekday } = createTestFormatter();

    expect(week.map((day) => formatShortWeekday(day.start, MUNICH.timeZone)).join(' ')).toBe(
      'Mon Tue Wed Thu Fri Sat Sun',
    );
  });

  it('is null for a forecast that lies entirely in the past', () => {
    expect(createOverview(createEntries(3), { ageMs: 3 * HOUR_MS })).toBeNull();
  });

  it('accepts a forecast that starts with the next hour', () => {
    expect(createOverview([{ tempC: 7 }], { ageMs: -20 * MINUTE_MS }).currentHour.tempC).toBe(7);
  });
});

describe('selectListDays', () => {
  it('lists hourCount hours from the current one', () => {
    const overview = createOverview(
      createEntries(8, (tempC) => ({ tempC })),
      { ageMs: 2 * HOUR_MS },
    );

    expect(selectListDays(overview, 3)[0].hours.map((hour) => hour.tempC)).toEqual([2, 3, 4]);
  });
});
