import { deleteNoticesAbout } from '../db/queries/notices.ts';
import type { FlatChange } from '../write/flat-change.ts';

/** Takes back every notice about something that is gone, with any mail of it that still waits. */
export async function withdrawNotices(
  change: FlatChange,
  subjectId: string,
): Promise<void> {
  await deleteNoticesAbout(change.db, {
    flatId: change.flat.id,
    id: subjectId,
  });
  change.touch('notices');
}
