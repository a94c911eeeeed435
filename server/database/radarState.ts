import { getCurrentStepTime, RADAR_STEP_MS } from '../../core/radar/nowcast';
import type { RadarRun } from '../../core/radar/radarRun';
import type { Timestamp } from '../../core/time/duration';
import type { Database } from './connection';
import { DUE_IMMEDIATELY, radarState } from './schema';

export interface RainEvaluationProgress {
  /** Time of the stored run. */
  runTime: Timestamp | null;
  evaluationDueAt: Timestamp;
}

/** Creates the table's row on first use. */
export async function loadRainEvaluationProgress(
  database: Database,
): Promise<RainEvaluationProgress> {
  const [progress] = await database
    .select({ runTime: radarState.runTime, evaluationDueAt: radarState.evaluationDueAt })
    .from(radarState);
  if (progress) return progress;
  const initialProgress = { runTime: null, evaluationDueAt: DUE_IMMEDIATELY };
  await database.insert(radarState).values(initialProgress);
  return initialProgress;
}

export async function readStoredRadarRun(database: Database): Promise<RadarRun | null> {
  const [row] = await database.select({ run: radarState.run }).from(radarState);
  return row?.run ?? null;
}

/** Lets any instance evaluate `run`, now and at the next step, without fetching it again. */
export async function saveRadarRun(database: Database, run: RadarRun): Promise<void> {
  await database
    .update(radarState)
    .set({ run, runTime: run.runTime, evaluationDueAt: DUE_IMMEDIATELY });
}

export async function recordRainEvaluation(database: Database, now: Timestamp): Promise<void> {
  const nextStepTime = getCurrentStepTime(now) + RADAR_STEP_MS;
  await database.update(radarState).set({ evaluatedAt: now, evaluationDueAt: nextStepTime });
}

export async function expediteRainEvaluation(database: Database): Promise<void> {
  await database.update(radarState).set({ evaluationDueAt: DUE_IMMEDIATELY });
}
