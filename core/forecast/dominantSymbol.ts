import { sum } from '../math';
import { parseSymbolCode, type Sky } from './condition';
import type { ForecastHour } from './forecast';

/** Below this mean rate, which is 0.6 mm in 12 hours, the sky says more than the precipitation. */
const MIN_MEAN_RATE_MM_PER_HOUR = 0.05;
const SKIES_BY_COVER: Sky[] = ['clear', 'fair', 'partlyCloudy', 'unknown', 'cloudy', 'fog'];

function getCoverRank(symbolCode: string): number {
  return SKIES_BY_COVER.indexOf(parseSymbolCode(symbolCode).sky);
}

/** The symbol for several periods: that of the wettest one, or when dry that of the median sky. */
export function getDominantSymbol(hours: readonly ForecastHour[]): string {
  const meanRate =
    sum(hours.map((hour) => hour.precipMm)) / sum(hours.map((hour) => hour.durationHours));
  const drySymbols = hours
    .filter((hour) => parseSymbolCode(hour.symbol).precipitation === null)
    .flatMap((hour) => Array<string>(hour.durationHours).fill(hour.symbol))
    .sort((left, right) => getCoverRank(left) - getCoverRank(right));
  const medianSymbol = drySymbols[Math.floor((drySymbols.length - 1) / 2)];
  if (medianSymbol !== undefined && meanRate < MIN_MEAN_RATE_MM_PER_HOUR) return medianSymbol;

  const [wettestHour] = [...hours].sort((left, right) => right.precipMm - left.precipMm);
  return wettestHour?.symbol ?? '';
}

/** Shows the sun or the moon in `symbolCode`. Polar twilight is the daytime of a polar night. */
export function setSymbolDaylight(symbolCode: string, daylight: 'day' | 'night'): string {
  return symbolCode.replace(/_(day|night)$/, `_${daylight}`);
}
