import { useState } from 'react';

/**
 * The item that a route's `id` parameter names. After its deletion the last version stays, so that
 * the closing screen does not turn into the unknown-link message.
 */
export function useRouteItem<Item extends { id: string }>(
  items: readonly Item[],
  id: string | undefined,
): Item | undefined {
  const item = items.find((candidate) => candidate.id === id);
  const [lastItem, setLastItem] = useState(item);
  if (item && item !== lastItem) setLastItem(item);
  return item ?? (lastItem?.id === id ? lastItem : undefined);
}
