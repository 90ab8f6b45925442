import {
  findLine,
  RuleError,
  type NewSettlement,
  type Settlement,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { findEntry } from '../db/queries/entries.ts';
import { nudge } from '../notices/nudge.ts';
import type { Caller } from '../write/caller.ts';
import { found } from '../write/refusals.ts';
import { Writer } from '../write/writer.ts';
import { recordPayment, requireParty, voidPayment } from './settlements.ts';

@Injectable()
export class SettlementsService {
  constructor(private readonly writer: Writer) {}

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
      const { flat } = change;
      change.member(debtorId, 'userId');
      const line = findLine(flat.ledger.plan, {
        fromId: debtorId,
        toId: caller.userId,
      });
      if (!line) throw new RuleError('conflict', 'They owe you nothing');
      change.record(null);
      await nudge(change, {
        fromId: caller.userId,
        toId: debtorId,
        subject: { type: 'debt', id: caller.userId },
        code: 'debtNudged',
        params: { amountMinor: line.amountMinor },
      });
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
