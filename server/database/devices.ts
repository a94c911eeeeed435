import { and, eq, sql } from 'drizzle-orm';
import type { Timestamp } from '../../core/time/duration';
import { runTransaction, type Database, type QueryRunner } from './connection';
import { devices, places } from './schema';
import { equalsAny } from './sqlExpressions';

export type DeviceTokenField = 'pushToken' | 'pushToStartToken';

/**
 * Every transaction that changes a device's rules or unresolved events holds the device's row
 * lock. Forecast locations are locked first, and each table in key order, which rules out deadlocks.
 */
export async function lockDevices(
  transaction: QueryRunner,
  deviceKeys: readonly number[],
): Promise<void> {
  const lockedDevices = transaction
    .select({ key: devices.key })
    .from(devices)
    .where(equalsAny(devices.key, deviceKeys))
    .orderBy(devices.key)
    .for('no key update');
  await transaction.execute(sql`select count(*) from ${lockedDevices} as locked_devices`);
}

export async function deleteDevice(database: Database, deviceIdHash: string): Promise<void> {
  await database.delete(devices).where(eq(devices.idHash, deviceIdHash));
}

export async function deletePlace(
  database: Database,
  deviceIdHash: string,
  placeId: string,
  now: Timestamp,
): Promise<void> {
  await runTransaction(database, async (transaction) => {
    const [device] = await transaction
      .update(devices)
      .set({ lastContactAt: now })
      .where(eq(devices.idHash, deviceIdHash))
      .returning({ key: devices.key });
    if (!device) return;
    await transaction
      .delete(places)
      .where(and(eq(places.deviceKey, device.key), eq(places.id, placeId)));
  });
}

/** Keeps a token that the device has registered in place of `token` in the meantime. */
export async function removeDeviceToken(
  transaction: QueryRunner,
  deviceKey: number,
  field: DeviceTokenField,
  token: string,
): Promise<void> {
  await transaction
    .update(devices)
    .set({ [field]: null })
    .where(and(eq(devices.key, deviceKey), eq(devices[field], token)));
}
