import * as z from 'zod';
import { MOST_WEIGHT_DECIMALS } from '../amounts/weights.ts';
import { flaw, msg } from '../language/index.ts';
import {
  dayField,
  idField,
  lineField,
  paragraphField,
  textField,
  wholeNumberField,
} from './fields.ts';
import { LIMITS } from './limits.ts';
import { roomSchema } from './rooms.ts';
import { categoryField } from './spending.ts';

export const SPLIT_METHODS = ['equal', 'exact', 'shares'] as const;
export type SplitMethod = (typeof SPLIT_METHODS)[number];

/** A weak currency needs far more minor units than the flat's own. */
export const MOST_ORIGINAL_MINOR = 1_000_000_000_000;

function minorUnitsField(
  label: string,
  most: number = LIMITS.amountMinor,
): z.ZodInt {
  return z
    .int(
      flaw(
        'notMinorUnits',
        '{label} must be a whole number of minor units, such as cents',
        { label: { text: label } },
      ),
    )
    .max(
      most,
      flaw(
        'amountTooLarge',
        '{label} can be at most {most, number} minor units',
        { label: { text: label }, most },
      ),
    );
}

function positiveField(label: string, most?: number): z.ZodInt {
  return minorUnitsField(label, most).min(
    1,
    flaw('notAboveZero', '{label} must be more than 0', {
      label: { text: label },
    }),
  );
}

export const amountField = positiveField(msg('Amount'));
const splitMethodField = z.enum(
  SPLIT_METHODS,
  flaw('badSplitMethod', 'Choose equal, exact or shares'),
);

export const descriptionField = textField(
  msg('Description'),
  LIMITS.titleLength,
);
export const weightField = wholeNumberField(msg('Shares'), 1, LIMITS.weight);

const participantSchema = z.object({
  userId: idField,
  /** Read by the exact method only. */
  shareMinor: minorUnitsField(msg('A share'))
    .min(0, flaw('negativeShare', 'A share cannot be negative'))
    .optional(),
  /** Read by the shares method only. */
  weight: weightField.optional(),
});
export type Participant = z.infer<typeof participantSchema>;

const payerSchema = z.object({
  userId: idField,
  paidMinor: positiveField(msg('What each payer paid')),
});
export type Payer = z.infer<typeof payerSchema>;

export const itemDescriptionField = lineField(
  msg('An item'),
  LIMITS.titleLength,
);

const itemSchema = z.object({
  description: itemDescriptionField.optional(),
  /** Negative for a voucher or a discount. */
  amountMinor: minorUnitsField(msg('An item’s amount'))
    .min(
      -LIMITS.amountMinor,
      flaw(
        'voucherTooLarge',
        'A voucher can be at most {most, number} minor units',
        { most: LIMITS.amountMinor },
      ),
    )
    .refine(
      (minor) => minor !== 0,
      flaw('itemOfZero', 'An item’s amount cannot be 0'),
    ),
  userIds: z
    .array(idField, flaw('itemForNobody', 'Choose who each item is for'))
    .min(1, flaw('itemForNobody', 'Choose who each item is for')),
});
export type CostItem = z.infer<typeof itemSchema>;

/** Both days are included. */
const spanSchema = z.object({ from: dayField, to: dayField });
export type DaySpan = z.infer<typeof spanSchema>;

export const periodCountField = z.enum(
  ['lived', 'home'],
  flaw('badPeriodCount', 'Count the days "lived" here or the days at "home"'),
);
const periodSchema = spanSchema.extend({ count: periodCountField });
export type CostPeriod = z.infer<typeof periodSchema>;

const RATE_MESSAGE = flaw('badRate', 'A rate is a text such as "0.85"');

const originalSchema = z.object({
  currency: z
    .string(flaw('noCurrency', 'Choose a currency'))
    .trim()
    .toUpperCase(),
  /** In that currency's minor units. */
  amountMinor: positiveField(msg('The original amount'), MOST_ORIGINAL_MINOR),
  /** What one unit cost, such as "0.8571". It is kept for the next edit, and never converts anything by itself. */
  rate: z
    .string(RATE_MESSAGE)
    .regex(/^\d{1,20}(\.\d{1,20})?$/, RATE_MESSAGE)
    .optional(),
});
export type OriginalAmount = z.infer<typeof originalSchema>;

/** How an amount is divided, whatever it is. */
export const splitInputSchema = z.object({
  splitMethod: splitMethodField,
  participants: z
    .array(participantSchema, flaw('noParticipants', 'Choose who shares this'))
    .min(1, flaw('nobodyChosen', 'Choose at least one person')),
  /** With 1, a weight of 95 is shown as 9.5. */
  weightDecimals: wholeNumberField(
    'weightDecimals',
    0,
    MOST_WEIGHT_DECIMALS,
  ).optional(),
});
export type SplitInput = z.infer<typeof splitInputSchema>;

/**
 * The fields that a cost keeps as they were sent. A new one takes a line here, one in `PLAIN_FIELD_WORDS` and its form
 * control. In an edit, null clears one.
 */
export const plainCostSchema = z.object({
  description: descriptionField,
  category: categoryField.nullish(),
  note: paragraphField(msg('Note'), LIMITS.notesLength).nullish(),
});
export type PlainCostInput = z.infer<typeof plainCostSchema>;
export type PlainCost = {
  [Name in keyof PlainCostInput]: Exclude<PlainCostInput[Name], null>;
};

/** An answer leaves out what was cleared. */
const plainAnswerShape = plainCostSchema.shape as unknown as {
  [Name in keyof PlainCost]-?: undefined extends PlainCost[Name]
    ? z.ZodOptional<z.ZodType<PlainCost[Name]>>
    : z.ZodType<PlainCost[Name]>;
};

function ruleField(name: string): z.ZodOptional<z.ZodBoolean> {
  return z
    .boolean(flaw('notTrueOrFalse', '{name} is true or false', { name }))
    .optional();
}

/** Each stands in place of `splitMethod` and `participants`. In an edit, sending one counts afresh, and naming people ends it. */
const sharingRuleShape = {
  /** Among those who live here on its date, or in its period. In a split by shares, `participants` gives their weights. */
  everyone: ruleField('everyone'),
  /** By the rents of the rooms that are lived in, day by day. It needs a period. */
  byRoom: ruleField('byRoom'),
  /** The whole amount in proportion to each person's items: for tax, a tip or a discount. */
  byItems: ruleField('byItems'),
};

/** `versionOf` the record that an edit was made from. With it, overwriting a later change is refused with 409. */
export const versionField = z
  .string()
  .regex(/^[\w.-]{1,500}$/)
  .optional();

/** What an expense and a recurring bill both say: what for, how much, who pays and who shares it. */
export const costInputSchema = z.object({
  ...plainCostSchema.shape,
  amountMinor: amountField,
  /** Puts it in a pot's books, for good. The pot's id can then be a payer. */
  potId: idField.optional(),
  payerId: idField.optional(),
  /** In place of `payerId`. */
  payers: z
    .array(payerSchema, flaw('payersNotList', 'Payers must be a list'))
    .min(1, flaw('noPayer', 'Choose who paid'))
    .optional(),
  ...splitInputSchema.partial().shape,
  ...sharingRuleShape,
  items: z
    .array(itemSchema, flaw('itemsNotList', 'Items must be a list'))
    .max(LIMITS.expenseItems, {
      error: ({ input }) =>
        flaw(
          'tooManyCostItems',
          'There can be at most {most} items: {excess} too many',
          {
            most: LIMITS.expenseItems,
            excess: (input as unknown[]).length - LIMITS.expenseItems,
          },
        ),
    })
    .optional(),
  /** In an edit, sending it counts the days afresh, and null removes it. */
  period: periodSchema.nullish(),
  /** What it cost in another currency. In an edit, null removes it. */
  original: originalSchema.nullish(),
});
export type CostInput = z.infer<typeof costInputSchema>;

export const shareSchema = z.object({
  userId: idField,
  shareMinor: z.int(),
  weight: z.int().optional(),
});
export type Share = z.infer<typeof shareSchema>;

const sharerSchema = participantSchema.extend({
  weight: z.int().optional(),
  /** The days of the period that were counted for them, and by room, where they lived. */
  days: z.array(spanSchema.extend({ roomId: idField.optional() })).optional(),
});
export type Sharer = z.infer<typeof sharerSchema>;

const splitCostSchema = z.object({
  ...plainAnswerShape,
  amountMinor: z.int(),
  potId: idField.optional(),
  /** Of several, the one who paid most. */
  payerId: idField,
  /** When there are two or more. */
  payers: z.array(payerSchema).optional(),
  splitMethod: splitMethodField,
  weightDecimals: z.int().optional(),
  ...sharingRuleShape,
  /** By room: the rooms, at the rents that it was posted with. */
  rooms: z.array(roomSchema).optional(),
  /** Who shares what the items leave, and for which days. With neither items nor a period, `shares` says it all. */
  participants: z.array(sharerSchema).optional(),
  items: z.array(itemSchema).optional(),
  period: periodSchema.optional(),
  original: originalSchema.optional(),
  shares: z.array(shareSchema),
});

/** A cost's shares, beside all that they were worked out from. People are in join order; what is unused is left out. */
export const costSchema = splitCostSchema.extend({
  /** Its split before two who shared it were merged, which made it exact. It is offered for re-splitting by this. */
  sharedAs: splitCostSchema
    .pick({
      splitMethod: true,
      weightDecimals: true,
      everyone: true,
      byRoom: true,
      rooms: true,
      participants: true,
      items: true,
    })
    .optional(),
});
export type Cost = z.infer<typeof costSchema>;
