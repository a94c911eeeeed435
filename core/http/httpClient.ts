import type { z } from 'zod';
import type { Clock, Fetch } from '../services/system';
import { HOUR_MS, MINUTE_MS, SECOND_MS, type Timestamp } from '../time/duration';
import { RequestError } from './requestError';

const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;
const DEFAULT_RETRY_AFTER_MS = MINUTE_MS;
const MAX_RETRY_AFTER_MS = HOUR_MS;

export interface HttpClientOptions {
  fetch: Fetch;
  clock: Pick<Clock, 'now'>;
  baseUrl: string;
  userAgent: string;
  /** Covers the whole exchange, including the body. */
  timeoutMs?: number;
}

export interface HttpRequest {
  path: string;
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  query?: Record<string, string | number>;
  headers?: Record<string, string>;
  body?: string;
  /** Statuses outside 200–299 that the caller handles. */
  acceptedStatuses?: readonly number[];
  timeoutMs?: number;
  signal?: AbortSignal;
}

export interface HttpResponse {
  status: number;
  headers: Headers;
  /** Throws a `RequestError` of kind "malformed" unless the body is JSON that matches `schema`. */
  parseJson<Output>(schema: z.ZodType<Output>): Output;
}

export interface HttpClient {
  sendRequest(request: HttpRequest): Promise<HttpResponse>;
}

/** MET Norway requires the application's name and a contact address. */
export function formatUserAgent(version: string, contactUrl: string): string {
  return `Nieselo/${version} (+${contactUrl})`;
}

function buildUrl(baseUrl: string, { path, query = {} }: HttpRequest): string {
  const parameters = new URLSearchParams(
    Object.entries(query).map(([name, value]) => [name, String(value)]),
  ).toString();
  return `${baseUrl.replace(/\/$/, '')}${path}${parameters ? `?${parameters}` : ''}`;
}

/** `Retry-After` is either a number of seconds or an HTTP date. */
function parseRetryAfterMs(header: string | null, now: Timestamp): number {
  const delayMs = Number(header) * SECOND_MS || Date.parse(header ?? '') - now;
  return delayMs > 0 ? Math.min(delayMs, MAX_RETRY_AFTER_MS) : DEFAULT_RETRY_AFTER_MS;
}

function parseBody<Output>(serviceName: string, body: string, schema: z.ZodType<Output>): Output {
  let json: unknown;
  try {
    json = JSON.parse(body);
  } catch {
    throw new RequestError(
      'malformed',
      `${serviceName} response is not JSON (length=${body.length})`,
    );
  }
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new RequestError(
    'malformed',
    `${serviceName} response is invalid at "${issue?.path.join('.')}": ${issue?.message}`,
  );
}

/** After a 429, the client rejects requests without sending them until `Retry-After` has passed. */
export function createHttpClient(serviceName: string, options: HttpClientOptions): HttpClient {
  const { fetch, clock } = options;
  let blockedUntil: Timestamp = 0;

  async function fetchWithTimeout(request: HttpRequest): Promise<[Response, string]> {
    const timeoutMs = request.timeoutMs ?? options.timeoutMs ?? DEFAULT_TIMEOUT_MS;
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    if (request.signal?.aborted) abortRequest();
    request.signal?.addEventListener('abort', abortRequest);
    try {
      const response = await fetch(buildUrl(options.baseUrl, request), {
        method: request.method ?? 'GET',
        headers: { 'User-Agent': options.userAgent, ...request.headers },
        body: request.body,
        signal: controller.signal,
      });
      return [response, await response.text()];
    } catch (error) {
      if (request.signal?.aborted) throw error;
      if (controller.signal.aborted) {
        throw new RequestError(
          'timeout',
          `${serviceName} request timed out (timeoutMs=${timeoutMs})`,
        );
      }
      throw new RequestError('network', `${serviceName} is unreachable`);
    } finally {
      clearTimeout(timer);
      request.signal?.removeEventListener('abort', abortRequest);
    }
  }

  function createRateLimitError(): RequestError {
    const retryAfterMs = blockedUntil - clock.now();
    return new RequestError(
      'rateLimited',
      `${serviceName} rate limit reached (retryAfterMs=${retryAfterMs})`,
      429,
    );
  }

  async function sendRequest(request: HttpRequest): Promise<HttpResponse> {
    if (clock.now() < blockedUntil) throw createRateLimitError();
    const [{ ok, status, headers }, body] = await fetchWithTimeout(request);
    if (status === 429) {
      blockedUntil = clock.now() + parseRetryAfterMs(headers.get('Retry-After'), clock.now());
      throw createRateLimitError();
    }
    if (!ok && !request.acceptedStatuses?.includes(status)) {
      throw new RequestError('service', `${serviceName} responded with HTTP ${status}`, status);
    }
    return { status, headers, parseJson: (schema) => parseBody(serviceName, body, schema) };
  }

  return { sendRequest };
}
