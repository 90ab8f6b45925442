import {
  descriptionField,
  formatAmount,
  readPositiveAmount,
  type Cost,
  type CostInput,
  type Member,
  type MoneyFormat,
} from '@flatmate/core';
import { z } from 'zod';
import { previewSplit, splitDraftOf, type SplitDraft } from './split-draft';

/** The fields that the expense form and the bill form share, as typed. */
export interface CostDraft {
  description: string;
  amount: string;
  payerId: string;
  split: SplitDraft;
}

export function amountText(format: MoneyFormat): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const { amountMinor, problem } = readPositiveAmount(text, format);
    if (problem !== undefined) context.addIssue(problem);
    return amountMinor ?? z.NEVER;
  });
}

/** The shared fields and a form's own, giving what the server takes. */
export function costFormSchema<Own extends object, OwnDraft>(
  format: MoneyFormat,
  ownFields: z.ZodType<Own, OwnDraft>,
): z.ZodType<CostInput & Own, CostDraft & OwnDraft> {
  return z
    .object({
      description: descriptionField,
      amount: amountText(format),
      payerId: z.string().min(1, 'Choose who paid'),
      split: z.custom<SplitDraft>(),
    })
    .transform(({ amount, split, ...rest }) => ({
      ...rest,
      amountMinor: amount,
      splitMethod: split.splitMethod,
      participants: previewSplit(split, amount, format).participants,
    }))
    .and(ownFields);
}

/** Blank, or filled from an earlier cost as far as these people were in it. */
export function costDraftOf({
  like,
  people,
  myId,
  format,
}: {
  like: Cost | undefined;
  people: Member[];
  myId: string;
  format: MoneyFormat;
}): CostDraft {
  const userIds = people.map(({ userId }) => userId);
  const payerId = like?.payerId ?? myId;
  return {
    description: like?.description ?? '',
    amount: like ? formatAmount(like.amountMinor, format) : '',
    payerId: userIds.includes(payerId) ? payerId : '',
    split: splitDraftOf(userIds, format, like),
  };
}
