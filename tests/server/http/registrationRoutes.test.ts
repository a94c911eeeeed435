import { describe, expect, it } from 'vitest';
import { alertEvents, devices, places, rules } from '../../../server/database/schema';
import { createUuid, HAMBURG, MUNICH } from '../../support/factories';
import {
  createFrostRegistration,
  createRegistration,
  DEVICE_ID,
  FROST_NIGHT,
  FROST_RULE,
  OTHER_DEVICE_ID,
  WIND_RULE,
} from '../support/fixtures';
import { setUpServerTests } from '../support/testServer';

const { startServer } = setUpServerTests();

describe('PUT /registration', () => {
  it('stores places and rules without a push token', async () => {
    const server = await startServer();

    const response = await server.register(createRegistration({ pushToken: null }));

    expect(response.statusCode).toBe(200);
    expect(await server.readRows(places)).toMatchObject([{ lat: 48.137, lon: 11.575 }]);
    expect(await server.readRows(rules)).toMatchObject([{ type: 'frost', threshold: -2 }]);
  });

  it('replaces the previous places and rules', async () => {
    const server = await startServer();
    await server.register(createRegistration({ rules: [FROST_RULE, WIND_RULE] }));

    await server.register(createFrostRegistration(HAMBURG));

    expect(await server.readRows(places)).toMatchObject([{ id: HAMBURG.id }]);
    expect(await server.readRows(rules)).toMatchObject([{ type: 'frost', placeId: HAMBURG.id }]);
  });

  it('returns when each rule last fired', async () => {
    const server = await startServer({ periods: [FROST_NIGHT] });
    const registration = createRegistration({ rules: [FROST_RULE, WIND_RULE] });
    await server.register(registration);
    await server.evaluateRules();

    const response = await server.register(registration);

    expect(response.json().rules).toEqual([
      { id: FROST_RULE.id, lastFiredAt: '2027-04-11T12:15:00.000Z' },
      { id: WIND_RULE.id, lastFiredAt: null },
    ]);
  });

  it('moves a place and the weather data of its rules', async () => {
    const server = await startServer();
    await server.register();

    await server.register(createFrostRegistration({ ...HAMBURG, id: MUNICH.id }));

    expect(await server.readRows(places)).toMatchObject([{ lat: HAMBURG.lat, lon: HAMBURG.lon }]);
    expect(await server.readRows(rules)).toMatchObject([{ locationKey: '53.55,9.99' }]);
  });

  it.each([
    ['place', places],
    ['rule', rules],
  ])('does not rewrite an unchanged %s', async (_, table) => {
    const server = await startServer();
    await server.register();
    const previousVersions = await server.readRowVersions(table);

    await server.register();

    expect(await server.readRowVersions(table)).toEqual(previousVersions);
  });

  it('does not store the device id', async () => {
    const server = await startServer();

    await server.register();

    expect(JSON.stringify(await server.readRows(devices))).not.toContain(DEVICE_ID);
  });

  it('stores coordinates with 3 decimals', async () => {
    const server = await startServer();

    await server.register(createFrostRegistration({ ...MUNICH, lat: 48.137154, lon: 11.576124 }));

    expect(await server.readRows(places)).toMatchObject([{ lat: 48.137, lon: 11.576 }]);
  });

  it('keeps exactly one of several concurrent registrations', async () => {
    const server = await startServer();
    const registrations = [1, 2, 3, 4, 5, 6].map((index) =>
      createFrostRegistration({ ...MUNICH, id: createUuid(index), lat: index }),
    );

    await Promise.all(registrations.map((registration) => server.register(registration)));

    expect(await server.readRows(places)).toHaveLength(1);
  });
});

describe('DELETE /registration', () => {
  it('deletes the device with its places, rules and events', async () => {
    const server = await startServer({ periods: [FROST_NIGHT] });
    await server.register();
    await server.evaluateRules();

    await server.sendRequest('DELETE', '/registration');

    const rows = await Promise.all([devices, places, rules, alertEvents].map(server.readRows));
    expect(rows.flat()).toEqual([]);
  });

  it('succeeds for an unknown device', async () => {
    const server = await startServer();

    expect((await server.sendRequest('DELETE', '/registration')).statusCode).toBe(200);
  });
});

describe('DELETE /places/:id', () => {
  it('deletes that place and its rules', async () => {
    const server = await startServer();
    await server.register(
      createRegistration({ places: [MUNICH, HAMBURG], rules: [FROST_RULE, WIND_RULE] }),
    );

    await server.sendRequest('DELETE', `/places/${MUNICH.id}`);

    expect(await server.readRows(places)).toMatchObject([{ id: HAMBURG.id }]);
    expect(await server.readRows(rules)).toEqual([]);
  });

  it('succeeds for an unknown place', async () => {
    const server = await startServer();
    await server.register();

    expect((await server.sendRequest('DELETE', `/places/${HAMBURG.id}`)).statusCode).toBe(200);
  });
});

describe('a DELETE with a JSON content type and no body', () => {
  it.each(['/registration', `/places/${MUNICH.id}`])('deletes %s', async (url) => {
    const server = await startServer();
    await server.register();
    const headers = { authorization: `Bearer ${DEVICE_ID}`, 'content-type': 'application/json' };

    await server.api.inject({ method: 'DELETE', url, headers });

    expect(await server.readRows(places)).toEqual([]);
  });
});

describe('an upper-case UUID', () => {
  const LOWER_CASE_ID = 'abcdefab-0000-4000-8000-000000000001';
  const UPPER_CASE_ID = LOWER_CASE_ID.toUpperCase();

  it('identifies the same device', async () => {
    const server = await startServer();
    await server.register(createRegistration(), LOWER_CASE_ID);

    await server.register(createRegistration(), UPPER_CASE_ID);

    expect(await server.readRows(devices)).toHaveLength(1);
  });

  it.each([
    [LOWER_CASE_ID, UPPER_CASE_ID],
    [UPPER_CASE_ID, LOWER_CASE_ID],
  ])('identifies the same place, registered as %s and deleted as %s', async (id, deletedId) => {
    const server = await startServer();
    await server.register(createFrostRegistration({ ...MUNICH, id }));

    await server.sendRequest('DELETE', `/places/${deletedId}`);

    expect(await server.readRows(places)).toEqual([]);
  });

  it('identifies the same rule, which does not fire again', async () => {
    const server = await startServer({ periods: [FROST_NIGHT] });
    await server.register(createRegistration({ rules: [{ ...FROST_RULE, id: UPPER_CASE_ID }] }));
    await server.evaluateRules();

    await server.register(createRegistration({ rules: [{ ...FROST_RULE, id: LOWER_CASE_ID }] }));
    await server.evaluateRules();

    expect(server.pushSender.history).toHaveLength(1);
  });

  it('is a duplicate of the same id in lower case', async () => {
    const server = await startServer();
    const duplicateRules = [LOWER_CASE_ID, UPPER_CASE_ID].map((id) => ({ ...FROST_RULE, id }));

    const response = await server.register(createRegistration({ rules: duplicateRules }));

    expect(response.json().issues).toMatchObject([{ path: 'rules.1.id' }]);
  });
});

describe('another device with the same place and rule ids', () => {
  async function startServerWithFiredRule() {
    const server = await startServer({ periods: [FROST_NIGHT] });
    await server.register();
    await server.evaluateRules();
    return server;
  }

  it('cannot read when the rule fired', async () => {
    const server = await startServerWithFiredRule();

    const response = await server.register(createRegistration(), OTHER_DEVICE_ID);

    expect(response.json().rules).toEqual([{ id: FROST_RULE.id, lastFiredAt: null }]);
  });

  it.each([
    ['place', places],
    ['rule', rules],
    ['event', alertEvents],
  ])('cannot overwrite the %s', async (_, table) => {
    const server = await startServerWithFiredRule();
    const [originalRow] = await server.readRows(table);
    const registration = createRegistration({
      places: [{ ...MUNICH, lat: 1 }],
      rules: [{ ...FROST_RULE, threshold: -9 }],
    });

    await server.register(registration, OTHER_DEVICE_ID);

    expect(await server.readRows(table)).toContainEqual(originalRow);
  });

  it.each(['/registration', `/places/${MUNICH.id}`])('deletes only its own %s', async (url) => {
    const server = await startServerWithFiredRule();
    const originalRules = await server.readRows(rules);
    await server.register(createRegistration(), OTHER_DEVICE_ID);

    await server.sendRequest('DELETE', url, { deviceId: OTHER_DEVICE_ID });

    expect(await server.readRows(rules)).toEqual(originalRules);
  });

  it('cannot attach its activity token to the event', async () => {
    const server = await startServer({ periods: [FROST_NIGHT] });
    await server.register(createRegistration({ pushToken: null }));
    await server.evaluateRules();
    const [event] = await server.readRows(alertEvents);
    const activityTokens = [{ eventId: event.id, token: 'ios:activity' }];

    await server.register(createRegistration({ activityTokens }), OTHER_DEVICE_ID);

    expect(await server.readRows(alertEvents)).toMatchObject([{ activityToken: null }]);
  });
});
