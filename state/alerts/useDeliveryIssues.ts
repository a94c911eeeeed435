import { useStore } from 'zustand';
import type { AlertRule } from '../../core/alerts/rule';
import type { Place } from '../../core/places/place';
import { includesRule } from '../../core/registration/syncPlan';
import { useRules } from '../hooks';
import { useRuntime } from '../RuntimeProvider';

/** Why a rule would not alert the user as it is shown. */
export type DeliveryIssue = 'notificationsOff' | 'notSynced';

interface DeliveryIssues {
  /** The issues that any rule of the place has. */
  placeIssues: DeliveryIssue[];
  getRuleIssue(rule: AlertRule): DeliveryIssue | null;
}

export function useDeliveryIssues(place: Place): DeliveryIssues {
  const { alerts } = useRuntime();
  const rules = useRules(place.id);
  const { pushToken, blockedTypes } = useStore(alerts.pushAccess);
  const confirmed = useStore(alerts.syncState, (state) => state.confirmed);
  const syncStatus = useStore(alerts.syncStatus);

  function isConfirmed(rule: AlertRule): boolean {
    if (!confirmed) return false;
    const hasCurrentToken = pushToken === undefined || pushToken === confirmed.pushToken;
    return hasCurrentToken && includesRule(confirmed, rule, place);
  }

  function getRuleIssue(rule: AlertRule): DeliveryIssue | null {
    const isAwaitingToken = pushToken === undefined && confirmed?.pushToken === null;
    const isBlocked = pushToken === null || blockedTypes?.includes(rule.type);
    if (!rule.paused && isBlocked) return 'notificationsOff';
    if (!rule.paused && isAwaitingToken) return 'notSynced';
    return syncStatus === 'ok' || isConfirmed(rule) ? null : 'notSynced';
  }

  const placeIssues = [...new Set(rules.flatMap((rule) => getRuleIssue(rule) ?? []))];
  return { placeIssues, getRuleIssue };
}
