import { MAX_RULES_PER_PLACE, type AlertRule } from '../../core/alerts/rule';
import type { RuleSettings } from '../../core/alerts/ruleDraft';
import { toIsoString } from '../../core/time/duration';
import type { BaseRuntime } from '../baseRuntime';
import { showToast } from '../toast';
import { selectRulesOfPlace } from '../userData/userData';

/** Whether one more rule fits the place. If not, tells the user the limit. */
export function checkRuleLimit(runtime: BaseRuntime, placeId: string): boolean {
  const ruleCount = selectRulesOfPlace(runtime.userData.getState(), placeId).length;
  if (ruleCount < MAX_RULES_PER_PLACE) return true;
  const { t } = runtime.session.getState().formatter;
  showToast(runtime, { message: t('alerts.limit', { limit: MAX_RULES_PER_PLACE }) });
  return false;
}

export function addRule(
  { userData, services }: BaseRuntime,
  placeId: string,
  settings: RuleSettings,
): void {
  const rule: AlertRule = {
    ...settings,
    id: services.createUuid(),
    placeId,
    paused: false,
    lastFiredAt: null,
    updatedAt: toIsoString(services.clock.now()),
  };
  userData.setState(({ rules }) => ({ rules: [...rules, rule] }));
}

export function updateRule(
  { userData, services }: BaseRuntime,
  ruleId: string,
  changes: Partial<RuleSettings & Pick<AlertRule, 'paused'>>,
): void {
  const updatedAt = toIsoString(services.clock.now());
  userData.setState(({ rules }) => ({
    rules: rules.map((rule) => (rule.id === ruleId ? { ...rule, ...changes, updatedAt } : rule)),
  }));
}

export function deleteRule({ userData }: BaseRuntime, ruleId: string): void {
  userData.setState(({ rules }) => ({ rules: rules.filter(({ id }) => id !== ruleId) }));
}

export function setLastFiredTimes(
  { userData }: BaseRuntime,
  firings: readonly Pick<AlertRule, 'id' | 'lastFiredAt'>[],
): void {
  userData.setState(({ rules }) => ({
    rules: rules.map((rule) => {
      const lastFiredAt = firings.find(({ id }) => id === rule.id)?.lastFiredAt;
      return lastFiredAt ? { ...rule, lastFiredAt } : rule;
    }),
  }));
}
