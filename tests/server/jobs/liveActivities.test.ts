import { describe, expect, it, vi } from 'vitest';
import { deliverPushes } from '../../../server/jobs/deliverPushes';
import {
  createRegistration,
  FROST_NIGHT,
  FROST_RULE,
  parseTime,
  PUSH_TOKEN,
  RAIN_RULE,
  SHOWER,
} from '../support/fixtures';
import { setUpServerTests } from '../support/testServer';

const { startServer } = setUpServerTests();
const ANDROID_REGISTRATION = createRegistration({
  rules: [{ ...RAIN_RULE, delivery: 'liveActivity' }],
});
const IOS_REGISTRATION = {
  ...ANDROID_REGISTRATION,
  pushToken: 'ios:device',
  pushToStartToken: 'ios:start',
};
const DELAYED_SHOWER = { ...SHOWER, from: parseTime('12:55') };

async function startServerBeforeRain(registration) {
  const server = await startServer({ periods: [SHOWER] });
  await server.register(registration);
  return server;
}

async function startServerWithCountdown(registration) {
  const server = await startServerBeforeRain(registration);
  expect(await server.evaluateRules()).toMatchObject([{ action: 'start' }]);
  return server;
}

describe('a countdown on Android', () => {
  it('is updated when the rain moves, even beyond the lead time', async () => {
    const server = await startServerWithCountdown(ANDROID_REGISTRATION);

    server.providers.periods = [DELAYED_SHOWER];

    expect(await server.evaluateRules(parseTime('12:20'))).toMatchObject([
      { token: PUSH_TOKEN, action: 'update', triggeredFor: '2027-04-11T12:55:00.000Z' },
    ]);
  });

  it('is not updated once the rain has started', async () => {
    const server = await startServerWithCountdown(ANDROID_REGISTRATION);

    expect(await server.evaluateRules(parseTime('12:45'))).toEqual([]);
  });

  it('ends when the nowcast clears', async () => {
    const server = await startServerWithCountdown(ANDROID_REGISTRATION);

    server.providers.periods = [];

    expect(await server.evaluateRules(parseTime('12:20'))).toMatchObject([{ action: 'end' }]);
  });

  it('ends 15 min after the start without an evaluation', async () => {
    const server = await startServerWithCountdown(ANDROID_REGISTRATION);
    server.clock.time = parseTime('12:50');

    await deliverPushes(server.context);

    expect(server.pushSender.history.map(({ push }) => push.action)).toEqual(['start', 'end']);
  });

  it('ends when its rule is paused', async () => {
    const server = await startServerWithCountdown(ANDROID_REGISTRATION);

    await server.register(createRegistration({ rules: [{ ...RAIN_RULE, paused: true }] }));

    expect(await server.evaluateRules()).toMatchObject([{ action: 'end' }]);
  });

  it('starts 6 h before the trigger hour of a forecast rule', async () => {
    const server = await startServer({ periods: [FROST_NIGHT] });
    const rules = [{ ...FROST_RULE, delivery: 'liveActivity' }];
    await server.register(createRegistration({ rules }));

    expect(await server.evaluateRules(parseTime('19:59'))).toEqual([]);
    expect(await server.evaluateRules(parseTime('20:00'))).toMatchObject([{ action: 'start' }]);
  });
});

describe('a live activity on iOS', () => {
  it('starts through the push-to-start token', async () => {
    const server = await startServerBeforeRain(IOS_REGISTRATION);

    expect(await server.evaluateRules()).toMatchObject([{ token: 'ios:start', action: 'start' }]);
  });

  it('becomes a notification when live activities are off', async () => {
    const server = await startServerBeforeRain({
      ...IOS_REGISTRATION,
      pushToStartToken: undefined,
    });

    expect(await server.evaluateRules()).toMatchObject([{ token: 'ios:device', action: 'notify' }]);
  });

  it.each(['invalidToken', 'rejected'])('becomes a notification after %s', async (outcome) => {
    const server = await startServerBeforeRain(IOS_REGISTRATION);
    vi.spyOn(server.pushSender, 'send').mockResolvedValueOnce(outcome);

    expect(await server.evaluateRules()).toMatchObject([{ token: 'ios:device', action: 'notify' }]);
  });

  it('receives a waiting update when its own token is registered', async () => {
    const server = await startServerWithCountdown(IOS_REGISTRATION);
    const { eventId } = server.pushSender.history[0].push;
    server.providers.periods = [DELAYED_SHOWER];
    await server.evaluateRules(parseTime('12:20'));

    const activityTokens = [{ eventId, token: 'ios:activity' }];
    await server.register({ ...IOS_REGISTRATION, activityTokens });

    expect(await server.evaluateRules()).toMatchObject([
      { token: 'ios:activity', action: 'update', eventId },
    ]);
  });
});
