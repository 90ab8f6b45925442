import type { Comment, NewComment } from '@flatmate/core';
import { useWrite, type Write } from './write';

export function useAddComment(entryId: string): Write<NewComment, Comment> {
  return useWrite((body) => ({
    method: 'POST',
    path: `/ledger/entries/${entryId}/comments`,
    body,
  }));
}

export function useDeleteComment(): Write<string, void> {
  return useWrite((id) => ({ method: 'DELETE', path: `/comments/${id}` }));
}
