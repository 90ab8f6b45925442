import {
  mayRecordOrVoid,
  RuleError,
  type NewSettlement,
  type Settlement,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { findEntry } from '../db/queries/entries.ts';
import type { Caller } from '../write/caller.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { found } from '../write/refusals.ts';
import { Writer } from '../write/writer.ts';
import {
  addEntry,
  authorityOf,
  newEntryFields,
  strikeEntry,
} from './bookkeeping.ts';

function requireParty(
  change: FlatChange,
  { userId }: Caller,
  payment: NewSettlement,
): void {
  if (!mayRecordOrVoid(payment, authorityOf(change, userId))) {
    throw new RuleError(
      'forbidden',
      'Only the two people in a payment, or the admin, can record or void it',
    );
  }
}

@Injectable()
export class SettlementsService {
  constructor(private readonly writer: Writer) {}

  record(caller: Caller, payment: NewSettlement): Promise<Settlement> {
    return this.writer.inFlat(caller, async (change) => {
      change.member(payment.fromId, 'fromId');
      change.member(payment.toId, 'toId');
      requireParty(change, caller, payment);
      const settlement: Settlement = {
        kind: 'settlement',
        ...newEntryFields(change, caller.userId),
        ...payment,
      };
      await addEntry(change, settlement);
      return settlement;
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
      requireParty(change, caller, settlement);
      return strikeEntry(change, {
        entry: settlement,
        userId: caller.userId,
        confirmed,
      });
    });
  }
}
