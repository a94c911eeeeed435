import { router } from 'expo-router';

/** Without `ruleId`, the editor creates a rule. */
export type RuleEditorParams = { placeId: string; ruleId?: string };

export function openRuleEditor(params: RuleEditorParams): void {
  router.navigate({ pathname: '/rule', params });
}

export function openPlaceDetail(placeId: string): void {
  router.navigate(`/place/${placeId}`);
}
