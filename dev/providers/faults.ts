import { SECOND_MS } from '../../core/time/duration';
import type { ServiceFault } from '../scenario';

const SLOW_RESPONSE_MS = 3 * SECOND_MS;

/** Hermes has no DOMException. */
function createAbortError(): Error {
  return Object.assign(new Error('The request was aborted'), { name: 'AbortError' });
}

/** Resolves when the response to a request with `fault` is due; rejects when `signal` aborts. */
export function waitForResponse(fault: ServiceFault, signal?: AbortSignal | null): Promise<void> {
  if (signal?.aborted) return Promise.reject(createAbortError());
  if (fault !== 'slow' && fault !== 'hanging') return Promise.resolve();
  return new Promise((resolve, reject) => {
    const timer = fault === 'slow' ? setTimeout(resolve, SLOW_RESPONSE_MS) : undefined;
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(createAbortError());
    });
  });
}

/** Null for a fault that leaves the response intact. */
export function createFaultResponse(fault: ServiceFault): Response | null {
  switch (fault) {
    case 'serverError':
      return new Response('<h1>500 Internal Server Error</h1>', { status: 500 });
    case 'rateLimited':
      return new Response('Too Many Requests', { status: 429, headers: { 'Retry-After': '60' } });
    case 'malformed':
      return new Response('{"truncated":[{"time":"20', { status: 200 });
    default:
      return null;
  }
}
