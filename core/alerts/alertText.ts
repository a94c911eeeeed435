import type { PlaceWeather } from '../forecast/placeWeather';
import type { Formatter } from '../i18n/formatter';
import { roundToDecimals } from '../math';
import type { Place } from '../places/place';
import { isInRadarCoverage } from '../radar/coverage';
import type { Timestamp } from '../time/duration';
import { convertFromSi, convertToSi } from '../units/units';
import { evaluateRule, getActiveAlerts, reachesThreshold, type ActiveAlert } from './evaluateRule';
import {
  LEAD_MINUTES_LIMITS,
  THRESHOLD_LIMITS,
  type AlertRule,
  type AlertType,
  type RuleCondition,
} from './rule';
import type { RuleSample } from './samples';
import { formatDisplayQuantity } from './thresholdInput';
import { getThresholdScale, toDisplayValue } from './thresholdScale';

export interface AlertContext {
  place: Place;
  weather: PlaceWeather;
  now: Timestamp;
  formatter: Formatter;
}

export interface RuleStatus {
  kind: 'paused' | 'unavailable' | 'unknown' | 'clear' | 'active';
  text: string;
}

type Reading = Pick<RuleSample, 'value' | 'isEstimated'>;

export function isAlertTypeAvailable(type: AlertType, place: Place): boolean {
  return type !== 'rainSoon' || isInRadarCoverage(place);
}

/** "Heavy rain" */
export function formatAlertType(type: AlertType, { t }: Formatter): string {
  return t(`alerts.type.${type}`);
}

/** "Frost at −2 °C or below" */
export function formatRuleTitle({ type, threshold }: RuleCondition, formatter: Formatter): string {
  const isAnyRain = type === 'rainSoon' && threshold === THRESHOLD_LIMITS.rainSoon.min;
  if (isAnyRain) return formatAlertType(type, formatter);
  const scale = getThresholdScale(type, formatter.units);
  return formatter.t(`alerts.title.${type}`, {
    threshold: formatDisplayQuantity(toDisplayValue(threshold, scale), scale, formatter),
  });
}

/** Adds a decimal where rounding would move `siValue` to the other side of the threshold. */
function formatValue(condition: RuleCondition, siValue: number, formatter: Formatter): string {
  const { unit } = getThresholdScale(condition.type, formatter.units);
  const roundedValue = convertToSi(
    roundToDecimals(convertFromSi(siValue, unit), unit.decimals),
    unit,
  );
  if (reachesThreshold(condition, roundedValue) !== reachesThreshold(condition, siValue)) {
    return formatter.formatQuantity(siValue, { ...unit, decimals: unit.decimals + 1 }).text;
  }
  if (condition.type === 'heavyRain') return formatter.formatPrecipitationRate(siValue).text;
  return formatter.formatQuantity(siValue, unit).text;
}

/** "66 km/h (estimated)" */
export function formatReading(
  condition: RuleCondition,
  reading: Reading,
  formatter: Formatter,
): string {
  const value = formatValue(condition, reading.value, formatter);
  return reading.isEstimated ? formatter.t('alerts.estimated', { value }) : value;
}

/** "Mon 17:00", "14:35" for rain soon, or "now" */
function formatAlertTime(
  { rule, match }: ActiveAlert,
  { place, now, formatter }: AlertContext,
): string {
  if (match.triggeredFor <= now) return formatter.t('alerts.now');
  if (rule.type === 'rainSoon') return formatter.formatTime(match.triggeredFor, place.timeZone);
  return formatter.formatWeekdayTime(match.triggeredFor, place.timeZone);
}

/** "Up to 66 km/h, Mon 17:00" */
export function formatActiveAlert(alert: ActiveAlert, context: AlertContext): string {
  const { rule, match } = alert;
  const { t } = context.formatter;
  const time = formatAlertTime(alert, context);
  if (rule.type === 'rainSoon') {
    const hasStarted = match.triggeredFor <= context.now;
    return hasStarted ? t('alerts.status.rainNow') : t('alerts.status.rainFrom', { time });
  }
  const value = formatReading(rule, match, context.formatter);
  return t(rule.type === 'frost' ? 'alerts.status.downTo' : 'alerts.status.upTo', { value, time });
}

function formatClearStatus(rule: AlertRule, extreme: Reading, formatter: Formatter): string {
  const { t } = formatter;
  if (rule.type === 'rainSoon') {
    const count = rule.leadMinutes ?? LEAD_MINUTES_LIMITS.default;
    return t(`alerts.status.lead.${rule.delivery}`, { count });
  }
  if (rule.type === 'heavyRain' && extreme.value === 0) return t('alerts.status.dry');
  const value = formatReading(rule, extreme, formatter);
  return t(rule.type === 'frost' ? 'alerts.status.lowest' : 'alerts.status.highest', { value });
}

/** What the current weather means for `rule`. */
export function getRuleStatus(rule: AlertRule, context: AlertContext): RuleStatus {
  const { place, weather, now, formatter } = context;
  const { t } = formatter;
  if (rule.paused) return { kind: 'paused', text: t('alerts.status.paused') };
  if (!isAlertTypeAvailable(rule.type, place)) {
    return { kind: 'unavailable', text: t('alerts.status.outsideCoverage') };
  }
  const evaluation = evaluateRule(rule, weather, now);
  switch (evaluation.status) {
    case 'unknown':
      return { kind: 'unknown', text: t('alerts.status.unknown') };
    case 'clear':
      return { kind: 'clear', text: formatClearStatus(rule, evaluation, formatter) };
    case 'matched':
      return { kind: 'active', text: formatActiveAlert({ rule, match: evaluation }, context) };
  }
}

/** "3 alerts". Paused rules count only when all are paused. */
function formatRuleCount(rules: readonly AlertRule[], { t }: Formatter): string {
  if (rules.length === 0) return t('alerts.count.none');
  const enabledCount = rules.filter((rule) => !rule.paused).length;
  if (enabledCount === 0) return t('alerts.count.paused', { count: rules.length });
  return t('alerts.count.enabled', { count: enabledCount });
}

/** "Frost · Wind": the types of the unpaused rules, or the rule count when there are none. */
export function formatWatchedTypes(rules: readonly AlertRule[], formatter: Formatter): string {
  const types = new Set(rules.filter((rule) => !rule.paused).map((rule) => rule.type));
  if (types.size === 0) return formatRuleCount(rules, formatter);
  return [...types].map((type) => formatAlertType(type, formatter)).join(' · ');
}

/** "3 alerts · Wind Mon 17:00", naming the earliest active alert. */
export function summarizeRules(
  rules: readonly AlertRule[],
  context: AlertContext,
): { text: string; isActive: boolean } {
  const { weather, now, formatter } = context;
  const countText = formatRuleCount(rules, formatter);
  const [alert] = getActiveAlerts(rules, weather, now);
  if (!alert) return { text: countText, isActive: false };
  const typeText = formatAlertType(alert.rule.type, formatter);
  return { text: `${countText} · ${typeText} ${formatAlertTime(alert, context)}`, isActive: true };
}

/** "Last sent on 11 April at 14:15" */
export function formatLastFired(
  firedAt: Timestamp,
  { timeZone }: Place,
  formatter: Formatter,
): string {
  return formatter.t('alerts.editor.lastFired', {
    date: formatter.formatDate(firedAt, timeZone),
    time: formatter.formatTime(firedAt, timeZone),
  });
}
