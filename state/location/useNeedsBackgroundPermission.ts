import { useLocationStatus } from './useLocationStatus';

/** Whether My location follows the phone only while the app is open. */
export function useNeedsBackgroundPermission(): boolean {
  return useLocationStatus().permission?.access === 'foreground';
}
