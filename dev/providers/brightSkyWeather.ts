import { roundToDecimals } from '../../core/math';
import { isInRadarCoverage } from '../../core/radar/coverage';
import { DAY_MS, HOUR_MS } from '../../core/time/duration';
import { simulateHours } from '../weather/hourlyWeather';
import {
  createJsonResponse,
  formatUtcTime,
  parseCoordinates,
  type EndpointRequest,
} from './endpoint';

const KMH_PER_MS = 3.6;

export function handleWeatherRequest({ query, scenario }: EndpointRequest): Response {
  const coordinates = parseCoordinates(query);
  const from = Date.parse(query.get('date') ?? '');
  if (!coordinates || Number.isNaN(from)) {
    return createJsonResponse({ detail: 'lat, lon and date are required' }, 422);
  }
  // Radar coverage approximates the area that has a DWD station within 50 km.
  if (!isInRadarCoverage(coordinates)) {
    return createJsonResponse({ detail: 'No sources match your criteria' }, 404);
  }

  const firstTime = Math.ceil(from / HOUR_MS) * HOUR_MS;
  const to = Date.parse(query.get('last_date') ?? '') || from + DAY_MS;
  const recordCount = Math.floor((to - firstTime) / HOUR_MS) + 1;
  const speedFactor = query.get('units') === 'si' ? 1 : KMH_PER_MS;
  // A record describes the hour before its timestamp.
  const hours = simulateHours(scenario, coordinates, firstTime - HOUR_MS, recordCount);
  return createJsonResponse({
    weather: hours.map((hour) => ({
      timestamp: formatUtcTime(hour.time + HOUR_MS, '+00:00'),
      wind_direction: Math.round(hour.windDirDeg),
      wind_speed: roundToDecimals(hour.windMs * speedFactor, 1),
      wind_gust_speed: roundToDecimals(hour.gustMs * speedFactor, 1),
    })),
  });
}
