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

function getGenericAlertFields({ type }: AlertPush): RelayMessage {
  const { titleKey, bodyKey } = getAlertLocalizationKeys(type);
  return { alert: { 'title-loc-key': titleKey, 'loc-key': bodyKey }, sound: 'default' };
}

function getIosNotificationFields(push: AlertPush, bundleId: string): RelayMessage {
  return {
    ...getGenericAlertFields(push),
    topic: bundleId,
    push_type: 'alert',
    expiration: toEpochSeconds(push.expiresAt),
    mutable_content: true,
    'thread-id': push.placeId,
    data: { body: push },
  };
}

function getLiveActivityFields(push: AlertPush, bundleId: string): RelayMessage {
  const timestamp = toEpochSeconds(push.sentAt);
  const expiration = toEpochSeconds(push.expiresAt);
  const fields = {
    topic: `${bundleId}.push-type.liveactivity`,
    push_type: 'liveactivity',
    expiration,
    event: push.action,
    timestamp,
    'content-state': getActivityContentState(push),
  };
  if (push.action === 'end') return { ...fields, 'dismissal-date': timestamp };
  if (push.action === 'update') return { ...fields, 'stale-date': expiration };
  return {
    ...fields,
    ...getGenericAlertFields(push),
    'stale-date': expiration,
    'attributes-type': ACTIVITY_ATTRIBUTES_TYPE,
    attributes: getActivityAttributes(push),
  };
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
