import { getPosition } from 'suncalc';
import { sum } from '../../core/math';
import type { Coordinates } from '../../core/places/coordinates';
import { HOUR_MS } from '../../core/time/duration';
import type { SimulatedHour } from '../weather/hourlyWeather';

const OVERCAST_PCT = 87.5;
const MIN_RATE_MM_PER_HOUR = 0.08;
const THUNDER_RATE_MM_PER_HOUR = 7;

function getSkyName(cloudPct: number): string {
  if (cloudPct < 12.5) return 'clearsky';
  return cloudPct < 37.5 ? 'fair' : 'partlycloudy';
}

function getIntensityPrefix(rateMmPerHour: number): string {
  if (rateMmPerHour < 0.5) return 'light';
  return rateMmPerHour < 2.5 ? '' : 'heavy';
}

function getPrecipitationName(tempC: number): string {
  if (tempC < 0.5) return 'snow';
  return tempC < 1.5 ? 'sleet' : 'rain';
}

/** The MET Norway symbol code that summarises `hours`. */
export function getSymbolCode(hours: readonly SimulatedHour[], { lat, lon }: Coordinates): string {
  const getMean = (field: keyof SimulatedHour): number =>
    sum(hours.map((hour) => hour[field])) / hours.length;
  const midpoint = new Date(getMean('time') + HOUR_MS / 2);
  const suffix = getPosition(midpoint, lat, lon).altitude > 0 ? 'day' : 'night';
  const isOvercast = getMean('cloudPct') >= OVERCAST_PCT;
  const rate = getMean('precipMm');
  if (rate < MIN_RATE_MM_PER_HOUR) {
    return isOvercast ? 'cloudy' : `${getSkyName(getMean('cloudPct'))}_${suffix}`;
  }

  const name = `${getIntensityPrefix(rate)}${getPrecipitationName(getMean('tempC'))}`;
  const thunder = rate >= THUNDER_RATE_MM_PER_HOUR ? 'andthunder' : '';
  return isOvercast ? `${name}${thunder}` : `${name}showers${thunder}_${suffix}`;
}
