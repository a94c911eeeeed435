import { FULL_GRID } from '../../core/radar/grid';
import { getCurrentStepTime, isRadarRunStale, RADAR_FUTURE_MS } from '../../core/radar/nowcast';
import type { RadarRun } from '../../core/radar/radarRun';
import type { Timestamp } from '../../core/time/duration';
import type { ServerContext } from '../context';
import { runExclusively, runTransaction, type Database } from '../database/connection';
import { saveFiringChanges, selectRainRules } from '../database/firingStates';
import {
  readRainEvaluationProgress,
  readStoredRadarRun,
  saveRainEvaluation,
} from '../database/radarState';
import { waitForRequestSlot } from '../database/requestBudgets';
import { findFiringChange } from './firingChange';
import { reportProviderFailure } from './providerFailure';
import { decodeUpcomingFrames, getCellSamples, type GridFrame } from './radarGrid';

const RULES_PER_PAGE = 5000;

interface DecodedRun {
  run: RadarRun;
  frames: GridFrame[];
}

async function hasRainRules(database: Database): Promise<boolean> {
  return (await selectRainRules(database, 0, 1)).length > 0;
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

async function evaluatePages(
  database: Database,
  frames: readonly GridFrame[],
  now: Timestamp,
): Promise<void> {
  let afterKey: number | undefined = 0;
  while (afterKey !== undefined) {
    const rules = await selectRainRules(database, afterKey, RULES_PER_PAGE);
    const changes = rules.flatMap(
      (rule) => findFiringChange(rule, getCellSamples(frames, rule.cellIndex), now) ?? [],
    );
    await runTransaction(database, (transaction) => saveFiringChanges(transaction, changes, now));
    afterKey = rules.at(-1)?.key;
  }
}

/** Polls for a radar run, and evaluates every rain rule when the run or the 5-minute step is new. */
export function evaluateRainRules(context: ServerContext): Promise<void> {
  const { database, clock } = context;
  return runExclusively(database, 'rainEvaluation', async () => {
    const { runTime, evaluationDueAt } = await readRainEvaluationProgress(database);
    const newRun = (await hasRainRules(database)) ? await fetchNewRun(context, runTime) : null;
    const now = clock.now();
    if (!newRun && now < evaluationDueAt) return;

    await evaluatePages(database, newRun?.frames ?? (await loadStoredFrames(database, now)), now);
    await saveRainEvaluation(database, now, newRun?.run);
  });
}
