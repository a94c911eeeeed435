import { createAlertTemplate } from '../alerts/notificationTemplate';
import type { Formatter } from '../i18n/formatter';
import { calendarMessages } from '../i18n/messages/calendar';
import { getForecastUrl } from '../links';
import { formatPlaceName } from '../places/place';
import { RAINY_STEP_MM } from '../radar/nowcast';
import { MIN_FULL_SCALE_MM } from '../radar/rainBars';
import { HOUR_MS, type Timestamp } from '../time/duration';
import { buildAlertsTimeline } from './alertsTimeline';
import { buildConditionsTimeline } from './conditionsTimeline';
import { buildDataAgeTimeline } from './dataAgeTimeline';
import { memoizeTranslations } from './memoizeTranslations';
import { buildMeteogram } from './meteogram';
import type { PlaceContext, PlaceData } from './placeContext';
import { buildRainTimeline } from './rainTimeline';
import {
  WIDGET_SNAPSHOT_VERSION,
  type WidgetLabels,
  type WidgetPlace,
  type WidgetSnapshot,
} from './snapshot';

const TIMELINE_DURATION_MS = 48 * HOUR_MS;

function formatLabels({ t }: Formatter): WidgetLabels {
  return {
    places: t('common.tabs.places'),
    activeAlerts: t('widgets.activeAlerts'),
    meteogramRange: t('widgets.meteogramRange'),
    minuteUnit: t('widgets.minuteUnit'),
    now: t('calendar.now'),
    high: t('widgets.high'),
    low: t('widgets.low'),
    noPlace: t('widgets.noPlace', { returnObjects: true }),
    deletedPlace: t('widgets.deletedPlace', { returnObjects: true }),
    noData: t('widgets.noData', { returnObjects: true }),
  };
}

function buildPlace(context: PlaceContext): WidgetPlace {
  const { place, formatter } = context;
  return {
    id: place.id,
    name: formatPlaceName(place, formatter),
    url: getForecastUrl(place.id),
    dataAge: buildDataAgeTimeline(context),
    conditions: buildConditionsTimeline(context),
    rain: buildRainTimeline(context),
    alerts: buildAlertsTimeline(context),
    meteogram: buildMeteogram(context),
  };
}

export function createEmptySnapshot(formatter: Formatter, now: Timestamp): WidgetSnapshot {
  const { language, decimalSeparator, uses24HourClock } = formatter.locale;
  return {
    version: WIDGET_SNAPSHOT_VERSION,
    createdAt: now,
    labels: formatLabels(formatter),
    locale: { decimalSeparator, uses24HourClock, weekdays: calendarMessages[language].weekdays },
    rainBarScale: { minFullScaleMm: MIN_FULL_SCALE_MM, rainyStepMm: RAINY_STEP_MM },
    places: [],
    alertTemplates: {},
  };
}

/** One step of `buildWidgetSnapshot`, so that a caller can yield between places. */
export function appendPlace(
  snapshot: WidgetSnapshot,
  data: PlaceData,
  formatter: Formatter,
): WidgetSnapshot {
  const interval = { start: snapshot.createdAt, end: snapshot.createdAt + TIMELINE_DURATION_MS };
  const context = { ...data, interval, formatter: memoizeTranslations(formatter) };
  const alertTemplates = Object.fromEntries(
    data.rules.map((rule) => [
      rule.id,
      createAlertTemplate(rule.type, data.place, context.formatter),
    ]),
  );
  return {
    ...snapshot,
    places: [...snapshot.places, buildPlace(context)],
    alertTemplates: { ...snapshot.alertTemplates, ...alertTemplates },
  };
}

export function buildWidgetSnapshot(
  places: readonly PlaceData[],
  formatter: Formatter,
  now: Timestamp,
): WidgetSnapshot {
  return places.reduce(
    (snapshot, data) => appendPlace(snapshot, data, formatter),
    createEmptySnapshot(formatter, now),
  );
}
