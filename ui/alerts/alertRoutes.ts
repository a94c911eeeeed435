import { router } from 'expo-router';
import type { AlertType } from '../../core/alerts/rule';

/** Without `ruleId`, the editor creates a rule and starts with `type`. */
export type RuleEditorParams = { placeId: string; ruleId?: string; type?: AlertType };

export function openRuleEditor(params: RuleEditorParams): void {
  router.navigate({ pathname: '/rule', params });
}

export function openPlaceDetail(placeId: string): void {
  router.navigate(`/place/${placeId}`);
}
