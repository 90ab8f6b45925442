import {
  balancesBetween,
  dayField,
  flaw,
  formatAmount,
  suggestSettlement,
  t,
  type MoneyFormat,
  type NewSettlement,
  type Parties,
} from '@flatmate/core';
import * as z from 'zod';
import { amountText } from '../form/cost-form';
import type { BooksToSettle } from './use-books-to-settle';

export interface PaymentDraft {
  /** Me, unless I record a payment for someone else. */
  partyId: string;
  /** A flatmate or a pot. */
  otherId: string;
  isPartyPaying: boolean;
  amount: string;
  date: string;
}

/** A payment whose amount may be left to the user. */
export type Prefill = Parties & { amountMinor?: number };

export function partiesOf({
  partyId,
  otherId,
  isPartyPaying,
}: Omit<PaymentDraft, 'amount' | 'date'>): Parties {
  return isPartyPaying
    ? { fromId: partyId, toId: otherId }
    : { fromId: otherId, toId: partyId };
}

export function paymentFormSchema(
  format: MoneyFormat,
  potId?: string,
): z.ZodType<NewSettlement, PaymentDraft> {
  return z
    .object({
      partyId: z.string(),
      otherId: z.string().min(1, flaw('flatmateRequired', 'Choose a flatmate')),
      isPartyPaying: z.boolean(),
      amount: amountText(format),
      date: dayField,
    })
    .transform(({ amount, date, ...parties }) => ({
      ...partiesOf(parties),
      amountMinor: amount,
      date,
      potId,
    }));
}

/** The direction and the amount as the form holds them; no amount when there is nothing to suggest. */
export function prefillFrom(
  payment: Prefill | undefined,
  partyId: string,
  format: MoneyFormat,
): Pick<PaymentDraft, 'isPartyPaying' | 'amount'> {
  return {
    isPartyPaying: payment?.toId !== partyId,
    amount: payment?.amountMinor
      ? formatAmount(payment.amountMinor, format)
      : '',
  };
}

/** The form for a payment, seen from my side of it if I am in it; without one, blank. */
export function draftOf(
  line: Prefill | undefined,
  myId: string,
  format: MoneyFormat,
): Omit<PaymentDraft, 'date'> {
  const partyId = line && line.toId !== myId ? line.fromId : myId;
  const otherId = (line?.fromId === partyId ? line.toId : line?.fromId) ?? '';
  return { partyId, otherId, ...prefillFrom(line, partyId, format) };
}

export function whyNothingIsSuggested(
  books: BooksToSettle,
  { partyId, otherId }: Pick<PaymentDraft, 'partyId' | 'otherId'>,
): string | undefined {
  const balances = balancesBetween(books, partyId, otherId);
  const { reason } = suggestSettlement(balances, partyId, otherId);
  if (reason === 'bothOwe') {
    return t('Both owe money, so no amount is suggested.');
  }
  if (reason === 'bothAreOwed') {
    return t('Both are owed money, so no amount is suggested.');
  }
  return reason && t('Nothing is owed here, so no amount is suggested.');
}
