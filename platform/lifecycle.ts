import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppState, type AppStateStatus } from 'react-native';
import type { AppLifecycle, Logger } from '../core/services/system';

const BACKGROUND_REFRESH_TASK = 'nieselo.backgroundRefresh';
const BACKGROUND_REFRESH_INTERVAL_MINUTES = 30;

/** iOS reports "inactive" while a permission prompt or Control Center covers the app. */
function isForegroundStatus(status: AppStateStatus): boolean {
  return status === 'active' || status === 'inactive';
}

export function createAppLifecycle(logger: Logger): AppLifecycle {
  return {
    isForeground: () => isForegroundStatus(AppState.currentState),
    onChange: (listener) => {
      const subscription = AppState.addEventListener('change', (status) => {
        if (status !== 'inactive') listener(isForegroundStatus(status));
      });
      return () => subscription.remove();
    },
    onBackgroundRefresh: (task) => {
      defineTask(BACKGROUND_REFRESH_TASK, async () => {
        await task();
        return BackgroundTaskResult.Success;
      });
      registerTaskAsync(BACKGROUND_REFRESH_TASK, {
        minimumInterval: BACKGROUND_REFRESH_INTERVAL_MINUTES,
      }).catch((error: unknown) =>
        logger.warn(`registering ${BACKGROUND_REFRESH_TASK} failed: ${String(error)}`),
      );
    },
  };
}
