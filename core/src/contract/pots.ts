import * as z from 'zod';
import { flaw, msg } from '../language/index.ts';
import { amountField } from './costs.ts';
import { dayField, idField, pageQuerySchema, textField } from './fields.ts';
import { LIMITS } from './limits.ts';

export const potNameField = textField(msg('Name'), LIMITS.nameLength);

export const potEditSchema = z.object({ name: potNameField });
export type PotEdit = z.infer<typeof potEditSchema>;

export const newPotSchema = potEditSchema.extend({
  /** Each is recorded as a payment into the pot. */
  paidIn: z
    .array(
      z.object({ userId: idField, amountMinor: amountField }),
      flaw('paidInNotList', 'paidIn must be a list'),
    )
    .refine(
      (list) => new Set(list.map(({ userId }) => userId)).size === list.length,
      flaw('paidInTwice', 'Give one amount for each person'),
    )
    .optional(),
  /** Of those payments; today unless given. */
  date: dayField.optional(),
});
export type NewPot = z.infer<typeof newPotSchema>;

export const potSchema = z.object({
  id: idField,
  name: z.string(),
  /** What is in it, which the stakes add up to. */
  balanceMinor: z.int(),
  /** In join order: active members, and leavers whose stake is not zero. */
  stakes: z.array(z.object({ userId: idField, stakeMinor: z.int() })),
});
export type Pot = z.infer<typeof potSchema>;

export const ownStakeSchema = z.object({
  potId: idField,
  name: z.string(),
  stakeMinor: z.int(),
});
export type OwnStake = z.infer<typeof ownStakeSchema>;

export const booksQuerySchema = z.object({
  /** That pot's books, in place of the flat's own. */
  potId: idField.optional(),
});
export type BooksQuery = z.infer<typeof booksQuerySchema>;

export const statementQuerySchema = pageQuerySchema.extend(
  booksQuerySchema.shape,
);
export type StatementQuery = z.infer<typeof statementQuerySchema>;
