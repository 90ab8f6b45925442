import { daysBetween, type Day } from '../calendar/day.ts';
import type { StatementLine } from '../contract/ledger.ts';
import type { OwnLine } from '../contract/people.ts';
import { t } from '../language/translate.ts';
import { titleOf } from '../ledger/even-cents.ts';

export const DAYS_SEEN_AFTER_SETTLING = 30;

/** Whether a leaver still sees their own statement. */
export function seesFormerFlat(
  { hasBalance, settledOn }: { hasBalance: boolean; settledOn: Day | null },
  today: Day,
): boolean {
  return (
    hasBalance ||
    (settledOn !== null &&
      daysBetween(settledOn, today) <= DAYS_SEEN_AFTER_SETTLING)
  );
}

/** A statement's line without anybody else's share. */
export function ownLineOf(
  { entry, changeMinor, balanceMinor }: StatementLine,
  nameOf: (userId: string) => string,
): Omit<OwnLine, 'mayVoid'> {
  return {
    id: entry.id,
    date: entry.date,
    description:
      entry.kind === 'settlement'
        ? t('{payer} paid {receiver}', {
            payer: nameOf(entry.fromId),
            receiver: nameOf(entry.toId),
          })
        : titleOf(entry),
    amountMinor: entry.amountMinor,
    changeMinor,
    balanceMinor,
    isDeleted: entry.deletedAt !== null,
  };
}
