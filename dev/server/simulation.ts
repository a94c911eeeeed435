import type { Timestamp } from '../../core/time/duration';
import { parseConfig } from '../../server/config';
import { createServerContext, type ServerContext } from '../../server/context';
import { runExclusively, type Database } from '../../server/database/connection';
import { DUE_IMMEDIATELY, forecastLocations, radarState } from '../../server/database/schema';
import { createLogger } from '../../server/logger';
import { createFakeProviderFetch } from '../providers/createFakeProviderFetch';
import { createScenario, type Scenario } from '../scenario';
import { createDatabaseIfMissing } from './database';
import { DEV_ENVIRONMENT } from './environment';
import { createRecordingPushSender, type RecordingPushSender } from './recordingPushSender';

/** The real server's context with simulated weather, an adjustable clock and recorded pushes. */
export interface Simulation {
  context: ServerContext;
  pushSender: RecordingPushSender;
  /** The clock runs on from `now`. */
  setScenario(scenario: Scenario, now: Timestamp): Promise<void>;
}

function discardCachedWeather(database: Database): Promise<void> {
  return runExclusively(database, 'rainEvaluation', async () => {
    await database.delete(radarState);
    await database
      .update(forecastLocations)
      .set({ forecast: null, forecastDueAt: DUE_IMMEDIATELY, gusts: null, gustsDueAt: null });
  });
}

export async function createSimulation(
  environment: Record<string, string | undefined>,
): Promise<Simulation> {
  const config = parseConfig({ ...DEV_ENVIRONMENT, ...environment });
  await createDatabaseIfMissing(config.DATABASE_URL);

  let clockOffsetMs = 0;
  let currentScenario = createScenario(Date.now());
  const clock = { now: () => Date.now() + clockOffsetMs };
  const pushSender = createRecordingPushSender();
  const context = await createServerContext({
    config,
    logger: createLogger(config.LOG_LEVEL),
    clock,
    fetch: createFakeProviderFetch({ clock, getScenario: () => currentScenario }),
    pushSender,
  });

  async function setScenario(scenario: Scenario, now: Timestamp): Promise<void> {
    currentScenario = scenario;
    clockOffsetMs = now - Date.now();
    await discardCachedWeather(context.database);
  }

  return { context, pushSender, setScenario };
}
