import {
  alreadyListed,
  distinctNames,
  editedItem,
  FORMER_FLATMATE,
  itemFrom,
  listedTwin,
  mayTick,
  mayUntick,
  say,
  t,
  untickedItem,
  type ClearBought,
  type FlatSnapshot,
  type ItemEdit,
  type ItemRemovalQuery,
  type NewItem,
  type ShoppingItem,
} from '@flatmate/core';
import type { ActionKind } from '../action-kind';

const rowId = ({ id }: { id: string }): string => id;

/** `edit` returns the item itself to leave it alone. */
function withItem(
  snapshot: FlatSnapshot,
  id: string,
  edit: (item: ShoppingItem) => ShoppingItem,
): FlatSnapshot {
  const item = snapshot.shopping.find((listed) => listed.id === id);
  const edited = item && edit(item);
  if (!edited || edited === item) return snapshot;
  return {
    ...snapshot,
    shopping: snapshot.shopping.map((listed) =>
      listed === item ? edited : listed,
    ),
  };
}

/** What the member has yet to log stays theirs. */
function withoutItems(
  snapshot: FlatSnapshot,
  userId: string,
  isGone: (item: ShoppingItem) => boolean,
): FlatSnapshot {
  const gone = snapshot.shopping.filter(isGone);
  if (gone.length === 0) return snapshot;
  return {
    ...snapshot,
    shopping: snapshot.shopping.filter((item) => !isGone(item)),
    clearedPurchases: [
      ...snapshot.clearedPurchases,
      ...gone.filter(
        ({ boughtBy, expenseId }) => boughtBy === userId && expenseId === null,
      ),
    ],
  };
}

export const addItem: ActionKind<NewItem & { id: string }, ShoppingItem> = {
  request: (body) => ({ method: 'POST', path: '/shopping', body }),
  rowId,
  apply(snapshot, input, userId) {
    if (snapshot.shopping.some(({ id }) => id === input.id)) return snapshot;
    if (input.unlessListed && listedTwin(input, snapshot.shopping)) {
      return snapshot;
    }
    const item = itemFrom(input, {
      id: input.id,
      flatId: snapshot.flat.id,
      addedBy: userId,
    });
    return { ...snapshot, shopping: [...snapshot.shopping, item] };
  },
  notice: ({ id, name }, { payload }) =>
    id === payload.id ? null : say(alreadyListed(name)),
};

export const editItem: ActionKind<ItemEdit & { id: string }, ShoppingItem> = {
  request: ({ id, ...body }) => ({
    method: 'PATCH',
    path: `/shopping/${id}`,
    body,
  }),
  rowId,
  apply: (snapshot, { id, ...edit }) =>
    withItem(snapshot, id, (item) => editedItem(item, edit)),
};

export const tickItem: ActionKind<
  { id: string; tappedAt: string },
  ShoppingItem
> = {
  request: ({ id, tappedAt }) => ({
    method: 'POST',
    path: `/shopping/${id}/bought`,
    body: { boughtAt: tappedAt },
  }),
  rowId,
  apply: (snapshot, { id, tappedAt }, userId) =>
    withItem(snapshot, id, (item) =>
      mayTick(item) ? { ...item, boughtBy: userId, boughtAt: tappedAt } : item,
    ),
  notice({ name, boughtBy }, { snapshot, userId }) {
    if (boughtBy === userId) return null;
    const buyer = boughtBy && distinctNames(snapshot.members).get(boughtBy);
    return t('{buyer} had already bought “{name}”', {
      buyer: buyer ?? t(FORMER_FLATMATE),
      name,
    });
  },
};

export const untickItem: ActionKind<{ id: string }, ShoppingItem> = {
  request: ({ id }) => ({ method: 'DELETE', path: `/shopping/${id}/bought` }),
  rowId,
  apply: (snapshot, { id }, userId) =>
    withItem(snapshot, id, (item) =>
      mayUntick(item, userId, snapshot.members) ? untickedItem(item) : item,
    ),
};

// Removals queue too, or one could overtake the addition or tick that it follows.
export const deleteItem: ActionKind<ItemRemovalQuery & { id: string }> = {
  request: ({ id, ...query }) => ({
    method: 'DELETE',
    path: `/shopping/${id}`,
    query,
  }),
  apply: (snapshot, { id, unlessBought }, userId) =>
    withoutItems(
      snapshot,
      userId,
      (item) => item.id === id && (!unlessBought || mayTick(item)),
    ),
};

export const clearBought: ActionKind<ClearBought> = {
  request: (body) => ({ method: 'POST', path: '/shopping/clear', body }),
  apply(snapshot, { itemIds, boughtBy: seenBuyer }, userId) {
    const seen = new Set(itemIds);
    return withoutItems(
      snapshot,
      userId,
      ({ id, boughtBy }) =>
        boughtBy !== null &&
        boughtBy === (seenBuyer ?? boughtBy) &&
        seen.has(id),
    );
  },
};
