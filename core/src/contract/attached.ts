import * as z from 'zod';
import { flaw, msg } from '../language/index.ts';
import { idField, instantField, paragraphField } from './fields.ts';
import { LIMITS } from './limits.ts';

export const newCommentSchema = z.object({
  text: paragraphField(msg('A comment'), LIMITS.commentLength).min(
    1,
    flaw('emptyComment', 'Write a comment first'),
  ),
});
export type NewComment = z.infer<typeof newCommentSchema>;

const attachedFields = {
  id: idField,
  entryId: idField,
  createdAt: instantField,
};

export const commentSchema = z.object({
  ...attachedFields,
  authorId: idField,
  text: z.string(),
});
export type Comment = z.infer<typeof commentSchema>;

/** `GET /photos/{id}` gives the JPEG. */
export const photoSchema = z.object({
  ...attachedFields,
  addedBy: idField,
  byteCount: z.int(),
});
export type Photo = z.infer<typeof photoSchema>;
