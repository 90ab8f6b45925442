import type { Member } from '../contract/people.ts';
import type {
  ClearBought,
  ItemEdit,
  NewItem,
  ShoppingItem,
} from '../contract/shopping.ts';
import { t } from '../language/index.ts';

const HOUR_MS = 3_600_000;
/** Ticks further apart than this belong to different trips. */
const TRIP_GAP_MS = 3 * HOUR_MS;
/** How long a purchase stays its buyer's to log, whatever becomes of the list. */
export const TIME_TO_LOG_MS = 7 * 24 * HOUR_MS;

export function itemFrom(
  { name, quantity }: NewItem,
  origin: Pick<ShoppingItem, 'id' | 'flatId' | 'addedBy'>,
): ShoppingItem {
  return {
    ...origin,
    name,
    quantity: quantity || null,
    boughtBy: null,
    boughtAt: null,
    expenseId: null,
  };
}

/** The item itself when the edit changes nothing. */
export function editedItem(
  item: ShoppingItem,
  { name = item.name, quantity: typed = item.quantity }: ItemEdit,
): ShoppingItem {
  const quantity = typed || null;
  return name === item.name && quantity === item.quantity
    ? item
    : { ...item, name, quantity };
}

/** The first buyer keeps an item. */
export function mayTick(item: ShoppingItem): boolean {
  return item.boughtBy === null;
}

/** Only the buyer does, or anyone for a buyer who has never had an account. */
export function mayUntick(
  { boughtBy }: ShoppingItem,
  userId: string,
  members: readonly Pick<Member, 'userId' | 'nameOnly'>[],
): boolean {
  return (
    boughtBy === userId ||
    members.some((member) => member.userId === boughtBy && member.nameOnly)
  );
}

/** It is wanted again, so the expense of its last purchase no longer covers it. */
export function untickedItem(item: ShoppingItem): ShoppingItem {
  return { ...item, boughtBy: null, boughtAt: null, expenseId: null };
}

/** One request for each buyer, so that a purchase that turns out to be someone else's stays. */
export function clearingsOf(bought: readonly ShoppingItem[]): ClearBought[] {
  const buyerIds = new Set(bought.flatMap(({ boughtBy }) => boughtBy ?? []));
  return [...buyerIds].map((boughtBy) => ({
    boughtBy,
    itemIds: bought
      .filter((item) => item.boughtBy === boughtBy)
      .map(({ id }) => id),
  }));
}

/** A member's trips, latest first, each with what they have yet to log as an expense, in the order ticked. */
export function unloggedShops(
  flat: Record<'shopping' | 'clearedPurchases', readonly ShoppingItem[]>,
  userId: string,
  now: Date,
): ShoppingItem[][] {
  const timeOf = ({ boughtAt }: ShoppingItem): number =>
    Date.parse(boughtAt ?? '');
  const mine = [...flat.clearedPurchases, ...flat.shopping]
    .filter(
      (item) =>
        item.boughtBy === userId &&
        item.expenseId === null &&
        now.getTime() - timeOf(item) < TIME_TO_LOG_MS,
    )
    .sort((a, b) => timeOf(a) - timeOf(b));
  const trips: ShoppingItem[][] = [];
  let lastTime = -Infinity;
  for (const item of mine) {
    if (timeOf(item) - lastTime > TRIP_GAP_MS) trips.unshift([]);
    trips[0]?.push(item);
    lastTime = timeOf(item);
  }
  return trips;
}

/** "Milk, Eggs, Soap", cut to whole names and "and 3 more" where it would be too long. */
export function describeShop(
  items: readonly Pick<ShoppingItem, 'name'>[],
  maxLength: number,
): string {
  const names = items.map(({ name }) => name);
  for (let shown = Math.min(names.length, maxLength); shown > 0; shown--) {
    const rest = names.length - shown;
    const listed = names.slice(0, shown).join(', ');
    const text = rest
      ? t('{items} and {count} more', { items: listed, count: rest })
      : listed;
    if ([...text].length <= maxLength) return text;
  }
  return t('Shopping|what an expense was for');
}
