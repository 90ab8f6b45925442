import {
  doerOf,
  forgiveTurn,
  giveTurnBack,
  holderToRemind,
  markNeeded,
  missedKeyOf,
  moveTurn,
  needsDoingMessageOf,
  personNow,
  required,
  skipTurn,
  swapTurn,
  takeTurn,
  tapTimeOf,
  tickStep,
  undoTurn,
  type ActivityEvent,
  type Chore,
  type CompletionAnswer,
  type CompletionInput,
  type Forgiving,
  type StepTick,
  type SwapInput,
  type TurnInput,
  type TurnMove,
  type UndoInput,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import {
  deleteCompletionsFrom,
  findCompletion,
} from '../db/queries/chore-completions.ts';
import { nudge } from '../notices/nudge.ts';
import { withdrawNotice } from '../notices/withdraw.ts';
import type { Caller } from '../write/caller.ts';
import { Writer } from '../write/writer.ts';
import { revokeXp } from '../xp/awards.ts';
import { ChoreBook } from './chore-book.ts';
import { complete } from './completing.ts';

const about = ({ id, title }: Chore) => ({ choreId: id, title });

/** A repeat that changes nothing is neither saved nor told. */
function saveIfChanged(
  book: ChoreBook,
  before: Chore,
  after: Chore,
  event: ActivityEvent | null,
): Promise<Chore> | Chore {
  if (after === before) return before;
  book.change.record(event);
  return after.wheelId === before.wheelId
    ? book.save(after)
    : book.saveEdit({ before, after });
}

@Injectable()
export class TurnsService {
  constructor(private readonly writer: Writer) {}

  complete(
    caller: Caller,
    id: string,
    { completedAt, ...input }: CompletionInput,
  ): Promise<CompletionAnswer> {
    return this.#onChore(caller, id, (chore, book) => {
      const { now, members } = book.change;
      const tappedAt = tapTimeOf(completedAt, now);
      const doneBy =
        input.doneBy && doerOf(members, { doneBy: input.doneBy, tappedAt });
      const ownerId =
        input.ownerId && personNow(members, input.ownerId)?.userId;
      const { userId } = caller;
      return complete(book, chore, {
        ...input,
        userId,
        tappedAt,
        doneBy,
        ownerId,
      });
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
      const last = await findCompletion(change.db, {
        choreId: id,
        turn: chore.turn - 1,
      });
      const undone = undoTurn(
        chore,
        last?.undoPoint,
        { ...book.actorOf(caller), ...input },
        book.household,
      );
      if (chore.status === 'done') await book.requireRoom();
      await deleteCompletionsFrom(change.db, {
        choreId: id,
        turn: undone.turn,
      });
      if (undone.turn < required(last).turn) {
        await withdrawNotice(change, missedKeyOf(id, undone.turn));
      }
      await revokeXp(change, required(last).id);
      change.record({
        kind: 'turnUndone',
        ...about(chore),
        was: required(last).kind === 'done' ? 'done' : 'skipped',
      });
      return book.save(undone);
    });
  }

  swap(caller: Caller, id: string, input: SwapInput): Promise<Chore> {
    return this.#onChore(caller, id, (chore, book) => {
      const swapped = swapTurn(chore, input, book.household);
      return saveIfChanged(book, chore, swapped, {
        kind: 'turnSwapped',
        ...about(chore),
        giverId: required(chore.assigneeId),
        takerId: input.userId,
      });
    });
  }

  move(caller: Caller, id: string, input: TurnMove): Promise<Chore> {
    return this.#onChore(caller, id, (chore, book) =>
      saveIfChanged(book, chore, moveTurn(chore, input, book.household), {
        kind: 'turnMoved',
        ...about(chore),
        from: required(chore.dueDay),
        to: input.dueDay,
      }),
    );
  }

  take(caller: Caller, id: string, { turn }: TurnInput): Promise<Chore> {
    const { userId } = caller;
    return this.#onChore(caller, id, (chore, book) =>
      saveIfChanged(
        book,
        chore,
        takeTurn(chore, { userId, turn }, book.household),
        { kind: 'turnTaken', ...about(chore) },
      ),
    );
  }

  giveBack(caller: Caller, id: string, { turn }: TurnInput): Promise<Chore> {
    return this.#onChore(caller, id, (chore, book) =>
      saveIfChanged(
        book,
        chore,
        giveTurnBack(chore, { ...book.actorOf(caller), turn }, book.household),
        {
          kind: chore.isTaken ? 'turnGivenBack' : 'swapTakenBack',
          ...about(chore),
        },
      ),
    );
  }

  forgive(caller: Caller, id: string, input: Forgiving): Promise<Chore> {
    return this.#onChore(caller, id, (chore, book) =>
      saveIfChanged(
        book,
        chore,
        forgiveTurn(chore, input, book.actorOf(caller), book.household),
        { kind: 'turnForgiven', ...about(chore), userId: input.userId },
      ),
    );
  }

  markNeeded(caller: Caller, id: string, { turn }: TurnInput): Promise<Chore> {
    return this.#onChore(caller, id, (chore, book) => {
      const { change } = book;
      const needed = markNeeded(chore, turn, book.household);
      if (needed !== chore) {
        change.push(
          change.accountHolderIds.filter(
            (userId) =>
              userId === needed.assigneeId ||
              (needed.assigneeId === null && userId !== caller.userId),
          ),
          needsDoingMessageOf(needed, change.now),
        );
      }
      return saveIfChanged(book, chore, needed, {
        kind: 'choreNeeded',
        ...about(chore),
      });
    });
  }

  remind(caller: Caller, id: string, { turn }: TurnInput): Promise<Chore> {
    return this.#onChore(caller, id, async (chore, { change }) => {
      const userId = holderToRemind(chore, turn, change.today);
      await nudge(change, {
        fromId: caller.userId,
        toId: userId,
        subject: { type: 'chore', id, turn: chore.turn },
        code: 'turnNudged',
        params: { title: chore.title },
      });
      change.record({ kind: 'turnReminded', ...about(chore), userId });
      return chore;
    });
  }

  tickStep(caller: Caller, id: string, tick: StepTick): Promise<Chore> {
    return this.#onChore(caller, id, (chore, book) =>
      saveIfChanged(book, chore, tickStep(chore, tick), null),
    );
  }

  #onChore<Answer>(
    caller: Caller,
    id: string,
    apply: (chore: Chore, book: ChoreBook) => Promise<Answer> | Answer,
  ): Promise<Answer> {
    return this.writer.inFlat(caller, async (change) => {
      const book = new ChoreBook(change);
      return apply(await book.get(id), book);
    });
  }
}
