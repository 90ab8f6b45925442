import type { Member } from '../contract/people.ts';
import type {
  ClearBought,
  ItemEdit,
  NewItem,
  ShoppingItem,
} from '../contract/shopping.ts';

/** Ticks further apart than this belong to different trips. */
const TRIP_GAP_MS = 3 * 60 * 60 * 1000;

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

/** What a member bought on their latest trip and has not logged as an expense, in the order ticked. */
export function unloggedShop(
  list: readonly ShoppingItem[],
  userId: string,
): ShoppingItem[] {
  const timeOf = ({ boughtAt }: ShoppingItem): number =>
    Date.parse(boughtAt ?? '');
  const mine = list
    .filter(({ boughtBy }) => boughtBy === userId)
    .sort((a, b) => timeOf(a) - timeOf(b));
  let trip: ShoppingItem[] = [];
  for (const item of mine) {
    const last = trip.at(-1);
    if (last && timeOf(item) - timeOf(last) > TRIP_GAP_MS) trip = [];
    trip.push(item);
  }
  return trip.filter(({ expenseId }) => expenseId === null);
}

/** "Milk, Eggs, Soap", cut to whole names and "and 3 more" where it would be too long. */
export function describeShop(
  items: readonly Pick<ShoppingItem, 'name'>[],
  maxLength: number,
): string {
  const names = items.map(({ name }) => name);
  for (let shown = Math.min(names.length, maxLength); shown > 0; shown--) {
    const rest = names.length - shown;
    const text =
      names.slice(0, shown).join(', ') + (rest ? ` and ${rest} more` : '');
    if ([...text].length <= maxLength) return text;
  }
  return 'Shopping';
}
