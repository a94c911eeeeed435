import type { Coordinates } from '../../core/places/coordinates';
import { getSolarOffsetHours } from '../../core/places/timeZone';
import { DAY_MS, HOUR_MS, type Timestamp } from '../../core/time/duration';
import type { Scenario } from '../scenario';
import { getSmoothStep, interpolate, sampleNoise } from './noise';
import { PRESET_DEFINITIONS } from './presets';

const COLDEST_SOLAR_HOUR = 4;
const WARMEST_SOLAR_HOUR = 14;
const DAYS_PER_YEAR = 365.25;
const WARMEST_NORTHERN_DAY = 200;
const ANOMALY_SEED = 50;

/** From 0 at the coldest hour of the day to 1 at the warmest. Both are whole UTC hours. */
function getDiurnalFraction(lon: number, time: Timestamp): number {
  const hoursSinceColdest = (time / HOUR_MS + getSolarOffsetHours(lon) - COLDEST_SOLAR_HOUR) % 24;
  const warmingHours = WARMEST_SOLAR_HOUR - COLDEST_SOLAR_HOUR;
  return getSmoothStep(hoursSinceColdest < warmingHours ? 0 : 24, warmingHours, hoursSinceColdest);
}

/** From −1 in midwinter to 1 in midsummer. */
function getSeasonFactor(lat: number, time: Timestamp): number {
  const phase = (2 * Math.PI * (time / DAY_MS - WARMEST_NORTHERN_DAY)) / DAYS_PER_YEAR;
  return Math.sign(lat) * Math.cos(phase);
}

function getClimateMeanC(lat: number, time: Timestamp): number {
  const annualMeanC = 27 - 0.47 * Math.max(Math.abs(lat) - 13, 0);
  return annualMeanC + 0.18 * Math.abs(lat) * getSeasonFactor(lat, time);
}

/** `frontStrength`, from 0 to 1, cools the air and flattens the daily curve. */
export function getTemperatureC(
  scenario: Scenario,
  { lat, lon }: Coordinates,
  time: Timestamp,
  frontStrength: number,
): number {
  const elapsedDays = (time - scenario.startedAt) / DAY_MS;
  const diurnalFraction = getDiurnalFraction(lon, time);
  const { temperature } = PRESET_DEFINITIONS[scenario.weather];
  if (temperature) {
    const trendC = temperature.trendC * getSmoothStep(1.25, 7, elapsedDays);
    return interpolate(temperature.minC, temperature.maxC, diurnalFraction) + trendC;
  }

  const warmSpellC = 2 + 1.8 * Math.cos((2 * Math.PI * elapsedDays) / 3.2);
  const localAnomalyC = 4 * (sampleNoise(elapsedDays / 1.5, (lat + lon) / 5, ANOMALY_SEED) - 0.5);
  const dailyRangeC = (9.5 + 3.5 * getSeasonFactor(lat, time)) * (1 - 0.35 * frontStrength);
  const meanC = getClimateMeanC(lat, time) + warmSpellC + localAnomalyC - frontStrength;
  return meanC + dailyRangeC * (diurnalFraction - 0.5);
}
