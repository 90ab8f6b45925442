import {
  betweenSides,
  findLine,
  phrase,
  RuleError,
  sideOf,
  type NewSettlement,
  type Settlement,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { findEntry } from '../db/queries/entries.ts';
import { nudge } from '../notices/nudge.ts';
import type { Caller } from '../write/caller.ts';
import { FlatHooks } from '../write/flat-hooks.ts';
import { found } from '../write/refusals.ts';
import { Writer } from '../write/writer.ts';
import { recordPayment, requireParty, voidPayment } from './settlements.ts';
import { part, restoreCouple } from './settling-together.ts';

@Injectable()
export class SettlementsService {
  constructor(
    private readonly writer: Writer,
    hooks: FlatHooks,
  ) {
    hooks.on('memberLeft', async (change, { userId }) => part(change, userId));
    hooks.on('claimTakenBack', async (change, claim) =>
      restoreCouple(change, claim),
    );
  }

  record(
    caller: Caller,
    payment: NewSettlement,
    confirmed: boolean,
  ): Promise<Settlement> {
    return this.writer.inFlat(caller, async (change) => {
      requireParty(change, payment);
      return recordPayment(change, { payment, confirmed });
    });
  }

  remind(caller: Caller, debtorId: string): Promise<void> {
    return this.writer.inFlat(caller, async (change) => {
      const { ledger } = change.flat;
      const toId = caller.userId;
      change.member(debtorId, 'userId');
      const line = findLine(
        ledger.plan,
        betweenSides({ fromId: debtorId, toId }, ledger.couples),
      );
      if (!line) {
        throw new RuleError(
          'conflict',
          phrase('owesYouNothing', 'They owe you nothing'),
        );
      }
      const reachable = sideOf(debtorId, ledger.couples).filter((userId) =>
        change.accountHolderIds.includes(userId),
      );
      const reminded = (reachable.length > 0 ? reachable : [debtorId]).map(
        (fromId) => ({ fromId, toId }),
      );
      for (const { fromId } of reminded) {
        await nudge(change, {
          fromId: toId,
          toId: fromId,
          subject: { type: 'debt', id: toId },
          code: 'debtNudged',
          params: { amountMinor: line.amountMinor },
        });
      }
      const earlier = ledger.reminded.filter(
        (each) => !findLine(reminded, each),
      );
      change.setLedger({ ...ledger, reminded: [...earlier, ...reminded] });
      change.record(null);
    });
  }

  void(
    caller: Caller,
    { id, confirmed }: { id: string; confirmed: boolean },
  ): Promise<Settlement> {
    return this.writer.inFlat(caller, async (change) => {
      const entry = await findEntry(change.db, { flat: change.flat, id });
      const settlement = found(
        entry?.kind === 'settlement' ? entry : null,
        'payment',
      );
      requireParty(change, settlement);
      return voidPayment(change, { settlement, confirmed });
    });
  }
}
