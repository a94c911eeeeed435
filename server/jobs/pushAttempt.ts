import { COUNTDOWN_GRACE_MS, type AlertPush } from '../../core/alerts/alertPush';
import { createAlertPush, getPushAction, type PushAction } from '../../core/alerts/firingPush';
import type { PushOutcome } from '../../core/services/push';
import { MINUTE_MS, SECOND_MS, type Timestamp } from '../../core/time/duration';
import type { DeviceTokenField } from '../database/devices';
import type { DeliveryProgress, QueuedEvent } from '../database/pushQueue';
import { parsePushToken } from '../push/pushToken';

/** Exceeds the relay timeout. Afterwards any instance retries the push of a killed process. */
const ATTEMPT_LEASE_MS = 30 * SECOND_MS;
const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 2 * MINUTE_MS;

type TokenField = DeviceTokenField | 'activityToken';

export interface PushAttempt {
  event: QueuedEvent;
  tokenField: TokenField;
  token: string;
  push: AlertPush;
}

export interface PushResult extends PushAttempt {
  /** "failed" is temporary. */
  outcome: PushOutcome | 'failed';
}

/** iOS has separate tokens for notifications, for starting an activity and for each activity. */
function getTokenField({ device: { pushToken } }: QueuedEvent, action: PushAction): TokenField {
  const isAndroid = pushToken !== null && parsePushToken(pushToken).platform === 'android';
  if (isAndroid || action === 'notify') return 'pushToken';
  return action === 'start' ? 'pushToStartToken' : 'activityToken';
}

function getToken(event: QueuedEvent, field: TokenField): string | null {
  return field === 'activityToken' ? event.activityToken : event.device[field];
}

/** Null when the phone is up to date, or has not registered the token that the push needs. */
export function planPushAttempt(event: QueuedEvent, now: Timestamp): PushAttempt | null {
  const canStartCountdown = getToken(event, getTokenField(event, 'start')) !== null;
  const action = getPushAction(event, canStartCountdown, now);
  if (action === null) return null;
  const tokenField = getTokenField(event, action);
  const token = getToken(event, tokenField);
  if (token === null) return null;
  return { event, tokenField, token, push: createAlertPush(event, action, now) };
}

/** An idle event becomes due again when it changes or when its countdown expires. */
export function getIdleProgress(
  { id, countdownTo }: Pick<QueuedEvent, 'id' | 'countdownTo'>,
  now: Timestamp,
): DeliveryProgress {
  const isCountingDown = countdownTo !== null && now < countdownTo + COUNTDOWN_GRACE_MS;
  const pushDueAt = isCountingDown ? countdownTo + COUNTDOWN_GRACE_MS : null;
  return { eventId: id, countdownTo, pushDueAt, attemptCount: 0 };
}

function getRetryProgress(event: QueuedEvent, retryAt: Timestamp): DeliveryProgress {
  const { id, countdownTo, attemptCount } = event;
  return { eventId: id, countdownTo, pushDueAt: retryAt, attemptCount: attemptCount + 1 };
}

export function getInFlightProgress(event: QueuedEvent, now: Timestamp): DeliveryProgress {
  return getRetryProgress(event, now + ATTEMPT_LEASE_MS);
}

/** After a refused start, dropping the push-to-start token makes the alert a notification. */
export function isTokenUnusable({ outcome, tokenField }: PushResult): boolean {
  return outcome === 'invalidToken' || (outcome === 'rejected' && tokenField !== 'pushToken');
}

export function getResultProgress(result: PushResult, now: Timestamp): DeliveryProgress {
  const { event, push, outcome } = result;
  if (outcome === 'failed') {
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** event.attemptCount, MAX_RETRY_DELAY_MS);
    return getRetryProgress(event, now + delayMs);
  }
  // Another token may apply now.
  if (isTokenUnusable(result)) return { ...getIdleProgress(event, now), pushDueAt: now };
  if (outcome === 'rejected') return getIdleProgress(event, now);
  if (push.action === 'notify' || push.action === 'end') {
    return getIdleProgress({ id: event.id, countdownTo: null }, now);
  }
  // The countdown stays due, because its event may have changed while the push was in flight.
  const countdownTo = Date.parse(push.triggeredFor);
  return { eventId: event.id, countdownTo, pushDueAt: now, attemptCount: 0 };
}
