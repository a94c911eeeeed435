import { Readable } from 'node:stream';
import { FULL_GRID } from '../../core/radar/grid';
import { getCurrentStepTime, isRadarRunStale, RADAR_FUTURE_MS } from '../../core/radar/nowcast';
import type { RadarRun } from '../../core/radar/radarRun';
import type { Timestamp } from '../../core/time/duration';
import type { ServerContext } from '../context';
import { runExclusively, runTransaction, type Database } from '../database/connection';
import {
  hasRainRules,
  saveFiringChanges,
  selectRainRules,
  type FiringChange,
} from '../database/firingStates';
import {
  loadRainEvaluationProgress,
  readStoredRadarRun,
  recordRainEvaluation,
  saveRadarRun,
} from '../database/radarState';
import { waitForRequestSlot } from '../database/requestBudgets';
import { findFiringChange } from './firingChange';
import { reportProviderFailure } from './providerFailure';
import { createRainMask, decodeUpcomingFrames, getCellSamples, type GridFrame } from './radarGrid';

const RULES_PER_PAGE = 2500;
const MAX_CONCURRENT_WRITES = 3;

interface DecodedRun {
  run: RadarRun;
  frames: GridFrame[];
}

/** Null when Bright Sky fails or has no recent run other than the stored one. */
async function fetchNewRun(
  context: ServerContext,
  storedRunTime: Timestamp | null,
): Promise<DecodedRun | null> {
  const { brightSky, clock } = context;
  try {
    await waitForRequestSlot(context, 'BRIGHT_SKY');
    const runTime = await brightSky.fetchNewestRunTime();
    if (runTime === storedRunTime || isRadarRunStale(runTime, clock.now())) return null;

    await waitForRequestSlot(context, 'BRIGHT_SKY');
    const from = getCurrentStepTime(clock.now());
    const to = from + RADAR_FUTURE_MS;
    const run = await brightSky.fetchRadarRun({ crop: FULL_GRID, from, to });
    return { run, frames: await decodeUpcomingFrames(run, from) };
  } catch (error) {
    reportProviderFailure(context, 'radar', error);
    return null;
  }
}

/** Empty when the stored run is missing or stale, which the rules treat as unknown. */
async function loadStoredFrames(database: Database, now: Timestamp): Promise<GridFrame[]> {
  const run = await readStoredRadarRun(database);
  return run && !isRadarRunStale(run.runTime, now) ? decodeUpcomingFrames(run, now) : [];
}

async function* findChangesByPage(
  database: Database,
  frames: readonly GridFrame[],
  now: Timestamp,
): AsyncGenerator<FiringChange[]> {
  const rainMask = createRainMask(frames, now);
  let afterKey: number | undefined = 0;
  while (afterKey !== undefined) {
    const rules = await selectRainRules(database, { rainMask, afterKey, limit: RULES_PER_PAGE });
    yield rules.flatMap(
      (rule) => findFiringChange(rule, getCellSamples(frames, rule.cellIndex), now) ?? [],
    );
    afterKey = rules.at(-1)?.key;
  }
}

/** PostgreSQL writes the changes of earlier pages while this process evaluates the next one. */
async function evaluateFrames(
  database: Database,
  frames: readonly GridFrame[],
  now: Timestamp,
): Promise<void> {
  await Readable.from(findChangesByPage(database, frames, now)).forEach(
    (changes: FiringChange[]) =>
      runTransaction(database, (transaction) => saveFiringChanges(transaction, changes, now)),
    { concurrency: MAX_CONCURRENT_WRITES },
  );
}

/** Polls for a radar run, and evaluates every rain rule when the run or the 5-minute step is new. */
export function evaluateRainRules(context: ServerContext): Promise<void> {
  const { database, clock } = context;
  return runExclusively(database, 'rainEvaluation', async () => {
    const { runTime, evaluationDueAt } = await loadRainEvaluationProgress(database);
    const newRun = (await hasRainRules(database)) ? await fetchNewRun(context, runTime) : null;
    const now = clock.now();
    if (!newRun && now < evaluationDueAt) return;

    const frames = newRun?.frames ?? (await loadStoredFrames(database, now));
    await Promise.all([
      evaluateFrames(database, frames, now),
      newRun && saveRadarRun(database, newRun.run),
    ]);
    await recordRainEvaluation(database, now);
  });
}
