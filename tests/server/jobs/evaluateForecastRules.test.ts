import { describe, expect, it } from 'vitest';
import { alertEvents } from '../../../server/database/schema';
import { evaluateForecastRules } from '../../../server/jobs/evaluateForecastRules';
import { refreshLocations } from '../../../server/jobs/refreshLocations';
import { HAMBURG, MUNICH, OSLO } from '../../support/factories';
import {
  createRegistration,
  FROST_NIGHT,
  FROST_RULE,
  OTHER_PUSH_TOKEN,
  parseTime,
  PAUSED_REGISTRATION,
  PUSH_TOKEN,
  WIND_RULE,
} from '../support/fixtures';
import { setUpServerTests } from '../support/testServer';

const { startServer } = setUpServerTests();

async function startServerAfterFrostPush(periods = [FROST_NIGHT]) {
  const server = await startServer({ periods });
  await server.register();
  expect(await server.evaluateRules()).toHaveLength(1);
  return server;
}

describe('a frost rule', () => {
  it('sends a notification for −3 °C tonight', async () => {
    const server = await startServer({ periods: [FROST_NIGHT] });
    await server.register();

    expect(await server.evaluateRules()).toEqual([
      {
        token: PUSH_TOKEN,
        action: 'notify',
        eventId: expect.any(String),
        ruleId: FROST_RULE.id,
        placeId: MUNICH.id,
        type: 'frost',
        triggeredFor: '2027-04-12T02:00:00.000Z',
        expiresAt: '2027-04-12T07:00:00.000Z',
        sentAt: '2027-04-11T12:15:00.000Z',
        value: -3,
        isEstimated: false,
      },
    ]);
  });

  it('sends nothing in a second run', async () => {
    const server = await startServerAfterFrostPush();

    expect(await server.evaluateRules()).toEqual([]);
  });

  it('does not rewrite an unchanged event', async () => {
    const server = await startServerAfterFrostPush();
    const previousVersions = await server.readRowVersions(alertEvents);

    await server.evaluateRules(parseTime('14:00'));

    expect(await server.readRowVersions(alertEvents)).toEqual(previousVersions);
  });

  it('sends nothing while paused', async () => {
    const server = await startServer({ periods: [FROST_NIGHT] });
    await server.register(PAUSED_REGISTRATION);

    expect(await server.evaluateRules()).toEqual([]);
  });

  it('sends nothing more after a revised forecast, a repeated PUT and a restart', async () => {
    const server = await startServerAfterFrostPush([
      { from: parseTime('04:00', 1), to: parseTime('05:00', 1), tempC: -3 },
    ]);
    server.providers.periods = [
      { from: parseTime('05:00', 1), to: parseTime('06:00', 1), tempC: -4 },
    ];
    await server.register();
    const restartedServer = await server.startOtherInstance();

    expect(await restartedServer.evaluateRules(parseTime('20:00'))).toEqual([]);
  });

  it('announces the second frost night 6 h after the first has ended', async () => {
    const secondNight = { from: parseTime('02:00', 2), to: parseTime('07:00', 2), tempC: -3 };
    const server = await startServerAfterFrostPush([FROST_NIGHT, secondNight]);

    expect(await server.evaluateRules(parseTime('12:59', 1))).toEqual([]);
    expect(await server.evaluateRules(parseTime('13:00', 1))).toMatchObject([
      { triggeredFor: '2027-04-13T02:00:00.000Z' },
    ]);
  });

  it('keeps its state through pause and resume', async () => {
    const server = await startServerAfterFrostPush();
    await server.register(PAUSED_REGISTRATION);
    await server.evaluateRules();

    await server.register();

    expect(await server.evaluateRules()).toEqual([]);
  });

  it('keeps its state when the push token changes', async () => {
    const server = await startServerAfterFrostPush();

    await server.register(createRegistration({ pushToken: OTHER_PUSH_TOKEN }));

    expect(await server.evaluateRules()).toEqual([]);
  });

  it('fires again when its threshold changes', async () => {
    const server = await startServerAfterFrostPush();

    await server.register(createRegistration({ rules: [{ ...FROST_RULE, threshold: -1 }] }));

    expect(await server.evaluateRules()).toHaveLength(1);
  });

  it('sends one push for the third of three places, also after reordering', async () => {
    const server = await startServer({ periods: [FROST_NIGHT] });
    const rules = [{ ...FROST_RULE, placeId: OSLO.id }];
    await server.register(createRegistration({ places: [MUNICH, HAMBURG, OSLO], rules }));
    await server.evaluateRules();

    await server.register(createRegistration({ places: [OSLO, MUNICH, HAMBURG], rules }));
    await server.evaluateRules();

    expect(server.pushSender.history).toMatchObject([{ push: { placeId: OSLO.id } }]);
  });
});

describe('a wind rule where MET Norway has no gusts', () => {
  async function startWindServer(conditions) {
    const period = { from: parseTime('18:00'), to: parseTime('20:00'), ...conditions };
    const server = await startServer({ periods: [period] });
    await server.register(createRegistration({ rules: [WIND_RULE] }));
    return server;
  }

  it("fires on DWD's gust", async () => {
    const server = await startWindServer({ windMs: 8, dwdGustMs: 21 });

    expect(await server.evaluateRules()).toMatchObject([{ value: 21, isEstimated: false }]);
  });

  it('fires on an estimate when DWD has no gust either', async () => {
    const server = await startWindServer({ windMs: 11 });

    expect(await server.evaluateRules()).toMatchObject([{ value: 18.7, isEstimated: true }]);
  });

  it('fires on an estimate when the gust request fails', async () => {
    const server = await startWindServer({ windMs: 11, dwdGustMs: 21 });
    server.providers.getFault = ({ resource }) => resource === 'gusts' && 'serverError';

    expect(await server.evaluateRules()).toMatchObject([{ value: 18.7, isEstimated: true }]);
  });

  it('does not fire on an estimate before the gust request', async () => {
    const server = await startWindServer({ windMs: 11, dwdGustMs: 15 });
    await refreshLocations(server.context, 'forecast');

    await evaluateForecastRules(server.context);

    expect(await server.readRows(alertEvents)).toEqual([]);
  });
});

describe('a wind rule that is resumed after the cached gusts have become stale', () => {
  async function startServerWithResumedRule() {
    const server = await startServer();
    const registerWindRule = (paused) =>
      server.register(createRegistration({ rules: [FROST_RULE, { ...WIND_RULE, paused }] }));
    await registerWindRule(false);
    await server.evaluateRules();
    await registerWindRule(true);
    server.providers.periods = [
      { from: parseTime('18:00', 1), to: parseTime('20:00', 1), windMs: 11, dwdGustMs: 15 },
    ];
    await server.evaluateRules(parseTime('12:15', 1));
    await registerWindRule(false);
    return server;
  }

  it('does not fire on an estimate before the gust request', async () => {
    const server = await startServerWithResumedRule();

    await evaluateForecastRules(server.context);

    expect(await server.readRows(alertEvents)).toEqual([]);
  });

  it('fires on an estimate when the gust request fails', async () => {
    const server = await startServerWithResumedRule();
    server.providers.getFault = ({ resource }) => resource === 'gusts' && 'serverError';

    expect(await server.evaluateRules()).toMatchObject([{ value: 18.7, isEstimated: true }]);
  });
});
