import { useStore } from 'zustand';
import type { NotificationPermission } from '../../core/services/push';
import { useRuntime } from '../RuntimeProvider';

export function useNotificationPermission(): NotificationPermission {
  return useStore(useRuntime().alerts.pushAccess, ({ permission }) => permission ?? 'undetermined');
}
