import { sql } from 'drizzle-orm';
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

export async function readRainEvaluationProgress(
  database: Database,
): Promise<RainEvaluationProgress> {
  const [progress] = await database
    .select({ runTime: radarState.runTime, evaluationDueAt: radarState.evaluationDueAt })
    .from(radarState);
  return progress ?? { runTime: null, evaluationDueAt: DUE_IMMEDIATELY };
}

export async function readStoredRadarRun(database: Database): Promise<RadarRun | null> {
  const [row] = await database.select({ run: radarState.run }).from(radarState);
  return row?.run ?? null;
}

/** Stores `newRun`, so that any instance can evaluate the next step without fetching it again. */
export async function saveRainEvaluation(
  database: Database,
  evaluatedAt: Timestamp,
  newRun: RadarRun | undefined,
): Promise<void> {
  const progress = {
    evaluatedAt,
    evaluationDueAt: getCurrentStepTime(evaluatedAt) + RADAR_STEP_MS,
  };
  await database
    .insert(radarState)
    .values({ ...progress, run: newRun, runTime: newRun?.runTime })
    .onConflictDoUpdate({
      target: radarState.isSingleton,
      set: { ...progress, ...(newRun && { run: sql`excluded.run`, runTime: newRun.runTime }) },
    });
}

export async function expediteRainEvaluation(database: Database): Promise<void> {
  await database.update(radarState).set({ evaluationDueAt: DUE_IMMEDIATELY });
}
