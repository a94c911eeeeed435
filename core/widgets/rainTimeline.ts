import { RADAR_STEP_MS } from '../radar/nowcast';
import { HOUR_MS, MINUTE_MS } from '../time/duration';
import { getForecastRain } from './forecastRain';
import type { PlaceContext } from './placeContext';
import { getRadarRain } from './radarRain';
import type { WidgetRain } from './snapshot';
import { buildTimeline, getStepTimes, type Timeline } from './timeline';

/** Longer than in the app, because the system refreshes widgets rarely. */
const MAX_WIDGET_RADAR_AGE_MS = 60 * MINUTE_MS;

export function buildRainTimeline(context: PlaceContext): Timeline<WidgetRain> {
  const { interval } = context;
  const { forecast, nowcast } = context.weather;
  const radarEnd = nowcast ? nowcast.runTime + MAX_WIDGET_RADAR_AGE_MS : interval.start;
  const changeTimes = [
    ...getStepTimes({ ...interval, end: radarEnd }, RADAR_STEP_MS),
    radarEnd,
    ...getStepTimes(interval, HOUR_MS),
  ];
  return buildTimeline(interval, changeTimes, (now) => {
    const radarRain = nowcast && now < radarEnd ? getRadarRain(nowcast, now, context) : null;
    return radarRain ?? (forecast && getForecastRain(forecast, now, context));
  });
}
