import { vi } from 'vitest';
import { updateEnvironment } from '../../dev/services/environment';
import { startRuntime } from '../../state/runtime';
import { createRule } from './factories';
import { createTestServices } from './startTestRuntime';

/** Completes all work that waits for no timer. Requires vitest's fake timers. */
export async function flushPromises() {
  await vi.advanceTimersByTimeAsync(0);
}

export function failNextRead(storage, failingKey) {
  const { getItem } = storage;
  storage.getItem = async (key) => {
    if (key !== failingKey) return getItem(key);
    storage.getItem = getItem;
    throw new Error(`storage is locked (key=${key})`);
  };
}

async function launchRuntime(services) {
  const runtime = startRuntime(services);
  await flushPromises();
  const server = services.registrationServer;
  return {
    runtime,
    services,
    server,
    getRegistration: () => [...server.registrations.values()][0],
    /** The routes requested since the previous call. */
    drainRoutes: () => server.requests.splice(0).map((request) => request.route),
    async updateEnvironment(changes) {
      updateEnvironment(services.environment, changes);
      await flushPromises();
    },
  };
}

/**
 * Starts the app with notification permission and one frost rule, and waits for its first sync.
 * `prepareServices` can change the fakes before the launch.
 */
export async function startAlertsRuntime({ prepareServices = undefined, ...options } = {}) {
  const services = createTestServices({
    rules: [createRule()],
    notificationPermission: 'granted',
    ...options,
  });
  prepareServices?.(services);
  return launchRuntime(services);
}

/** Starts a new process with the storage, the push token and the server data of `previous`. */
export async function relaunchAlertsRuntime(
  previous,
  { prepareServices = undefined, ...options } = {},
) {
  const { storage, secureStorage, push } = previous.services;
  return startAlertsRuntime({
    ...options,
    serviceOverrides: { storage, secureStorage },
    prepareServices(services) {
      services.push.register = push.register;
      for (const [deviceId, registration] of previous.server.registrations) {
        services.registrationServer.registrations.set(deviceId, registration);
      }
      prepareServices?.(services);
    },
  });
}
