import {
  plainCostSchema,
  readPositiveAmount,
  t,
  type MoneyFormat,
} from '@flatmate/core';
import * as z from 'zod';
import type { CostDraft } from './cost-draft';

export function amountText(
  format: MoneyFormat,
  read = readPositiveAmount,
): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const { amountMinor, problem } = read(text, format);
    if (problem !== undefined) context.addIssue(problem);
    return amountMinor ?? z.NEVER;
  });
}

/** A blank gives undefined. */
export function optionalAmountText(
  format: MoneyFormat,
): z.ZodType<number | undefined, string> {
  return z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(amountText(format).optional());
}

/**
 * Checks the fields that show their own errors, and those of `ownFields`. The form shows the other parts' problems as
 * they are typed, and keeps Save disabled meanwhile.
 */
export function costFormSchema<Draft extends CostDraft>(
  format: MoneyFormat,
  ownFields: z.ZodType,
  { isAmountOptional = false } = {},
): z.ZodType<Draft, Draft> {
  return z.custom<Draft>().superRefine((draft, context) => {
    const needsAmount = !isAmountOptional || draft.amount.trim() !== '';
    const issues = [
      ...[plainCostSchema, ownFields].flatMap(
        (schema) => schema.safeParse(draft).error?.issues ?? [],
      ),
      {
        path: ['amount'],
        message:
          needsAmount && readPositiveAmount(draft.amount, format).problem,
      },
      {
        path: ['payerId'],
        message: !draft.payers && draft.payerId === '' && t('Choose who paid'),
      },
    ];
    for (const { path, message } of issues) {
      if (message) context.addIssue({ code: 'custom', path, message });
    }
  });
}
