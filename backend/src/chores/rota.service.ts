import {
  addToRotation,
  companionsOf,
  editWheel,
  handOverTurn,
  reviseInStep,
  wheelOf,
  type Chore,
  type EvenOutInput,
  type RotationJoin,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../write/caller.ts';
import { Writer } from '../write/writer.ts';
import { ChoreBook } from './chore-book.ts';

/** Puts someone at the end of the named order of each wheel that one of `chores` is on. Returns those wheels' chores. */
async function addToWheels(
  book: ChoreBook,
  chores: Chore[],
  userId: string,
): Promise<Chore[]> {
  const joined: Chore[] = [];
  for (const id of new Set(chores.map(({ wheelId }) => wheelId))) {
    const wheel = wheelOf({ wheelId: id }, book.household);
    if (!wheel?.order || wheel.order.includes(userId)) continue;
    const open = await book.listPending();
    const order = [...wheel.order, userId];
    const edited = editWheel(wheel, { order }, open, book.household);
    await book.saveWheels(open, edited);
    joined.push(...edited.chores.filter(({ wheelId }) => wheelId === id));
  }
  return joined;
}

/** Changes that reach many chores at once. */
@Injectable()
export class RotaService {
  constructor(private readonly writer: Writer) {}

  addToRotations(
    caller: Caller,
    { userId, choreIds }: RotationJoin,
  ): Promise<Chore[]> {
    return this.writer.inFlat(caller, async (change) => {
      const book = new ChoreBook(change);
      const pending = await book.listPending();
      const chosen = new Set<Chore>();
      for (const id of new Set(choreIds)) {
        const chore =
          pending.find((each) => each.id === id) ?? (await book.get(id));
        if (chosen.has(chore)) continue;
        for (const each of [chore, ...companionsOf(chore, pending)]) {
          chosen.add(each);
        }
      }
      const joined = await book.saveChanged(
        [...chosen],
        reviseInStep(
          [...chosen],
          (chore) => addToRotation(chore, userId, book.household),
          book.household,
        ),
      );
      joined.push(...(await addToWheels(book, [...chosen], userId)));
      for (const { id: choreId, title } of joined) {
        change.record({ kind: 'rotationJoined', choreId, title, userId });
      }
      return joined;
    });
  }

  /** Companions that the proposal leaves out follow by as many places. */
  evenOut(caller: Caller, { handovers }: EvenOutInput): Promise<Chore[]> {
    return this.writer.inFlat(caller, async (change) => {
      const book = new ChoreBook(change);
      const pending = await book.listPending();
      const movedIds = new Set(handovers.map(({ choreId }) => choreId));
      const open = new Map(pending.map((chore) => [chore.id, chore]));
      const handed = new Map<string, Chore>();
      const brought: Chore[] = [];
      for (const handover of handovers) {
        const { choreId, fromId, toId } = handover;
        const before =
          handed.get(choreId) ?? open.get(choreId) ?? (await book.get(choreId));
        const after = handOverTurn(before, handover, book.household);
        const { title } = after;
        change.record({ kind: 'turnHandedOver', choreId, title, fromId, toId });
        const companions = companionsOf(before, pending).filter(
          ({ id }) => !movedIds.has(id),
        );
        for (const { id } of companions) movedIds.add(id);
        handed.set(choreId, after);
        brought.push(...(await book.bringAlong(companions, { before, after })));
      }
      return [...(await book.saveAll([...handed.values()])), ...brought];
    });
  }
}
