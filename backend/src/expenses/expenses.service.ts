import {
  editedFields,
  costFrom,
  editExpense,
  mayChangeCost,
  RuleError,
  versionOf,
  XP_AWARDS,
  type Expense,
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
  newExpense,
  rewriteEntry,
  strikeEntry,
} from './bookkeeping.ts';

async function expenseToChange(
  change: FlatChange,
  { userId }: Caller,
  id: string,
): Promise<Expense> {
  const entry = await findEntry(change.db, { flat: change.flat, id });
  const expense = found(entry?.kind === 'expense' ? entry : null, 'expense');
  if (!mayChangeCost(expense, authorityOf(change, userId))) {
    throw new RuleError(
      'forbidden',
      'Only whoever added an expense, or the admin, can change it',
    );
  }
  return expense;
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

  add(caller: Caller, input: NewExpense): Promise<Expense> {
    const { userId } = caller;
    return this.writer.inFlat(caller, async (change) => {
      const expense = newExpense(change, {
        ...costFrom(input, booksOf(change)),
        date: input.date,
        createdBy: userId,
      });
      await Promise.all([
        addEntry(change, expense),
        awardXp(change, {
          userId,
          reason: 'expense',
          amount: XP_AWARDS.expense,
          sourceId: expense.id,
        }),
      ]);
      if (input.shoppingItemId !== undefined) {
        await this.hooks.fire('itemExpensed', change, {
          itemId: input.shoppingItemId,
          expenseId: expense.id,
        });
      }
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
      const version = editExpense(before, edit, booksOf(change));
      if (editedFields(before, version).length === 0) return before;

      const editedAt = change.now.toISOString();
      const after = { ...before, ...version, editedAt };
      await rewriteEntry(change, { before, after, confirmed });
      await createEditRecord(change.db, {
        expenseId: id,
        editedBy: caller.userId,
        editedAt,
        before: versionOf(before),
        after: version,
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
      await revokeXp(change, id);
      await this.hooks.fire('expenseDeleted', change, { expenseId: id });
      return deleted;
    });
  }
}
