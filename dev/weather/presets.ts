import type { WeatherPreset } from '../scenario';

/** A band of cloud, wind and precipitation that lies across the drift direction. */
export interface WeatherSystem {
  /** Hours after the scenario's start at which the band's peak passes the center. */
  peakHours: number;
  /** Time from the leading edge to the peak, and from the peak to the trailing edge. */
  riseHours: number;
  decayHours: number;
  /** Added to the background wind at the peak. */
  windMs: number;
  /** Steady precipitation at the peak. A system without it brings scattered showers. */
  rateMmPerHour?: number;
}

export interface PresetDefinition {
  systems: readonly WeatherSystem[];
  /** An exact radar series at the center, in mm per step, from `firstStep` after the start. */
  shower?: { firstStep: number; stepsMm: readonly number[] };
  /** Replaces the climate everywhere. Exact for the first day, then shifts by `trendC` in a week. */
  temperature?: { minC: number; maxC: number; trendC: number };
  /** Upper limit of the cloud cover between systems, from 0 to 1. */
  fairCloudCover: number;
}

/** Twelve rainy steps that total 2.4 mm, between steps of drizzle. */
const SHOWER_STEPS_MM = [
  0.03, 0.06, 0.14, 0.24, 0.34, 0.39, 0.32, 0.24, 0.18, 0.13, 0.11, 0.11, 0.1, 0.1, 0.06, 0.04,
  0.02,
];

const SHOWERS: WeatherSystem = { peakHours: 2, riseHours: 34, decayHours: 11, windMs: 2.4 };

const LATER_SYSTEMS: readonly WeatherSystem[] = [
  { peakHours: 94, riseHours: 10, decayHours: 16, windMs: 4, rateMmPerHour: 1.3 },
  { peakHours: 143, riseHours: 14, decayHours: 14, windMs: 2.5 },
  { peakHours: 188, riseHours: 6, decayHours: 12, windMs: 5.5, rateMmPerHour: 2.2 },
];

const CHANGEABLE_WEATHER: PresetDefinition = {
  systems: [
    SHOWERS,
    { peakHours: 28.5, riseHours: 4.5, decayHours: 8, windMs: 7, rateMmPerHour: 3.2 },
    ...LATER_SYSTEMS,
  ],
  fairCloudCover: 0.7,
};

export const PRESET_DEFINITIONS: Record<WeatherPreset, PresetDefinition> = {
  seasonal: CHANGEABLE_WEATHER,
  dry: { systems: LATER_SYSTEMS, fairCloudCover: 0.6 },
  rainSoon: { ...CHANGEABLE_WEATHER, shower: { firstStep: 2, stepsMm: SHOWER_STEPS_MM } },
  raining: { ...CHANGEABLE_WEATHER, shower: { firstStep: -4, stepsMm: SHOWER_STEPS_MM } },
  frost: {
    systems: LATER_SYSTEMS,
    temperature: { minC: -3, maxC: 8, trendC: 6 },
    fairCloudCover: 0.4,
  },
  snow: {
    systems: [
      { peakHours: 2, riseHours: 9, decayHours: 11, windMs: 3, rateMmPerHour: 2 },
      { peakHours: 33, riseHours: 6, decayHours: 8, windMs: 4, rateMmPerHour: 0.9 },
      ...LATER_SYSTEMS,
    ],
    temperature: { minC: -6, maxC: -1, trendC: 4 },
    fairCloudCover: 0.9,
  },
  storm: {
    systems: [
      SHOWERS,
      { peakHours: 7, riseHours: 12, decayHours: 18, windMs: 11, rateMmPerHour: 1.2 },
      { peakHours: 6, riseHours: 2.5, decayHours: 4, windMs: 11, rateMmPerHour: 14 },
      ...LATER_SYSTEMS,
    ],
    temperature: { minC: 9, maxC: 15, trendC: -3 },
    fairCloudCover: 0.8,
  },
  heat: {
    systems: LATER_SYSTEMS,
    temperature: { minC: 20, maxC: 34, trendC: -8 },
    fairCloudCover: 0.25,
  },
};
