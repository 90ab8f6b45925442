import { randomUUID } from 'node:crypto';
import {
  LIMITS,
  mayDeleteComment,
  phrase,
  RuleError,
  type Comment,
  type NewComment,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import {
  createComment,
  deleteComments,
  findComment,
  listComments,
} from '../db/queries/comments.ts';
import { replacePerson } from '../db/queries/merges.ts';
import { comments } from '../db/schema/attached.ts';
import { authorityOf } from '../ledger/bookkeeping.ts';
import type { Caller } from '../write/caller.ts';
import { FlatHooks } from '../write/flat-hooks.ts';
import { found } from '../write/refusals.ts';
import { Writer } from '../write/writer.ts';
import { descriptionOf, recordOnEntry } from './entry-event.ts';

const TOO_MANY = phrase(
  'tooManyComments',
  'An entry can have at most {most} comments',
  { most: LIMITS.commentsPerEntry },
);
const NOT_YOURS = phrase(
  'notYourComment',
  'Only whoever wrote a comment, or the admin, can delete it',
);

@Injectable()
export class CommentsService {
  constructor(
    private readonly writer: Writer,
    hooks: FlatHooks,
  ) {
    hooks.on('personMerged', ({ db, flat }, { fromId, intoId }) =>
      replacePerson(db, comments, 'authorId', {
        flatId: flat.id,
        fromId,
        intoId,
      }),
    );
    hooks.on('accountDeleted', async (change, { userId }) => {
      await deleteComments(change.db, {
        flatId: change.flat.id,
        authorId: userId,
      });
      change.touch('ledger');
    });
  }

  add(caller: Caller, entryId: string, { text }: NewComment): Promise<Comment> {
    return this.writer.inFlat(caller, async (change) => {
      const { db, flat } = change;
      const entry = await recordOnEntry(change, 'commentAdded', entryId);
      const earlier = await listComments(db, { entryId });
      if (earlier.length >= LIMITS.commentsPerEntry) {
        throw new RuleError('conflict', TOO_MANY);
      }
      const comment = {
        id: randomUUID(),
        entryId,
        createdAt: change.now.toISOString(),
        authorId: caller.userId,
        text,
      };
      await createComment(db, { ...comment, flatId: flat.id });

      const followerIds = [
        entry.createdBy,
        ...earlier.map(({ authorId }) => authorId),
      ];
      const readerIds = change.accountHolderIds.filter(
        (userId) => userId !== caller.userId && followerIds.includes(userId),
      );
      if (readerIds.length > 0) {
        change.push(readerIds, {
          key: `comment:${comment.id}`,
          code: 'commentAdded',
          params: { description: descriptionOf(entry) },
          fireAt: comment.createdAt,
          subject: { type: 'entry', id: entryId },
          fromId: caller.userId,
        });
      }
      return comment;
    });
  }

  delete(caller: Caller, id: string): Promise<void> {
    return this.writer.inFlat(caller, async (change) => {
      const where = { flatId: change.flat.id, id };
      const comment = found(await findComment(change.db, where), 'comment');
      if (!mayDeleteComment(comment, authorityOf(change, caller.userId))) {
        throw new RuleError('forbidden', NOT_YOURS);
      }
      await recordOnEntry(change, 'commentDeleted', comment.entryId);
      await deleteComments(change.db, where);
    });
  }
}
