import type { Comment, Photo } from '../contract/attached.ts';
import { mayChangeCost, type Authority } from '../costs/entry-rules.ts';

export function mayDeleteComment(
  { authorId }: Comment,
  { userId, adminId }: Authority,
): boolean {
  return userId === authorId || userId === adminId;
}

export function mayDeletePhoto(
  { addedBy }: Photo,
  entry: { createdBy: string },
  authority: Authority,
): boolean {
  return authority.userId === addedBy || mayChangeCost(entry, authority);
}
