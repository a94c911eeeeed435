import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase, runStatement } from '../../../dev/server/database';
import {
  createRegistration,
  FROST_RULE,
  OTHER_DEVICE_ID,
  OTHER_PUSH_TOKEN,
} from '../support/fixtures';
import { startServerOn } from '../support/testServer';

async function createEmptyDatabase() {
  const { url, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  return url;
}

async function startServerOnVersion1() {
  const databaseUrl = await createEmptyDatabase();
  await runStatement(databaseUrl, readFileSync(path.join(__dirname, 'version1.sql'), 'utf8'));
  return startServerOn(databaseUrl);
}

describe('an empty database', () => {
  it('is migrated by two instances that start at once', async () => {
    const databaseUrl = await createEmptyDatabase();

    const [server] = await Promise.all([startServerOn(databaseUrl), startServerOn(databaseUrl)]);

    expect((await server.register()).statusCode).toBe(200);
  });
});

describe('a database of version 1', () => {
  it('still knows its devices and when their rules fired', async () => {
    const server = await startServerOnVersion1();

    const response = await server.register();

    expect(response.json().rules).toEqual([
      { id: FROST_RULE.id, lastFiredAt: '2027-04-11T12:15:00.000Z' },
    ]);
  });

  it('delivers its pending event and does not repeat the sent one', async () => {
    const server = await startServerOnVersion1();

    await server.register(createRegistration({ pushToken: OTHER_PUSH_TOKEN }), OTHER_DEVICE_ID);

    expect(await server.evaluateRules()).toMatchObject([{ token: OTHER_PUSH_TOKEN, value: -3 }]);
  });
});
