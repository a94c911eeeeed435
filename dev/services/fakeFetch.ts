import type { Clock, Fetch } from '../../core/services/system';
import { createFakeProviderFetch } from '../providers/createFakeProviderFetch';
import type { EnvironmentStore } from './environment';

export const IN_MEMORY_SERVER_URL = 'https://alerts.nieselo.invalid';

interface FakeFetchOptions {
  environment: EnvironmentStore;
  clock: Clock;
  fetchInMemoryServer: Fetch;
  onRequest: (url: string) => void;
}

/** Only requests to the alert server at `environment.serverUrl` reach the network. */
export function createFakeFetch({
  environment,
  clock,
  fetchInMemoryServer,
  onRequest,
}: FakeFetchOptions): Fetch {
  const fetchProvider = createFakeProviderFetch({
    clock,
    getScenario: () => environment.getState().scenario,
  });
  return async (url, init) => {
    const { isOnline, serverUrl, responseOverrides } = environment.getState();
    if (!isOnline) throw new TypeError('Network request failed');
    onRequest(url);
    if (url.startsWith(IN_MEMORY_SERVER_URL)) return fetchInMemoryServer(url, init);
    if (serverUrl !== null && url.startsWith(serverUrl)) return fetch(url, init);
    const body = responseOverrides[new URL(url).pathname];
    return body === undefined ? fetchProvider(url, init) : new Response(body);
  };
}
