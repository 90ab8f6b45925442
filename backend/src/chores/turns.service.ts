import {
  completeTurn,
  required,
  skipTurn,
  swapTurn,
  takeTurn,
  tapTimeOf,
  undoTurn,
  type Chore,
  type CompletionAnswer,
  type CompletionInput,
  type SwapInput,
  type TurnInput,
  type UndoInput,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import {
  deleteCompletion,
  findCompletion,
} from '../db/queries/chore-completions.ts';
import type { Caller } from '../write/caller.ts';
import { Writer } from '../write/writer.ts';
import { revokeXp } from '../xp/awards.ts';
import { ChoreBook } from './chore-book.ts';

@Injectable()
export class TurnsService {
  constructor(private readonly writer: Writer) {}

  complete(
    caller: Caller,
    id: string,
    { turn, completedAt }: CompletionInput,
  ): Promise<CompletionAnswer> {
    return this.#onChore(caller, id, async (chore, book) => {
      const { db, now } = book.change;
      const tappedAt = tapTimeOf(completedAt, now);
      const tap = { userId: caller.userId, tappedAt, turn };
      const result = completeTurn(chore, tap, book.household);
      if (result.outcome === 'counted') {
        const { outcome, ...finished } = result;
        return book.record(finished);
      }
      if (result.outcome === 'justDone') {
        const { byUserId } = result;
        return { ...chore, ignored: { reason: 'justDone', byUserId } };
      }
      const { kind, userId } = required(
        await findCompletion(db, { choreId: id, turn: result.turn }),
      );
      const reason = kind === 'done' ? 'alreadyDone' : 'alreadySkipped';
      return { ...chore, ignored: { reason, byUserId: userId } };
    });
  }

  skip(caller: Caller, id: string, { turn }: TurnInput): Promise<Chore> {
    return this.#onChore(caller, id, (chore, book) => {
      const tap = { userId: caller.userId, tappedAt: book.change.now, turn };
      return book.record(skipTurn(chore, tap, book.household));
    });
  }

  undo(caller: Caller, id: string, input: UndoInput): Promise<Chore> {
    return this.#onChore(caller, id, async (chore, book) => {
      const { change } = book;
      const { userId } = caller;
      const last = await findCompletion(change.db, {
        choreId: id,
        turn: chore.turn - 1,
      });
      const undone = undoTurn(
        chore,
        last?.undoPoint,
        { userId, isAdmin: userId === change.flat.adminId, ...input },
        book.household,
      );
      if (chore.status === 'done') await book.requireRoom();
      await deleteCompletion(change.db, required(last));
      await revokeXp(change, required(last).id);
      return book.save(undone);
    });
  }

  swap(caller: Caller, id: string, input: SwapInput): Promise<Chore> {
    return this.#onChore(caller, id, (chore, book) =>
      book.save(swapTurn(chore, input, book.household)),
    );
  }

  take(caller: Caller, id: string, { turn }: TurnInput): Promise<Chore> {
    const { userId } = caller;
    return this.#onChore(caller, id, (chore, book) =>
      book.save(takeTurn(chore, { userId, turn }, book.household)),
    );
  }

  #onChore<Answer>(
    caller: Caller,
    id: string,
    apply: (chore: Chore, book: ChoreBook) => Promise<Answer>,
  ): Promise<Answer> {
    return this.writer.inFlat(caller, async (change) => {
      const book = new ChoreBook(change);
      return apply(await book.get(id), book);
    });
  }
}
