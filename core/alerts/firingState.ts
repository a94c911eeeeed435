import { HOUR_MS, type Timestamp } from '../time/duration';
import {
  evaluateSamples,
  getLastWindowTime,
  reachesThreshold,
  selectWindowSamples,
  type RuleEvaluation,
} from './evaluateRule';
import type { AlertRule, RuleCondition } from './rule';
import type { RuleSample } from './samples';

/** The gap that separates two events, and the time from an event's end until its rule re-arms. */
const REARM_DELAY_MS = 6 * HOUR_MS;
const MAX_COUNTDOWN_MS = 6 * HOUR_MS;

export type FiringRule = RuleCondition & Pick<AlertRule, 'delivery'>;

/** The event that a rule has fired for, as the latest data shows it. An armed rule has none. */
export interface FiringState {
  /** Start of the event's current or next matching sample. */
  triggeredFor: Timestamp;
  /** End of its last matching sample, or the time when it disappeared from the data. */
  endsAt: Timestamp;
  value: number;
  isEstimated: boolean;
  /** Whether `triggeredFor` is near enough for an alert. */
  isInWindow: boolean;
  /** Whether the latest evaluation had no usable data. */
  isDataMissing: boolean;
}

export interface FiringTransition {
  state: FiringState | null;
  /** True when `state` belongs to a new event. */
  hasFired: boolean;
}

/** Matching samples with no gap of `REARM_DELAY_MS` between them. */
interface MatchRun {
  startsAt: Timestamp;
  endsAt: Timestamp;
  matches: RuleSample[];
}

/** What one evaluation found in the data. */
interface Observation {
  rule: FiringRule;
  evaluation: RuleEvaluation;
  runs: MatchRun[];
  now: Timestamp;
}

function findMatchRuns(rule: FiringRule, samples: readonly RuleSample[]): MatchRun[] {
  const runs: MatchRun[] = [];
  for (const sample of samples) {
    if (!reachesThreshold(rule, sample.value)) continue;
    const run = runs.at(-1);
    if (run && sample.time < run.endsAt + REARM_DELAY_MS) {
      run.endsAt = sample.endTime;
      run.matches.push(sample);
    } else {
      runs.push({ startsAt: sample.time, endsAt: sample.endTime, matches: [sample] });
    }
  }
  return runs;
}

function isInFiringWindow(rule: FiringRule, time: Timestamp, now: Timestamp): boolean {
  if (rule.delivery === 'liveActivity' && time > now + MAX_COUNTDOWN_MS) return false;
  return time <= getLastWindowTime(rule, now);
}

function isRearmDue(state: FiringState, now: Timestamp): boolean {
  return now >= state.endsAt + REARM_DELAY_MS;
}

/** Null when `run` has ended. */
function describeRun(run: MatchRun, { rule, evaluation, now }: Observation): FiringState | null {
  const nextMatch = run.matches.find((match) => match.endTime > now);
  if (!nextMatch) return null;
  const { value, isEstimated } = evaluation.status === 'matched' ? evaluation : nextMatch;
  return {
    triggeredFor: nextMatch.time,
    endsAt: run.endsAt,
    value,
    isEstimated,
    isInWindow: isInFiringWindow(rule, nextMatch.time, now),
    isDataMissing: false,
  };
}

/** A run that starts at this time or later is a different event. */
function getNextEventStart(state: FiringState, { rule, now }: Observation): Timestamp {
  if (state.triggeredFor <= now || isRearmDue(state, now)) {
    return Math.min(state.endsAt, now) + REARM_DELAY_MS;
  }
  // An event that is still ahead can move within the window, or vanish briefly and return.
  const endInWindow = Math.min(state.endsAt, getLastWindowTime(rule, now));
  return Math.max(state.triggeredFor, endInWindow) + REARM_DELAY_MS;
}

function findContinuingRun(state: FiringState, observation: Observation): MatchRun | undefined {
  const { runs, now } = observation;
  const currentRun = runs.find((run) => run.startsAt <= now && now < run.endsAt);
  if (state.isDataMissing && currentRun) return currentRun;

  const nextEventStart = getNextEventStart(state, observation);
  const candidates = runs.filter(
    (run) => run.startsAt < nextEventStart && run.endsAt > Math.min(state.endsAt, now),
  );
  const runAtKnownTime = candidates.find((run) => run.endsAt + REARM_DELAY_MS > state.triggeredFor);
  return runAtKnownTime ?? candidates[0];
}

function followEvent(state: FiringState, observation: Observation): FiringState {
  const run = findContinuingRun(state, observation);
  const currentState = run && describeRun(run, observation);
  if (currentState) return currentState;
  const endsAt = run?.endsAt ?? Math.min(state.endsAt, observation.now);
  return { ...state, endsAt, isInWindow: false, isDataMissing: false };
}

/** `samples` come from `getRuleSamples`. Without any in the window, nothing fires or re-arms. */
export function advanceFiringState(
  rule: FiringRule,
  previousState: FiringState | null,
  samples: readonly RuleSample[],
  now: Timestamp,
): FiringTransition {
  const evaluation = evaluateSamples(rule, selectWindowSamples(rule, samples, now));
  if (evaluation.status === 'unknown') {
    return { state: previousState && { ...previousState, isDataMissing: true }, hasFired: false };
  }

  const observation = { rule, evaluation, runs: findMatchRuns(rule, samples), now };
  if (previousState) {
    const state = followEvent(previousState, observation);
    if (!isRearmDue(state, now)) return { state, hasFired: false };
  }

  const nextRun = observation.runs.find((run) => run.endsAt > now);
  const state = nextRun && describeRun(nextRun, observation);
  return state?.isInWindow ? { state, hasFired: true } : { state: null, hasFired: false };
}

export function isSameFiringState(left: FiringState, right: FiringState): boolean {
  return (
    left.triggeredFor === right.triggeredFor &&
    left.endsAt === right.endsAt &&
    left.value === right.value &&
    left.isEstimated === right.isEstimated &&
    left.isInWindow === right.isInWindow &&
    left.isDataMissing === right.isDataMissing
  );
}

/** Whether editing `previousRule` into `nextRule` arms the rule at once. */
export function resetsFiringState(previousRule: RuleCondition, nextRule: RuleCondition): boolean {
  return previousRule.type !== nextRule.type || previousRule.threshold !== nextRule.threshold;
}
