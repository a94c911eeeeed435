import { roundToDecimals, sum } from '../../core/math';
import type { Coordinates } from '../../core/places/coordinates';
import {
  floorToInterval,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  type Timestamp,
} from '../../core/time/duration';
import { WEATHER_PRESETS } from '../scenario';
import { simulateHours, type SimulatedHour } from '../weather/hourlyWeather';
import {
  createJsonResponse,
  formatUtcTime,
  parseCoordinates,
  type EndpointRequest,
} from './endpoint';
import { getSymbolCode } from './symbolCode';

const LIFETIME_MS = 30 * MINUTE_MS;
const LONG_PERIOD_MS = 6 * HOUR_MS;
const MAX_HOURLY_COUNT = 60;
const MAX_HOUR_COUNT = 229;
const EXCESS_DECIMALS_PATTERN = /\.\d{5}/;

const UNITS = {
  air_temperature: 'celsius',
  air_temperature_max: 'celsius',
  air_temperature_min: 'celsius',
  cloud_area_fraction: '%',
  precipitation_amount: 'mm',
  wind_from_direction: 'degrees',
  wind_speed: 'm/s',
  wind_speed_of_gust: 'm/s',
};

function isInNordicArea({ lat, lon }: Coordinates): boolean {
  return lat >= 53 && lon >= 0 && lon <= 35;
}

function buildPeriod(hours: readonly SimulatedHour[], coordinates: Coordinates): object {
  const temperatures = hours.map((hour) => hour.tempC);
  return {
    summary: { symbol_code: getSymbolCode(hours, coordinates) },
    details: {
      precipitation_amount: roundToDecimals(sum(hours.map((hour) => hour.precipMm)), 1),
      ...(hours.length > 1 && {
        air_temperature_max: Math.max(...temperatures),
        air_temperature_min: Math.min(...temperatures),
      }),
    },
  };
}

function buildInstant(hour: SimulatedHour, hasGust: boolean): object {
  return {
    details: {
      air_temperature: hour.tempC,
      cloud_area_fraction: hour.cloudPct,
      wind_from_direction: hour.windDirDeg,
      wind_speed: hour.windMs,
      ...(hasGust && { wind_speed_of_gust: hour.gustMs }),
    },
  };
}

/** Hourly entries, then entries at 00, 06, 12 and 18 UTC. The final entry has no period. */
function buildTimeSeries({ now, scenario }: EndpointRequest, coordinates: Coordinates): object[] {
  const startTime = floorToInterval(now, HOUR_MS);
  const hourlyEnd = floorToInterval(startTime + MAX_HOURLY_COUNT * HOUR_MS, LONG_PERIOD_MS);
  const hours = simulateHours(scenario, coordinates, startTime, MAX_HOUR_COUNT);

  return hours.flatMap((hour, index) => {
    const isHourly = hour.time < hourlyEnd;
    if (!isHourly && hour.time % LONG_PERIOD_MS !== 0) return [];
    const hasLongPeriod = isHourly
      ? hour.time + LONG_PERIOD_MS <= hourlyEnd
      : index + 6 < hours.length;
    return {
      time: formatUtcTime(hour.time, 'Z'),
      data: {
        instant: buildInstant(hour, isHourly && isInNordicArea(coordinates)),
        ...(isHourly && { next_1_hours: buildPeriod([hour], coordinates) }),
        ...(hasLongPeriod && {
          next_6_hours: buildPeriod(hours.slice(index, index + 6), coordinates),
        }),
      },
    };
  });
}

/** Hourly and at a scenario's start. The seconds tell presets apart while the clock stands still. */
function getModelRunTime({ now, scenario }: EndpointRequest): Timestamp {
  const runTime = Math.max(floorToInterval(now, HOUR_MS), Math.min(scenario.startedAt, now));
  return runTime - WEATHER_PRESETS.indexOf(scenario.weather) * SECOND_MS;
}

export function handleForecastRequest(request: EndpointRequest): Response {
  const { query, headers, now } = request;
  const coordinates = parseCoordinates(query);
  if (!headers.get('User-Agent') || EXCESS_DECIMALS_PATTERN.test(query.toString())) {
    return new Response('403 Forbidden', { status: 403 });
  }
  if (!coordinates) return new Response('Invalid lat or lon', { status: 400 });

  const runTime = getModelRunTime(request);
  const cacheHeaders = {
    Date: new Date(now).toUTCString(),
    Expires: new Date(now + LIFETIME_MS).toUTCString(),
    'Last-Modified': new Date(runTime).toUTCString(),
  };
  if (headers.get('If-Modified-Since') === cacheHeaders['Last-Modified']) {
    return new Response(null, { status: 304, headers: cacheHeaders });
  }
  const body = {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [coordinates.lon, coordinates.lat, 0] },
    properties: {
      meta: { updated_at: formatUtcTime(runTime, 'Z'), units: UNITS },
      timeseries: buildTimeSeries(request, coordinates),
    },
  };
  return createJsonResponse(body, 200, cacheHeaders);
}
