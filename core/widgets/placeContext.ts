import type { AlertRule } from '../alerts/rule';
import type { PlaceWeather } from '../forecast/placeWeather';
import type { TimeInterval } from '../forecast/sun';
import type { Formatter } from '../i18n/formatter';
import type { Place } from '../places/place';
import type { Timestamp } from '../time/duration';
import { getDayNumber } from '../time/zonedTime';

export interface PlaceData {
  place: Place;
  rules: readonly AlertRule[];
  weather: PlaceWeather;
}

/** The input of every timeline of one place. */
export interface PlaceContext extends PlaceData {
  formatter: Formatter;
  interval: TimeInterval;
}

/** "14:35" when `time` and `now` are on the same day at the place, else "Mon 05:00". */
export function formatNearbyTime(
  time: Timestamp,
  now: Timestamp,
  { place: { timeZone }, formatter }: PlaceContext,
): string {
  return getDayNumber(time, timeZone) === getDayNumber(now, timeZone)
    ? formatter.formatTime(time, timeZone)
    : formatter.formatWeekdayTime(time, timeZone);
}
