import type { Place } from '../places/place';
import { floorToInterval, HOUR_MS, type Timestamp } from '../time/duration';
import { findDayAt, groupByDay, type ForecastDay } from './days';
import { selectHours, type Forecast, type ForecastHour } from './forecast';

const WEEK_DAY_COUNT = 7;

export interface TemperatureRange {
  lowC: number;
  highC: number;
}

/** The forecast of `place` as seen at `now`. */
export interface ForecastOverview {
  place: Place;
  now: Timestamp;
  forecast: Forecast;
  currentHour: ForecastHour;
  /** All days of `forecast`, including elapsed ones. */
  days: ForecastDay[];
  /** Undefined only when the forecast ends with a period that began yesterday. */
  today: ForecastDay | undefined;
  /** Today and the next six days. */
  week: ForecastDay[];
}

/** Null when `forecast` does not cover `now`. */
export function createForecastOverview(
  place: Place,
  forecast: Forecast,
  now: Timestamp,
): ForecastOverview | null {
  // A phone whose clock is slow can receive a forecast that starts with its next hour.
  const [currentHour] = selectHours(forecast.hours, now, now + HOUR_MS);
  if (!currentHour) return null;
  const days = groupByDay(forecast.hours, place.timeZone);
  const week = days.filter((day) => day.end > now).slice(0, WEEK_DAY_COUNT);
  return { place, now, forecast, currentHour, days, today: findDayAt(days, now), week };
}

/** The days of the list, each with only its periods of the next `hourCount` hours. */
export function selectListDays({ days, now }: ForecastOverview, hourCount: number): ForecastDay[] {
  const end = floorToInterval(now, HOUR_MS) + hourCount * HOUR_MS;
  return days
    .map((day) => ({ ...day, hours: selectHours(day.hours, now, end) }))
    .filter((day) => day.hours.length > 0);
}

export function getOverallRange(ranges: readonly TemperatureRange[]): TemperatureRange {
  return {
    lowC: Math.min(...ranges.map((range) => range.lowC)),
    highC: Math.max(...ranges.map((range) => range.highC)),
  };
}
