import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { places, rules } from '../../../server/database/schema';
import { createUuid, MUNICH } from '../../support/factories';
import { createRegistration, DEVICE_ID, FROST_RULE, RAIN_RULE } from '../support/fixtures';
import { setUpServerTests } from '../support/testServer';

const { startServer } = setUpServerTests();

function createLargeRegistration(placeCount, rulesPerPlace) {
  const placeIds = Array.from({ length: placeCount }, (_, index) => createUuid(index));
  return createRegistration({
    places: placeIds.map((id) => ({ ...MUNICH, id })),
    rules: placeIds
      .flatMap((placeId) => Array(rulesPerPlace).fill(placeId))
      .map((placeId, index) => ({ ...FROST_RULE, id: createUuid(index), placeId })),
  });
}

function putRawBody(server, body) {
  const headers = { authorization: `Bearer ${DEVICE_ID}`, 'content-type': 'application/json' };
  return server.api.inject({ method: 'PUT', url: '/registration', headers, body });
}

describe('authentication', () => {
  it.each([
    ['PUT', '/registration', {}],
    ['DELETE', '/registration', { authorization: 'Bearer not-a-uuid' }],
    ['DELETE', `/places/${MUNICH.id}`, { authorization: DEVICE_ID }],
  ])('answers %s %s with headers %o with 401', async (method, url, headers) => {
    const server = await startServer();

    expect((await server.api.inject({ method, url, headers })).statusCode).toBe(401);
  });
});

describe('validation', () => {
  const namedPlace = { id: MUNICH.id, lat: 48, lon: 11, name: 'Home' };

  it.each([
    ['places.0.name', { ...createRegistration(), places: [namedPlace] }],
    ['places.0.lat', createRegistration({ places: [{ ...MUNICH, lat: 91 }] })],
    ['rules.0.threshold', createRegistration({ rules: [{ ...FROST_RULE, threshold: 6 }] })],
    ['rules.0.placeId', createRegistration({ places: [] })],
    ['rules.1.id', createRegistration({ rules: [FROST_RULE, FROST_RULE] })],
    ['pushToken', createRegistration({ pushToken: 'no-platform' })],
    ['places', createLargeRegistration(21, 1)],
    ['rules.10', createLargeRegistration(1, 11)],
  ])('answers 400 with the path %s', async (path, registration) => {
    const server = await startServer();

    const response = await server.register(registration);

    expect(response.statusCode).toBe(400);
    expect(response.json().issues).toMatchObject([{ path }]);
  });

  it('accepts 20 places with 10 rules each', async () => {
    const server = await startServer();

    const response = await server.register(createLargeRegistration(20, 10));

    expect(response.json().rules).toHaveLength(200);
  });

  it('answers 400 for a place id that is not a UUID', async () => {
    const server = await startServer();

    expect((await server.sendRequest('DELETE', '/places/1')).statusCode).toBe(400);
  });

  it('answers 413 for a body over 128 kB', async () => {
    const server = await startServer();
    const body = JSON.stringify(createRegistration()).padEnd(128 * 1024 + 1);

    expect((await putRawBody(server, body)).statusCode).toBe(413);
  });
});

describe('damaged bodies', () => {
  const validBody = JSON.stringify(createRegistration({ rules: [FROST_RULE, RAIN_RULE] }));
  const valueMatches = [...validBody.matchAll(/(?<=":)("[^"]*"|[\w.-]+)/g)];
  const extremeValue = fc.constantFrom('5e-324', '1e999', '-0', '90', '-180', '"\\u0000"');

  const splicedBody = fc
    .tuple(fc.nat(validBody.length), fc.nat(40), fc.string({ unit: 'binary' }))
    .map(
      ([index, length, text]) => validBody.slice(0, index) + text + validBody.slice(index + length),
    );
  const bodyWithReplacedValue = fc
    .tuple(fc.constantFrom(...valueMatches), fc.oneof(fc.json(), extremeValue))
    .map(
      ([match, json]) =>
        validBody.slice(0, match.index) + json + validBody.slice(match.index + match[0].length),
    );

  it.each([
    ['spliced text', splicedBody],
    ['a replaced value', bodyWithReplacedValue],
  ])('accepts a body with %s, or answers 400 and changes nothing', async (_, bodyArbitrary) => {
    const server = await startServer();
    const readRegistration = () => Promise.all([places, rules].map(server.readRows));
    await putRawBody(server, validBody);

    const property = fc.asyncProperty(bodyArbitrary, async (body) => {
      const previousRegistration = await readRegistration();
      const response = await putRawBody(server, body);
      if (response.statusCode === 200) return;
      expect(response.statusCode).toBe(400);
      expect(await readRegistration()).toEqual(previousRegistration);
    });

    await fc.assert(property, { seed: 1, numRuns: 200 });
  });
});

describe('rate limit', () => {
  // Injected requests use no socket; these documentation addresses are only labels.
  const CLIENT = '192.0.2.1';
  const OTHER_CLIENT = '192.0.2.2';
  const PROXY = '127.0.0.1';

  /** With a limit of one request a minute. Each request is `[peer address, X-Forwarded-For]`. */
  async function getStatusCodes(...requests) {
    const server = await startServer({ environment: { CLIENT_REQUESTS_PER_MINUTE: '1' } });
    const statusCodes = [];
    for (const [remoteAddress, forwardedFor = ''] of requests) {
      const headers = { authorization: `Bearer ${DEVICE_ID}`, 'x-forwarded-for': forwardedFor };
      const request = { method: 'DELETE', url: '/registration', remoteAddress, headers };
      statusCodes.push((await server.api.inject(request)).statusCode);
    }
    return statusCodes;
  }

  it('answers 429 only to the client that exceeds it', async () => {
    expect(await getStatusCodes([CLIENT], [CLIENT], [OTHER_CLIENT])).toEqual([200, 429, 200]);
  });

  it('tells clients apart behind a trusted proxy', async () => {
    expect(await getStatusCodes([PROXY, CLIENT], [PROXY, OTHER_CLIENT])).toEqual([200, 200]);
  });

  it('ignores X-Forwarded-For from any other peer', async () => {
    expect(await getStatusCodes([CLIENT], [CLIENT, OTHER_CLIENT])).toEqual([200, 429]);
  });

  it('counts unauthenticated requests to any route', async () => {
    const server = await startServer({ environment: { CLIENT_REQUESTS_PER_MINUTE: '1' } });
    await server.api.inject({ method: 'DELETE', url: `/places/${MUNICH.id}` });

    expect((await server.register()).statusCode).toBe(429);
  });
});
