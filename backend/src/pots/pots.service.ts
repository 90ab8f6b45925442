import { randomUUID } from 'node:crypto';
import {
  describePot,
  foldText,
  hasStakes,
  LIMITS,
  openPotsOf,
  phrase,
  RuleError,
  type NewPot,
  type Pot,
  type PotEdit,
  type PotRecord,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { listBills } from '../db/queries/bills.ts';
import { listResidents } from '../db/queries/memberships.ts';
import { potIn } from '../ledger/books.ts';
import { recount } from '../offers/recounting.ts';
import { recordPayment, requireParty } from '../settlements/settlements.ts';
import { SectionRegistry, type FlatView } from '../sync/section-registry.ts';
import type { Caller } from '../write/caller.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { Writer } from '../write/writer.ts';

async function potsSection({ db, flat }: FlatView): Promise<Pot[]> {
  const pots = openPotsOf(flat.ledger);
  if (pots.length === 0) return [];
  const members = await listResidents(db, { flatId: flat.id });
  return pots.map((pot) => describePot(flat.ledger, pot, members));
}

function requireRoomForPot({ flat: { ledger } }: FlatChange): void {
  if (openPotsOf(ledger).length >= LIMITS.pots) {
    throw new RuleError(
      'conflict',
      phrase('tooManyPots', 'A flat can have at most {most} pots', {
        most: LIMITS.pots,
      }),
    );
  }
  if (ledger.pots.length >= LIMITS.potsEver) {
    throw new RuleError(
      'conflict',
      phrase(
        'tooManyPotsEver',
        'A flat can have at most {most} pots, closed ones included',
        { most: LIMITS.potsEver },
      ),
    );
  }
}

function requireFreeName({ flat }: FlatChange, { id, name }: PotRecord): void {
  const isTaken = openPotsOf(flat.ledger).some(
    (other) => other.id !== id && foldText(other.name) === foldText(name),
  );
  if (isTaken) {
    throw new RuleError(
      'conflict',
      phrase('potNameTaken', 'There is already a pot called “{name}”', {
        name,
      }),
      { field: 'name' },
    );
  }
}

function storePot(change: FlatChange, pot: PotRecord): void {
  const { ledger } = change.flat;
  const pots = ledger.pots.some(({ id }) => id === pot.id)
    ? ledger.pots.map((known) => (known.id === pot.id ? pot : known))
    : [...ledger.pots, pot];
  change.setLedger({ ...ledger, pots });
}

/** A pot's entries are ordinary ones, which name it by `potId`. */
@Injectable()
export class PotsService {
  constructor(
    private readonly writer: Writer,
    sections: SectionRegistry,
  ) {
    sections.provide('pots', potsSection);
  }

  start(caller: Caller, { name, paidIn = [], date }: NewPot): Promise<Pot> {
    return this.writer.inFlat(caller, async (change) => {
      const pot = { id: randomUUID(), name, isClosed: false };
      requireRoomForPot(change);
      requireFreeName(change, pot);
      storePot(change, pot);
      change.record({ kind: 'potStarted', name });
      for (const { userId, amountMinor } of paidIn) {
        const payment = {
          potId: pot.id,
          fromId: change.member(userId, 'paidIn').userId,
          toId: pot.id,
          amountMinor,
          date: date ?? change.today,
        };
        requireParty(change, payment);
        await recordPayment(change, { payment, confirmed: true });
      }
      return describePot(change.flat.ledger, pot, change.members);
    });
  }

  rename(caller: Caller, id: string, { name }: PotEdit): Promise<Pot> {
    return this.writer.inFlat(caller, async (change) => {
      const before = potIn(change.flat, id);
      const pot = { ...before, name };
      if (name !== before.name) {
        requireFreeName(change, pot);
        storePot(change, pot);
        change.record({ kind: 'potRenamed', name, formerName: before.name });
      }
      return describePot(change.flat.ledger, pot, change.members);
    });
  }

  close(caller: Caller, id: string): Promise<Pot> {
    return this.writer.inFlat(caller, async (change) => {
      const { db, flat, members } = change;
      const pot = potIn(flat, id);
      const { name } = pot;
      if (hasStakes(flat.ledger, id)) {
        throw new RuleError(
          'conflict',
          phrase(
            'potHasStakes',
            '“{name}” can close only when every stake is zero',
            { name },
          ),
        );
      }
      const bill = (await listBills(db, { flatId: flat.id })).find(
        ({ potId, status }) => potId === id && status !== 'ended',
      );
      if (bill) {
        throw new RuleError(
          'conflict',
          phrase('potHasBill', 'Stop “{description}” first: it uses “{name}”', {
            description: bill.description,
            name,
          }),
        );
      }
      if (!pot.isClosed) {
        storePot(change, { ...pot, isClosed: true });
        change.record({ kind: 'potClosed', name });
        // Its entries can no longer change, so their offers go.
        await recount(change, 'unsettled');
      }
      return describePot(flat.ledger, pot, members);
    });
  }
}
