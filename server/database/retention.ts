import { and, eq, inArray, lte, notExists } from 'drizzle-orm';
import { DAY_MS, type Timestamp } from '../../core/time/duration';
import type { Database } from './connection';
import { alertEvents, devices, forecastLocations, rules } from './schema';

const DEVICE_RETENTION_MS = 90 * DAY_MS;
const EVENT_RETENTION_MS = 7 * DAY_MS;
/** Bounds the duration of a statement. A later run deletes the rest, and rows that were locked. */
const MAX_DELETED_ROW_COUNT = 10_000;

export async function deleteInactiveDevices(database: Database, now: Timestamp): Promise<void> {
  const deviceKeys = database
    .select({ key: devices.key })
    .from(devices)
    .where(lte(devices.lastContactAt, now - DEVICE_RETENTION_MS))
    .limit(MAX_DELETED_ROW_COUNT)
    .for('update', { skipLocked: true });
  await database.delete(devices).where(inArray(devices.key, deviceKeys));
}

export async function deleteOldEvents(database: Database, now: Timestamp): Promise<void> {
  const { id, state, endsAt } = alertEvents;
  const eventIds = database
    .select({ id })
    .from(alertEvents)
    .where(and(eq(state, 'resolved'), lte(endsAt, now - EVENT_RETENTION_MS)))
    .limit(MAX_DELETED_ROW_COUNT)
    .for('update', { skipLocked: true });
  await database.delete(alertEvents).where(inArray(id, eventIds));
}

/** An unused forecast stays until it expires, because MET Norway forbids an earlier request. */
export async function deleteUnusedLocations(database: Database, now: Timestamp): Promise<void> {
  const { key, forecastDueAt } = forecastLocations;
  const dependentRules = database
    .select({ key: rules.key })
    .from(rules)
    .where(eq(rules.locationKey, key));
  const locationKeys = database
    .select({ key })
    .from(forecastLocations)
    .where(and(lte(forecastDueAt, now), notExists(dependentRules)))
    .limit(MAX_DELETED_ROW_COUNT)
    .for('update', { skipLocked: true });
  await database.delete(forecastLocations).where(inArray(key, locationKeys));
}
