import { vi } from 'vitest';
import { formatUserAgent } from '../../core/http/httpClient';
import { createBrightSkyClient } from '../../core/providers/brightSky/client';
import { createGeoNamesClient } from '../../core/providers/geoNames/client';
import { createMetNorwayClient } from '../../core/providers/metNorway/client';
import { createFakeProviderFetch } from '../../dev/providers/createFakeProviderFetch';
import { createScenario } from '../../dev/scenario';
import { NOW } from './factories';

/**
 * The production clients on a spy around the fake providers.
 * Tests change `clock.time` and `scenario` in place, or replace replies with `replyWith`.
 */
export function createProviderClients({
  now = NOW,
  username = 'test-account',
  ...scenarioOverrides
} = {}) {
  const clock = { time: now, now: () => clock.time };
  const scenario = createScenario(now, scenarioOverrides);
  const fetch = vi.fn(createFakeProviderFetch({ clock, getScenario: () => scenario }));
  const logger = { warn: vi.fn() };
  const userAgent = formatUserAgent('1.2.3', 'https://nieselo.example');
  const options = { fetch, clock, userAgent, baseUrl: 'https://provider.example' };

  function replyWith(body, init = {}) {
    const text = typeof body === 'string' ? body : JSON.stringify(body);
    fetch.mockImplementation(async () => new Response(text, init));
  }

  function getLastRequest() {
    const [url, { headers }] = fetch.mock.lastCall;
    const { pathname, searchParams } = new URL(url);
    return { path: pathname, query: Object.fromEntries(searchParams), headers };
  }

  return {
    clock,
    scenario,
    fetch,
    logger,
    options,
    replyWith,
    getLastRequest,
    metNorway: createMetNorwayClient(options, logger),
    brightSky: createBrightSkyClient(options),
    geoNames: createGeoNamesClient(options, username),
  };
}
