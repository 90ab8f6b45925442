import { isDeepStrictEqual } from 'node:util';
import {
  contentOf,
  costFrom,
  editExpense,
  leaversOn,
  mayChangeCost,
  RuleError,
  withContent,
  XP_AWARDS,
  type CostItem,
  type Expense,
  type ExpenseContent,
  type ExpenseEdit,
  type NewExpense,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { createEditRecord, findEntry } from '../db/queries/entries.ts';
import type { Caller } from '../write/caller.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { FlatHooks } from '../write/flat-hooks.ts';
import { found } from '../write/refusals.ts';
import { Writer } from '../write/writer.ts';
import { awardXp, revokeXp } from '../xp/awards.ts';
import {
  addEntry,
  authorityOf,
  booksOf,
  expenseEventOf,
  newEntry,
  confirmLeavers,
  rewriteEntry,
  strikeEntry,
} from '../ledger/bookkeeping.ts';
import { reconsiderOffer } from '../splits/resplit-offers.ts';

export async function expenseToChange(
  change: FlatChange,
  { userId }: Caller,
  id: string,
): Promise<Expense> {
  const entry = await findEntry(change.db, { flat: change.flat, id });
  const expense = found(entry?.kind === 'settlement' ? null : entry, 'expense');
  if (!mayChangeCost(expense, authorityOf(change, userId))) {
    throw new RuleError(
      'forbidden',
      'Only whoever added an expense, or the admin, can change it',
    );
  }
  return expense;
}

/** One side of an edit for the activity, without the days and the items that both sides have. */
function briefly(
  { participants, items, ...content }: ExpenseContent,
  other: ExpenseContent,
): ExpenseContent {
  const isKept = (item: CostItem): boolean =>
    other.items?.some((known) => isDeepStrictEqual(known, item)) ?? false;
  return { ...content, items: items?.filter((item) => !isKept(item)) };
}

@Injectable()
export class ExpensesService {
  constructor(
    private readonly writer: Writer,
    private readonly hooks: FlatHooks,
  ) {
    hooks.on('currencyChanging', async ({ flat }) => {
      if (flat.ledger.entryCount > 0) {
        throw new RuleError(
          'conflict',
          'The currency cannot change once expenses or payments are recorded',
          {
            field: 'currency',
          },
        );
      }
    });
  }

  add(
    caller: Caller,
    { input, confirmed }: { input: NewExpense; confirmed: boolean },
  ): Promise<Expense> {
    const { userId } = caller;
    return this.writer.inFlat(caller, async (change) => {
      const { kind = 'expense', date, shoppingItemId } = input;
      const books = booksOf(change);
      const cost = costFrom(input, books, leaversOn(input, books.people));
      const expense = newEntry(
        change,
        { kind, date, ...cost },
        { createdBy: userId },
      );
      if (!confirmed) confirmLeavers(change, { after: expense });
      await Promise.all([
        addEntry(change, expense),
        kind === 'expense' &&
          awardXp(change, {
            userId,
            reason: 'expense',
            amount: XP_AWARDS.expense,
            sourceId: expense.id,
          }),
      ]);
      const itemIds = new Set(input.shoppingItemIds);
      if (shoppingItemId) itemIds.add(shoppingItemId);
      if (itemIds.size > 0) {
        await this.hooks.fire('itemsExpensed', change, {
          itemIds: [...itemIds],
          expenseId: expense.id,
          payerId: expense.payerId,
        });
      }
      change.record({ kind: 'expenseAdded', ...expenseEventOf(expense) });
      return expense;
    });
  }

  edit(
    caller: Caller,
    {
      id,
      edit,
      confirmed,
    }: { id: string; edit: ExpenseEdit; confirmed: boolean },
  ): Promise<Expense> {
    return this.writer.inFlat(caller, async (change) => {
      const before = await expenseToChange(change, caller, id);
      if (before.deletedAt) {
        throw new RuleError('conflict', 'This expense was deleted');
      }
      const content = editExpense(before, edit, booksOf(change));
      if (isDeepStrictEqual(contentOf(before), content)) return before;

      const editedAt = change.now.toISOString();
      const after = { ...withContent(before, content), editedAt };
      await rewriteEntry(change, { before, after, confirmed });
      if (before.period) await reconsiderOffer(change, after);
      await createEditRecord(change.db, {
        expenseId: id,
        editedBy: caller.userId,
        editedAt,
        before: contentOf(before),
        after: content,
      });
      change.record({
        kind: 'expenseEdited',
        entryId: id,
        before: briefly(contentOf(before), content),
        after: briefly(content, before),
      });
      return after;
    });
  }

  delete(
    caller: Caller,
    { id, confirmed }: { id: string; confirmed: boolean },
  ): Promise<Expense> {
    return this.writer.inFlat(caller, async (change) => {
      const entry = await expenseToChange(change, caller, id);
      if (entry.deletedAt) return entry;
      const deleted = await strikeEntry(change, {
        entry,
        userId: caller.userId,
        confirmed,
      });
      if (entry.period) await reconsiderOffer(change, deleted);
      await revokeXp(change, id);
      await this.hooks.fire('expenseDeleted', change, { expenseId: id });
      change.record({ kind: 'expenseDeleted', ...expenseEventOf(entry) });
      return deleted;
    });
  }
}
