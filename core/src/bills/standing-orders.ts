import type { Day } from '../calendar/day.ts';
import type { BillCost, BillEdit, RecurringBill } from '../contract/bills.ts';
import type { EntryContent } from '../contract/entries.ts';
import { findPerson, type Books } from '../costs/books.ts';
import { withoutUnused } from '../costs/cost.ts';
import { phrase } from '../language/index.ts';
import type { Parties } from '../ledger/couples.ts';
import { refuseBill } from './bill-cost.ts';

type OrderTerms = Parties & { kind: 'settlement'; amountMinor: number };

/** A bill that posts a payment. Its payer is who sends that, and it has no shares. */
export type StandingOrder = RecurringBill & OrderTerms;

const ONLY_OF_COSTS = [
  'payers',
  'participants',
  'everyone',
  'byRoom',
  'byItems',
  'items',
  'original',
  'covers',
] as const;

export function isStandingOrder<Bill extends Pick<RecurringBill, 'kind'>>(
  bill: Bill,
): bill is Bill & OrderTerms {
  return bill.kind === 'settlement';
}

/** Checks what a new or edited standing order says of money and people. */
export function orderTermsFrom(
  input: BillEdit & Pick<BillCost, 'description'>,
  { people }: Books,
): BillCost {
  const { description, amountMinor, potId } = input;
  const stray = ONLY_OF_COSTS.find((name) => input[name]);
  if (stray) {
    refuseBill(
      stray,
      phrase(
        'orderIsNotSplit',
        'A standing order is a payment, and takes no {field}',
        { field: stray },
      ),
    );
  }
  if (!amountMinor) {
    refuseBill(
      'amountMinor',
      phrase('orderNeedsAmount', 'A standing order needs a fixed amount'),
    );
  }
  const end = (field: keyof Parties): string => {
    const id =
      input[field] ??
      refuseBill(field, phrase('orderNeedsParties', 'Choose who pays whom'));
    if (id !== potId && findPerson(people, id, field).status === 'left') {
      refuseBill(
        field,
        phrase(
          'orderWithLeaver',
          'A standing order cannot be with someone who has left the flat',
        ),
      );
    }
    return id;
  };
  const [fromId, toId] = [end('fromId'), end('toId')];
  if (fromId === toId) {
    refuseBill(
      'toId',
      phrase('paymentToSelf', 'A payment is between two different people'),
    );
  }
  return withoutUnused({
    ...{ description, amountMinor, potId, fromId, toId },
    payerId: fromId,
    splitMethod: 'exact',
    shares: [],
  });
}

export function paymentOfOrder(
  { kind, fromId, toId, potId }: OrderTerms & Pick<BillCost, 'potId'>,
  due: { date: Day; amountMinor: number },
): Extract<EntryContent, { kind: 'settlement' }> {
  return withoutUnused({ kind, fromId, toId, potId, ...due });
}
