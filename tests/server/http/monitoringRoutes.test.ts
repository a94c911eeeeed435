import { describe, expect, it, vi } from 'vitest';
import { FROST_NIGHT, parseTime } from '../support/fixtures';
import { startDatabaseProxy } from '../support/loopbackServers';
import { setUpServerTests } from '../support/testServer';

const { startServer, getDatabaseUrl } = setUpServerTests();

async function startServerWithoutDatabase() {
  const proxy = await startDatabaseProxy(getDatabaseUrl());
  const server = await startServer({ environment: { DATABASE_URL: proxy.url } });
  proxy.beginOutage();
  return server;
}

describe('GET /health', () => {
  it('reports the age of the last evaluation and the undelivered pushes', async () => {
    const server = await startServer({ periods: [FROST_NIGHT] });
    vi.spyOn(server.pushSender, 'send').mockRejectedValue(new Error('relay is unreachable'));
    await server.register();
    await server.evaluateRules();
    server.clock.time = parseTime('12:16');

    const response = await server.api.inject('/health');

    expect(response.json()).toEqual({
      database: 'up',
      lastEvaluationAgeSeconds: 60,
      queueDepth: 1,
      forecastBacklog: 0,
    });
  });

  it('answers 503 while the database is unreachable', async () => {
    const server = await startServerWithoutDatabase();

    const response = await server.api.inject('/health');

    expect([response.statusCode, response.json()]).toEqual([503, { database: 'down' }]);
  });
});

describe('GET /metrics', () => {
  it('counts pushes by action and outcome', async () => {
    const server = await startServer({ periods: [FROST_NIGHT] });
    await server.register();
    await server.evaluateRules();

    const response = await server.api.inject('/metrics');

    expect(response.body).toContain('nieselo_pushes_total{action="notify",outcome="sent"} 1');
  });

  it('stays available while the database is unreachable', async () => {
    const server = await startServerWithoutDatabase();

    expect((await server.api.inject('/metrics')).body).toContain('nieselo_database_up 0');
  });
});
