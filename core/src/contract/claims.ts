import { z } from 'zod';
import { activityPageSchema } from './activity.ts';
import { idField, instantField } from './fields.ts';
import { joinSchema } from './flats.ts';

export const claimRecordSchema = z.object({
  claimerId: idField,
  claimedAt: instantField,
  /** Null while the claim stands. */
  takenBackAt: instantField.nullable(),
  /** The claimer's activity meanwhile, newest first. */
  recorded: activityPageSchema.shape.entries,
});
export type ClaimRecord<Entry> = Omit<
  z.infer<typeof claimRecordSchema>,
  'recorded'
> & { recorded: Entry[] };

export const formerNameSchema = z.object({
  userId: idField,
  displayName: z.string(),
});
export type FormerName = z.infer<typeof formerNameSchema>;

/** Lets one leaver who has no account claim their statement. */
export const statementInviteSchema = joinSchema.pick({ code: true });
export type StatementInvite = z.infer<typeof statementInviteSchema>;
