import { floorToInterval, HOUR_MS, toIsoString } from '../../core/time/duration';
import { NOW } from './factories';

export const FORECAST_PATH = '/weatherapi/locationforecast/2.0/complete';
const HOURLY_STEP_COUNT = 60;
const STEP_COUNT = 86;

function createTimeStep(time, periodName, values) {
  const { tempC = 10, precipMm = 0, windMs = 5, gustMs, cloudPct = 80, symbol = 'cloudy' } = values;
  const details = {
    air_temperature: tempC,
    wind_speed: windMs,
    wind_speed_of_gust: gustMs,
    wind_from_direction: 270,
    cloud_area_fraction: cloudPct,
  };
  const period = { summary: { symbol_code: symbol }, details: { precipitation_amount: precipMm } };
  return { time: toIsoString(time), data: { instant: { details }, [periodName]: period } };
}

/**
 * Launch options in which MET Norway forecasts 10 °C, no rain and a west wind of 5 m/s, and no
 * provider has gusts. `valuesByHour` overrides the periods that start that many hours after `now`.
 */
export function createForecastOptions(valuesByHour = {}, now = NOW) {
  const timeseries = Array.from({ length: STEP_COUNT }, (_, index) => {
    const isHourly = index < HOURLY_STEP_COUNT;
    const hour = isHourly ? index : HOURLY_STEP_COUNT + 6 * (index - HOURLY_STEP_COUNT);
    const time = floorToInterval(now, HOUR_MS) + hour * HOUR_MS;
    return createTimeStep(
      time,
      isHourly ? 'next_1_hours' : 'next_6_hours',
      valuesByHour[hour] ?? {},
    );
  });
  return {
    fixedTime: now,
    responseOverrides: { [FORECAST_PATH]: JSON.stringify({ properties: { timeseries } }) },
    scenario: { weather: 'dry', gustFault: 'serverError' },
  };
}
