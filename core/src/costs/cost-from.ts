import { countOf } from '../calendar/wording.ts';
import type { Member } from '../contract/flats.ts';
import type {
  Cost,
  CostInput,
  CostItem,
  CostPeriod,
  OriginalAmount,
  Participant,
  Payer,
  Sharer,
  SplitInput,
} from '../contract/costs.ts';
import { LIMITS } from '../contract/limits.ts';
import type { Presence } from '../people/index.ts';
import { RuleError } from '../rule-error.ts';
import { sumOf } from '../sum.ts';
import { formatMoney, type MoneyFormat } from '../amounts/amount-format.ts';
import { inJoinOrder, payerFields, withoutUnused } from './cost.ts';
import { findCurrency } from '../amounts/currency.ts';
import { countedDays, dayCountOf } from './period.ts';
import { restOf, sharesOf } from './split.ts';

export type Person = Pick<Member, 'userId' | 'status'>;

/** Everyone who is or was in the flat, in join order, and how its amounts are written. */
export interface Books {
  people: (Person & Presence)[];
  format: MoneyFormat;
}

interface Setting extends Books {
  joinOrder: string[];
  allowedLeavers: string[];
}

function settingOf(books: Books, allowedLeavers: string[]): Setting {
  const joinOrder = books.people.map(({ userId }) => userId);
  return { ...books, joinOrder, allowedLeavers };
}

function refuse(field: keyof CostInput, message: string): never {
  throw new RuleError('invalid', message, { field });
}

export function findPerson<Known extends Person>(
  people: Known[],
  userId: string,
  field?: string,
): Known {
  const person = people.find((known) => known.userId === userId);
  if (!person) {
    throw new RuleError('missing', 'That person is not in this flat', {
      field,
    });
  }
  return person;
}

function checkedPeople<Named extends { userId: string }>(
  named: Named[],
  field: keyof CostInput,
  { people, joinOrder, allowedLeavers }: Setting,
): Named[] {
  const seen = new Set<string>();
  for (const { userId } of named) {
    const { status } = findPerson(people, userId, field);
    if (status === 'left' && !allowedLeavers.includes(userId)) {
      refuse(
        field,
        'Someone who has left the flat can be included only for days on which they lived here',
      );
    }
    if (seen.has(userId)) refuse(field, 'Nobody can be listed twice');
    seen.add(userId);
  }
  return inJoinOrder(named, joinOrder);
}

/** "€0.01 left" or "€2.00 over". */
export function describeUnassigned(
  unassignedMinor: number,
  format: MoneyFormat,
): string {
  return `${formatMoney(Math.abs(unassignedMinor), format)} ${unassignedMinor > 0 ? 'left' : 'over'}`;
}

function mismatch(
  subject: string,
  { amountMinor, partsMinor }: { amountMinor: number; partsMinor: number },
  format: MoneyFormat,
): string {
  return `${subject} must add up to ${formatMoney(amountMinor, format)}: ${describeUnassigned(amountMinor - partsMinor, format)}`;
}

function payersFrom(
  { amountMinor, payerId, payers }: CostInput,
  setting: Setting,
): Payer[] {
  if (!payers) {
    const userId = payerId ?? refuse('payerId', 'Choose who paid');
    return checkedPeople(
      [{ userId, paidMinor: amountMinor }],
      'payerId',
      setting,
    );
  }
  const checked = checkedPeople(payers, 'payers', setting);
  const partsMinor = sumOf(payers.map(({ paidMinor }) => paidMinor));
  if (partsMinor !== amountMinor) {
    refuse(
      'payers',
      mismatch('The payers', { amountMinor, partsMinor }, setting.format),
    );
  }
  return checked;
}

function itemsFrom(
  { amountMinor, splitMethod, items }: CostInput,
  setting: Setting,
): CostItem[] | undefined {
  if (!items?.length) return undefined;
  if (splitMethod === 'exact') {
    refuse('items', 'Items go with an equal split or shares, not with exact');
  }
  const { format } = setting;
  const restMinor = restOf({ amountMinor, items });
  if (restMinor < 0) {
    refuse(
      'items',
      `The items come to more than ${formatMoney(amountMinor, format)}: ${describeUnassigned(restMinor, format)}`,
    );
  }
  return items.map((item) =>
    withoutUnused({
      description: item.description || undefined,
      amountMinor: item.amountMinor,
      userIds: checkedPeople(
        item.userIds.map((userId) => ({ userId })),
        'items',
        setting,
      ).map(({ userId }) => userId),
    }),
  );
}

/** Each with just what the method reads. */
function participantsFrom(
  { splitMethod, participants }: SplitInput,
  setting: Setting,
): Participant[] {
  const missing = (message: string): never => refuse('participants', message);
  return checkedPeople(participants, 'participants', setting).map(
    ({ userId, weight, shareMinor }) => {
      if (splitMethod === 'equal') return { userId };
      return splitMethod === 'shares'
        ? {
            userId,
            weight:
              weight ??
              missing('A split by shares needs a weight for everyone'),
          }
        : {
            userId,
            shareMinor:
              shareMinor ??
              missing('An exact split needs an amount for everyone'),
          };
    },
  );
}

function weightDecimalsFrom({
  splitMethod,
  weightDecimals,
}: SplitInput): number | undefined {
  return (splitMethod === 'shares' && weightDecimals) || undefined;
}

/** Checks a way of splitting that has no amount yet. */
export function splitFrom(
  input: SplitInput,
  books: Books,
  allowedLeavers: string[] = [],
): SplitInput {
  return withoutUnused({
    splitMethod: input.splitMethod,
    participants: participantsFrom(input, settingOf(books, allowedLeavers)),
    weightDecimals: weightDecimalsFrom(input),
  });
}

/** Why no cost can have this period, whoever shares it. */
export function periodProblem(period: CostPeriod): string | null {
  const excess = dayCountOf([period]) - LIMITS.periodDays;
  if (period.to < period.from) return 'A period cannot end before it begins';
  return excess > 0
    ? `A period can be at most ${LIMITS.periodDays.toLocaleString('en-US')} days: ${countOf(excess, 'day')} too many`
    : null;
}

function withDays(
  participants: Participant[],
  period: CostPeriod,
  { people }: Books,
): Sharer[] {
  const problem = periodProblem(period);
  if (problem) refuse('period', problem);
  const sharers = participants.map((participant) => ({
    ...participant,
    days: countedDays(findPerson(people, participant.userId), period),
  }));
  if (sharers.every(({ days }) => days.length === 0)) {
    refuse(
      'period',
      `Nobody who shares this ${period.count === 'home' ? 'was at home' : 'lived here'} on any day of the period`,
    );
  }
  return sharers;
}

function checkOriginal({ currency }: OriginalAmount, { format }: Books): void {
  if (currency === format.currency) {
    refuse('original', `${currency} is already this flat’s currency`);
  }
  if (!findCurrency(currency)) {
    refuse('original', 'The original currency must be a code such as USD');
  }
}

/** Checks a request and works out its shares. The server decides with this, and the form previews with it. */
export function costFrom(
  input: CostInput,
  books: Books,
  allowedLeavers: string[] = [],
): Cost {
  const { description, amountMinor, splitMethod } = input;
  const setting = settingOf(books, allowedLeavers);
  const period = input.period ?? undefined;
  const original = input.original ?? undefined;
  if (original) checkOriginal(original, books);

  const named = participantsFrom(input, setting);
  const participants = period ? withDays(named, period, books) : named;
  const payers = payersFrom(input, setting);
  const items = itemsFrom(input, setting);
  const shares = sharesOf(
    { amountMinor, splitMethod, participants, items, period },
    setting.joinOrder,
  );
  const partsMinor = sumOf(shares.map(({ shareMinor }) => shareMinor));
  if (partsMinor !== amountMinor) {
    refuse(
      'participants',
      mismatch('The shares', { amountMinor, partsMinor }, books.format),
    );
  }

  return withoutUnused({
    description,
    amountMinor,
    ...payerFields(payers),
    splitMethod,
    weightDecimals: weightDecimalsFrom(input),
    participants: items || period ? participants : undefined,
    items,
    period,
    original,
    shares,
  });
}
