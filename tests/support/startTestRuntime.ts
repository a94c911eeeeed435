import { createFakeServices } from '../../dev/services/createFakeServices';
import { createEnvironment, updateEnvironment } from '../../dev/services/environment';
import { createMemoryStorage } from '../../dev/services/memoryStorage';
import { startRuntime } from '../../state/runtime';
import { resolveLaunchOptions } from './launchOptions';

/** `serviceOverrides` can pass the storage of an earlier runtime, to simulate a relaunch. */
export function createTestServices({ serviceOverrides = {}, ...options } = {}) {
  const { storedItems, environment } = resolveLaunchOptions(options);
  return {
    ...createFakeServices(createEnvironment(environment)),
    storage: createMemoryStorage(storedItems),
    ...serviceOverrides,
  };
}

/** Starts the app without screens. */
export async function startTestRuntime(options = {}) {
  const services = createTestServices(options);
  const runtime = startRuntime(services);
  await runtime.ready;
  return {
    runtime,
    services,
    updateEnvironment: (changes) => updateEnvironment(services.environment, changes),
  };
}
