import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { createRelayPushSender } from '../../server/push/relayPushSender';
import { MUNICH } from '../support/factories';
import { createRegistration, FROST_NIGHT } from './support/fixtures';
import { startDatabaseProxy, startRelay } from './support/loopbackServers';
import { setUpServerTests } from './support/testServer';

const { startServer, getDatabaseUrl } = setUpServerTests();
/** A UUID, a SHA-256 hash, the push token, a coordinate of Munich or the client's address. */
const PERSONAL_DATA_PATTERN = /-4000-8000-|[0-9a-f]{64}|first-token|48\.1|11\.5|127\.0\.0\.1/;

function expectLogWithoutPersonalData(server, expectedText) {
  const log = server.logLines.join('');
  expect(log).toContain(expectedText);
  expect(log).not.toMatch(PERSONAL_DATA_PATTERN);
}

describe('the log', () => {
  it('has no line for requests, valid or not, or for a delivered push', async () => {
    const server = await startServer({ periods: [FROST_NIGHT] });

    await server.register();
    await server.evaluateRules();
    await server.register({ ...createRegistration(), places: [MUNICH] });
    await server.sendRequest('GET', `/places/${MUNICH.id}`);
    await server.sendRequest('DELETE', `/places/${MUNICH.id}`);

    expect(server.logLines).toEqual([]);
  });

  it('omits the coordinates of a failed forecast request', async () => {
    const server = await startServer();
    server.providers.getFault = () => 'serverError';
    await server.register();

    await server.evaluateRules();

    expectLogWithoutPersonalData(server, 'MET Norway responded with HTTP 500');
  });

  it('omits the parameters of a failed query', async () => {
    const proxy = await startDatabaseProxy(getDatabaseUrl());
    const server = await startServer({ environment: { DATABASE_URL: proxy.url } });
    proxy.beginOutage();

    await server.sendRequest('DELETE', '/registration');

    expectLogWithoutPersonalData(server, 'Request failed');
  });

  it('omits a value that PostgreSQL quotes in its error', async () => {
    const server = await startServer();
    const { database, logger } = server.context;

    await database
      .execute(sql`select ${MUNICH.id}::integer`)
      .catch((err) => logger.error({ err }, 'Failed'));

    expectLogWithoutPersonalData(server, 'code=22P02');
  });

  it('omits a token that the relay quotes in its error', async () => {
    const relay = await startRelay();
    relay.errorsByToken = { 'first-token': 'Post "/3/device/first-token": timeout' };
    const environment = { PUSH_RELAY_URL: relay.url };
    const server = await startServer({ periods: [FROST_NIGHT], environment });
    const { send } = createRelayPushSender({ ...server.context, fetch });
    vi.spyOn(server.pushSender, 'send').mockImplementation(send);
    await server.register();

    await server.evaluateRules();

    expectLogWithoutPersonalData(server, '/3/device/<token>');
  });
});
