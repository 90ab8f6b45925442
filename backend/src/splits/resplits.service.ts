import {
  plainMoneyFormat,
  type Expense,
  type ResplitList,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { Database } from '../db/database.ts';
import { findFlat } from '../db/queries/flats.ts';
import { listResidents } from '../db/queries/memberships.ts';
import {
  findOffer,
  listOfferedExpenses,
  replaceOffers,
} from '../db/queries/resplit-offers.ts';
import type { Caller } from '../write/caller.ts';
import { FlatHooks } from '../write/flat-hooks.ts';
import { flatIdOf, found } from '../write/refusals.ts';
import { Writer } from '../write/writer.ts';
import { expenseEventOf } from '../ledger/bookkeeping.ts';
import { expenseToChange } from '../expenses/expenses.service.ts';
import { resplitterOf, reviewOffers } from './resplit-offers.ts';

@Injectable()
export class ResplitsService {
  constructor(
    private readonly database: Database,
    private readonly writer: Writer,
    hooks: FlatHooks,
  ) {
    hooks.on('presenceChanged', reviewOffers);
  }

  list(caller: Caller): Promise<ResplitList> {
    const flatId = flatIdOf(caller);
    return this.database.snapshot(async (db) => {
      const resplit = await resplitterOf(db, flatId, {
        people: await listResidents(db, { flatId }),
        format: plainMoneyFormat(found(await findFlat(db, { flatId }), 'flat')),
      });
      const expenses = await listOfferedExpenses(db, { flatId });
      return { offers: expenses.flatMap((expense) => resplit(expense) ?? []) };
    });
  }

  decline(caller: Caller, id: string): Promise<Expense> {
    return this.writer.inFlat(caller, async (change) => {
      const expense = await expenseToChange(change, caller, id);
      const offer = await findOffer(change.db, { expenseId: id });
      if (!offer || offer.isDeclined) return expense;
      await replaceOffers(change.db, {
        flatId: change.flat.id,
        expenseIds: [id],
        offers: [{ ...offer, isDeclined: true }],
      });
      change.touch('ledger');
      change.record({ kind: 'resplitDeclined', ...expenseEventOf(expense) });
      return expense;
    });
  }
}
