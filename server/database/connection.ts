import path from 'node:path';
import { sql } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { runMigrations } from 'graphile-worker';
import { Pool } from 'pg';
import type { Logger } from 'pino';
import { MINUTE_MS, SECOND_MS } from '../../core/time/duration';
import { describeError } from '../logger';

const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;
/** Bounds the wait of either side for a peer that vanished without closing the connection. */
const UNRESPONSIVE_PEER_TIMEOUT_MS = 2 * MINUTE_MS;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;
const ADVISORY_LOCK_IDS = { migration: 1, rainEvaluation: 2 };

/** The database or a transaction. */
export type QueryRunner = PgDatabase<NodePgQueryResultHKT>;
export type Database = QueryRunner & { $client: Pool };

/** Use this, not `database.transaction`, which leaks its connection when BEGIN fails. */
export async function runTransaction<Result>(
  database: Database,
  work: (transaction: QueryRunner) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const result = await drizzle(client, DRIZZLE_OPTIONS).transaction(work);
    client.release();
    return result;
  } catch (error) {
    // The rollback may have failed too, so the connection is destroyed.
    client.release(true);
    throw error;
  }
}

/** Runs `work` on one instance at a time. PostgreSQL releases the lock of a killed process. */
export function runExclusively(
  database: Database,
  lockName: keyof typeof ADVISORY_LOCK_IDS,
  work: () => Promise<void>,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(${ADVISORY_LOCK_IDS[lockName]})`);
    await work();
  });
}

/** "host:port/name", without the credentials. */
export function formatDatabaseAddress(databaseUrl: string): string {
  const { host, pathname } = new URL(databaseUrl);
  return `${host}${pathname}`;
}

function createPool(databaseUrl: string, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: UNRESPONSIVE_PEER_TIMEOUT_MS,
    idle_in_transaction_session_timeout: UNRESPONSIVE_PEER_TIMEOUT_MS,
  });
  // Without these listeners, a lost connection would terminate the process.
  const logError = (err: Error): void => logger.warn({ err }, 'PostgreSQL connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}

export function closeDatabase(database: Database): Promise<void> {
  return database.$client.end();
}

/** Connects, and migrates the application's tables and the job queue's. */
export async function openDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  const database = drizzle(createPool(databaseUrl, logger), DRIZZLE_OPTIONS);
  try {
    await runExclusively(database, 'migration', async () => {
      await migrate(database, { migrationsFolder: path.join(__dirname, 'migrations') });
      await runMigrations({ pgPool: database.$client });
    });
    return database;
  } catch (error) {
    await closeDatabase(database);
    const address = formatDatabaseAddress(databaseUrl);
    throw new Error(`Cannot open the database ${address} (DATABASE_URL): ${describeError(error)}`);
  }
}
