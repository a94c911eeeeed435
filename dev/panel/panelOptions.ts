import { shallow } from 'zustand/vanilla/shallow';
import type { Coordinates } from '../../core/places/coordinates';
import { RADAR_STEP_MS } from '../../core/radar/nowcast';
import type { LocationPermission } from '../../core/services/location';
import { DAY_MS, HOUR_MS, MINUTE_MS, type Timestamp } from '../../core/time/duration';
import { MUNICH_COORDINATES, type FaultKey } from '../scenario';
import type { Environment, EnvironmentChanges } from '../services/environment';

const KM_PER_LATITUDE_DEGREE = 111.2;

const PRESETS = {
  Seasonal: 'seasonal',
  Dry: 'dry',
  'Rain in 20 min': 'rainSoon',
  Raining: 'raining',
  Frost: 'frost',
  Snow: 'snow',
  Storm: 'storm',
  Heat: 'heat',
} as const;
const FAULTS = {
  Working: 'none',
  Error: 'serverError',
  Throttled: 'rateLimited',
  Malformed: 'malformed',
  Slow: 'slow',
  Hanging: 'hanging',
} as const;
const CLOCK_STEPS_MS = {
  '+5 min': 5 * MINUTE_MS,
  '+30 min': 30 * MINUTE_MS,
  '+6 h': 6 * HOUR_MS,
  '+1 day': DAY_MS,
};

export interface PanelOption {
  label: string;
  isSelected: boolean;
  changes: EnvironmentChanges;
}

/** Rows of options by their title. */
export type OptionGroups = Record<string, PanelOption[]>;

function createOptions<const Value>(
  valuesByLabel: Record<string, Value>,
  selectedValue: unknown,
  getChanges: (value: Value) => EnvironmentChanges,
): PanelOption[] {
  return Object.entries(valuesByLabel).map(([label, value]) => ({
    label,
    isSelected: shallow(value, selectedValue),
    changes: getChanges(value),
  }));
}

export function getWeatherOptions(
  { scenario, clockOffsetMs }: Environment,
  now: Timestamp,
  { lat, lon }: Coordinates,
): OptionGroups {
  return {
    // The clock advances one step, because the app reloads its radar frames only for a new run.
    Preset: createOptions(PRESETS, scenario.weather, (weather) => ({
      scenario: { weather, center: { lat, lon }, startedAt: now + RADAR_STEP_MS },
      clockOffsetMs: clockOffsetMs + RADAR_STEP_MS,
    })),
    Clock: createOptions(CLOCK_STEPS_MS, null, (stepMs) => ({
      clockOffsetMs: clockOffsetMs + stepMs,
    })),
  };
}

export function getNetworkOptions({ scenario, isOnline }: Environment): OptionGroups {
  const createFaultOptions = (faultKey: FaultKey): PanelOption[] =>
    createOptions(FAULTS, scenario[faultKey], (fault) => ({ scenario: { [faultKey]: fault } }));
  return {
    Connection: createOptions({ Online: true, Offline: false }, isOnline, (value) => ({
      isOnline: value,
    })),
    Forecast: createFaultOptions('forecastFault'),
    Radar: createFaultOptions('radarFault'),
    'Radar delay': createOptions(
      { None: 0, '10 min': 10, '65 min': 65 },
      scenario.radarDelayMinutes,
      (radarDelayMinutes) => ({ scenario: { radarDelayMinutes } }),
    ),
    Gusts: createFaultOptions('gustFault'),
    Search: createFaultOptions('searchFault'),
  };
}

export function getLocationOptions({ locationPermission, position }: Environment): OptionGroups {
  const { lat, lon } = position ?? MUNICH_COORDINATES;
  const positions = {
    '300 m north': { lat: lat + 0.3 / KM_PER_LATITUDE_DEGREE, lon },
    '1.2 km north': { lat: lat + 1.2 / KM_PER_LATITUDE_DEGREE, lon },
    Munich: MUNICH_COORDINATES,
    Hamburg: { lat: 53.551, lon: 9.993 },
    'New York': { lat: 40.714, lon: -74.006 },
    'No signal': null,
  };
  function createPermissionOptions<Field extends keyof LocationPermission>(
    field: Field,
    valuesByLabel: Record<string, LocationPermission[Field]>,
  ): PanelOption[] {
    return createOptions(valuesByLabel, locationPermission[field], (value) => ({
      locationPermission: { ...locationPermission, [field]: value },
    }));
  }
  return {
    Position: createOptions(positions, position, (value) => ({ position: value })),
    Permission: createPermissionOptions('access', {
      'Not asked': 'undetermined',
      Denied: 'denied',
      'In use': 'foreground',
      Always: 'background',
    }),
    Accuracy: createPermissionOptions('isApproximate', { Precise: false, Approximate: true }),
    'Location services': createPermissionOptions('areServicesEnabled', { On: true, Off: false }),
  };
}

export function getPhoneOptions({
  notificationPermission,
  acceptsPrompts,
  locale,
}: Environment): OptionGroups {
  return {
    Notifications: createOptions(
      { 'Not asked': 'undetermined', Denied: 'denied', Allowed: 'granted' },
      notificationPermission,
      (value) => ({ notificationPermission: value }),
    ),
    'Permission prompts': createOptions(
      { Accept: true, Decline: false },
      acceptsPrompts,
      (value) => ({ acceptsPrompts: value }),
    ),
    Language: createOptions({ English: 'en', Deutsch: 'de' }, locale.language, (language) => ({
      locale: { ...locale, language, decimalSeparator: language === 'de' ? ',' : '.' },
    })),
    'Time format': createOptions(
      { '24-hour': true, '12-hour': false },
      locale.uses24HourClock,
      (uses24HourClock) => ({ locale: { ...locale, uses24HourClock } }),
    ),
  };
}
