import { describe, expect, it, vi } from 'vitest';
import { SECOND_MS } from '../../../core/time/duration';
import { devices } from '../../../server/database/schema';
import { deliverPushes } from '../../../server/jobs/deliverPushes';
import { MUNICH } from '../../support/factories';
import {
  createRegistration,
  FROST_NIGHT,
  FROST_RULE,
  OTHER_DEVICE_ID,
  OTHER_PUSH_TOKEN,
  parseTime,
  PAUSED_REGISTRATION,
  PUSH_TOKEN,
} from '../support/fixtures';
import { setUpServerTests } from '../support/testServer';

const { startServer } = setUpServerTests();
const RELAY_ERROR = new Error('relay is unreachable');

async function startServerWithPendingEvent(registration = createRegistration()) {
  const server = await startServer({ periods: [FROST_NIGHT] });
  await server.register(registration);
  await server.evaluateWithoutDelivery();
  return { server, send: vi.spyOn(server.pushSender, 'send') };
}

describe('a pending event', () => {
  it('is delivered by any instance', async () => {
    const { server, send } = await startServerWithPendingEvent();
    const otherInstance = await server.startOtherInstance();

    await deliverPushes(otherInstance.context);

    expect(send).toHaveBeenCalledOnce();
  });

  it.each([
    ['deleted', createRegistration({ rules: [] })],
    ['paused', PAUSED_REGISTRATION],
    ['edited', createRegistration({ rules: [{ ...FROST_RULE, threshold: -10 }] })],
  ])('is not sent when its rule is %s first', async (_, registration) => {
    const { server, send } = await startServerWithPendingEvent();

    await server.register(registration);
    await deliverPushes(server.context);

    expect(send).not.toHaveBeenCalled();
  });

  it('is not sent when its place is deleted first', async () => {
    const { server, send } = await startServerWithPendingEvent();

    await server.sendRequest('DELETE', `/places/${MUNICH.id}`);
    await deliverPushes(server.context);

    expect(send).not.toHaveBeenCalled();
  });

  it('is sent after a pause only once an evaluation has confirmed it', async () => {
    const { server, send } = await startServerWithPendingEvent();
    await server.register(PAUSED_REGISTRATION);
    await server.register();

    await deliverPushes(server.context);

    expect(send).not.toHaveBeenCalled();
    expect(await server.evaluateRules()).toHaveLength(1);
  });

  it('is sent when a push token arrives', async () => {
    const { server } = await startServerWithPendingEvent(createRegistration({ pushToken: null }));
    await deliverPushes(server.context);

    await server.register();
    await deliverPushes(server.context);

    expect(server.pushSender.history).toMatchObject([{ token: PUSH_TOKEN }]);
  });

  it('is dropped once the event has ended', async () => {
    const { server, send } = await startServerWithPendingEvent();
    server.clock.time = parseTime('07:00', 1);

    await deliverPushes(server.context);

    expect(send).not.toHaveBeenCalled();
  });

  it('is not sent twice when the device registers while its push is in flight', async () => {
    const { server, send } = await startServerWithPendingEvent();
    send.mockImplementationOnce(async () => {
      await server.register();
      await deliverPushes(server.context);
      return 'sent';
    });

    await deliverPushes(server.context);

    expect(send).toHaveBeenCalledOnce();
  });
});

describe('a relay outage', () => {
  it('delays the push and does not lose it', async () => {
    const { server, send } = await startServerWithPendingEvent();
    send.mockRejectedValueOnce(RELAY_ERROR);
    await deliverPushes(server.context);

    expect(await server.evaluateRules(parseTime('12:16'))).toHaveLength(1);
  });

  it('doubles the delay between attempts', async () => {
    const { server, send } = await startServerWithPendingEvent();
    send.mockRejectedValue(RELAY_ERROR);

    for (let second = 0; second < 16; second++) {
      await deliverPushes(server.context);
      server.clock.time += SECOND_MS;
    }

    const attemptSeconds = send.mock.calls.map(([, push]) => new Date(push.sentAt).getSeconds());
    expect(attemptSeconds).toEqual([0, 2, 6, 14]);
  });

  it('for one push does not affect the others in its batch', async () => {
    const { server, send } = await startServerWithPendingEvent();
    await server.register(createRegistration({ pushToken: OTHER_PUSH_TOKEN }), OTHER_DEVICE_ID);
    send.mockRejectedValueOnce(RELAY_ERROR);

    expect(await server.evaluateRules()).toHaveLength(1);
  });
});

describe('a permanent failure', () => {
  it('removes a dead token', async () => {
    const { server, send } = await startServerWithPendingEvent();
    send.mockResolvedValue('invalidToken');

    await deliverPushes(server.context);

    expect(await server.readRows(devices)).toMatchObject([{ pushToken: null }]);
  });

  it.each(['invalidToken', 'rejected'])(
    'after %s, sends to a token that arrived in the meantime',
    async (outcome) => {
      const { server, send } = await startServerWithPendingEvent();
      send.mockImplementationOnce(async () => {
        await server.register(createRegistration({ pushToken: OTHER_PUSH_TOKEN }));
        return outcome;
      });

      await deliverPushes(server.context);

      expect(server.pushSender.history).toMatchObject([{ token: OTHER_PUSH_TOKEN }]);
    },
  );

  it('does not retry a rejected push', async () => {
    const { server, send } = await startServerWithPendingEvent();
    send.mockResolvedValue('rejected');

    await deliverPushes(server.context);
    await server.evaluateRules(parseTime('13:00'));

    expect(send).toHaveBeenCalledOnce();
  });
});
