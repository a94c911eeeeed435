import type { LiveActivityTokens } from '../registration/registration';
import type { Unsubscribe } from './system';

/** iOS live activities, which the server starts by push. Android has no tokens. */
export interface LiveActivityService {
  getTokens(): Promise<LiveActivityTokens>;
  onTokensChange(listener: () => void): Unsubscribe;
  /** Ends every running activity whose rule is not in `ruleIds`. */
  endActivitiesExcept(ruleIds: readonly string[]): Promise<void>;
}
