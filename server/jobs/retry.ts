import { setTimeout as sleep } from 'node:timers/promises';

const RETRY_DELAY_MS = 250;
const MAX_ATTEMPT_COUNT = 480;

/** Retries `operation` for about two minutes, then rejects with its last error. */
export async function retryOperation(operation: () => Promise<void>): Promise<void> {
  for (let attemptCount = 1; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    try {
      return await operation();
    } catch {
      await sleep(RETRY_DELAY_MS);
    }
  }
  return operation();
}
