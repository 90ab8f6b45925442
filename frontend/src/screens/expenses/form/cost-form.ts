import {
  descriptionField,
  readPositiveAmount,
  type CostInput,
  type MoneyFormat,
} from '@flatmate/core';
import * as z from 'zod';
import { readCost, type CostDraft, type OpenCostInput } from './cost-draft';

export function amountText(format: MoneyFormat): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const { amountMinor, problem } = readPositiveAmount(text, format);
    if (problem !== undefined) context.addIssue(problem);
    return amountMinor ?? z.NEVER;
  });
}

/** The form shows the other parts' problems as they are typed, and keeps Save disabled meanwhile. */
function costSchema(
  format: MoneyFormat,
  isAmountOptional: boolean,
): z.ZodType<OpenCostInput, CostDraft> {
  return z.custom<CostDraft>().transform((draft, context) => {
    const description = descriptionField.safeParse(draft.description);
    const problems = {
      description: description.error?.issues[0]?.message,
      amount:
        !(isAmountOptional && draft.amount.trim() === '') &&
        readPositiveAmount(draft.amount, format).problem,
      payerId: !draft.payers && draft.payerId === '' && 'Choose who paid',
    };
    for (const [name, message] of Object.entries(problems)) {
      if (message) context.addIssue({ code: 'custom', path: [name], message });
    }
    return readCost(draft, format).input;
  });
}

/** The shared fields and a form's own, giving what the server takes. */
export function costFormSchema<Own extends object, OwnDraft>(
  format: MoneyFormat,
  ownFields: z.ZodType<Own, OwnDraft>,
): z.ZodType<CostInput & Own, CostDraft & OwnDraft> {
  return (costSchema(format, false) as z.ZodType<CostInput, CostDraft>).and(
    ownFields,
  );
}

/** The same, where a blank amount gives null. */
export function openCostFormSchema<Own extends object, OwnDraft>(
  format: MoneyFormat,
  ownFields: z.ZodType<Own, OwnDraft>,
): z.ZodType<OpenCostInput & Own, CostDraft & OwnDraft> {
  return costSchema(format, true).and(ownFields);
}
