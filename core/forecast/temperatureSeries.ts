import { clamp } from '../math';
import { HOUR_MS, type Timestamp } from '../time/duration';
import type { ForecastHour } from './forecast';

export interface TemperatureSample {
  time: Timestamp;
  tempC: number;
}

/**
 * MET Norway gives no time for the extreme of a period. This is the hour of the vertex of the
 * parabola that connects the temperatures at the period's start and end.
 */
function estimateExtremeTime(hour: ForecastHour, endTempC: number, extremeC: number): Timestamp {
  const startDistance = Math.sqrt(Math.abs(extremeC - hour.tempC));
  const endDistance = Math.sqrt(Math.abs(extremeC - endTempC));
  const offsetHours = (hour.durationHours * startDistance) / (startDistance + endDistance);
  return hour.time + clamp(Math.round(offsetHours), 1, hour.durationHours - 1) * HOUR_MS;
}

/** The extremes of `hour` that neither its start nor its end reaches. */
function getInnerExtremes(hour: ForecastHour, endTempC: number): TemperatureSample[] {
  const extremesC = [
    ...(hour.minTempC < Math.min(hour.tempC, endTempC) ? [hour.minTempC] : []),
    ...(hour.maxTempC > Math.max(hour.tempC, endTempC) ? [hour.maxTempC] : []),
  ];
  const samples = extremesC
    .map((tempC) => ({ time: estimateExtremeTime(hour, endTempC, tempC), tempC }))
    .sort((left, right) => left.time - right.time);
  const [first, second] = samples;
  if (!first || first.time !== second?.time) return samples;
  return [first, { ...second, time: second.time + HOUR_MS }];
}

/** The temperature at the start of each period and the 6-hour extremes, strictly ascending in time. */
export function getTemperatureSeries(hours: readonly ForecastHour[]): TemperatureSample[] {
  return hours.flatMap((hour, index) => [
    { time: hour.time, tempC: hour.tempC },
    ...getInnerExtremes(hour, hours[index + 1]?.tempC ?? hour.tempC),
  ]);
}
