import type { FakeServices } from './services/createFakeServices';
import { updateEnvironment, type EnvironmentChanges } from './services/environment';

declare global {
  /** Set by a browser test before the app starts. It also hides the dev panel. */
  var nieseloTestEnvironment: EnvironmentChanges | undefined;
  var nieseloDev: { services: FakeServices; updateEnvironment(changes: EnvironmentChanges): void };
}

export function getTestEnvironment(): EnvironmentChanges | undefined {
  return globalThis.nieseloTestEnvironment;
}

/** Makes the fakes available to browser tests and the developer console. */
export function exposeFakes(services: FakeServices): void {
  globalThis.nieseloDev = {
    services,
    updateEnvironment: (changes) => updateEnvironment(services.environment, changes),
  };
}
