import type { TimeInterval } from '../forecast/sun';
import { HOUR_MS, type Timestamp } from '../time/duration';
import { getDayNumber, getDayStart, getZonedTime } from '../time/zonedTime';
import { getVisibleSpan, type ChartContext } from './chartContext';
import {
  estimateTextWidth,
  getLabelBounds,
  removeOverlappingLabels,
  type ChartLabel,
} from './labels';

const DAY_FONT_SIZE = 12;
const DAY_LABEL_INSET = 4;
/** A day this wide, in em, has room for its date after the weekday. */
const MIN_DATED_DAY_WIDTH = 5;
/** The widest short weekday, in em. The labels shrink until it fits into a day. */
const MAX_WEEKDAY_WIDTH = 2.3;

export interface TimeAxis {
  /** The position of each midnight inside the plot. */
  midnightXs: number[];
  dayLabels: ChartLabel[];
  hourLabels: ChartLabel[];
}

/** The calendar days that overlap the plot. */
function getCalendarDays({ interval, place: { timeZone } }: ChartContext): TimeInterval[] {
  const firstDayNumber = getDayNumber(interval.start, timeZone);
  const dayCount = getDayNumber(interval.end - 1, timeZone) - firstDayNumber + 1;
  return Array.from({ length: dayCount }, (_, index) => ({
    start: getDayStart(firstDayNumber + index, timeZone),
    end: getDayStart(firstDayNumber + index + 1, timeZone),
  }));
}

/** The texts that can name `day`, the preferred one first. */
function getDayNames(context: ChartContext, day: TimeInterval, fontSize: number): string[] {
  const { formatter, hourWidth, now, place } = context;
  const weekday = formatter.formatShortWeekday(day.start, place.timeZone);
  if (day.start <= now && now < day.end) return [formatter.t('calendar.today'), weekday];
  if (24 * hourWidth < MIN_DATED_DAY_WIDTH * fontSize) return [weekday];
  return [`${weekday} ${getZonedTime(day.start, place.timeZone).day}`, weekday];
}

/** Null where the visible part of `day` is too narrow. */
function createDayLabel(context: ChartContext, day: TimeInterval): ChartLabel | null {
  const fontSize = Math.min(
    DAY_FONT_SIZE * context.textScale,
    (24 * context.hourWidth - DAY_LABEL_INSET) / MAX_WEEKDAY_WIDTH,
  );
  const span = getVisibleSpan(context, day);
  const x = span.x === 0 ? 0 : span.x + DAY_LABEL_INSET;
  // The last label may extend over the value axes, which start further down.
  const right = day.end >= context.interval.end ? context.width : span.x + span.width;
  const text = getDayNames(context, day, fontSize).find(
    (name) => x + estimateTextWidth(name, fontSize) <= right,
  );
  if (text === undefined) return null;
  const centerY = context.lanes.days.center;
  return { text, x, centerY, anchor: 'start', fontSize, color: 'textPrimary', isBold: true };
}

function getHourStarts({ start, end }: TimeInterval): Timestamp[] {
  return Array.from({ length: (end - start) / HOUR_MS }, (_, index) => start + index * HOUR_MS);
}

function createHourLabels(context: ChartContext, days: readonly TimeInterval[]): ChartLabel[] {
  const { formatter, hourLabelStep, place } = context;
  if (hourLabelStep === undefined) return [];
  const labels = days
    .flatMap(getHourStarts)
    .filter((time) => getZonedTime(time, place.timeZone).hour % hourLabelStep === 0)
    .map<ChartLabel>((time) => ({
      text: formatter.formatHour(time, place.timeZone),
      x: context.toX(time),
      centerY: context.lanes.hours.center,
      anchor: 'middle',
      fontSize: context.axisFontSize,
      color: 'textSecondary',
    }))
    .filter((label) => getLabelBounds(label).left >= 0 && label.x <= context.plotWidth);
  // The hour that repeats at the end of daylight saving time can be labelled twice.
  return removeOverlappingLabels(labels);
}

export function createTimeAxis(context: ChartContext): TimeAxis {
  const days = getCalendarDays(context);
  return {
    midnightXs: days.slice(1).map((day) => context.toX(day.start)),
    dayLabels: days.flatMap((day) => createDayLabel(context, day) ?? []),
    hourLabels: createHourLabels(context, days),
  };
}
