import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { SECOND_MS } from '../../core/time/duration';
import type { ServerContext } from '../context';
import { requestBudgets } from './schema';

export type Provider = 'MET_NORWAY' | 'BRIGHT_SKY';

/** Spaces the requests of all instances to `provider` evenly, at the configured rate. */
export async function waitForRequestSlot(
  { database, config }: ServerContext,
  provider: Provider,
): Promise<void> {
  const { lastSlotAt } = requestBudgets;
  const intervalSeconds = 1 / config[`${provider}_REQUESTS_PER_SECOND`];
  const nextSlotAt = sql`${lastSlotAt} + make_interval(secs => ${intervalSeconds})`;
  const [slot] = await database
    .insert(requestBudgets)
    .values({ provider, lastSlotAt: sql`now()` })
    .onConflictDoUpdate({
      target: requestBudgets.provider,
      set: { lastSlotAt: sql`greatest(${nextSlotAt}, now())` },
    })
    .returning({ delaySeconds: sql`extract(epoch from ${lastSlotAt} - now())`.mapWith(Number) });
  if (slot?.delaySeconds) await sleep(slot.delaySeconds * SECOND_MS);
}
