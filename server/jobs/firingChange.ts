import type { RainProfile } from '../../core/alerts/firingPush';
import { advanceFiringState, isSameFiringState } from '../../core/alerts/firingState';
import type { RuleSample } from '../../core/alerts/samples';
import type { Timestamp } from '../../core/time/duration';
import type { FiringChange, WatchedRule } from '../database/firingStates';

function createRainProfile(samples: readonly RuleSample[]): RainProfile | null {
  const [firstSample] = samples;
  if (!firstSample) return null;
  return { firstStepTime: firstSample.time, stepsMm: samples.map((sample) => sample.value) };
}

/** Null when the stored firing state is still correct, so that nothing is written. */
export function findFiringChange(
  rule: WatchedRule,
  samples: readonly RuleSample[],
  now: Timestamp,
): FiringChange | null {
  const { event } = rule;
  const { state, hasFired } = advanceFiringState(rule, event, samples, now);
  const isUnchanged = state && event ? isSameFiringState(state, event) : state === event;
  if (isUnchanged) return null;
  const rainProfile = rule.type === 'rainSoon' ? createRainProfile(samples) : null;
  return { rule, state, hasFired, rainProfile };
}
