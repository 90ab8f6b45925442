import * as z from 'zod';
import { msg } from '../language/index.ts';
import { splitInputSchema } from './costs.ts';
import { idField, textField } from './fields.ts';
import { LIMITS } from './limits.ts';

export const splitNameField = textField(msg('Name'), LIMITS.nameLength);

export const newNamedSplitSchema = splitInputSchema.extend({
  name: splitNameField,
});
export type NewNamedSplit = z.infer<typeof newNamedSplitSchema>;

export const namedSplitEditSchema = newNamedSplitSchema.partial();
export type NamedSplitEdit = z.infer<typeof namedSplitEditSchema>;

export const namedSplitSchema = newNamedSplitSchema.extend({ id: idField });
export type NamedSplit = z.infer<typeof namedSplitSchema>;
