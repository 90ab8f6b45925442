import { z } from 'zod';
import { idField, instantField, pageQuerySchema } from './fields.ts';

export const activityQuerySchema = pageQuerySchema.extend({
  /** Only what happened to this chore. */
  choreId: idField.optional(),
});
export type ActivityQuery = z.infer<typeof activityQuerySchema>;

export const activityPageSchema = z.object({
  /** Newest first. The other fields depend on `kind`. */
  entries: z.array(
    z.looseObject({
      position: z.int(),
      at: instantField,
      actorId: idField.nullable(),
      kind: z.string(),
    }),
  ),
  nextCursor: z.string().nullable(),
});
