/** Awaited now and then during long work, so that the caller can let other work in. */
export type Pause = () => Promise<void>;

const ITEMS_PER_STRETCH = 500;

export async function forEachPaced<Item>(
  items: Item[],
  pause: Pause,
  visit: (item: Item) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += ITEMS_PER_STRETCH) {
    if (start > 0) await pause();
    for (const item of items.slice(start, start + ITEMS_PER_STRETCH)) {
      visit(item);
    }
  }
}
