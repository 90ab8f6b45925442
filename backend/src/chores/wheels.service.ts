import { randomUUID } from 'node:crypto';
import {
  createWheel,
  editBetween,
  editWheel,
  required,
  wheelOf,
  type Chore,
  type NewWheel,
  type Wheel,
  type WheelEdit,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../write/caller.ts';
import { found } from '../write/refusals.ts';
import { Writer } from '../write/writer.ts';
import { ChoreBook } from './chore-book.ts';

function toldOf({ choreIds, order }: Wheel, chores: Chore[]) {
  const titles = new Map(chores.map(({ id, title }) => [id, title]));
  return { titles: choreIds.map((id) => required(titles.get(id))), order };
}

const wheelIn = ({ household }: ChoreBook, wheelId: string): Wheel =>
  found(wheelOf({ wheelId }, household), 'wheel');

@Injectable()
export class WheelsService {
  constructor(private readonly writer: Writer) {}

  create(caller: Caller, input: NewWheel): Promise<Wheel> {
    return this.#withChores(caller, async (chores, book) => {
      const id = randomUUID();
      await book.saveWheels(
        chores,
        createWheel(id, input, chores, book.household),
      );
      const wheel = wheelIn(book, id);
      book.change.record({ kind: 'wheelAdded', ...toldOf(wheel, chores) });
      return wheel;
    });
  }

  edit(caller: Caller, id: string, edit: WheelEdit): Promise<Wheel> {
    return this.#withChores(caller, async (chores, book) => {
      const before = wheelIn(book, id);
      await book.saveWheels(
        chores,
        editWheel(before, edit, chores, book.household),
      );
      const after = wheelIn(book, id);
      const told = editBetween(toldOf(before, chores), toldOf(after, chores));
      const isChanged = Object.keys(told.after).length > 0;
      book.change.record(isChanged ? { kind: 'wheelEdited', ...told } : null);
      return after;
    });
  }

  delete(caller: Caller, id: string): Promise<Wheel> {
    return this.#withChores(caller, async (chores, book) => {
      const wheel = wheelIn(book, id);
      await book.saveWheels(
        chores,
        editWheel(wheel, { choreIds: [] }, chores, book.household),
      );
      const { titles } = toldOf(wheel, chores);
      book.change.record({ kind: 'wheelDeleted', titles });
      return wheel;
    });
  }

  #withChores(
    caller: Caller,
    apply: (chores: Chore[], book: ChoreBook) => Promise<Wheel>,
  ): Promise<Wheel> {
    return this.writer.inFlat(caller, async (change) => {
      const book = new ChoreBook(change);
      return apply(await book.listPending(), book);
    });
  }
}
