import { estimateGust } from '../../core/forecast/gusts';
import { createFormatter } from '../../core/i18n/formatter';
import { RADAR_STEP_MS } from '../../core/radar/nowcast';
import { floorToInterval, HOUR_MS, MINUTE_MS } from '../../core/time/duration';

/** Sunday 11 April 2027, 14:15 in Berlin. */
export const NOW = Date.parse('2027-04-11T12:15:00Z');
export const BERLIN_ZONE = 'Europe/Berlin';

export const METRIC_UNITS = { tempUnit: 'C', precipUnit: 'mm', windUnit: 'kmh' } as const;
export const IMPERIAL_UNITS = { tempUnit: 'F', precipUnit: 'in', windUnit: 'mph' } as const;

export const ENGLISH_LOCALE = {
  language: 'en',
  regionCode: 'DE',
  decimalSeparator: '.',
  uses24HourClock: true,
  tempUnit: null,
  timeZone: BERLIN_ZONE,
} as const;
export const GERMAN_LOCALE = { ...ENGLISH_LOCALE, language: 'de', decimalSeparator: ',' } as const;
export const US_LOCALE = { ...ENGLISH_LOCALE, regionCode: 'US', uses24HourClock: false } as const;

export function createUuid(index) {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export function createTestFormatter({ locale = ENGLISH_LOCALE, units = METRIC_UNITS } = {}) {
  return createFormatter(locale, units);
}

/** Replaces no-break spaces, so that expected strings can be typed normally. */
export function normalizeSpaces(text) {
  return text.replaceAll('\u00a0', ' ');
}

export function createPlace(overrides = {}) {
  return {
    id: createUuid(1),
    name: 'Munich',
    region: 'Bavaria',
    country: 'Germany',
    lat: 48.137,
    lon: 11.575,
    timeZone: BERLIN_ZONE,
    geoId: '2867714',
    isMyLocation: false,
    order: 0,
    createdAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export const MUNICH = createPlace();
export const HAMBURG = createPlace({
  id: createUuid(2),
  name: 'Hamburg',
  region: 'Hamburg',
  lat: 53.551,
  lon: 9.993,
  geoId: '2911298',
  order: 1,
});
export const OSLO = createPlace({
  id: createUuid(3),
  name: 'Oslo',
  region: 'Oslo',
  country: 'Norway',
  lat: 59.913,
  lon: 10.746,
  timeZone: 'Europe/Oslo',
  geoId: '3143244',
  order: 2,
});
export const NEW_YORK = createPlace({
  id: createUuid(4),
  name: 'New York',
  region: 'New York',
  country: 'United States',
  lat: 40.714,
  lon: -74.006,
  timeZone: 'America/New_York',
  geoId: '5128581',
  order: 3,
});
export const MY_LOCATION = createPlace({
  id: createUuid(5),
  name: '',
  region: null,
  country: null,
  lat: 48.15,
  lon: 11.6,
  geoId: null,
  isMyLocation: true,
});

export function createRule(overrides = {}) {
  return {
    id: createUuid(101),
    placeId: MUNICH.id,
    type: 'frost',
    threshold: -2,
    leadMinutes: null,
    delivery: 'notification',
    paused: false,
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function createHour(overrides = {}) {
  const { tempC = 10, windMs = 3 } = overrides;
  return {
    time: floorToInterval(NOW, HOUR_MS),
    durationHours: 1,
    tempC,
    minTempC: tempC,
    maxTempC: tempC,
    precipMm: 0,
    windMs,
    gustMs: estimateGust(windMs),
    isGustEstimated: overrides.gustMs === undefined,
    windDirDeg: 225,
    cloudPct: 50,
    symbol: 'cloudy',
    ...overrides,
  };
}

/** A forecast fetched at `now` with one consecutive period per entry, from the current hour. */
export function createForecast(hourOverrides, now = NOW) {
  let time = floorToInterval(now, HOUR_MS);
  const hours = hourOverrides.map((overrides) => {
    const hour = createHour({ time, ...overrides });
    time += hour.durationHours * HOUR_MS;
    return hour;
  });
  return { fetchedAt: now, expiresAt: now + 30 * MINUTE_MS, lastModified: null, hours };
}

/** A run at `now` with 25 steps from the current one. Steps beyond `stepsMm` are dry. */
export function createNowcast(stepsMm, now = NOW) {
  const runTime = floorToInterval(now, RADAR_STEP_MS);
  const steps = Array.from({ length: 25 }, (_, index) => ({
    time: runTime + index * RADAR_STEP_MS,
    precipMm: stepsMm[index] ?? 0,
  }));
  return { fetchedAt: now, expiresAt: now + 5 * MINUTE_MS, runTime, steps };
}

export function createPush(overrides = {}) {
  return {
    action: 'notify',
    eventId: createUuid(201),
    ruleId: createUuid(101),
    placeId: MUNICH.id,
    type: 'frost',
    triggeredFor: '2027-04-12T03:00:00.000Z',
    expiresAt: '2027-04-12T06:00:00.000Z',
    sentAt: '2027-04-11T12:15:00.000Z',
    value: -3,
    isEstimated: false,
    ...overrides,
  };
}
