import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { createHttpClient } from '../../../core/http/httpClient';
import { SECOND_MS } from '../../../core/time/duration';
import { createProviderClients } from '../../support/providerClients';

const REQUEST = { path: '/radar', query: { bbox: '0,0,0,0' } };

function createClient(scenario = {}) {
  const clients = createProviderClients(scenario);
  return { ...clients, http: createHttpClient('Provider', clients.options) };
}

beforeEach(() => {
  vi.useFakeTimers();
});

afterEach(() => {
  vi.useRealTimers();
});

describe('sendRequest', () => {
  it('encodes reserved characters in the query', async () => {
    const { http, getLastRequest } = createClient();

    await http.sendRequest({ path: '/searchJSON', query: { q: 'a&b=ü #+', username: 'x' } });

    expect(getLastRequest().query).toEqual({ q: 'a&b=ü #+', username: 'x' });
  });

  it('reports an error status as a service error', async () => {
    const { http } = createClient({ radarFault: 'serverError' });

    await expect(http.sendRequest(REQUEST)).rejects.toMatchObject({ kind: 'service', status: 500 });
  });

  it('reports a failed connection without the URL', async () => {
    const { http, fetch } = createClient();
    fetch.mockRejectedValue(new TypeError('Failed to fetch /radar?lat=48.137'));

    await expect(http.sendRequest(REQUEST)).rejects.toMatchObject({
      kind: 'network',
      message: 'Provider is unreachable',
    });
  });

  it('leaves no timer behind', async () => {
    await createClient().http.sendRequest(REQUEST);

    expect(vi.getTimerCount()).toBe(0);
  });
});

describe('timeout', () => {
  it('ends a request that gets no response within 10 s', async () => {
    const { http } = createClient({ radarFault: 'hanging' });

    const result = http.sendRequest(REQUEST).catch((error) => error);
    await vi.advanceTimersByTimeAsync(10 * SECOND_MS);

    expect(await result).toMatchObject({ kind: 'timeout' });
  });

  it('ends a request whose body stalls', async () => {
    const { http, fetch } = createClient();
    fetch.mockImplementation(async (_, { signal }) => {
      const start = (controller) => signal.addEventListener('abort', () => controller.error());
      return new Response(new ReadableStream({ start }));
    });

    const result = http.sendRequest(REQUEST).catch((error) => error);
    await vi.advanceTimersByTimeAsync(10 * SECOND_MS);

    expect(await result).toMatchObject({ kind: 'timeout' });
  });

  it('waits for a slow response', async () => {
    const { http } = createClient({ radarFault: 'slow' });

    const result = http.sendRequest(REQUEST);
    await vi.runAllTimersAsync();

    expect(await result).toMatchObject({ status: 200 });
  });
});

describe('cancellation', () => {
  it('aborts a pending request', async () => {
    const { http } = createClient({ radarFault: 'hanging' });
    const controller = new AbortController();

    const result = http.sendRequest({ ...REQUEST, signal: controller.signal });
    controller.abort();

    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  });

  it('honours a signal that is already aborted', async () => {
    const result = createClient().http.sendRequest({ ...REQUEST, signal: AbortSignal.abort() });

    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  });
});

describe.each([
  ['seconds', { 'Retry-After': '120' }, 120],
  ['a date', { 'Retry-After': 'Sun, 11 Apr 2027 12:20:00 GMT' }, 300],
  ['more than an hour', { 'Retry-After': '86400' }, 3600],
  ['no value', {}, 60],
])('HTTP 429 with %s in Retry-After', (_, headers, delaySeconds) => {
  async function createThrottledClient() {
    const client = createClient();
    client.fetch.mockResolvedValueOnce(new Response('', { status: 429, headers }));
    await expect(client.http.sendRequest(REQUEST)).rejects.toMatchObject({ kind: 'rateLimited' });
    return client;
  }

  it(`blocks requests for ${delaySeconds} s`, async () => {
    const { http, clock, fetch } = await createThrottledClient();
    clock.time += delaySeconds * SECOND_MS - 1;

    await expect(http.sendRequest(REQUEST)).rejects.toMatchObject({ kind: 'rateLimited' });
    expect(fetch).toHaveBeenCalledOnce();
  });

  it('sends requests again afterwards', async () => {
    const { http, clock } = await createThrottledClient();
    clock.time += delaySeconds * SECOND_MS;

    expect(await http.sendRequest(REQUEST)).toMatchObject({ status: 200 });
  });
});

describe('parseJson', () => {
  it('rejects a body that is not JSON', async () => {
    const { http, replyWith } = createClient();
    replyWith('<h1>Hotel Wi-Fi</h1>');

    const response = await http.sendRequest(REQUEST);

    expect(() => response.parseJson(z.object({}))).toThrow(
      'Provider response is not JSON (length=20)',
    );
  });

  it('names the path of an invalid field', async () => {
    const { http, replyWith } = createClient();
    replyWith({ values: [1, 'two'] });

    const response = await http.sendRequest(REQUEST);

    expect(() => response.parseJson(z.object({ values: z.array(z.number()) }))).toThrow(
      'Provider response is invalid at "values.1"',
    );
  });
});
