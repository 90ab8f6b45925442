import {
  claimedNameOf,
  claimOpenUntil,
  dayAt,
  distinctNames,
  findPerson,
  formatMoney,
  FORMER_FLATMATE,
  hasBalance,
  inLanguage,
  linesOf,
  netOf,
  netsOf,
  ownLineOf,
  paymentClearing,
  phrase,
  plainMoneyFormat,
  RuleError,
  seesFormerFlat,
  shown,
  sideOf,
  stakesOf,
  t,
  type Entry,
  type FormerFlat,
  type FormerStatement,
  type NewSettlement,
  type PlannedPayment,
  type Settlement,
  type StatementQuery,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock.ts';
import { Database } from '../db/database.ts';
import { findEntry } from '../db/queries/entries.ts';
import { findFlat } from '../db/queries/flats.ts';
import {
  listMembershipsOf,
  listResidents,
  type Resident,
} from '../db/queries/memberships.ts';
import type { FlatRow, MembershipRow } from '../db/schema/flats.ts';
import { requireOpenBooks } from '../ledger/books.ts';
import { statementPage } from '../ledger/ledger.service.ts';
import { offeredToLeaver } from '../offers/own-offers.ts';
import {
  recordPayment,
  requireEnds,
  voidPayment,
} from '../settlements/settlements.ts';
import type { Caller } from '../write/caller.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { found } from '../write/refusals.ts';
import { Writer } from '../write/writer.ts';
import { openOwnFlat } from './members.service.ts';

function isOpenTo(
  leaver: Resident | MembershipRow,
  flat: FlatRow,
  { now, offered }: { now: Date; offered: FormerFlat['offered'] },
): boolean {
  const { userId, status, mergingInto, settledOn } = leaver;
  const today = dayAt(now, flat.timeZone);
  return (
    status === 'left' &&
    // A claim that was taken back is nobody's former life.
    mergingInto === null &&
    (offered !== undefined ||
      claimOpenUntil(leaver, flat, today) !== null ||
      seesFormerFlat(
        { hasBalance: hasBalance(flat.ledger, userId), settledOn },
        today,
      ))
  );
}

function leaverIn(
  { flat, members, now }: Pick<FlatChange, 'flat' | 'members' | 'now'>,
  caller: Caller,
  offered?: FormerFlat['offered'],
): Resident {
  const member = members.find(({ userId }) => userId === caller.userId);
  return found(
    member && isOpenTo(member, flat, { now, offered }) ? member : null,
    'flat',
  );
}

export function describeFormerFlat(
  { flat, now }: Pick<FlatChange, 'flat' | 'now'>,
  leaver: Resident | MembershipRow,
): FormerFlat {
  const { id, name, currency, currencyDecimals, ledger, timeZone } = flat;
  const claimedName =
    claimOpenUntil(leaver, flat, dayAt(now, timeZone)) && claimedNameOf(leaver);
  const netMinor = netOf(ledger, leaver.userId);
  const stakes = stakesOf(ledger, leaver.userId);
  return {
    flatId: id,
    name,
    netMinor,
    currency,
    currencyDecimals,
    ...(stakes.length > 0 && { stakes }),
    ...(claimedName && { claimedName }),
  };
}

/** A leaver's lines of the plan, or in a pot the payment that clears their stake. */
function linesToSettle(
  { ledger }: FlatRow,
  userId: string,
  potId?: string,
): PlannedPayment[] {
  if (!potId) return linesOf(ledger.plan, userId);
  const stakeMinor = netsOf(ledger, potId)[userId];
  return stakeMinor ? [paymentClearing({ potId, stakeMinor }, userId)] : [];
}

function requireInPlan(
  { flat }: FlatChange,
  userId: string,
  payment: NewSettlement,
): void {
  const { couples } = flat.ledger;
  const line = linesToSettle(flat, userId, payment.potId).find(
    ({ fromId, toId }) =>
      sideOf(fromId, couples).includes(payment.fromId) &&
      sideOf(toId, couples).includes(payment.toId),
  );
  if (!line || !isParty(userId, payment)) {
    throw new RuleError(
      'forbidden',
      phrase(
        'paymentNotInPlan',
        'You can only record the payments that your statement lists',
      ),
    );
  }
  if (payment.amountMinor > line.amountMinor) {
    throw new RuleError(
      'forbidden',
      phrase(
        'paymentAbovePlan',
        'You can record at most {amount}. Someone in the flat records any more',
        {
          amount: shown(line.amountMinor, (minor) =>
            formatMoney(minor, plainMoneyFormat(flat)),
          ),
        },
      ),
      { field: 'amountMinor' },
    );
  }
}

const isParty = (userId: string, { fromId, toId }: NewSettlement): boolean =>
  userId === fromId || userId === toId;

function mayVoid({ userId, removed, leftAt }: Resident, entry: Entry): boolean {
  return (
    entry.kind === 'settlement' &&
    entry.createdBy === userId &&
    !removed &&
    leftAt !== null &&
    entry.createdAt >= leftAt
  );
}

/** All that someone who has left still sees and does: their own statement and payments. */
@Injectable()
export class FormerFlatsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly writer: Writer,
  ) {}

  list({ userId }: Caller): Promise<FormerFlat[]> {
    return this.database.snapshot(async (db) => {
      const now = this.clock.now();
      const formerFlats: FormerFlat[] = [];
      for (const membership of await listMembershipsOf(db, { userId })) {
        const { flatId, status } = membership;
        const flat = status === 'left' && (await findFlat(db, { flatId }));
        if (!flat) continue;
        const offered = await offeredToLeaver(db, flat, userId);
        if (!isOpenTo(membership, flat, { now, offered })) continue;
        formerFlats.push({
          ...describeFormerFlat({ flat, now }, membership),
          offered,
        });
      }
      return formerFlats;
    });
  }

  statement(
    caller: Caller,
    { flatId, cursor, potId }: StatementQuery & { flatId: string },
  ): Promise<FormerStatement> {
    return this.database.snapshot(async (db) => {
      const flat = found(await findFlat(db, { flatId }), 'flat');
      const members = await listResidents(db, { flatId });
      const now = this.clock.now();
      const offered = await offeredToLeaver(db, flat, caller.userId);
      const leaver = leaverIn({ flat, members, now }, caller, offered);
      const { userId } = leaver;
      const page = await statementPage(db, { flat, userId, cursor, potId });
      const names = inLanguage(caller.language, () => distinctNames(members));
      const nameOf = (id: string): string =>
        names.get(id) ??
        flat.ledger.pots.find((pot) => pot.id === id)?.name ??
        t(FORMER_FLATMATE);
      return inLanguage(caller.language, () => ({
        ...describeFormerFlat({ flat, now }, leaver),
        offered,
        today: dayAt(now, flat.timeZone),
        mayPay: !leaver.removed,
        debts: linesToSettle(flat, userId, potId).map((line) => {
          const owes = line.fromId === userId;
          return {
            ...line,
            displayName: nameOf(owes ? line.toId : line.fromId),
            payTo: owes && !potId ? findPerson(members, line.toId).payTo : null,
          };
        }),
        lines: page.lines.map((line) => ({
          ...ownLineOf(line, nameOf),
          mayVoid: !line.entry.deletedAt && mayVoid(leaver, line.entry),
        })),
        nextCursor: page.nextCursor,
      }));
    });
  }

  pay(
    caller: Caller,
    { flatId, confirmed }: { flatId: string; confirmed: boolean },
    payment: NewSettlement,
  ): Promise<Settlement> {
    return this.#write(caller, flatId, (change, { userId }) => {
      requireEnds(change, payment);
      requireInPlan(change, userId, payment);
      return recordPayment(change, { payment, confirmed });
    });
  }

  void(
    caller: Caller,
    { flatId, id }: { flatId: string; id: string },
  ): Promise<Settlement> {
    return this.#write(caller, flatId, async (change, leaver) => {
      const entry = await findEntry(change.db, { flat: change.flat, id });
      const isOwn =
        entry?.kind === 'settlement' && isParty(leaver.userId, entry);
      const settlement = found(isOwn ? entry : null, 'payment');
      if (!mayVoid(leaver, settlement)) {
        throw new RuleError(
          'forbidden',
          phrase(
            'notRecordedSinceLeaving',
            'You can only void a payment that you recorded after leaving',
          ),
        );
      }
      requireOpenBooks(change.flat, settlement);
      return voidPayment(change, { settlement, confirmed: true });
    });
  }

  #write<Answer>(
    caller: Caller,
    flatId: string,
    apply: (change: FlatChange, leaver: Resident) => Promise<Answer>,
  ): Promise<Answer> {
    return this.writer.asUser(caller, async (write) => {
      const change = await openOwnFlat(write, caller, flatId);
      const leaver = leaverIn(change, caller);
      if (leaver.removed) {
        throw new RuleError(
          'forbidden',
          phrase(
            'statementReadOnly',
            'You can only read this statement. Someone in the flat records your payments',
          ),
        );
      }
      return apply(change, leaver);
    });
  }
}
