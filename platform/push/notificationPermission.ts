import {
  getPermissionsAsync,
  requestPermissionsAsync,
  type NotificationPermissionsStatus,
} from 'expo-notifications';
import type { NotificationPermission } from '../../core/services/push';

/**
 * Android 13 reports the status "denied" before its first prompt. Its `granted` flag covers only
 * the runtime permission, not the app's notification switch.
 */
function toPermission({
  status,
  granted,
  canAskAgain,
}: NotificationPermissionsStatus): NotificationPermission {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

export async function getPermission(): Promise<NotificationPermission> {
  return toPermission(await getPermissionsAsync());
}

export async function requestPermission(): Promise<NotificationPermission> {
  return toPermission(
    await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
  );
}
