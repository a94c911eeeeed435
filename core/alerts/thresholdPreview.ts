import { getCurrentStepTime, RADAR_FUTURE_MS } from '../radar/nowcast';
import { floorToInterval, HOUR_MS, MINUTE_MS, type Timestamp } from '../time/duration';
import { getDayNumber, getDayStart } from '../time/zonedTime';
import { formatReading, type AlertContext } from './alertText';
import { evaluateSamples, reachesThreshold } from './evaluateRule';
import type { AlertType, RuleCondition } from './rule';
import { getRuleSamples, type RuleSample } from './samples';

/** Including today, so that no weekday occurs twice. */
const PREVIEW_DAY_COUNT = 7;
const RADAR_SECTION_MS = 30 * MINUTE_MS;

/** A labelled part of the time axis: a day, or half an hour of radar. */
export interface PreviewSection {
  start: Timestamp;
  end: Timestamp;
  label: string;
}

/** The weather that the rule editor draws a threshold over. */
export interface ThresholdPreview {
  type: AlertType;
  start: Timestamp;
  end: Timestamp;
  sections: PreviewSection[];
  /** Empty for missing or stale data. */
  samples: RuleSample[];
}

export interface ThresholdOutlook {
  text: string;
  /** The part of `text` that says when the threshold is reached. */
  emphasis?: string;
  /** The most severe sample of the next run that reaches the threshold. */
  peak?: RuleSample;
}

function getDaySections({ place, now, formatter }: AlertContext): PreviewSection[] {
  const today = getDayNumber(now, place.timeZone);
  return Array.from({ length: PREVIEW_DAY_COUNT }, (_, index) => {
    const start =
      index === 0 ? floorToInterval(now, HOUR_MS) : getDayStart(today + index, place.timeZone);
    const label =
      index === 0
        ? formatter.t('calendar.now')
        : formatter.formatShortWeekday(start, place.timeZone);
    return { start, end: getDayStart(today + index + 1, place.timeZone), label };
  });
}

function getRadarSections({ place, now, formatter }: AlertContext): PreviewSection[] {
  return Array.from({ length: RADAR_FUTURE_MS / RADAR_SECTION_MS }, (_, index) => {
    const start = getCurrentStepTime(now) + index * RADAR_SECTION_MS;
    const label =
      index === 0 ? formatter.t('calendar.now') : formatter.formatTime(start, place.timeZone);
    return { start, end: start + RADAR_SECTION_MS, label };
  });
}

export function getThresholdPreview(type: AlertType, context: AlertContext): ThresholdPreview {
  const sections = type === 'rainSoon' ? getRadarSections(context) : getDaySections(context);
  const start = Math.min(...sections.map((section) => section.start));
  const end = Math.max(...sections.map((section) => section.end));
  const samples = getRuleSamples(type, context.weather, context.now).filter(
    (sample) => sample.endTime > context.now && sample.time < end,
  );
  return { type, start, end, sections, samples };
}

/** The first consecutive samples that reach the threshold. */
function findNextRun(condition: RuleCondition, samples: readonly RuleSample[]): RuleSample[] {
  const run: RuleSample[] = [];
  for (const sample of samples) {
    if (reachesThreshold(condition, sample.value)) run.push(sample);
    else if (run.length > 0) break;
  }
  return run;
}

/** "tomorrow at 05:00" */
function formatMoment(moment: Timestamp, { place, now, formatter }: AlertContext): string {
  const { t } = formatter;
  if (moment <= now) return t('alerts.preview.when.now');
  const time = formatter.formatTime(moment, place.timeZone);
  const dayOffset = getDayNumber(moment, place.timeZone) - getDayNumber(now, place.timeZone);
  if (dayOffset === 0) return t('alerts.preview.when.today', { time });
  if (dayOffset === 1) return t('alerts.preview.when.tomorrow', { time });
  const weekday = formatter.formatWeekday(moment, place.timeZone);
  return t('alerts.preview.when.later', { weekday, time });
}

/** Says when `samples` next reach the threshold, also beyond the window that the rule fires in. */
export function getThresholdOutlook(
  condition: RuleCondition,
  samples: readonly RuleSample[],
  context: AlertContext,
): ThresholdOutlook {
  const { t } = context.formatter;
  const run = findNextRun(condition, samples);
  const evaluation = evaluateSamples(condition, run.length > 0 ? run : samples);
  if (evaluation.status === 'unknown') return { text: t('alerts.preview.unavailable') };

  const value = formatReading(condition, evaluation, context.formatter);
  const isFrost = condition.type === 'frost';
  if (evaluation.status === 'clear') {
    if (condition.type === 'rainSoon') return { text: t('alerts.preview.clearRadar') };
    return {
      text: t(isFrost ? 'alerts.preview.clearLowest' : 'alerts.preview.clearHighest', { value }),
    };
  }
  const peak = t(isFrost ? 'alerts.preview.downTo' : 'alerts.preview.upTo', { value });
  const when = formatMoment(evaluation.triggeredFor, context);
  const hasStarted = evaluation.triggeredFor <= context.now;
  return {
    text: t(hasStarted ? 'alerts.preview.reachedNow' : 'alerts.preview.reachedLater', {
      when,
      peak,
    }),
    emphasis: when,
    peak: run.find((sample) => sample.value === evaluation.value),
  };
}
