import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../../core/time/duration';
import { alertEvents, devices, forecastLocations } from '../../../server/database/schema';
import { pruneData } from '../../../server/jobs/pruneData';
import { FROST_NIGHT, parseTime } from '../support/fixtures';
import { setUpServerTests } from '../support/testServer';

const { startServer } = setUpServerTests();

async function startServerWithEvent() {
  const server = await startServer({ periods: [FROST_NIGHT] });
  await server.register();
  await server.evaluateRules();
  return server;
}

function pruneAfter(server, elapsedMs) {
  server.clock.time += elapsedMs;
  return pruneData(server.context);
}

describe('pruneData', () => {
  it.each([
    [89, 1],
    [90, 0],
  ])('after %i days without contact leaves %i devices', async (dayCount, deviceCount) => {
    const server = await startServerWithEvent();

    await pruneAfter(server, dayCount * DAY_MS);

    expect(await server.readRows(devices)).toHaveLength(deviceCount);
  });

  it('counts the 90 days from the latest registration', async () => {
    const server = await startServerWithEvent();
    await pruneAfter(server, 60 * DAY_MS);
    await server.register();

    await pruneAfter(server, 60 * DAY_MS);

    expect(await server.readRows(devices)).toHaveLength(1);
  });

  it('deletes a resolved event after 7 days', async () => {
    const server = await startServerWithEvent();
    await server.evaluateRules(parseTime('13:00', 1));

    await pruneAfter(server, 7 * DAY_MS);

    expect(await server.readRows(alertEvents)).toEqual([]);
  });

  it("keeps an unresolved event, which is its rule's firing state", async () => {
    const server = await startServerWithEvent();

    await pruneAfter(server, 30 * DAY_MS);

    expect(await server.readRows(alertEvents)).toHaveLength(1);
  });

  it.each([
    [29, 1],
    [30, 0],
  ])('%i min after fetching leaves %i unused forecasts', async (minutes, locationCount) => {
    const server = await startServerWithEvent();
    await server.sendRequest('DELETE', '/registration');

    await pruneAfter(server, minutes * MINUTE_MS);

    expect(await server.readRows(forecastLocations)).toHaveLength(locationCount);
  });
});
