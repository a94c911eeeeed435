import type { Formatter } from '../i18n/formatter';
import type { Place } from '../places/place';
import { isAlertTypeAvailable } from './alertText';
import {
  ALERT_TYPES,
  LEAD_MINUTES_LIMITS,
  THRESHOLD_LIMITS,
  type AlertRule,
  type AlertType,
  type Delivery,
  type RuleCondition,
} from './rule';
import { formatDisplayValue, parseThreshold, type ThresholdError } from './thresholdInput';
import { getThresholdScale, toDisplayValue, type ThresholdScale } from './thresholdScale';

const DEFAULT_DELIVERY: Delivery = 'notification';

/** The fields of a rule that the editor sets. */
export type RuleSettings = RuleCondition & Pick<AlertRule, 'delivery'>;

export interface RuleDraft {
  type: AlertType;
  /** What the user has typed for each type, so that trying another type loses nothing. */
  thresholdTexts: Partial<Record<AlertType, string>>;
  leadMinutes: number;
  delivery: Delivery;
}

export interface ResolvedDraft {
  scale: ThresholdScale;
  thresholdText: string;
  error: ThresholdError | null;
  /** Null when there is an `error`. */
  settings: RuleSettings | null;
}

/** The first type that works at `place` and that none of its `rules` has. */
export function suggestAlertType(place: Place, rules: readonly AlertRule[]): AlertType {
  const unusedType = ALERT_TYPES.find(
    (type) => isAlertTypeAvailable(type, place) && !rules.some((rule) => rule.type === type),
  );
  return unusedType ?? 'frost';
}

function getDefaultSettings(type: AlertType): RuleSettings {
  return {
    type,
    threshold: THRESHOLD_LIMITS[type].default,
    leadMinutes: type === 'rainSoon' ? LEAD_MINUTES_LIMITS.default : null,
    delivery: DEFAULT_DELIVERY,
  };
}

export function createRuleDraft({
  type,
  leadMinutes,
  delivery,
}: Pick<RuleSettings, 'type'> & Partial<RuleSettings>): RuleDraft {
  return {
    type,
    thresholdTexts: {},
    leadMinutes: leadMinutes ?? LEAD_MINUTES_LIMITS.default,
    delivery: delivery ?? DEFAULT_DELIVERY,
  };
}

export function resolveRuleDraft(
  draft: RuleDraft,
  savedRule: AlertRule | undefined,
  formatter: Formatter,
): ResolvedDraft {
  const { type, delivery } = draft;
  const scale = getThresholdScale(type, formatter.units);
  const initialThreshold =
    savedRule?.type === type ? savedRule.threshold : THRESHOLD_LIMITS[type].default;
  const thresholdText =
    draft.thresholdTexts[type] ??
    formatDisplayValue(toDisplayValue(initialThreshold, scale), scale, formatter);
  const { threshold, error } = parseThreshold(thresholdText, scale, initialThreshold);
  const leadMinutes = type === 'rainSoon' ? draft.leadMinutes : null;
  const settings = threshold === null ? null : { type, threshold, leadMinutes, delivery };
  return { scale, thresholdText, error, settings };
}

export function hasSameSettings(left: RuleSettings, right: RuleSettings): boolean {
  return (
    left.type === right.type &&
    left.threshold === right.threshold &&
    left.leadMinutes === right.leadMinutes &&
    left.delivery === right.delivery
  );
}

/** Whether closing the editor would lose input. The defaults of any type are none in a new rule. */
export function hasUnsavedInput(
  { settings }: ResolvedDraft,
  savedRule: AlertRule | undefined,
): boolean {
  return (
    settings === null || !hasSameSettings(settings, savedRule ?? getDefaultSettings(settings.type))
  );
}
