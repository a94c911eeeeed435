import { deflateSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { alertPushSchema } from '../../../core/alerts/alertPush';
import { alertEvents } from '../../../server/database/schema';
import { evaluateRainRules } from '../../../server/jobs/evaluateRainRules';
import { HAMBURG, OSLO } from '../../support/factories';
import {
  createRegistration,
  FROST_NIGHT,
  OTHER_DEVICE_ID,
  parseTime,
  RAIN_RULE,
  SHOWER,
} from '../support/fixtures';
import { setUpServerTests } from '../support/testServer';

const { startServer } = setUpServerTests();
/** Enters a window of 30 min at 12:20. */
const LATER_SHOWER = { ...SHOWER, from: parseTime('12:50') };

async function startRainServer(periods, registration = createRegistration({ rules: [RAIN_RULE] })) {
  const server = await startServer({ periods, environment: { PROVIDER_TIMEOUT_MS: '50' } });
  await server.register(registration);
  return server;
}

function createRainRegistration(place) {
  return createRegistration({ places: [place], rules: [{ ...RAIN_RULE, placeId: place.id }] });
}

function countGridRequests(server) {
  return server.providers.requests.filter((request) => request.isFullGrid).length;
}

describe('a rain rule', () => {
  it('sends the start and the amount of approaching rain', async () => {
    const server = await startRainServer([SHOWER]);

    const [push] = await server.evaluateRules();

    expect(alertPushSchema.parse(push)).toMatchObject({
      action: 'notify',
      triggeredFor: '2027-04-11T12:35:00.000Z',
      value: 0.2,
      rain: { totalMm: 2.2 },
    });
  });

  it('fires at the lowest threshold and the longest lead', async () => {
    const server = await startRainServer(
      [{ from: parseTime('13:15'), to: parseTime('13:20'), rainMm: 0.1 }],
      createRegistration({ rules: [{ ...RAIN_RULE, leadMinutes: 60 }] }),
    );

    expect(await server.evaluateRules()).toHaveLength(1);
  });

  it('sends nothing for a dry place', async () => {
    const server = await startRainServer([SHOWER], createRainRegistration(HAMBURG));

    expect(await server.evaluateRules()).toEqual([]);
  });

  it('causes no radar request outside coverage', async () => {
    const server = await startRainServer([SHOWER], createRainRegistration(OSLO));

    await server.evaluateRules();

    expect(server.providers.requests).toEqual([]);
  });

  it('sends nothing when the newest run is 65 min old', async () => {
    const server = await startRainServer([SHOWER]);
    server.providers.radarRunTime = parseTime('11:10');

    expect(await server.evaluateRules()).toEqual([]);
  });

  it('fires again for a shower more than 6 h after the last', async () => {
    const eveningShower = { ...SHOWER, from: parseTime('20:00'), to: parseTime('20:30') };
    const server = await startRainServer([SHOWER, eveningShower]);
    await server.evaluateRules();

    expect(await server.evaluateRules(parseTime('19:30'))).toHaveLength(1);
  });

  it('does not fire again for rain that is under way after a radar outage', async () => {
    const server = await startRainServer([{ ...SHOWER, to: parseTime('23:30') }]);
    await server.evaluateRules();
    server.providers.getFault = () => 'serverError';
    await server.evaluateRules(parseTime('13:00'));

    server.providers.getFault = () => 'none';

    expect(await server.evaluateRules(parseTime('22:00'))).toEqual([]);
  });
});

describe('a radar run', () => {
  it('is fetched once for all devices and instances', async () => {
    const server = await startRainServer([SHOWER]);
    await server.register(createRainRegistration(HAMBURG), OTHER_DEVICE_ID);
    const instances = [server, await server.startOtherInstance()];

    await Promise.all(instances.map(({ context }) => evaluateRainRules(context)));

    expect(countGridRequests(server)).toBe(1);
  });

  it('is evaluated again at the next step without being fetched again', async () => {
    const server = await startRainServer([LATER_SHOWER]);
    server.providers.radarRunTime = parseTime('12:15');
    await evaluateRainRules(server.context);
    expect(await server.readRows(alertEvents)).toHaveLength(0);

    server.clock.time = parseTime('12:20');
    await evaluateRainRules(server.context);

    expect(await server.readRows(alertEvents)).toHaveLength(1);
    expect(countGridRequests(server)).toBe(1);
  });

  it.each([
    ['is not zlib', Buffer.from('not zlib')],
    ['is too short', deflateSync(Buffer.alloc(1200))],
    ['is too long', deflateSync(Buffer.alloc(10_000_000))],
  ])('leaves the previous run in use when a frame %s', async (_, frameBytes) => {
    const server = await startRainServer([LATER_SHOWER]);
    await server.evaluateRules();

    server.providers.radarFrame = frameBytes.toString('base64');

    expect(await server.evaluateRules(parseTime('12:20'))).toHaveLength(1);
  });
});

describe.each(['hanging', 'rateLimited', 'serverError'])('the radar fault %s', (fault) => {
  it('does not affect forecast rules', async () => {
    const server = await startRainServer([SHOWER, FROST_NIGHT]);
    await server.register(createRegistration(), OTHER_DEVICE_ID);
    server.providers.getFault = ({ resource }) => resource === 'radar' && fault;

    expect(await server.evaluateRules()).toMatchObject([{ type: 'frost' }]);
  });

  it('only delays a rain alert', async () => {
    const server = await startRainServer([SHOWER]);
    server.providers.getFault = ({ isFullGrid }) => isFullGrid && fault;
    await server.evaluateRules();

    server.providers.getFault = () => 'none';

    expect(await server.evaluateRules(parseTime('12:17'))).toMatchObject([{ type: 'rainSoon' }]);
  });
});
