import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { AlertPush } from '../../core/alerts/alertPush';
import { createHttpClient } from '../../core/http/httpClient';
import { RequestError } from '../../core/http/requestError';
import type { PushOutcome, PushSender } from '../../core/services/push';
import { SECOND_MS } from '../../core/time/duration';
import { getUserAgent, type ServerDependencies } from '../context';
import { createBatcher } from './batcher';
import { parsePushToken } from './pushToken';
import { createRelayMessage, type RelayMessage } from './relayMessage';

/** The relay's default `core.max_notification`. */
const MAX_BATCH_SIZE = 100;
const RELAY_TIMEOUT_MS = 20 * SECOND_MS;

// The relay passes on APNs' `reason` and the text of FCM's error. Any other error, including one
// in the operator's credentials, counts as temporary.
const INVALID_TOKEN_PATTERN =
  /unregistered|not.?registered|ExpiredToken|entity was not found|not a valid FCM registration token/i;
const REJECTION_PATTERN =
  /BadDeviceToken|DeviceTokenNotForTopic|PayloadTooLarge|sender.?id.mismatch|invalid.argument|too big/i;

const relayResponseSchema = z.object({
  counts: z.number(),
  logs: z.array(z.object({ notif_id: z.string().optional(), type: z.string(), error: z.string() })),
});

type RelayLog = z.infer<typeof relayResponseSchema>['logs'][number];

/** Sends through a gorush-compatible relay. Concurrent calls of `send` share a request. */
export function createRelayPushSender({
  config,
  logger,
  clock,
  fetch,
}: Omit<ServerDependencies, 'pushSender'>): PushSender {
  const http = createHttpClient('Push relay', {
    fetch,
    clock,
    baseUrl: config.PUSH_RELAY_URL,
    userAgent: getUserAgent(config),
    timeoutMs: RELAY_TIMEOUT_MS,
  });
  const headers = {
    'Content-Type': 'application/json',
    ...(config.PUSH_RELAY_TOKEN && { Authorization: `Bearer ${config.PUSH_RELAY_TOKEN}` }),
  };

  /** The relay answers 200 even when pushes fail, and lists those in `logs`. */
  async function postMessages(notifications: RelayMessage[]): Promise<RelayLog[]> {
    const body = JSON.stringify({ notifications });
    const response = await http.sendRequest({ method: 'POST', path: '/api/push', headers, body });
    const { counts, logs } = response.parseJson(relayResponseSchema);
    if (counts === 0) {
      throw new RequestError('service', 'Push relay has the platform disabled (counts=0)');
    }
    return logs.filter((log) => log.type === 'failed-push');
  }

  // In a mixed batch, the relay would drop the pushes of a disabled platform unnoticed.
  const batchers = {
    ios: createBatcher(MAX_BATCH_SIZE, postMessages),
    android: createBatcher(MAX_BATCH_SIZE, postMessages),
  };

  async function send(prefixedToken: string, push: AlertPush): Promise<PushOutcome> {
    const token = parsePushToken(prefixedToken);
    const messageId = randomUUID();
    const message = createRelayMessage(token, push, config.IOS_BUNDLE_ID);
    const failures = await batchers[token.platform]({ notif_id: messageId, ...message });
    const failure = failures.find((log) => log.notif_id === messageId);
    if (!failure) return 'sent';

    // A transport error quotes the APNs URL, which contains the token.
    const reason = failure.error.replaceAll(token.value, '<token>');
    if (INVALID_TOKEN_PATTERN.test(failure.error)) return 'invalidToken';
    if (!REJECTION_PATTERN.test(failure.error)) {
      throw new RequestError('service', `${token.platform} push failed: ${reason}`);
    }
    logger.warn({ platform: token.platform, reason }, 'Push rejected');
    return 'rejected';
  }

  return { send };
}
