import type { Fetch } from '../../core/services/system';
import type { EnvironmentStore } from './environment';

export interface FakeRegistrationServer {
  fetch: Fetch;
}

export function createFakeRegistrationServer(
  _environment: EnvironmentStore,
): FakeRegistrationServer {
  return { fetch: async () => new Response('{"rules":[]}') };
}
