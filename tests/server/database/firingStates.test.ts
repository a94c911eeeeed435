import { describe, expect, it } from 'vitest';
import { runTransaction } from '../../../server/database/connection';
import { saveFiringChanges, selectForecastRules } from '../../../server/database/firingStates';
import { alertEvents } from '../../../server/database/schema';
import { findFiringChange } from '../../../server/jobs/firingChange';
import { NOW } from '../../support/factories';
import { createRegistration, FROST_NIGHT, FROST_RULE } from '../support/fixtures';
import { setUpServerTests } from '../support/testServer';

const { startServer } = setUpServerTests();
const FROST_SAMPLE = {
  time: FROST_NIGHT.from,
  endTime: FROST_NIGHT.to,
  value: -3,
  isEstimated: false,
};

/** An evaluation that has read a frost rule and decided to fire, but has not written yet. */
async function startEvaluation() {
  const server = await startServer();
  const { database } = server.context;
  await server.register();
  const [rule] = await selectForecastRules(database, ['48.14,11.58']);
  const changes = [findFiringChange(rule, [FROST_SAMPLE], NOW)];
  const saveChanges = () =>
    runTransaction(database, (transaction) => saveFiringChanges(transaction, changes, NOW));
  return { server, saveChanges };
}

describe('saveFiringChanges', () => {
  it('stores one event when two evaluations fire the same rule', async () => {
    const { server, saveChanges } = await startEvaluation();

    await Promise.all([saveChanges(), saveChanges()]);

    expect(await server.readRows(alertEvents)).toHaveLength(1);
  });

  it.each([
    ['deleted', []],
    ['paused', [{ ...FROST_RULE, paused: true }]],
    ['given another threshold', [{ ...FROST_RULE, threshold: -10 }]],
  ])('stores no event for a rule that was %s during the evaluation', async (_, rules) => {
    const { server, saveChanges } = await startEvaluation();
    await server.register(createRegistration({ rules }));

    await saveChanges();

    expect(await server.readRows(alertEvents)).toEqual([]);
  });
});
