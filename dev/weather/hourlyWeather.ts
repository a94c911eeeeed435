import { roundToDecimals, sum } from '../../core/math';
import type { Coordinates } from '../../core/places/coordinates';
import { RADAR_STEPS_PER_HOUR } from '../../core/radar/nowcast';
import { HOUR_MS, type Timestamp } from '../../core/time/duration';
import type { Scenario } from '../scenario';
import { createParcelLocator, getSampleCell, type Parcel } from './airMass';
import { getSmoothStep, interpolate, sampleFractalNoise } from './noise';
import { getParcelPrecipitationRate } from './precipitation';
import { PRESET_DEFINITIONS, type PresetDefinition } from './presets';
import { getSystemStrength } from './systems';
import { getTemperatureC } from './temperature';

const SEEDS = { cloud: 60, wind: 70, gust: 80, direction: 90 };
/** Cloud and wind arrive this long before a system's rain and outlast it. */
const SYSTEM_MARGIN_HOURS = 4;
const VARIATION_SIZE_KM = 350;

/** Amounts are totals of the hour that starts at `time`; the other values apply at `time`. */
export interface SimulatedHour {
  time: Timestamp;
  tempC: number;
  precipMm: number;
  cloudPct: number;
  windMs: number;
  gustMs: number;
  windDirDeg: number;
}

function sampleVariation(parcel: Parcel, periodHours: number, seed: number): number {
  return sampleFractalNoise(
    parcel.arrivalHours / periodHours,
    parcel.offsetKm / VARIATION_SIZE_KM,
    seed,
    2,
  );
}

/** Sums the radar steps that end within the hour after `parcel` has passed. */
function getHourPrecipitationMm(preset: PresetDefinition, parcel: Parcel): number {
  const rates = Array.from({ length: RADAR_STEPS_PER_HOUR }, (_, index) => {
    const arrivalHours = parcel.arrivalHours + (index + 1) / RADAR_STEPS_PER_HOUR;
    return getParcelPrecipitationRate(preset, { arrivalHours, offsetKm: parcel.offsetKm });
  });
  return sum(rates) / RADAR_STEPS_PER_HOUR;
}

function getFrontStrength({ systems }: PresetDefinition, parcel: Parcel): number {
  const fronts = systems.filter((system) => system.rateMmPerHour !== undefined);
  return Math.max(...fronts.map((front) => getSystemStrength(front, parcel, SYSTEM_MARGIN_HOURS)));
}

function getCloudCover(preset: PresetDefinition, parcel: Parcel, precipMm: number): number {
  const fairCover =
    preset.fairCloudCover * getSmoothStep(0.3, 0.75, sampleVariation(parcel, 11, SEEDS.cloud));
  const frontCover = getSmoothStep(0, 0.7, getFrontStrength(preset, parcel));
  const bandCover = preset.shower ? 0.9 * getSmoothStep(9, 1, Math.abs(parcel.arrivalHours)) : 0;
  const systemStrength = Math.max(
    ...preset.systems.map((system) => getSystemStrength(system, parcel)),
  );
  const showerCover = 0.4 * systemStrength + 0.3 * getSmoothStep(0, 0.2, precipMm);
  return interpolate(fairCover, 1, Math.max(frontCover, bandCover, showerCover));
}

function getWindMs({ systems }: PresetDefinition, parcel: Parcel): number {
  const systemWindsMs = systems.map(
    (system) => system.windMs * getSystemStrength(system, parcel, SYSTEM_MARGIN_HOURS),
  );
  return interpolate(1.2, 4, sampleVariation(parcel, 12, SEEDS.wind)) + Math.max(...systemWindsMs);
}

/** `hourCount` consecutive hours from `startTime`, rounded as the providers round them. */
export function simulateHours(
  scenario: Scenario,
  coordinates: Coordinates,
  startTime: Timestamp,
  hourCount: number,
): SimulatedHour[] {
  const preset = PRESET_DEFINITIONS[scenario.weather];
  const locateParcel = createParcelLocator(scenario);
  const cell = getSampleCell(coordinates);

  return Array.from({ length: hourCount }, (_, index) => {
    const time = startTime + index * HOUR_MS;
    const parcel = locateParcel(cell, time);
    const tempC = getTemperatureC(scenario, coordinates, time, getFrontStrength(preset, parcel));
    const precipMm = getHourPrecipitationMm(preset, parcel);
    const windMs = getWindMs(preset, parcel);
    const gustFactor = interpolate(1.7, 1.9, sampleVariation(parcel, 5, SEEDS.gust));
    // Light wind varies widely; strong wind follows the drift from the south-west.
    const veerDeg =
      (700 / Math.max(windMs, 2)) * (sampleVariation(parcel, 20, SEEDS.direction) - 0.5);
    return {
      time,
      tempC: roundToDecimals(tempC, 1),
      precipMm: roundToDecimals(precipMm, 1),
      cloudPct: roundToDecimals(100 * getCloudCover(preset, parcel, precipMm), 1),
      windMs: roundToDecimals(windMs, 1),
      gustMs: roundToDecimals(windMs * gustFactor, 1),
      windDirDeg: roundToDecimals((240 + veerDeg) % 360, 1),
    };
  });
}
