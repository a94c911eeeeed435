/**
 * Collects the items that are added in one turn of the event loop into batches of `maxSize`.
 * Adding an item resolves to the result of its batch.
 */
export function createBatcher<Item, Result>(
  maxSize: number,
  processBatch: (items: Item[]) => Promise<Result>,
): (item: Item) => Promise<Result> {
  let openBatch: { items: Item[]; result: Promise<Result> } | null = null;

  async function processOnNextTurn(items: Item[]): Promise<Result> {
    await new Promise((resolve) => setImmediate(resolve));
    if (openBatch?.items === items) openBatch = null;
    return processBatch(items);
  }

  return (item) => {
    if (!openBatch || openBatch.items.length === maxSize) {
      const items: Item[] = [];
      openBatch = { items, result: processOnNextTurn(items) };
    }
    openBatch.items.push(item);
    return openBatch.result;
  };
}
