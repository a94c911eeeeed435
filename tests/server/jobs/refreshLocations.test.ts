import { describe, expect, it } from 'vitest';
import { waitForRequestSlot } from '../../../server/database/requestBudgets';
import { requestBudgets } from '../../../server/database/schema';
import { refreshLocations } from '../../../server/jobs/refreshLocations';
import { HAMBURG, MUNICH } from '../../support/factories';
import {
  createFrostRegistration,
  FROST_NIGHT,
  OTHER_DEVICE_ID,
  OTHER_PUSH_TOKEN,
  parseTime,
  PUSH_TOKEN,
} from '../support/fixtures';
import { setUpServerTests } from '../support/testServer';

const { startServer } = setUpServerTests();

function getRequestedLatitudes(server) {
  return server.providers.requests.map((request) => request.lat);
}

function refreshForecastsAt(server, clockTime) {
  server.clock.time = parseTime(clockTime);
  return refreshLocations(server.context, 'forecast');
}

describe('the forecast cache', () => {
  it('requests one forecast for places that round to the same coordinates', async () => {
    const server = await startServer();
    await server.register();
    await server.register(createFrostRegistration({ ...MUNICH, lat: 48.141 }), OTHER_DEVICE_ID);

    await server.evaluateRules();

    expect(getRequestedLatitudes(server)).toEqual(['48.14']);
  });

  it('is shared by all instances until the forecast expires', async () => {
    const server = await startServer();
    await server.register();
    await server.evaluateRules();
    const otherInstance = await server.startOtherInstance();

    await otherInstance.evaluateRules(parseTime('12:44'));

    expect(server.providers.requests).toHaveLength(1);
  });

  it('refreshes the oldest forecast first', async () => {
    const server = await startServer();
    await server.register(createFrostRegistration(HAMBURG), OTHER_DEVICE_ID);
    await refreshForecastsAt(server, '12:15');
    await server.register();
    await refreshForecastsAt(server, '12:20');
    server.providers.requests = [];

    await refreshForecastsAt(server, '13:00');

    expect(getRequestedLatitudes(server)).toEqual(['53.55', '48.14']);
  });

  it('requests nothing for a deleted place', async () => {
    const server = await startServer();
    await server.register();
    await server.sendRequest('DELETE', `/places/${MUNICH.id}`);

    await server.evaluateRules();

    expect(server.providers.requests).toEqual([]);
  });

  it.each([
    ['12:16', 1],
    ['12:17', 2],
  ])('after a failure at 12:15, has by %s made %i requests', async (clockTime, requestCount) => {
    const server = await startServer();
    server.providers.getFault = () => 'serverError';
    await server.register();
    await refreshForecastsAt(server, '12:15');

    await refreshForecastsAt(server, clockTime);

    expect(server.providers.requests).toHaveLength(requestCount);
  });
});

describe('the request budget', () => {
  it('spaces the requests of two instances as if they were one', async () => {
    const server = await startServer({ environment: { MET_NORWAY_REQUESTS_PER_SECOND: '10' } });
    const otherInstance = await server.startOtherInstance();
    const reserveSlot = ({ context }) => waitForRequestSlot(context, 'MET_NORWAY');
    await reserveSlot(server);
    const [firstBudget] = await server.readRows(requestBudgets);

    await Promise.all([server, otherInstance, server, otherInstance].map(reserveSlot));

    const [lastBudget] = await server.readRows(requestBudgets);
    expect(lastBudget.lastSlotAt - firstBudget.lastSlotAt).toBeGreaterThanOrEqual(400);
  });
});

describe.each(['hanging', 'rateLimited', 'serverError', 'malformed'])('the fault %s', (fault) => {
  /** Munich's forecast fails; Hamburg's was cached for another device. */
  async function startServerWithFault() {
    const environment = { PROVIDER_TIMEOUT_MS: '50' };
    const server = await startServer({ periods: [FROST_NIGHT], environment });
    await server.register(createFrostRegistration(HAMBURG, OTHER_PUSH_TOKEN), OTHER_DEVICE_ID);
    await refreshForecastsAt(server, '12:15');
    await server.register();
    server.providers.getFault = () => fault;
    return server;
  }

  it('does not affect a device whose forecast is cached', async () => {
    const server = await startServerWithFault();

    expect(await server.evaluateRules(parseTime('13:00'))).toMatchObject([
      { token: OTHER_PUSH_TOKEN },
    ]);
  });

  it('only delays the alert of a device without a forecast', async () => {
    const server = await startServerWithFault();
    await server.evaluateRules();

    server.providers.getFault = () => 'none';

    expect(await server.evaluateRules(parseTime('12:17'))).toMatchObject([{ token: PUSH_TOKEN }]);
  });
});

describe('an outage during a frost event', () => {
  it.each([
    ['7 h', parseTime('19:15')],
    ['so long that the forecast is stale', parseTime('09:00', 1)],
  ])('causes no second push when it lasts %s', async (_, recoveryTime) => {
    const frost = { from: parseTime('12:00'), to: parseTime('20:00'), tempC: -3 };
    const server = await startServer({ periods: [frost] });
    await server.register();
    await server.evaluateRules();
    server.providers.getFault = () => 'serverError';
    await server.evaluateRules(recoveryTime);

    server.providers.getFault = () => 'none';
    server.providers.periods = [{ ...frost, to: parseTime('12:00', 1) }];
    await server.evaluateRules();

    expect(server.pushSender.history).toHaveLength(1);
  });
});
