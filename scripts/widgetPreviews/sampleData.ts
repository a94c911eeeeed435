import {
  THRESHOLD_LIMITS,
  LEAD_MINUTES_LIMITS,
  type AlertRule,
  type AlertType,
} from '../../core/alerts/rule';
import type { ForecastHour } from '../../core/forecast/forecast';
import type { Place } from '../../core/places/place';
import { RADAR_STEP_MS } from '../../core/radar/nowcast';
import { floorToInterval, HOUR_MS, toIsoString } from '../../core/time/duration';
import type { PlaceData } from '../../core/widgets/placeContext';

export const SAMPLE_TIME = Date.parse('2027-04-11T14:15:00+02:00');

const RADAR_STEPS_MM = [
  0, 0, 0.03, 0.06, 0.15, 0.26, 0.38, 0.44, 0.35, 0.27, 0.2, 0.14, 0.1, 0.06, 0.03,
];
const HOURLY_RAIN_MM = [1.2, 2.4, 1.5, 0.5, 0.6, 0.2];

const PLACE: Place = {
  id: 'munich',
  name: 'Munich',
  region: 'Bavaria',
  country: 'Germany',
  lat: 48.137,
  lon: 11.575,
  timeZone: 'Europe/Berlin',
  geoId: null,
  isMyLocation: false,
  order: 0,
  createdAt: toIsoString(SAMPLE_TIME),
};

function createRule(type: AlertType): AlertRule {
  return {
    id: type,
    placeId: PLACE.id,
    type,
    threshold: THRESHOLD_LIMITS[type].default,
    leadMinutes: type === 'rainSoon' ? LEAD_MINUTES_LIMITS.default : null,
    delivery: 'notification',
    paused: false,
    updatedAt: PLACE.createdAt,
  };
}

function createHour(index: number): ForecastHour {
  const tempC = 5.5 + 8.5 * Math.cos((index / 28) * 2 * Math.PI);
  return {
    time: floorToInterval(SAMPLE_TIME, HOUR_MS) + index * HOUR_MS,
    durationHours: 1,
    tempC,
    minTempC: tempC,
    maxTempC: tempC,
    precipMm: HOURLY_RAIN_MM[index] ?? 0,
    windMs: 5,
    gustMs: index === 23 ? 18.3 : 9,
    isGustEstimated: false,
    windDirDeg: 225,
    cloudPct: 50,
    symbol: 'partlycloudy_day',
  };
}

const cacheTimes = { fetchedAt: SAMPLE_TIME, expiresAt: SAMPLE_TIME };

/** An April afternoon with a shower ahead, frost at night and gusts on the next day. */
export const SAMPLE_DATA: PlaceData = {
  place: PLACE,
  rules: [createRule('rainSoon'), createRule('frost'), createRule('wind')],
  weather: {
    forecast: {
      ...cacheTimes,
      lastModified: null,
      hours: Array.from({ length: 48 }, (_, index) => createHour(index)),
    },
    nowcast: {
      ...cacheTimes,
      runTime: SAMPLE_TIME,
      steps: Array.from({ length: 25 }, (_, index) => ({
        time: SAMPLE_TIME + index * RADAR_STEP_MS,
        precipMm: RADAR_STEPS_MM[index] ?? 0,
      })),
    },
  },
};
