import {
  partingOf,
  partnerOf,
  phrase,
  RuleError,
  settleApart,
  settleTogether,
  todaysIdOf,
  withoutParting,
  type Claim,
  type Couple,
  type MemberEdit,
} from '@flatmate/core';
import { matchStandingOrders } from '../bills/standing-orders.ts';
import { joinOrderOf } from '../ledger/bookkeeping.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { recordPayment } from './settlements.ts';

function tellTheOther(
  change: FlatChange,
  code: 'settlingTogether' | 'settlingApart',
  [first, second]: Couple,
): void {
  const { flat, now, actorId, accountHolderIds } = change;
  const readers: Couple[] = [
    [first, second],
    [second, first],
  ];
  for (const [userId, partnerId] of readers) {
    if (userId === actorId || !accountHolderIds.includes(userId)) continue;
    change.push([userId], {
      key: `${code}:${flat.revision}`,
      code,
      params: { partnerId },
      fireAt: now.toISOString(),
      subject: { type: 'member', id: userId },
      fromId: actorId ?? undefined,
    });
  }
}

function pair(change: FlatChange, userIds: Couple): void {
  const { ledger } = change.flat;
  const field = 'settlesWith';
  if (userIds[0] === userIds[1]) {
    throw new RuleError(
      'invalid',
      phrase('settlesWithSelf', 'It takes two people to settle together'),
      { field },
    );
  }
  for (const userId of userIds) {
    change.activeMember(userId, field);
    const partnerId = partnerOf(userId, ledger.couples);
    if (!partnerId) continue;
    throw new RuleError(
      'conflict',
      phrase(
        'alreadySettlesWith',
        '{name} already settles together with {partner}. End that first',
        {
          name: change.shownName(userId),
          partner: change.shownName(partnerId),
        },
      ),
      { field },
    );
  }
  change.setLedger(settleTogether(ledger, userIds, joinOrderOf(change)));
  change.lastSteps.add(matchStandingOrders);
  change.record({ kind: 'settlingTogether', userIds });
  tellTheOther(change, 'settlingTogether', userIds);
}

/** Nothing happens to someone who settles alone. */
export function part(change: FlatChange, userId: string): void {
  const { ledger } = change.flat;
  const partnerId = partnerOf(userId, ledger.couples);
  if (!partnerId) return;
  change.setLedger(settleApart(ledger, userId, joinOrderOf(change)));
  change.lastSteps.add(matchStandingOrders);
  tellTheOther(change, 'settlingApart', [userId, partnerId]);
}

/** A name settles as it did before a wrong claim, unless its partner has left or has another. */
export function restoreCouple(
  change: FlatChange,
  { nameId, partnerId }: Claim,
): void {
  const formerId = partnerId && todaysIdOf(partnerId, change.members);
  if (partnerOf(nameId, change.flat.ledger.couples) === formerId) return;
  part(change, nameId);
  const isFree = (userId: string): boolean =>
    change.activeMemberIds.includes(userId) &&
    !partnerOf(userId, change.flat.ledger.couples);
  if (formerId && formerId !== nameId && [nameId, formerId].every(isFree)) {
    pair(change, [nameId, formerId]);
  }
}

async function answerParting(
  change: FlatChange,
  userId: string,
  callItEven: boolean,
): Promise<void> {
  const debt = partingOf(change.flat.ledger, userId);
  if (!debt) return;
  change.setLedger(withoutParting(change.flat.ledger, userId));
  if (!callItEven) return change.record({ kind: 'debtKept', ...debt });
  const payment = { ...debt, date: change.today };
  await recordPayment(change, { payment, confirmed: true });
}

/** The caller has checked that the write's actor is that member or the admin. */
export async function editSettling(
  change: FlatChange,
  userId: string,
  { settlesWith, callItEven }: Pick<MemberEdit, 'settlesWith' | 'callItEven'>,
): Promise<void> {
  const partnerId = partnerOf(userId, change.flat.ledger.couples);
  if (settlesWith && settlesWith !== partnerId) {
    pair(change, [userId, settlesWith]);
  } else if (settlesWith === null && partnerId) {
    part(change, userId);
    change.record({ kind: 'settlingApart', userIds: [userId, partnerId] });
  }
  if (callItEven !== undefined) await answerParting(change, userId, callItEven);
}
