import { isDeepStrictEqual } from 'node:util';
import {
  briefChange,
  checkVersion,
  contentOf,
  editExpense,
  expenseFrom,
  mayChangeCost,
  phrase,
  RuleError,
  withContent,
  XP_AWARDS,
  type Expense,
  type ExpenseEdit,
  type NewExpense,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { createEditRecords } from '../db/queries/entries.ts';
import type { Caller } from '../write/caller.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { FlatHooks } from '../write/flat-hooks.ts';
import { Writer } from '../write/writer.ts';
import { awardXp, revokeXp } from '../xp/awards.ts';
import {
  addEntry,
  authorityOf,
  booksOf,
  expenseEventOf,
  newEntry,
  confirmEntry,
  rewriteEntry,
  strikeEntry,
} from '../ledger/bookkeeping.ts';
import { requireOpenBooks } from '../ledger/books.ts';
import { reconsiderOffer, resplitRefunds } from '../offers/recounting.ts';
import {
  confirmRefundSize,
  expenseToRefund,
  findExpense,
  relinkRefund,
} from './refunds.ts';

export async function expenseToChange(
  change: FlatChange,
  { userId }: Caller,
  id: string,
): Promise<Expense> {
  const expense = await findExpense(change, id);
  if (!mayChangeCost(expense, authorityOf(change, userId))) {
    throw new RuleError(
      'forbidden',
      phrase(
        'notYourExpense',
        'Only whoever added an expense, or the admin, can change it',
      ),
    );
  }
  requireOpenBooks(change.flat, expense);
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
          phrase(
            'currencyHasEntries',
            'The currency cannot change once expenses or payments are recorded',
          ),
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
      const refunded = input.refundOf
        ? await expenseToRefund(change, input.refundOf)
        : undefined;
      const content = expenseFrom(input, booksOf(change), refunded);
      const expense = newEntry(change, content, { createdBy: userId });
      if (!confirmed) {
        await confirmRefundSize(change, expense);
        confirmEntry(change, { after: expense });
      }
      await relinkRefund(change, expense);
      await Promise.all([
        addEntry(change, expense),
        expense.kind === 'expense' &&
          awardXp(change, {
            userId,
            reason: 'expense',
            amount: XP_AWARDS.expense,
            sourceId: expense.id,
          }),
      ]);
      const itemIds = new Set(input.shoppingItemIds);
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
        throw new RuleError(
          'conflict',
          phrase('expenseDeleted', 'This expense was deleted'),
        );
      }
      if (before.evensCents) {
        throw new RuleError(
          'conflict',
          phrase(
            'eveningNotEdited',
            'Evening out the cents can be deleted, but not edited',
          ),
        );
      }
      const content = editExpense(before, edit, booksOf(change));
      if (isDeepStrictEqual(contentOf(before), content)) return before;
      checkVersion(edit.version, { before, after: content });

      const editedAt = change.now.toISOString();
      const after = { ...withContent(before, content), editedAt };
      if (!confirmed && after.amountMinor > before.amountMinor) {
        await confirmRefundSize(change, after);
      }
      await rewriteEntry(change, { before, after, confirmed });
      await resplitRefunds(change, after, { confirmed });
      await reconsiderOffer(change, before);
      await createEditRecords(change.db, [
        {
          expenseId: id,
          editedBy: caller.userId,
          editedAt,
          before: contentOf(before),
          after: content,
        },
      ]);
      change.record({
        kind: 'expenseEdited',
        entryId: id,
        ...briefChange({ before: contentOf(before), after: content }),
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
      await reconsiderOffer(change, entry);
      await relinkRefund(change, deleted);
      await revokeXp(change, id);
      await this.hooks.fire('expenseDeleted', change, { expenseId: id });
      change.record({ kind: 'expenseDeleted', ...expenseEventOf(entry) });
      return deleted;
    });
  }
}
