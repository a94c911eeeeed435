import type { HeadlessServices } from '../../core/services/services';
import { version } from '../../package.json';
import { createMemoryFrameStore } from '../map/memoryFrameStore';
import type { EnvironmentStore } from './environment';
import { createFakeClock } from './fakeClock';
import { createFakeFetch, IN_MEMORY_SERVER_URL } from './fakeFetch';
import { createFakeLiveActivities, type FakeLiveActivities } from './fakeLiveActivities';
import { createFakeLocation, type FakeLocation } from './fakeLocation';
import {
  createFakeNotifications,
  createFakePushGateway,
  type FakeNotifications,
  type FakePushGateway,
} from './fakePush';
import {
  createFakeRegistrationServer,
  type FakeRegistrationServer,
} from './fakeRegistrationServer';
import {
  createFakeLifecycle,
  createFakeNetworkMonitor,
  createFakeOperatingSystem,
  type FakeLifecycle,
  type FakeOperatingSystem,
} from './fakeSystem';
import { createFakeWidgets, type FakeWidgets } from './fakeWidgets';
import { createMemoryStorage } from './memoryStorage';

/** The services with the extra members that tests and the dev panel use. */
export interface FakeServices extends HeadlessServices {
  environment: EnvironmentStore;
  requestedUrls: string[];
  loggedWarnings: string[];
  registrationServer: FakeRegistrationServer;
  lifecycle: FakeLifecycle;
  system: FakeOperatingSystem;
  location: FakeLocation;
  push: FakePushGateway;
  notifications: FakeNotifications;
  liveActivities: FakeLiveActivities;
  widgets: FakeWidgets;
}

/** `Math.random` because Hermes has no `crypto`. */
function createUuid(): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
}

export function createFakeServices(environment: EnvironmentStore): FakeServices {
  const clock = createFakeClock(environment);
  const registrationServer = createFakeRegistrationServer(environment);
  const requestedUrls: string[] = [];
  const loggedWarnings: string[] = [];
  return {
    environment,
    requestedUrls,
    loggedWarnings,
    registrationServer,
    config: {
      version,
      serverUrl: environment.getState().serverUrl ?? IN_MEMORY_SERVER_URL,
      contactUrl: 'https://nieselo.invalid',
      geoNamesUsername: 'nieselo-dev',
    },
    fetch: createFakeFetch({
      environment,
      clock,
      fetchInMemoryServer: registrationServer.fetch,
      onRequest: (url) => requestedUrls.push(url),
    }),
    clock,
    logger: { warn: (message) => loggedWarnings.push(message) },
    createUuid,
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    network: createFakeNetworkMonitor(environment),
    lifecycle: createFakeLifecycle(environment),
    system: createFakeOperatingSystem(environment),
    haptics: { playSelection: () => {}, playImpact: () => {} },
    location: createFakeLocation(environment),
    push: createFakePushGateway(environment),
    notifications: createFakeNotifications(environment),
    liveActivities: createFakeLiveActivities(environment),
    widgets: createFakeWidgets(),
    frameStore: createMemoryFrameStore(),
  };
}
