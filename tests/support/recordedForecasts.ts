import { MINUTE_MS } from '../../core/time/duration';
import { readRecording } from '../../dev/recordings';
import { createPlace, NEW_YORK, OSLO } from './factories';
import { FORECAST_PATH } from './forecastResponse';

const PLACES_BY_RECORDING = {
  'compact-cerdanyola-dst-20261020': createPlace({
    name: 'Cerdanyola del Vallès',
    lat: 41.491,
    lon: 2.141,
    timeZone: 'Europe/Madrid',
  }),
  'compact-edinburgh-wind-20261012': createPlace({
    name: 'Edinburgh',
    lat: 55.95,
    lon: -3.19,
    timeZone: 'Europe/London',
  }),
  'compact-new-york-20200720': NEW_YORK,
  'compact-oslo-frost-20260206': OSLO,
  'complete-arendal-gust-rain-20260817': createPlace({
    name: 'Arendal',
    lat: 58.4,
    lon: 8.8,
    timeZone: 'Europe/Oslo',
  }),
  'complete-berlin-20260930': createPlace({ name: 'Berlin', lat: 52.52, lon: 13.405 }),
  'complete-freiburg-frost-trimmed-20261206': createPlace({
    name: 'Freiburg',
    lat: 47.996,
    lon: 7.852,
  }),
  'complete-mecklenburg-heat-gust-20220802': createPlace({ name: 'Penzlin', lat: 53.5, lon: 13 }),
};

export const RECORDED_FORECASTS = Object.keys(PLACES_BY_RECORDING);

/** Launch options that show the recording `name` at its place, 15 minutes into its first hour. */
export function getRecordedLaunchOptions(name) {
  const body = readRecording(`met-norway/${name}.json`);
  return {
    places: [PLACES_BY_RECORDING[name]],
    fixedTime: Date.parse(JSON.parse(body).properties.timeseries[0].time) + 15 * MINUTE_MS,
    responseOverrides: { [FORECAST_PATH]: body },
    // Simulated radar and gusts would contradict the recording.
    scenario: { radarFault: 'serverError', gustFault: 'serverError' },
  };
}
