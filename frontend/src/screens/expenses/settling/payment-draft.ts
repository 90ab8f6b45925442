import {
  dayField,
  formatAmount,
  suggestSettlement,
  type Balance,
  type MoneyFormat,
  type NewSettlement,
  type PlannedPayment,
} from '@flatmate/core';
import * as z from 'zod';
import { amountText } from '../form/cost-form';
import type { Wording } from '../wording';

export interface PaymentDraft {
  /** Me, unless the admin records a payment between two others. */
  partyId: string;
  otherId: string;
  isPartyPaying: boolean;
  amount: string;
  date: string;
}

export function paymentFormSchema(
  format: MoneyFormat,
): z.ZodType<NewSettlement, PaymentDraft> {
  return z
    .object({
      partyId: z.string(),
      otherId: z.string().min(1, 'Choose a flatmate'),
      isPartyPaying: z.boolean(),
      amount: amountText(format),
      date: dayField,
    })
    .transform(({ partyId, otherId, isPartyPaying, amount, date }) => ({
      fromId: isPartyPaying ? partyId : otherId,
      toId: isPartyPaying ? otherId : partyId,
      amountMinor: amount,
      date,
    }));
}

/** The direction and the amount as the form holds them; no amount when there is nothing to suggest. */
export function prefillFrom(
  payment: PlannedPayment | undefined,
  partyId: string,
  format: MoneyFormat,
): Pick<PaymentDraft, 'isPartyPaying' | 'amount'> {
  return {
    isPartyPaying: payment?.toId !== partyId,
    amount: payment ? formatAmount(payment.amountMinor, format) : '',
  };
}

/** The form for a line of the plan, seen from my side of it if I am in it; without one, blank. */
export function draftOf(
  line: PlannedPayment | undefined,
  myId: string,
  format: MoneyFormat,
): Omit<PaymentDraft, 'date'> {
  const partyId = line && line.toId !== myId ? line.fromId : myId;
  const otherId = (line?.fromId === partyId ? line.toId : line?.fromId) ?? '';
  return { partyId, otherId, ...prefillFrom(line, partyId, format) };
}

export function whyNothingIsSuggested(
  balances: Balance[],
  { partyId, otherId }: Pick<PaymentDraft, 'partyId' | 'otherId'>,
  { standing, subject, object }: Wording,
): string | undefined {
  const { reason } = suggestSettlement(balances, partyId, otherId);
  const both = `${subject(partyId)} and ${object(otherId)}`;
  const causes = {
    firstIsSettled: standing(partyId, 0),
    secondIsSettled: standing(otherId, 0),
    bothOwe: `${both} both owe money`,
    bothAreOwed: `${both} are both owed money`,
  };
  return reason && `${causes[reason]}, so there is no amount to suggest.`;
}
