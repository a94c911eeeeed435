import type { Timestamp } from '../time/duration';
import {
  getCurrentStepTime,
  RADAR_FUTURE_MS,
  RADAR_STEP_MS,
  RAINY_STEP_MM,
  selectUpcomingSteps,
  type Nowcast,
} from './nowcast';

const BAR_COUNT = RADAR_FUTURE_MS / RADAR_STEP_MS + 1;
/** The amount of a full bar unless a step has more, so that light rain looks light. */
export const MIN_FULL_SCALE_MM = 0.4;

export interface RainBar {
  time: Timestamp;
  /** From 0 to 1. */
  height: number;
  /** `drizzle` is below the amount of a rainy step; `unknown` is beyond the nowcast. */
  kind: 'rain' | 'drizzle' | 'dry' | 'unknown';
}

function getBarKind(precipMm: number | undefined): RainBar['kind'] {
  if (precipMm === undefined) return 'unknown';
  if (precipMm >= RAINY_STEP_MM) return 'rain';
  return precipMm > 0 ? 'drizzle' : 'dry';
}

/** One bar for each 5-minute step from the current one to +120 min. */
export function getRainBars(nowcast: Nowcast, now: Timestamp): RainBar[] {
  const steps = selectUpcomingSteps(nowcast, now);
  const fullScaleMm = Math.max(MIN_FULL_SCALE_MM, ...steps.map((step) => step.precipMm));
  return Array.from({ length: BAR_COUNT }, (_, index) => {
    const time = getCurrentStepTime(now) + index * RADAR_STEP_MS;
    const precipMm = steps.find((step) => step.time === time)?.precipMm;
    return { time, height: (precipMm ?? 0) / fullScaleMm, kind: getBarKind(precipMm) };
  });
}
