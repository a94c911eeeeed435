import {
  evaluateRule,
  FORECAST_WINDOW_HOURS,
  getActiveAlerts,
  type ActiveAlert,
} from '../alerts/evaluateRule';
import { MAX_FORECAST_AGE_MS, selectHours } from '../forecast/forecast';
import type { PlaceWeather } from '../forecast/placeWeather';
import { MAX_RADAR_AGE_MS, RADAR_STEP_MS, selectUpcomingSteps } from '../radar/nowcast';
import { sumFirstHour } from '../radar/rainOutlook';
import { HOUR_MS, type Timestamp } from '../time/duration';
import { formatNearbyTime, type PlaceContext } from './placeContext';
import type { WidgetAlert, WidgetAlerts } from './snapshot';
import { buildTimeline, getExpiryTime, getStepTimes, type Timeline } from './timeline';

const UNKNOWN_COUNT = '–';

function formatAlertValue(
  { rule, match }: ActiveAlert,
  { weather, formatter }: PlaceContext,
): string {
  switch (rule.type) {
    case 'rainSoon': {
      const steps = weather.nowcast ? selectUpcomingSteps(weather.nowcast, match.triggeredFor) : [];
      return formatter.formatPrecipitation(sumFirstHour(steps)).text;
    }
    case 'frost':
    case 'heat':
      return formatter.formatDegrees(match.value);
    case 'wind':
      return formatter.formatWindSpeed(match.value).text;
    case 'heavyRain':
      return formatter.formatPrecipitationRate(match.value).text;
  }
}

function formatAlert(alert: ActiveAlert, now: Timestamp, context: PlaceContext): WidgetAlert {
  const { t } = context.formatter;
  const { type } = alert.rule;
  const { triggeredFor, isEstimated } = alert.match;
  const value = formatAlertValue(alert, context);
  const valueText = isEstimated ? t('widgets.alerts.estimated', { value }) : value;
  return {
    type,
    text: t(`widgets.alerts.${type}`, { value: valueText }),
    valueText,
    timeText:
      triggeredFor <= now ? t('calendar.now') : formatNearbyTime(triggeredFor, now, context),
  };
}

/** Says "No active alerts" only when a rule was evaluated on recent data. */
function describeNoAlerts(
  now: Timestamp,
  { rules, weather, formatter: { t } }: PlaceContext,
): WidgetAlerts {
  const unpausedRules = rules.filter((rule) => !rule.paused);
  if (unpausedRules.some((rule) => evaluateRule(rule, weather, now).status === 'clear')) {
    return { items: [], summary: t('widgets.alerts.none'), countText: '0' };
  }
  const unknown = { items: [], countText: UNKNOWN_COUNT };
  if (rules.length === 0) return { ...unknown, summary: t('widgets.alerts.noRules') };
  if (unpausedRules.length === 0) return { ...unknown, summary: t('widgets.alerts.paused') };
  return { ...unknown, summary: t('widgets.noData.title') };
}

function getChangeTimes({ weather: { forecast, nowcast }, interval }: PlaceContext): Timestamp[] {
  function getTimesThrough(end: Timestamp, stepMs: number): Timestamp[] {
    return [...getStepTimes({ ...interval, end }, stepMs), end];
  }
  return [
    ...(forecast
      ? getTimesThrough(getExpiryTime(forecast.fetchedAt, MAX_FORECAST_AGE_MS), HOUR_MS)
      : []),
    ...(nowcast
      ? getTimesThrough(getExpiryTime(nowcast.runTime, MAX_RADAR_AGE_MS), RADAR_STEP_MS)
      : []),
  ];
}

/** Spares each rule from sampling the whole forecast for every entry. */
function limitToRuleWindow({ forecast, nowcast }: PlaceWeather, now: Timestamp): PlaceWeather {
  const end = now + FORECAST_WINDOW_HOURS * HOUR_MS;
  return {
    nowcast,
    forecast: forecast && { ...forecast, hours: selectHours(forecast.hours, now, end) },
  };
}

export function buildAlertsTimeline(context: PlaceContext): Timeline<WidgetAlerts> {
  const { rules, weather, formatter, interval } = context;
  return buildTimeline(interval, getChangeTimes(context), (now) => {
    const alerts = getActiveAlerts(rules, limitToRuleWindow(weather, now), now);
    if (alerts.length === 0) return describeNoAlerts(now, context);
    return {
      items: alerts.map((alert) => formatAlert(alert, now, context)),
      summary: formatter.t('widgets.alerts.count', { count: alerts.length }),
      countText: String(alerts.length),
    };
  });
}
