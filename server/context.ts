import type { Logger } from 'pino';
import { formatUserAgent } from '../core/http/httpClient';
import { createBrightSkyClient, type BrightSkyClient } from '../core/providers/brightSky/client';
import { createMetNorwayClient, type MetNorwayClient } from '../core/providers/metNorway/client';
import type { PushSender } from '../core/services/push';
import type { Clock, Fetch } from '../core/services/system';
import packageJson from '../package.json';
import type { ServerConfig } from './config';
import { openDatabase, type Database } from './database/connection';
import { createMetrics, type Metrics } from './metrics';

/** Everything external except PostgreSQL. An entry point supplies it. */
export interface ServerDependencies {
  config: ServerConfig;
  logger: Logger;
  clock: Pick<Clock, 'now'>;
  fetch: Fetch;
  pushSender: PushSender;
}

/** What the routes and jobs of one instance share. */
export interface ServerContext extends ServerDependencies {
  database: Database;
  metrics: Metrics;
  metNorway: MetNorwayClient;
  brightSky: BrightSkyClient;
}

export function getUserAgent(config: ServerConfig): string {
  return formatUserAgent(packageJson.version, config.CONTACT_URL);
}

/** Connects to PostgreSQL and migrates it. The caller closes `database`. */
export async function createServerContext(
  dependencies: ServerDependencies,
): Promise<ServerContext> {
  const { config, logger, clock, fetch } = dependencies;
  const httpOptions = {
    fetch,
    clock,
    userAgent: getUserAgent(config),
    timeoutMs: config.PROVIDER_TIMEOUT_MS,
  };
  return {
    ...dependencies,
    database: await openDatabase(config.DATABASE_URL, logger),
    metrics: createMetrics(),
    metNorway: createMetNorwayClient({ ...httpOptions, baseUrl: config.MET_NORWAY_URL }, logger),
    brightSky: createBrightSkyClient({ ...httpOptions, baseUrl: config.BRIGHT_SKY_URL }),
  };
}
