import {
  claimOpenUntil,
  inPlaceAgain,
  reviseInStep,
  withPlace,
  type Chore,
  type Places,
} from '@flatmate/core';
import type { FlatChange } from '../write/flat-change.ts';
import { ChoreBook } from './chore-book.ts';

/** Notes where a leaver stood, in case their claim is taken back and the name lives here after all. */
export async function keepPlaces(
  change: FlatChange,
  userId: string,
  chores: Chore[],
): Promise<void> {
  const { claim } = change.member(userId);
  if (!claim || !claimOpenUntil({ claim }, change.flat, change.today)) return;
  const orders = [
    ...change.flat.wheels.map(({ id, order }) => ({ id, order: order ?? [] })),
    ...chores.map(({ id, assignment, assigneeId, rotation }) => ({
      id,
      order: assignment === 'person' ? [assigneeId] : rotation,
    })),
  ];
  const places = orders
    .map(({ id, order }) => [id, order.indexOf(userId)] as const)
    .filter(([, place]) => place >= 0);
  await change.updateMember(userId, {
    claim: { ...claim, places: Object.fromEntries(places) },
  });
}

export async function restorePlaces(
  change: FlatChange,
  { userId, places }: { userId: string; places: Places },
): Promise<void> {
  await change.updateFlat({
    wheels: change.flat.wheels.map((wheel) => ({
      ...wheel,
      order: wheel.order && withPlace(wheel.order, userId, places[wheel.id]),
    })),
  });
  const book = new ChoreBook(change);
  const stored = await book.listPending();
  await book.saveChanged(
    stored,
    reviseInStep(
      stored,
      (chore) =>
        inPlaceAgain(
          chore,
          { userId, place: places[chore.id] },
          book.household,
        ),
      book.household,
    ),
  );
}
