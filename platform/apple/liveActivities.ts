import { requireNativeModule, type NativeModule } from 'expo';
import type { LiveActivityService } from '../../core/services/liveActivities';

/** modules/nieselo-apple/ios/App/LiveActivitiesModule.swift. Tokens are hexadecimal. */
declare class LiveActivitiesModule extends NativeModule<{ onTokensChange(): void }> {
  getPushToStartToken(): Promise<string | null>;
  getActivityTokensByEventId(): Promise<Record<string, string>>;
  endActivitiesExcept(ruleIds: readonly string[]): Promise<void>;
}

function addPlatformPrefix(token: string): string {
  return `ios:${token}`;
}

/** Call only on iOS: Android does not link the native module. */
export function createAppleLiveActivities(): LiveActivityService {
  const nativeModule = requireNativeModule<LiveActivitiesModule>('LiveActivities');
  return {
    async getTokens() {
      const [pushToStartToken, tokensByEventId] = await Promise.all([
        nativeModule.getPushToStartToken(),
        nativeModule.getActivityTokensByEventId(),
      ]);
      // A Swift dictionary has no stable order, and reordered tokens would look like a change.
      const activityTokens = Object.entries(tokensByEventId)
        .map(([eventId, token]) => ({ eventId, token: addPlatformPrefix(token) }))
        .sort((left, right) => left.eventId.localeCompare(right.eventId));
      return {
        ...(pushToStartToken && { pushToStartToken: addPlatformPrefix(pushToStartToken) }),
        ...(activityTokens.length > 0 && { activityTokens }),
      };
    },
    onTokensChange(listener) {
      const subscription = nativeModule.addListener('onTokensChange', listener);
      return () => subscription.remove();
    },
    endActivitiesExcept: (ruleIds) => nativeModule.endActivitiesExcept(ruleIds),
  };
}
