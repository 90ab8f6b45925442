import {
  inPlaceAgain,
  reviseInStep,
  todaysIdOf,
  turnsLapsingWith,
  withPlace,
  withTurnsBack,
  type Chore,
  type Claim,
  type Household,
  type Places,
  type Wheel,
} from '@flatmate/core';
import { noteOnClaim } from '../people/claim-notes.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { ChoreBook } from './chore-book.ts';

function placesOf(userId: string, wheels: Wheel[], chores: Chore[]): Places {
  const orders = [
    ...wheels.map(({ id, order }) => ({ id, order: order ?? [] })),
    ...chores.map(({ id, assignment, assigneeId, rotation }) => ({
      id,
      order: assignment === 'person' ? [assigneeId] : rotation,
    })),
  ];
  return Object.fromEntries(
    orders
      .map(({ id, order }) => [id, order.indexOf(userId)] as const)
      .filter(([, place]) => place >= 0),
  );
}

/** Notes where a leaver stood, in case their claim is taken back and the name lives here after all. */
export function keepPlaces(
  change: FlatChange,
  userId: string,
  chores: Chore[],
): Promise<void> {
  return noteOnClaim(change, userId, () => ({
    places: placesOf(userId, change.flat.wheels, chores),
    lapsedTurns: Object.fromEntries(
      chores
        .filter(({ turnBalances }) => turnBalances[userId])
        .map((chore) => [chore.id, turnsLapsingWith(chore, userId)]),
    ),
  }));
}

async function revisePending(
  change: FlatChange,
  revise: (chore: Chore, household: Household) => Chore,
): Promise<void> {
  const book = new ChoreBook(change);
  const stored = await book.listPending();
  const { household } = book;
  await book.saveChanged(
    stored,
    reviseInStep(stored, (chore) => revise(chore, household), household),
  );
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
  await revisePending(change, (chore, household) =>
    inPlaceAgain(chore, { userId, place: places[chore.id] }, household),
  );
}

export async function restoreTurns(
  change: FlatChange,
  { nameId, lapsedTurns }: Claim,
): Promise<void> {
  if (!lapsedTurns || !change.activeMemberIds.includes(nameId)) return;
  const members = change.members.filter(({ mergingInto }) => !mergingInto);
  await revisePending(change, (chore, household) =>
    withTurnsBack(
      chore,
      Object.entries(lapsedTurns[chore.id] ?? {}).map(([userId, turns]) => [
        todaysIdOf(userId, members),
        turns,
      ]),
      household,
    ),
  );
}
