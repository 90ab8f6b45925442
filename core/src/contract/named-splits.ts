import * as z from 'zod';
import { flaw, msg } from '../language/index.ts';
import { splitInputSchema } from './costs.ts';
import { idField, textField } from './fields.ts';
import { LIMITS } from './limits.ts';

export const splitNameField = textField(msg('Name'), LIMITS.nameLength);

export const newNamedSplitSchema = splitInputSchema.extend({
  name: splitNameField,
  /** A new expense in the app starts with it. A flat has one at most. */
  isDefault: z
    .boolean(
      flaw('notTrueOrFalse', '{name} is true or false', { name: 'isDefault' }),
    )
    .optional(),
});
export type NewNamedSplit = z.infer<typeof newNamedSplitSchema>;

export const namedSplitEditSchema = newNamedSplitSchema.partial();
export type NamedSplitEdit = z.infer<typeof namedSplitEditSchema>;

export const namedSplitSchema = newNamedSplitSchema.extend({
  id: idField,
  /** It was equal among all who lived here, so in a form it means all who do now. */
  everyone: z.literal(true).optional(),
});
export type NamedSplit = z.infer<typeof namedSplitSchema>;
