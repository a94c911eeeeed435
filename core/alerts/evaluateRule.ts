import type { PlaceWeather } from '../forecast/placeWeather';
import { getCurrentStepTime } from '../radar/nowcast';
import { floorToInterval, HOUR_MS, MINUTE_MS, type Timestamp } from '../time/duration';
import { LEAD_MINUTES_LIMITS, type AlertRule, type AlertType, type RuleCondition } from './rule';
import { getRuleSamples, type RuleSample } from './samples';

export const FORECAST_WINDOW_HOURS = 24;
/** Absorbs the floating-point error of a threshold that was entered in another unit. */
const THRESHOLD_TOLERANCE = 1e-9;

/** `value` is the extreme in the window; `isEstimated` applies to it. */
export interface RuleMatch {
  status: 'matched';
  /** Start of the first matching hour or step. */
  triggeredFor: Timestamp;
  value: number;
  isEstimated: boolean;
}

export type RuleEvaluation =
  RuleMatch | { status: 'clear'; value: number; isEstimated: boolean } | { status: 'unknown' };

export interface ActiveAlert {
  rule: AlertRule;
  match: RuleMatch;
}

/** Positive when `value` is more severe than `reference`: lower for frost, otherwise higher. */
function compareSeverity(type: AlertType, value: number, reference: number): number {
  return type === 'frost' ? reference - value : value - reference;
}

/** Thresholds are inclusive. */
export function reachesThreshold({ type, threshold }: RuleCondition, value: number): boolean {
  return compareSeverity(type, value, threshold) >= -THRESHOLD_TOLERANCE;
}

/** The start of the last hour or step in the rule's window. */
export function getLastWindowTime({ type, leadMinutes }: RuleCondition, now: Timestamp): Timestamp {
  if (type === 'rainSoon') {
    return getCurrentStepTime(now) + (leadMinutes ?? LEAD_MINUTES_LIMITS.default) * MINUTE_MS;
  }
  return floorToInterval(now, HOUR_MS) + (FORECAST_WINDOW_HOURS - 1) * HOUR_MS;
}

/** The window starts with the current hour or step. */
export function selectWindowSamples(
  condition: RuleCondition,
  samples: readonly RuleSample[],
  now: Timestamp,
): RuleSample[] {
  const lastTime = getLastWindowTime(condition, now);
  return samples.filter((sample) => sample.endTime > now && sample.time <= lastTime);
}

/** Evaluates `condition` against all of `samples`, whatever their times. */
export function evaluateSamples(
  condition: RuleCondition,
  samples: readonly RuleSample[],
): RuleEvaluation {
  if (samples.length === 0) return { status: 'unknown' };
  const { value, isEstimated } = samples.reduce((extreme, sample) =>
    compareSeverity(condition.type, sample.value, extreme.value) > 0 ? sample : extreme,
  );
  const firstMatch = samples.find((sample) => reachesThreshold(condition, sample.value));
  if (!firstMatch) return { status: 'clear', value, isEstimated };
  return { status: 'matched', triggeredFor: firstMatch.time, value, isEstimated };
}

export function evaluateRule(
  condition: RuleCondition,
  weather: PlaceWeather,
  now: Timestamp,
): RuleEvaluation {
  const samples = getRuleSamples(condition.type, weather, now);
  return evaluateSamples(condition, selectWindowSamples(condition, samples, now));
}

/** The unpaused rules whose condition holds in their window, earliest first. */
export function getActiveAlerts(
  rules: readonly AlertRule[],
  weather: PlaceWeather,
  now: Timestamp,
): ActiveAlert[] {
  return rules
    .filter((rule) => !rule.paused)
    .flatMap((rule) => {
      const evaluation = evaluateRule(rule, weather, now);
      return evaluation.status === 'matched' ? { rule, match: evaluation } : [];
    })
    .sort((left, right) => left.match.triggeredFor - right.match.triggeredFor);
}
