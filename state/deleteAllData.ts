import type { AppStorage } from '../core/services/system';
import type { Runtime } from './runtime';
import { createInitialUserData } from './userData/userData';
import { saveWeatherCache } from './weather/weatherCache';

/** `PersistedStore.load` moves damaged data to "<key>.invalid.<timestamp>". */
const DAMAGED_COPY_PATTERN = /\.invalid\.\d+$/;

async function deleteDamagedCopies(storage: AppStorage): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => DAMAGED_COPY_PATTERN.test(key));
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}

/**
 * Returns the app to its first launch. It needs no connection: the server's copy is deleted as soon
 * as the server is reachable. The widgets clear themselves when the user data is reset.
 */
export async function deleteAllData(runtime: Runtime): Promise<void> {
  const { services, session, userData } = runtime;
  runtime.myLocation.disable();
  // The toast's "Undo" would restore a deleted place.
  session.setState({ toast: null, undoableDeletion: null });
  userData.setState(createInitialUserData(services.system.getLocale()));
  runtime.queryClient.clear();

  const steps = [
    runtime.alerts.deleteRegistration,
    userData.flush,
    () => saveWeatherCache(runtime),
    () => deleteDamagedCopies(services.storage),
    async () => services.frameStore.deleteAllImages(),
  ];
  // A failed step does not stop the others.
  for (const result of await Promise.allSettled(steps.map((runStep) => runStep()))) {
    if (result.status === 'rejected') {
      services.logger.warn(`deleting all data failed in part: ${String(result.reason)}`);
    }
  }
}
