/** The whole order, beginning at `place`. */
export function orderFrom(order: readonly string[], place: number): string[] {
  return [...order.slice(place), ...order.slice(0, place)];
}

/** Compares by the first rank, then by the next. The earliest item wins a tie. */
export function leastBy<Item>(
  items: readonly Item[],
  ranksOf: (item: Item) => number[],
): Item | undefined {
  let least: { item: Item; ranks: number[] } | undefined;
  for (const item of items) {
    const ranks = ranksOf(item);
    const lead = least?.ranks
      .map((rank, at) => rank - (ranks[at] ?? 0))
      .find((difference) => difference !== 0);
    if (!least || (lead ?? 0) > 0) least = { item, ranks };
  }
  return least?.item;
}
