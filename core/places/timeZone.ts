import lookUpTimeZone from '@photostructure/tz-lookup';
import { isValidTimeZone } from '../time/zonedTime';
import type { Coordinates } from './coordinates';

const DEGREES_PER_HOUR = 15;

/** The whole hours by which solar time at `lon` is ahead of UTC. */
export function getSolarOffsetHours(lon: number): number {
  return Math.round(lon / DEGREES_PER_HOUR);
}

/** The IANA zone at `coordinates`, or a fixed offset if the phone's database lacks that zone. */
export function findTimeZone({ lat, lon }: Coordinates): string {
  const timeZone = lookUpTimeZone(lat, lon);
  if (isValidTimeZone(timeZone)) return timeZone;
  // The sign of an Etc zone is inverted: Etc/GMT-1 is UTC+1.
  const offsetHours = getSolarOffsetHours(lon);
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}
