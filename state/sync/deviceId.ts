import type { HeadlessServices } from '../../core/services/services';

/** Present from just before the first upload until the server confirms the deletion. */
export const DEVICE_ID_KEY = 'nieselo.deviceId';

/** Rejects on a read error: a second id would register every rule twice. */
export async function getOrCreateDeviceId({
  secureStorage,
  createUuid,
}: HeadlessServices): Promise<string> {
  const storedDeviceId = await secureStorage.getItem(DEVICE_ID_KEY);
  if (storedDeviceId !== null) return storedDeviceId;
  const deviceId = createUuid();
  await secureStorage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}
