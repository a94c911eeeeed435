import { RADAR_STEP_MS, type Nowcast } from '../radar/nowcast';
import { MINUTE_MS, type Timestamp } from '../time/duration';
import type { PlaceContext } from './placeContext';
import { getStepTimes } from './timeline';

/** Longer than in the app, because the system refreshes widgets rarely. */
const MAX_WIDGET_RADAR_AGE_MS = 60 * MINUTE_MS;

/** Null once the run is too old for a widget. */
export function getValidNowcast(
  { weather: { nowcast } }: PlaceContext,
  now: Timestamp,
): Nowcast | null {
  return nowcast && now < nowcast.runTime + MAX_WIDGET_RADAR_AGE_MS ? nowcast : null;
}

/** Each step while the nowcast is valid, and the time at which it expires. */
export function getRadarChangeTimes({ weather: { nowcast }, interval }: PlaceContext): Timestamp[] {
  if (!nowcast) return [];
  const end = nowcast.runTime + MAX_WIDGET_RADAR_AGE_MS;
  return [...getStepTimes({ ...interval, end }, RADAR_STEP_MS), end];
}
