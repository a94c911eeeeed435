import {
  getHourEnd,
  getPrecipitationRate,
  isForecastStale,
  type ForecastHour,
} from '../forecast/forecast';
import type { PlaceWeather } from '../forecast/placeWeather';
import { isRadarRunStale, RADAR_STEP_MS, type NowcastStep } from '../radar/nowcast';
import type { Timestamp } from '../time/duration';
import type { AlertType } from './rule';

/** The quantity that a rule watches, from `time` (inclusive) to `endTime` (exclusive). */
export interface RuleSample {
  time: Timestamp;
  endTime: Timestamp;
  value: number;
  isEstimated: boolean;
}

type ForecastAlertType = Exclude<AlertType, 'rainSoon'>;

const VALUE_GETTERS: Record<ForecastAlertType, (hour: ForecastHour) => number> = {
  frost: (hour) => hour.minTempC,
  heat: (hour) => hour.maxTempC,
  wind: (hour) => hour.gustMs,
  heavyRain: getPrecipitationRate,
};

export function createRadarSample({ time, precipMm }: NowcastStep): RuleSample {
  return { time, endTime: time + RADAR_STEP_MS, value: precipMm, isEstimated: false };
}

function createForecastSample(type: ForecastAlertType, hour: ForecastHour): RuleSample {
  return {
    time: hour.time,
    endTime: getHourEnd(hour),
    value: VALUE_GETTERS[type](hour),
    isEstimated: type === 'wind' && hour.isGustEstimated,
  };
}

/** All samples for `type`, ascending and including past ones. Empty for missing or stale data. */
export function getRuleSamples(
  type: AlertType,
  { forecast, nowcast }: PlaceWeather,
  now: Timestamp,
): RuleSample[] {
  if (type === 'rainSoon') {
    if (!nowcast || isRadarRunStale(nowcast.runTime, now)) return [];
    return nowcast.steps.map(createRadarSample);
  }
  if (!forecast || isForecastStale(forecast, now)) return [];
  return forecast.hours.map((hour) => createForecastSample(type, hour));
}
