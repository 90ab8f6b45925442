import {
  cancelMiss,
  completeTurn,
  missedKeyOf,
  type Chore,
  type ChoreCompletion,
  type CompletionAnswer,
  type IgnoredTap,
  type Tap,
} from '@flatmate/core';
import {
  findCompletion,
  updateCompletion,
} from '../db/queries/chore-completions.ts';
import { withdrawNotice } from '../notices/withdraw.ts';
import type { ChoreBook } from './chore-book.ts';

const REASONS: Record<ChoreCompletion['kind'], IgnoredTap['reason']> = {
  done: 'alreadyDone',
  skipped: 'alreadySkipped',
  missed: 'alreadyMissed',
};

function ignore(
  chore: Chore,
  reason: IgnoredTap['reason'],
  byUserId: string,
): CompletionAnswer {
  return { ...chore, ignored: { reason, byUserId } };
}

async function completePastTurn(
  book: ChoreBook,
  chore: Chore,
  tap: Tap & { turn: number },
): Promise<CompletionAnswer> {
  const { db } = book.change;
  const choreId = chore.id;
  const over = await findCompletion(db, { choreId, turn: tap.turn });
  // It was missed a moment ago, and timed work has yet to say so.
  if (!over) {
    return ignore(chore, 'alreadyMissed', chore.assigneeId ?? tap.userId);
  }
  if (over.kind !== 'missed') {
    return ignore(chore, REASONS[over.kind], over.userId);
  }

  const next = await findCompletion(db, { choreId, turn: tap.turn + 1 });
  const late = cancelMiss(chore, { missed: over, next }, tap, book.household);
  switch (late.outcome) {
    case 'pastTurn':
      return ignore(chore, 'alreadyMissed', over.userId);
    case 'justDone':
      return ignore(chore, 'justDone', late.byUserId);
    case 'laterTurn':
      return complete(book, chore, {
        ...tap,
        turn: late.turn,
        ownerId: undefined,
      });
    case 'counted':
      await updateCompletion(db, late.done);
      if (late.next) await updateCompletion(db, late.next);
      await withdrawNotice(book.change, missedKeyOf(choreId, tap.turn));
      await book.credit(late.done);
      return book.save(late.chore);
  }
}

export async function complete(
  book: ChoreBook,
  chore: Chore,
  tap: Tap,
): Promise<CompletionAnswer> {
  const result = completeTurn(chore, tap, book.household);
  switch (result.outcome) {
    case 'pastTurn':
      return completePastTurn(book, chore, { ...tap, turn: result.turn });
    case 'justDone':
      return ignore(chore, 'justDone', result.byUserId);
    case 'counted':
      await book.recordMisses(result.misses);
      return book.record(result);
  }
}
