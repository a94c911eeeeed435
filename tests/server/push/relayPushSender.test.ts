import { describe, expect, it } from 'vitest';
import { DEV_ENVIRONMENT } from '../../../dev/server/environment';
import { parseConfig } from '../../../server/config';
import { createLogger } from '../../../server/logger';
import { createRelayPushSender } from '../../../server/push/relayPushSender';
import { createPush, createUuid, NOW } from '../../support/factories';
import { startRelay } from '../support/loopbackServers';

const SENT_AT_SECONDS = 1807445700;
const TRIGGERED_FOR_SECONDS = 1807498800;
const EXPIRES_AT_SECONDS = 1807509600;

async function startSender(environment = {}) {
  const relay = await startRelay();
  const config = parseConfig({
    ...DEV_ENVIRONMENT,
    DATABASE_URL: 'postgres://localhost/unused',
    PUSH_RELAY_URL: relay.url,
    ...environment,
  });
  const logger = createLogger('silent');
  const { send } = createRelayPushSender({ config, logger, clock: { now: () => NOW }, fetch });
  return { relay, send };
}

async function captureMessage(token, push) {
  const { relay, send } = await startSender();
  await send(token, push);
  return relay.requests[0].notifications[0];
}

describe('messages', () => {
  const commonFields = {
    notif_id: expect.any(String),
    priority: 'high',
    collapse_id: createUuid(201),
  };

  it('sends Android a data-only message', async () => {
    expect(await captureMessage('android:abc:def', createPush())).toEqual({
      ...commonFields,
      tokens: ['abc:def'],
      platform: 2,
      data: { body: JSON.stringify(createPush()) },
      android: { priority: 'high', ttl: '63900s' },
    });
  });

  it('sends iOS a mutable notification with generic text', async () => {
    expect(await captureMessage('ios:abc', createPush())).toEqual({
      ...commonFields,
      tokens: ['abc'],
      platform: 1,
      topic: 'app.nieselo',
      push_type: 'alert',
      expiration: EXPIRES_AT_SECONDS,
      alert: { 'title-loc-key': 'alert_frost_title', 'loc-key': 'alert_frost_body' },
      sound: 'default',
      mutable_content: true,
      content_available: true,
      'thread-id': createUuid(1),
      data: { body: createPush() },
    });
  });

  it('starts a live activity with every aps field in data', async () => {
    expect(await captureMessage('ios:abc', createPush({ action: 'start' }))).toEqual({
      ...commonFields,
      tokens: ['abc'],
      platform: 1,
      topic: 'app.nieselo.push-type.liveactivity',
      push_type: 'liveactivity',
      expiration: EXPIRES_AT_SECONDS,
      data: {
        aps: {
          event: 'start',
          timestamp: SENT_AT_SECONDS,
          'stale-date': EXPIRES_AT_SECONDS,
          'content-state': {
            triggeredForSeconds: TRIGGERED_FOR_SECONDS,
            value: -3,
            isEstimated: false,
          },
          'attributes-type': 'AlertActivityAttributes',
          attributes: {
            eventId: createUuid(201),
            ruleId: createUuid(101),
            placeId: createUuid(1),
            type: 'frost',
          },
          'input-push-token': 1,
          alert: {
            title: { 'loc-key': 'alert_frost_title' },
            body: { 'loc-key': 'alert_frost_body' },
            sound: 'default',
          },
        },
      },
    });
  });

  it('updates a live activity without an alert', async () => {
    const { event, alert } = await captureMessage('ios:abc', createPush({ action: 'update' }));

    expect({ event, alert }).toEqual({ event: 'update', alert: undefined });
  });

  it('dismisses a live activity when it ends', async () => {
    expect(await captureMessage('ios:abc', createPush({ action: 'end' }))).toMatchObject({
      event: 'end',
      'dismissal-date': SENT_AT_SECONDS,
    });
  });
});

describe('requests', () => {
  it('authenticates with PUSH_RELAY_TOKEN', async () => {
    const { relay, send } = await startSender({ PUSH_RELAY_TOKEN: 'secret' });

    await send('ios:abc', createPush());

    expect(relay.requests[0].authorization).toBe('Bearer secret');
  });

  it('batches concurrent pushes by 100', async () => {
    const { relay, send } = await startSender();

    await Promise.all(Array.from({ length: 250 }, () => send('ios:abc', createPush())));

    const batchSizes = relay.requests.map((request) => request.notifications.length);
    expect(batchSizes.sort((left, right) => right - left)).toEqual([100, 100, 50]);
  });

  it('attributes a failure to its push within a batch', async () => {
    const { relay, send } = await startSender();
    relay.errorsByToken = { dead: 'Unregistered' };

    const sends = ['ios:first', 'ios:dead', 'ios:last'].map((token) => send(token, createPush()));

    expect(await Promise.all(sends)).toEqual(['sent', 'invalidToken', 'sent']);
  });
});

describe('failures', () => {
  it.each([
    ['ios', 'Unregistered', 'invalidToken'],
    ['ios', 'ExpiredToken', 'invalidToken'],
    ['ios', 'BadDeviceToken', 'rejected'],
    ['ios', 'PayloadTooLarge', 'rejected'],
    ['android', 'Requested entity was not found.', 'invalidToken'],
    ['android', 'The registration token is not a valid FCM registration token', 'invalidToken'],
    ['android', 'Request contains an invalid argument.', 'rejected'],
  ])('maps the %s error "%s" to %s', async (platform, error, outcome) => {
    const { relay, send } = await startSender();
    relay.errorsByToken = { abc: error };

    expect(await send(`${platform}:abc`, createPush())).toBe(outcome);
  });

  it.each(['TooManyRequests', 'ExpiredProviderToken', 'max capacity reached'])(
    'treats "%s" as temporary',
    async (error) => {
      const { relay, send } = await startSender();
      relay.errorsByToken = { abc: error };

      await expect(send('ios:abc', createPush())).rejects.toThrow(`ios push failed: ${error}`);
    },
  );

  it.each([
    ['HTTP 503', () => new Response('', { status: 503 })],
    ['not JSON', () => new Response('<html>')],
  ])('treats a response that is %s as temporary', async (message, overrideResponse) => {
    const { relay, send } = await startSender();
    relay.overrideResponse = overrideResponse;

    await expect(send('ios:abc', createPush())).rejects.toThrow(message);
  });

  it('notices that the relay has a platform disabled', async () => {
    const { relay, send } = await startSender();
    relay.enabledPlatforms = [2];

    const sends = ['ios:abc', 'android:abc'].map((token) => send(token, createPush()));

    const results = await Promise.allSettled(sends);
    expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
  });
});
