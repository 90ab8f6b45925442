import { z } from 'zod';
import type { ActivityEntry } from '../activity/events.ts';
import { flaw } from '../language/index.ts';
import { idField, instantField, pageQuerySchema } from './fields.ts';

export const activityQuerySchema = pageQuerySchema.extend({
  /** Only what happened to this chore. */
  choreId: idField.optional(),
});
export type ActivityQuery = z.infer<typeof activityQuerySchema>;

/** The other fields depend on `kind`. */
const entrySchema = z.looseObject({
  position: z.int(),
  at: instantField,
  actorId: idField.nullable(),
  kind: z.string(),
});

export const activityPageSchema = z.object({
  /** Newest first. */
  entries: z.array(entrySchema),
  nextCursor: z.string().nullable(),
});

export const activityNewsQuerySchema = z.object({
  /** The `position` of the newest entry that has been seen. */
  after: z
    .string()
    .regex(
      /^\d{1,15}$/,
      flaw('badPosition', 'after must be the position of an entry'),
    )
    .transform(Number)
    .default(0),
});
export type ActivityNewsQuery = z.infer<typeof activityNewsQuerySchema>;

export const activityNewsSchema = z.object({
  /** At most a page's worth. */
  count: z.int(),
  hasMore: z.boolean(),
  latest: entrySchema.nullable(),
});
export interface ActivityNews extends Omit<
  z.infer<typeof activityNewsSchema>,
  'latest'
> {
  latest: ActivityEntry | null;
}
