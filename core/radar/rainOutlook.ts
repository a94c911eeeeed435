import { parseSymbolCode, type PrecipitationType } from '../forecast/condition';
import {
  findHourAt,
  getHourEnd,
  getPrecipitationRate,
  selectHours,
  type Forecast,
} from '../forecast/forecast';
import type { PlaceWeather } from '../forecast/placeWeather';
import { roundToDecimals, sum } from '../math';
import { HOUR_MS, type Timestamp } from '../time/duration';
import {
  getCurrentStepTime,
  isRadarRunStale,
  RADAR_STEP_MS,
  RADAR_STEPS_PER_HOUR,
  RAINY_STEP_MM,
  selectUpcomingSteps,
  type Nowcast,
  type NowcastStep,
} from './nowcast';

const DRIZZLE_STEP_MM = 0.03;
const DRIZZLE_STEP_COUNT = 3;
const DRY_STEP_COUNT_AFTER_RAIN = 2;
/** A forecast amount that contradicts an all-zero nowcast enough to suggest a radar outage. */
const CONTRADICTING_FORECAST_MM = 1;

/** What the next two hours bring at one location. */
export type RainOutlook =
  | {
      kind: 'starting';
      type: PrecipitationType;
      startsAt: Timestamp;
      /** Total of the hour from `startsAt`. */
      totalMm: number;
      /** The nowcast ends within that hour, while it is still raining. */
      isLowerBound: boolean;
    }
  | { kind: 'raining'; type: PrecipitationType; endsAt: Timestamp | null }
  | { kind: 'dry'; lastStepAt: Timestamp; drizzleAt: Timestamp | null; forecastMm: number | null }
  | { kind: 'forecast'; forecastMm: number };

function isRainy(step: NowcastStep | undefined): boolean {
  return step !== undefined && step.precipMm >= RAINY_STEP_MM;
}

/** The time of the first step that begins `stepCount` consecutive matching steps. */
function findSequenceStart(
  steps: readonly NowcastStep[],
  stepCount: number,
  predicate: (step: NowcastStep) => boolean,
): Timestamp | null {
  const firstStep = steps.find(
    (_, index) =>
      index + stepCount <= steps.length && steps.slice(index, index + stepCount).every(predicate),
  );
  return firstStep?.time ?? null;
}

function findRainEnd(steps: readonly NowcastStep[]): Timestamp | null {
  return findSequenceStart(steps, DRY_STEP_COUNT_AFTER_RAIN, (step) => !isRainy(step));
}

/** The total of the hour that begins with the first of `steps`. */
export function sumFirstHour(steps: readonly NowcastStep[]): number {
  return roundToDecimals(sum(steps.slice(0, RADAR_STEPS_PER_HOUR).map((step) => step.precipMm)), 2);
}

/** The radar cannot tell rain from snow, so the forecast symbol decides. */
export function getPrecipitationType(
  forecast: Forecast | null,
  time: Timestamp,
): PrecipitationType {
  const hour = findHourAt(forecast?.hours ?? [], time);
  return (hour && parseSymbolCode(hour.symbol).precipitation?.type) ?? 'rain';
}

/** The amount of the next 60 minutes, or null when `forecast` does not cover `now`. */
function getNextHourForecastMm(forecast: Forecast | null, now: Timestamp): number | null {
  const end = now + HOUR_MS;
  const hours = selectHours(forecast?.hours ?? [], now, end);
  if (hours.length === 0) return null;
  const amounts = hours.map((hour) => {
    const overlapMs = Math.min(getHourEnd(hour), end) - Math.max(hour.time, now);
    return (getPrecipitationRate(hour) * overlapMs) / HOUR_MS;
  });
  return roundToDecimals(sum(amounts), 1);
}

function getForecastOutlook(forecast: Forecast | null, now: Timestamp): RainOutlook | null {
  const forecastMm = getNextHourForecastMm(forecast, now);
  return forecastMm === null ? null : { kind: 'forecast', forecastMm };
}

/** Null when `nowcast` has no step left. The caller decides whether its run is recent enough. */
export function getRadarOutlook(
  nowcast: Nowcast,
  forecast: Forecast | null,
  now: Timestamp,
): RainOutlook | null {
  const steps = selectUpcomingSteps(nowcast, now);
  const lastStep = steps.at(-1);
  if (!lastStep) return null;

  const previousStepTime = getCurrentStepTime(now) - RADAR_STEP_MS;
  const previousStep = nowcast.steps.find((step) => step.time === previousStepTime);
  const isOneStepPause = isRainy(previousStep) && isRainy(steps[1]);
  if (isRainy(steps[0]) || isOneStepPause) {
    return {
      kind: 'raining',
      type: getPrecipitationType(forecast, now),
      endsAt: findRainEnd(steps),
    };
  }

  const firstRainyStep = steps.find(isRainy);
  if (firstRainyStep) {
    const rainSteps = steps.slice(steps.indexOf(firstRainyStep));
    return {
      kind: 'starting',
      type: getPrecipitationType(forecast, firstRainyStep.time),
      startsAt: firstRainyStep.time,
      totalMm: sumFirstHour(rainSteps),
      isLowerBound: rainSteps.length < RADAR_STEPS_PER_HOUR && findRainEnd(rainSteps) === null,
    };
  }

  const forecastMm = getNextHourForecastMm(forecast, now) ?? 0;
  const isOutageLikely =
    forecastMm >= CONTRADICTING_FORECAST_MM && steps.every((step) => step.precipMm === 0);
  return {
    kind: 'dry',
    lastStepAt: lastStep.time,
    drizzleAt: findSequenceStart(
      steps,
      DRIZZLE_STEP_COUNT,
      (step) => step.precipMm >= DRIZZLE_STEP_MM,
    ),
    forecastMm: isOutageLikely ? forecastMm : null,
  };
}

/** From the radar while its run is recent, else from the forecast; null without either. */
export function getRainOutlook(
  { forecast, nowcast }: PlaceWeather,
  now: Timestamp,
): RainOutlook | null {
  const hasRecentRun = nowcast !== null && !isRadarRunStale(nowcast.runTime, now);
  const radarOutlook = hasRecentRun ? getRadarOutlook(nowcast, forecast, now) : null;
  return radarOutlook ?? getForecastOutlook(forecast, now);
}
