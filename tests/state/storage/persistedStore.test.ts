import { expect, it, vi } from 'vitest';
import { z } from 'zod';
import { createMemoryStorage } from '../../../dev/services/memoryStorage';
import { createPersistedStore } from '../../../state/storage/persistedStore';

function createCounterStore(storage, onWriteError) {
  return createPersistedStore({
    services: { storage, clock: { now: () => 1000 }, logger: { warn: () => {} } },
    key: 'counter',
    version: 1,
    schema: z.object({ count: z.number() }),
    initialState: { count: 0 },
    onWriteError,
  });
}

const INVALID_DOCUMENTS = [
  ['truncated JSON', '{"version":1,"sta'],
  ['a wrong field type', '{"version":1,"state":{"count":"5"}}'],
  ['a newer version', '{"version":2,"state":{"count":5}}'],
];

it('writes each change with the format version', async () => {
  const storage = createMemoryStorage();
  const store = createCounterStore(storage);
  await store.load();

  store.setState({ count: 5 });
  await store.flush();

  expect(await storage.getItem('counter')).toBe('{"version":1,"state":{"count":5}}');
});

it('loads the stored state', async () => {
  const store = createCounterStore(
    createMemoryStorage({ counter: '{"version":1,"state":{"count":5}}' }),
  );
  await store.load();
  expect(store.getState()).toEqual({ count: 5 });
});

it.each(INVALID_DOCUMENTS)('reports %s as damaged', async (_, text) => {
  const store = createCounterStore(createMemoryStorage({ counter: text }));
  expect(await store.load()).toEqual({ isDamaged: true });
});

it.each(INVALID_DOCUMENTS)('keeps a copy of %s', async (_, text) => {
  const storage = createMemoryStorage({ counter: text });
  await createCounterStore(storage).load();
  expect(await storage.getItem('counter.invalid.1000')).toBe(text);
});

it('writes nothing after a read error', async () => {
  const storage = { getItem: vi.fn().mockRejectedValue(new Error('locked')), setItem: vi.fn() };
  const store = createCounterStore(storage);
  await expect(store.load()).rejects.toThrow('locked');

  store.setState({ count: 5 });
  await store.flush();

  expect(storage.setItem).not.toHaveBeenCalled();
});

it('reports a write error', async () => {
  const onWriteError = vi.fn();
  const storage = {
    ...createMemoryStorage(),
    setItem: vi.fn().mockRejectedValue(new Error('disk full')),
  };
  const store = createCounterStore(storage, onWriteError);
  await store.load();

  store.setState({ count: 5 });
  await store.flush();

  expect(onWriteError).toHaveBeenCalledOnce();
});
