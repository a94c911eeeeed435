import type { LiveActivityService } from '../../core/services/liveActivities';
import { subscribeToField, type EnvironmentStore } from './environment';

export interface FakeLiveActivities extends LiveActivityService {
  /** The rules that have a running activity. */
  runningRuleIds: Set<string>;
}

export function createFakeLiveActivities(environment: EnvironmentStore): FakeLiveActivities {
  const runningRuleIds = new Set<string>();
  return {
    runningRuleIds,
    getTokens: async () => environment.getState().liveActivityTokens,
    onTokensChange: (listener) => subscribeToField(environment, 'liveActivityTokens', listener),
    endActivitiesExcept: async (ruleIds) => {
      for (const ruleId of runningRuleIds) {
        if (!ruleIds.includes(ruleId)) runningRuleIds.delete(ruleId);
      }
    },
  };
}
