import { randomUUID } from 'node:crypto';
import { Client, DatabaseError, escapeIdentifier } from 'pg';
import { SECOND_MS } from '../../core/time/duration';
import { formatDatabaseAddress } from '../../server/database/connection';
import { describeError } from '../../server/logger';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/nieselo_dev';
const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;
const UNKNOWN_DATABASE_CODE = '3D000';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

export async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function createSetupError(databaseUrl: string, error: unknown): Error {
  const fix =
    error instanceof DatabaseError
      ? 'Set DATABASE_URL to a login that may create databases'
      : 'Start PostgreSQL there, or set DATABASE_URL';
  return new Error(
    `Cannot use PostgreSQL at ${formatDatabaseAddress(databaseUrl)} (${describeError(error)}). ` +
      `${fix}: postgres://USER:PASSWORD@HOST:PORT/nieselo_dev`,
  );
}

/** Runs `statement` in the maintenance database of the PostgreSQL server at `databaseUrl`. */
async function runAdminStatement(databaseUrl: string, statement: string): Promise<void> {
  try {
    await runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
  } catch (error) {
    throw createSetupError(databaseUrl, error);
  }
}

/** Rejects with one line that names the address and the fix. */
export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select');
  } catch (error) {
    const isMissing = error instanceof DatabaseError && error.code === UNKNOWN_DATABASE_CODE;
    if (!isMissing) throw createSetupError(databaseUrl, error);
    const name = decodeURI(new URL(databaseUrl).pathname.slice(1));
    await runAdminStatement(databaseUrl, `create database ${escapeIdentifier(name)}`);
  }
}

/** An empty database on the development PostgreSQL server, for a test or a benchmark. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `nieselo_test_${randomUUID().replaceAll('-', '')}`;
  const url = replaceDatabaseName(getDevDatabaseUrl(), name);
  await runAdminStatement(url, `create database ${name}`);
  return { url, drop: () => runAdminStatement(url, `drop database ${name} with (force)`) };
}
