import { RADAR_STEPS_PER_HOUR } from '../../core/radar/nowcast';
import { DRIFT_SPEED_KMH, type Parcel } from './airMass';
import { getSmoothStep, interpolate, sampleFractalNoise } from './noise';
import type { PresetDefinition, WeatherSystem } from './presets';
import { getSystemStrength } from './systems';

const SEEDS = { showers: 1201, steadyRain: 20, bandOutline: 30, bandCores: 40 };
const OCTAVE_COUNT = 5;
/** Showers form where the noise exceeds this value, on about a fifth of the area. */
const SHOWER_NOISE_THRESHOLD = 0.58;
const BAND_HALF_LENGTH_KM = 150;

function sampleTexture({ arrivalHours, offsetKm }: Parcel, sizeKm: number, seed: number): number {
  const x = (arrivalHours * DRIFT_SPEED_KMH) / sizeKm;
  return sampleFractalNoise(x, offsetKm / sizeKm, seed, OCTAVE_COUNT);
}

/** 0 for parcels that cross the center from −1 to +3 h, so that no random shower hits it then. */
function getShowerMask({ arrivalHours, offsetKm }: Parcel): number {
  const alongKm = Math.max(Math.abs(arrivalHours - 1) - 2, 0) * DRIFT_SPEED_KMH;
  return getSmoothStep(3, 30, Math.sqrt(alongKm ** 2 + offsetKm ** 2));
}

function getScatteredShowerRate(strength: number, parcel: Parcel): number {
  const activity = Math.min(2 * strength, 1) * getShowerMask(parcel);
  const threshold = interpolate(1, SHOWER_NOISE_THRESHOLD, Math.sqrt(activity));
  const excess = Math.max(sampleTexture(parcel, 55, SEEDS.showers) - threshold, 0);
  // Wide fringes of light rain around small, intense cores.
  return 11 * excess + 900 * excess * excess * excess;
}

function getSystemRate(system: WeatherSystem, parcel: Parcel): number {
  const strength = getSystemStrength(system, parcel);
  if (strength === 0) return 0;
  if (system.rateMmPerHour === undefined) return getScatteredShowerRate(strength, parcel);
  const texture = (2 * sampleTexture(parcel, 30, SEEDS.steadyRain)) ** 2;
  // The subtraction frays the edges of the band.
  return system.rateMmPerHour * strength * Math.max(texture - 0.6 * (1 - strength), 0);
}

/** A band that matches `stepsMm` exactly above the center and is irregular elsewhere. */
function getScriptedShowerRate(
  { firstStep, stepsMm }: NonNullable<PresetDefinition['shower']>,
  parcel: Parcel,
): number {
  const distanceKm = Math.abs(parcel.offsetKm);
  if (distanceKm > BAND_HALF_LENGTH_KM || Math.abs(parcel.arrivalHours) > 4) return 0;

  const irregularity = getSmoothStep(0, 18, distanceKm);
  const shiftSteps = 26 * irregularity * (sampleTexture(parcel, 50, SEEDS.bandOutline) - 0.5);
  const position = parcel.arrivalHours * RADAR_STEPS_PER_HOUR - firstStep + shiftSteps;
  const index = Math.floor(position);
  const stepMm = interpolate(stepsMm[index] ?? 0, stepsMm[index + 1] ?? 0, position - index);

  const coreFactor = (2.1 * sampleTexture(parcel, 22, SEEDS.bandCores)) ** 4;
  const taper = getSmoothStep(BAND_HALF_LENGTH_KM, 40, distanceKm);
  return stepMm * RADAR_STEPS_PER_HOUR * interpolate(1, coreFactor, irregularity) * taper;
}

/** In mm/h. */
export function getParcelPrecipitationRate(preset: PresetDefinition, parcel: Parcel): number {
  let rate = preset.shower ? getScriptedShowerRate(preset.shower, parcel) : 0;
  for (const system of preset.systems) rate += getSystemRate(system, parcel);
  return rate;
}
