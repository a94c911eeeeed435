import { HOUR_MS } from '../time/duration';
import { getForecastRain } from './forecastRain';
import type { PlaceContext } from './placeContext';
import { getRadarRain } from './radarRain';
import { getRadarChangeTimes, getValidNowcast } from './radarValidity';
import type { WidgetRain } from './snapshot';
import { buildTimeline, getStepTimes, type Timeline } from './timeline';

export function buildRainTimeline(context: PlaceContext): Timeline<WidgetRain> {
  const { interval } = context;
  const { forecast } = context.weather;
  const changeTimes = [...getRadarChangeTimes(context), ...getStepTimes(interval, HOUR_MS)];
  return buildTimeline(interval, changeTimes, (now) => {
    const nowcast = getValidNowcast(context, now);
    const radarRain = nowcast && getRadarRain(nowcast, now, context);
    return radarRain ?? (forecast && getForecastRain(forecast, now, context));
  });
}
