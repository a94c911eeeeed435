import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../core/time/duration';
import { readRecording } from '../../dev/recordings';
import { createRecordedRadarFetch, RECORDED_RUN_TIME } from '../../dev/server/recordedRadarFetch';
import { createFrostRegistration, createRegistration, RAIN_RULE } from '../server/support/fixtures';
import { setUpServerTests } from '../server/support/testServer';
import { createUuid, OSLO } from '../support/factories';

const { startServer } = setUpServerTests();

describe('the Oslo frost recording', () => {
  it('gives one push and then none', async () => {
    const server = await startServer();
    const body = readRecording('met-norway/compact-oslo-frost-20260206.json');
    server.providers.fetch = async () => new Response(body);
    await server.register(createFrostRegistration(OSLO));

    expect(await server.evaluateRules(Date.parse('2026-02-06T21:10Z'))).toMatchObject([
      { type: 'frost', triggeredFor: '2026-02-06T21:00:00.000Z', value: -5.9 },
    ]);
    expect(await server.evaluateRules(Date.parse('2026-02-07T21:10Z'))).toEqual([]);
  });
});

describe('the full-grid radar recording', () => {
  const { towns } = JSON.parse(readRecording('bright-sky/town-series-20250615T1820Z.json'));
  const places = towns.map((town, index) => ({ ...town, id: createUuid(index) }));

  /** Every town has a rule for 0.1 mm within 30 min. */
  async function startServerWithTowns() {
    const server = await startServer();
    server.providers.fetch = createRecordedRadarFetch();
    const rules = places.map(({ id }) => ({ ...RAIN_RULE, id, placeId: id }));
    await server.register(createRegistration({ places, rules }));
    return server;
  }

  function indexByTown(pushes) {
    const getTownName = (push) => places.find((place) => place.id === push.placeId).name;
    return Object.fromEntries(pushes.map((push) => [getTownName(push), push]));
  }

  it('alerts exactly the towns with rain within 30 min', async () => {
    const server = await startServerWithTowns();

    const pushesByTown = indexByTown(await server.evaluateRules(RECORDED_RUN_TIME));

    expect(Object.keys(pushesByTown).sort()).toEqual([
      'Augsburg',
      'Germering',
      'Munich',
      'Rostock',
    ]);
  });

  it("gives Munich's push the time and amount of its rain sentence", async () => {
    const server = await startServerWithTowns();

    const pushesByTown = indexByTown(await server.evaluateRules(RECORDED_RUN_TIME));

    expect(pushesByTown.Munich).toMatchObject({
      triggeredFor: '2025-06-15T18:40:00.000Z',
      value: 3.05,
      rain: { totalMm: 8.27 },
    });
  });

  it('alerts only Ulm one step later', async () => {
    const server = await startServerWithTowns();
    await server.evaluateRules(RECORDED_RUN_TIME);

    const pushesByTown = indexByTown(await server.evaluateRules(RECORDED_RUN_TIME + 5 * MINUTE_MS));

    expect(Object.keys(pushesByTown)).toEqual(['Ulm']);
  });
});
