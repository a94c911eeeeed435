import type { ForecastHour } from '../../forecast/forecast';
import { estimateGust } from '../../forecast/gusts';
import { RequestError } from '../../http/requestError';
import { HOUR_MS } from '../../time/duration';
import type { TimeStep } from './wire';

function mapTimeStep(
  { time, data }: TimeStep,
  nextStep: TimeStep | undefined,
): ForecastHour | null {
  // In the hourly part the 6-hour periods overlap, so the gap to the next step selects the period.
  const isHourly = nextStep ? nextStep.time - time < 6 * HOUR_MS : data.next_1_hours !== undefined;
  const period = isHourly ? data.next_1_hours : data.next_6_hours;
  if (!period) return null;

  const instant = data.instant.details;
  const tempC = instant.air_temperature;
  return {
    time,
    durationHours: isHourly ? 1 : 6,
    tempC,
    minTempC: Math.min(tempC, period.details.air_temperature_min ?? tempC),
    maxTempC: Math.max(tempC, period.details.air_temperature_max ?? tempC),
    precipMm: period.details.precipitation_amount,
    windMs: instant.wind_speed,
    gustMs: instant.wind_speed_of_gust ?? estimateGust(instant.wind_speed),
    isGustEstimated: instant.wind_speed_of_gust === undefined,
    windDirDeg: instant.wind_from_direction,
    cloudPct: instant.cloud_area_fraction,
    symbol: period.summary?.symbol_code ?? '',
  };
}

/** Drops steps without a period, which includes the final step of every response. */
export function mapTimeSeries(steps: readonly TimeStep[]): ForecastHour[] {
  const hours = steps.flatMap((step, index) => mapTimeStep(step, steps[index + 1]) ?? []);
  if (hours.length === 0) {
    throw new RequestError(
      'malformed',
      `MET Norway response has no forecast period (stepCount=${steps.length})`,
    );
  }
  return hours;
}
