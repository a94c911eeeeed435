import {
  ACTIVITY_ATTRIBUTES_TYPE,
  getActivityAttributes,
  getActivityContentState,
  getAlertLocalizationKeys,
} from '../../core/alerts/activityPayload';
import type { AlertPush } from '../../core/alerts/alertPush';
import { clamp } from '../../core/math';
import { DAY_MS, SECOND_MS } from '../../core/time/duration';
import type { PushToken } from './pushToken';

const PLATFORM_CODES = { ios: 1, android: 2 };
const MAX_ANDROID_TTL_SECONDS = (28 * DAY_MS) / SECOND_MS;

/** An entry of `notifications` in the relay's `POST /api/push`. */
export type RelayMessage = Record<string, unknown>;

function toEpochSeconds(isoTime: string): number {
  return Math.floor(Date.parse(isoTime) / SECOND_MS);
}

/**
 * Data-only, so that the app writes the text. There is no `collapse_key`, because FCM keeps only
 * four of them for an offline phone; the app replaces a notification by its event id.
 */
function getAndroidFields(push: AlertPush): RelayMessage {
  const lifetimeSeconds = toEpochSeconds(push.expiresAt) - toEpochSeconds(push.sentAt);
  return {
    data: { body: JSON.stringify(push) },
    android: { priority: 'high', ttl: `${clamp(lifetimeSeconds, 0, MAX_ANDROID_TTL_SECONDS)}s` },
  };
}

function getIosNotificationFields(push: AlertPush, bundleId: string): RelayMessage {
  const { titleKey, bodyKey } = getAlertLocalizationKeys(push.type);
  return {
    topic: bundleId,
    push_type: 'alert',
    expiration: toEpochSeconds(push.expiresAt),
    alert: { 'title-loc-key': titleKey, 'loc-key': bodyKey },
    sound: 'default',
    mutable_content: true,
    // Wakes the app, which then refreshes its widgets.
    content_available: true,
    'thread-id': push.placeId,
    data: { body: push },
  };
}

function getActivityStartFields(push: AlertPush): Record<string, unknown> {
  const { titleKey, bodyKey } = getAlertLocalizationKeys(push.type);
  return {
    'attributes-type': ACTIVITY_ATTRIBUTES_TYPE,
    attributes: getActivityAttributes(push),
    // From iOS 18, this requests the token that updates and ends the activity.
    'input-push-token': 1,
    alert: { title: { 'loc-key': titleKey }, body: { 'loc-key': bodyKey }, sound: 'default' },
  };
}

function getLiveActivityFields(push: AlertPush, bundleId: string): RelayMessage {
  const timestamp = toEpochSeconds(push.sentAt);
  const expiration = toEpochSeconds(push.expiresAt);
  const headers = {
    topic: `${bundleId}.push-type.liveactivity`,
    push_type: 'liveactivity',
    expiration,
  };
  const aps = {
    event: push.action,
    timestamp,
    'content-state': getActivityContentState(push),
    ...(push.action === 'end' ? { 'dismissal-date': timestamp } : { 'stale-date': expiration }),
  };
  if (push.action !== 'start') return { ...headers, ...aps };
  // The relay has no field for `input-push-token` or ActivityKit's localised alert, so `data.aps`
  // replaces its whole `aps`. Add no `aps` field beside `data`: gorush would panic.
  return { ...headers, data: { aps: { ...aps, ...getActivityStartFields(push) } } };
}

export function createRelayMessage(
  { platform, value }: PushToken,
  push: AlertPush,
  iosBundleId: string,
): RelayMessage {
  const getIosFields = push.action === 'notify' ? getIosNotificationFields : getLiveActivityFields;
  return {
    tokens: [value],
    platform: PLATFORM_CODES[platform],
    priority: 'high',
    collapse_id: push.eventId,
    ...(platform === 'ios' ? getIosFields(push, iosBundleId) : getAndroidFields(push)),
  };
}
