import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { describe, expect, it, onTestFinished } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../core/time/duration';
import { DEV_ENVIRONMENT } from '../../dev/server/environment';
import { startDatabaseProxy, startHttpServer, startRelay } from './support/loopbackServers';
import { setUpServerTests, waitUntil } from './support/testServer';

const { startServer, getDatabaseUrl } = setUpServerTests();

function startProcess(scriptPath, environment) {
  const child = spawn(process.execPath, ['--import', 'tsx', scriptPath], {
    env: { PATH: process.env.PATH, ...environment },
  });
  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, errorOutput }));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await result;
  });
  return { child, result };
}

/** A registered frost rule, with frost on the real clock, and everything else on loopback. */
async function prepareProcessTest() {
  const now = Date.now();
  const server = await startServer({ periods: [{ from: now, to: now + DAY_MS, tempC: -3 }] });
  server.clock.time = now;
  await server.register();
  const relay = await startRelay();
  const providerUrl = await startHttpServer(({ url }) => server.providers.fetch(url));
  const environment = {
    ...DEV_ENVIRONMENT,
    DATABASE_URL: getDatabaseUrl(),
    PORT: '0',
    PUSH_RELAY_URL: relay.url,
    MET_NORWAY_URL: providerUrl,
    BRIGHT_SKY_URL: providerUrl,
  };
  return { server, relay, environment };
}

describe('server/main.ts', () => {
  it('stops with the name of a missing variable', async () => {
    const { result } = startProcess('server/main.ts', DEV_ENVIRONMENT);

    expect(await result).toEqual({
      exitCode: 1,
      errorOutput: expect.stringContaining('DATABASE_URL is not set'),
    });
  });

  it('records the push in flight before it exits on SIGTERM', async () => {
    const { server, relay, environment } = await prepareProcessTest();
    await server.evaluateWithoutDelivery();
    const { child, result } = startProcess('server/main.ts', environment);
    relay.overrideResponse = async () => {
      child.kill('SIGTERM');
      await waitUntil(() => expect(String(child.stdout.read())).toContain('Shutting down'));
      // npm forwards a signal that was sent to the whole process group, so it arrives twice.
      child.kill('SIGTERM');
      return Response.json({ counts: 1, logs: [] });
    };

    expect((await result).exitCode).toBe(0);
    expect(await server.evaluateRules(Date.now() + MINUTE_MS)).toEqual([]);
  });
});

describe('server/evaluateOnce.ts', () => {
  it('evaluates, delivers through the relay and exits', async () => {
    const { relay, environment } = await prepareProcessTest();

    const { exitCode } = await startProcess('server/evaluateOnce.ts', environment).result;

    expect(exitCode).toBe(0);
    expect(relay.requests).toMatchObject([{ notifications: [{ tokens: ['first-token'] }] }]);
  });

  it('loses no push when it is killed between evaluation and delivery', async () => {
    const { server, relay, environment } = await prepareProcessTest();
    const { child, result } = startProcess('server/evaluateOnce.ts', environment);
    relay.overrideResponse = () => {
      child.kill('SIGKILL');
      return new Response('', { status: 503 });
    };
    await result;
    const interruptedPush = JSON.parse(relay.requests[0].notifications[0].data.body);

    const pushes = await server.evaluateRules(Date.now() + MINUTE_MS);

    expect(pushes).toMatchObject([{ eventId: interruptedPush.eventId }]);
  });
});

describe('dev/server/main.ts', () => {
  it('exits with one line that names the address and the fix without PostgreSQL', async () => {
    const proxy = await startDatabaseProxy(getDatabaseUrl());
    proxy.beginOutage();

    const { result } = startProcess('dev/server/main.ts', { DATABASE_URL: proxy.url });

    expect((await result).errorOutput).toMatch(
      /^Cannot use PostgreSQL at 127\.0\.0\.1:\d+.*Start PostgreSQL there, or set DATABASE_URL.*\n$/,
    );
  });
});
