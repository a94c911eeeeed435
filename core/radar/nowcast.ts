import { z } from 'zod';
import { floorToInterval, MINUTE_MS, type Timestamp } from '../time/duration';

export const RADAR_STEP_MS = 5 * MINUTE_MS;
export const RADAR_STEPS_PER_HOUR = 12;
export const RADAR_PAST_MS = 60 * MINUTE_MS;
export const RADAR_FUTURE_MS = 120 * MINUTE_MS;
export const RADAR_CACHE_MS = 5 * MINUTE_MS;
/** An older run supports no statement about rain. */
export const MAX_RADAR_AGE_MS = 20 * MINUTE_MS;
/** A cell value counts hundredths of a millimetre per step. */
export const RADAR_UNITS_PER_MM = 100;
export const RAINY_STEP_MM = 0.1;

const nowcastStepSchema = z.object({ time: z.number(), precipMm: z.number() });

/** The radar's time series at one location, from −60 to +120 min. */
export const nowcastSchema = z.object({
  fetchedAt: z.number(),
  expiresAt: z.number(),
  /** Time of the newest run. Later steps are extrapolated, the others observed. */
  runTime: z.number(),
  steps: z.array(nowcastStepSchema),
});

export type NowcastStep = z.infer<typeof nowcastStepSchema>;
export type Nowcast = z.infer<typeof nowcastSchema>;

export function getCurrentStepTime(now: Timestamp): Timestamp {
  return floorToInterval(now, RADAR_STEP_MS);
}

export function isRadarRunStale(runTime: Timestamp, now: Timestamp): boolean {
  return now - runTime > MAX_RADAR_AGE_MS;
}

/** The current step and all later ones. */
export function selectUpcomingSteps(nowcast: Nowcast, now: Timestamp): NowcastStep[] {
  const currentStepTime = getCurrentStepTime(now);
  return nowcast.steps.filter((step) => step.time >= currentStepTime);
}
