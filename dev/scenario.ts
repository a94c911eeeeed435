import type { Coordinates } from '../core/places/coordinates';
import type { Timestamp } from '../core/time/duration';

export const WEATHER_PRESETS = [
  'seasonal',
  'dry',
  'rainSoon',
  'raining',
  'frost',
  'snow',
  'storm',
  'heat',
] as const;
export const SERVICE_FAULTS = [
  'none',
  'serverError',
  'rateLimited',
  'malformed',
  'hanging',
  'slow',
] as const;

export type WeatherPreset = (typeof WEATHER_PRESETS)[number];
export type ServiceFault = (typeof SERVICE_FAULTS)[number];

/** The conditions that the fake providers simulate. Plain data, so it can be sent as JSON. */
export interface Scenario {
  weather: WeatherPreset;
  /** Presets are relative to this time and location: "rainSoon" reaches `center` 20 min later. */
  startedAt: Timestamp;
  center: Coordinates;
  /** Age of the newest radar run relative to the current 5-minute step. */
  radarDelayMinutes: number;
  forecastFault: ServiceFault;
  radarFault: ServiceFault;
  gustFault: ServiceFault;
  searchFault: ServiceFault;
}

export type FaultKey = Extract<keyof Scenario, `${string}Fault`>;

export const MUNICH_COORDINATES: Coordinates = { lat: 48.137, lon: 11.575 };

export function createScenario(startedAt: Timestamp, overrides: Partial<Scenario> = {}): Scenario {
  return {
    weather: 'seasonal',
    startedAt,
    center: MUNICH_COORDINATES,
    radarDelayMinutes: 0,
    forecastFault: 'none',
    radarFault: 'none',
    gustFault: 'none',
    searchFault: 'none',
    ...overrides,
  };
}
