import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '../../core/time/duration';

const RETRY_DELAY_MS = 250;
const RETRY_TIMEOUT_MS = 2 * MINUTE_MS;

/** Retries `operation` until it succeeds. After the timeout it rejects with the last error. */
export async function retryOperation(operation: () => Promise<void>): Promise<void> {
  const timeout = AbortSignal.timeout(RETRY_TIMEOUT_MS);
  while (!timeout.aborted) {
    try {
      return await operation();
    } catch {
      await sleep(RETRY_DELAY_MS);
    }
  }
  return operation();
}
