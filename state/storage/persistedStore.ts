import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { HeadlessServices } from '../../core/services/services';

interface PersistedStoreOptions<State> {
  services: Pick<HeadlessServices, 'storage' | 'clock' | 'logger'>;
  key: string;
  version: number;
  schema: z.ZodType<State>;
  initialState: State;
  onWriteError?: () => void;
}

interface LoadResult {
  /** True in every launch until new data is written, because the first may be in the background. */
  isDamaged: boolean;
}

export interface PersistedStore<State> extends StoreApi<State> {
  /**
   * Reads the stored state once; changes are written only afterwards. Rejects on a read error, and
   * the next call then reads again. Invalid data is moved to "<key>.invalid.<timestamp>".
   */
  load(): Promise<LoadResult>;
  /** Resolves when all changes so far are written. */
  flush(): Promise<void>;
}

/** A store that is saved as `{ version, state }` on every change. */
export function createPersistedStore<State extends object>(
  options: PersistedStoreOptions<State>,
): PersistedStore<State> {
  const { key, version, schema, initialState, onWriteError } = options;
  const { storage, clock, logger } = options.services;
  const documentSchema = z.object({ version: z.literal(version), state: z.unknown() });
  const store = createStore<State>(() => initialState);
  const invalidKeyPrefix = `${key}.invalid.`;
  let loadResult: Promise<LoadResult> | null = null;
  let isLoaded = false;
  let lastWrite = Promise.resolve();

  function parseDocument(text: string): State | null {
    try {
      return schema.parse(documentSchema.parse(JSON.parse(text)).state);
    } catch (error) {
      logger.warn(`stored data is invalid (key=${key}): ${String(error)}`);
      return null;
    }
  }

  async function readState(): Promise<LoadResult> {
    const text = await storage.getItem(key);
    if (text === null) {
      const storedKeys = await storage.getAllKeys();
      return { isDamaged: storedKeys.some((storedKey) => storedKey.startsWith(invalidKeyPrefix)) };
    }
    const state = parseDocument(text);
    if (state) {
      store.setState(state);
    } else {
      await storage.setItem(`${invalidKeyPrefix}${clock.now()}`, text);
      await storage.removeItem(key);
    }
    return { isDamaged: state === null };
  }

  async function writeState(state: State): Promise<void> {
    try {
      await storage.setItem(key, JSON.stringify({ version, state }));
    } catch (error) {
      logger.warn(`storage write failed (key=${key}): ${String(error)}`);
      onWriteError?.();
    }
  }

  async function load(): Promise<LoadResult> {
    loadResult ??= readState();
    try {
      const result = await loadResult;
      isLoaded = true;
      return result;
    } catch (error) {
      loadResult = null;
      throw error;
    }
  }

  store.subscribe((state) => {
    // Chained, so that an older write cannot finish after a newer one.
    if (isLoaded) lastWrite = lastWrite.then(() => writeState(state));
  });

  return { ...store, load, flush: () => lastWrite };
}
