import { getTimes } from 'suncalc';
import type { Coordinates } from '../places/coordinates';
import { DAY_MS, HOUR_MS, type Timestamp } from '../time/duration';
import { getDayNumber, getDayStart } from '../time/zonedTime';

export type SunTimes =
  | { kind: 'regular'; sunrise: Timestamp; sunset: Timestamp }
  | { kind: 'polarDay' }
  | { kind: 'polarNight' };

/** `end` is exclusive. */
export interface TimeInterval {
  start: Timestamp;
  end: Timestamp;
}

/** Over half a solar day, so that consecutive polar days overlap instead of leaving a gap. */
const POLAR_DAY_RADIUS_MS = 12.1 * HOUR_MS;

/** The daylight of the solar day that contains `time`, or null in a polar night. */
function getDaylight({ lat, lon }: Coordinates, time: Timestamp): TimeInterval | null {
  const { sunrise, sunset, solarNoon, alwaysDown } = getTimes(new Date(time), lat, lon);
  if (alwaysDown) return null;
  return {
    start: sunrise?.getTime() ?? solarNoon.getTime() - POLAR_DAY_RADIUS_MS,
    end: sunset?.getTime() ?? solarNoon.getTime() + POLAR_DAY_RADIUS_MS,
  };
}

/** For the calendar day of `time` at `location`. Near the poles the sunset can follow midnight. */
export function getSunTimes(
  location: Coordinates & { timeZone: string },
  time: Timestamp,
): SunTimes {
  const dayStart = getDayStart(getDayNumber(time, location.timeZone), location.timeZone);
  const daylight = getDaylight(location, dayStart + DAY_MS / 2);
  if (!daylight) return { kind: 'polarNight' };
  if (daylight.end - daylight.start >= DAY_MS) return { kind: 'polarDay' };
  return { kind: 'regular', sunrise: daylight.start, sunset: daylight.end };
}

/** The parts of `interval` between a sunset and the next sunrise. */
export function getNightIntervals(location: Coordinates, interval: TimeInterval): TimeInterval[] {
  const nights: TimeInterval[] = [];
  let nightStart = interval.start;
  for (let time = interval.start - DAY_MS; time < interval.end + DAY_MS; time += DAY_MS) {
    const daylight = getDaylight(location, time);
    if (!daylight) continue;
    nights.push({ start: nightStart, end: Math.min(daylight.start, interval.end) });
    nightStart = Math.max(nightStart, daylight.end);
  }
  nights.push({ start: nightStart, end: interval.end });
  return nights.filter(({ start, end }) => start < end);
}
