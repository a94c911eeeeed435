import type { AlertTemplate } from '../alerts/notificationTemplate';
import type { AlertType } from '../alerts/rule';
import type { RainBar } from '../radar/rainBars';
import type { Timestamp } from '../time/duration';
import type { TextTemplate } from './textTemplate';
import type { Timeline } from './timeline';

/** Increment on an incompatible change. A reader treats any other version as no snapshot. */
export const WIDGET_SNAPSHOT_VERSION = 1;
/** Chart coordinates are rounded to keep the JSON small. */
export const GEOMETRY_DECIMALS = 2;

/** Everything that the widgets, the iOS extensions and the watch show. Swift mirrors these types. */
export interface WidgetSnapshot {
  version: typeof WIDGET_SNAPSHOT_VERSION;
  createdAt: Timestamp;
  labels: WidgetLabels;
  locale: TemplateLocale;
  rainBarScale: RainBarScale;
  /** In the app's order. A widget without a configured place shows the first. */
  places: WidgetPlace[];
  /** By rule id. */
  alertTemplates: Record<string, AlertTemplate>;
}

export interface WidgetMessage {
  title: string;
  body: string;
}

export interface WidgetLabels {
  places: string;
  activeAlerts: string;
  /** "next 24 h" */
  meteogramRange: string;
  /** "min" */
  minuteUnit: string;
  /** Spoken before the current, the highest and the lowest temperature. */
  now: string;
  high: string;
  low: string;
  noPlace: WidgetMessage;
  deletedPlace: WidgetMessage;
  /** Shown for a timeline value of null. */
  noData: WidgetMessage;
}

/** What native code needs to format the fields of a `TextTemplate`. */
export interface TemplateLocale {
  decimalSeparator: string;
  uses24HourClock: boolean;
  /** Index 0 is Sunday. */
  weekdays: string[];
}

/** Lets a live activity compute the bars of `getRainBars` from the steps of its push. */
export interface RainBarScale {
  /** A bar's height is its step divided by the larger of this amount and the largest step. */
  minFullScaleMm: number;
  /** A positive step below this amount is drizzle. */
  rainyStepMm: number;
}

export interface WidgetPlace {
  id: string;
  name: string;
  /** Opens the forecast of this place. */
  url: string;
  dataAge: Timeline<WidgetDataAge>;
  conditions: Timeline<WidgetConditions>;
  rain: Timeline<WidgetRain>;
  alerts: Timeline<WidgetAlerts>;
  meteogram: WidgetMeteogram;
}

export interface WidgetDataAge {
  /** "Updated 14:05", or "Updated Thu 22:00" on a later day */
  text: string;
  /** The forecast is older than 12 h and is drawn in grey. */
  isStale: boolean;
}

export interface WidgetConditions {
  /** "18°" */
  temperature: string;
  /** A MET Norway symbol code. */
  symbol: string;
  /** "Partly cloudy" */
  condition: string;
  /** Of the calendar day at the place. */
  high: string;
  low: string;
  /** "Wind SW 17 km/h" */
  wind: string;
}

export interface WidgetRain {
  /** Precipitation is falling or expected. */
  isWet: boolean;
  /** "Rain from 14:35, about 2.4 mm", "Dry until 16:00", "Forecast: dry until 19:00" */
  text: string;
  /** For one line: "Rain from 14:35" */
  shortText: string;
  /** For large type and circular widgets: "14:35", "Now", "No rain", "1.3 mm" */
  headline: string;
  /** Present while the radar shows rain ahead. Its minutes, rounded up, replace `headline`. */
  countdown: {
    startsAt: Timestamp;
    /** "Rain in {minutes} min" */
    template: TextTemplate;
    /** For widgets that cannot count down: "20 min as of 14:15" */
    datedText: string;
  } | null;
  /** The 5-minute steps from the current one. Empty without radar. */
  bars: Omit<RainBar, 'time'>[];
  /** "Radar 14:10", or the text of the forecast's `WidgetDataAge` */
  ageText: string;
}

export interface WidgetAlerts {
  /** All active alerts, earliest first. */
  items: WidgetAlert[];
  /** "3 alerts", "No active alerts", "No alerts set up", "No recent data" */
  summary: string;
  /** For circular widgets: "3", or a dash when no rule could be evaluated. */
  countText: string;
}

export interface WidgetAlert {
  type: AlertType;
  /** "Gusts up to 66 km/h" */
  text: string;
  /** "66 km/h" */
  valueText: string;
  /** "14:35", "Mon 13:00", "Now" */
  timeText: string;
}

/** One chart for the whole timeline: x counts hours from its start, and y is 0 at freezing. */
export interface WidgetMeteogram {
  /** The y of the temperature curve at x = index. */
  curve: number[];
  /** Heights from 0 to 1 of the precipitation bars from x = index to x = index + 1. */
  bars: number[];
  nights: { startX: number; endX: number }[];
  /** Labels of the time axis. */
  ticks: ChartLabel[];
  viewports: Timeline<ChartViewport>;
}

export interface ChartLabel {
  x: number;
  text: string;
}

/** The part of the chart to scale to the plot. Every x in it is an index of `curve`. */
export interface ChartViewport {
  minX: number;
  maxX: number;
  /** The y range is never empty and has no margin for the labels. */
  minY: number;
  maxY: number;
  high: ChartLabel;
  /** Null when its text would equal that of `high`. */
  low: ChartLabel | null;
}
