import {
  deleteNoticesAbout,
  deleteNoticesWithKey,
} from '../db/queries/notices.ts';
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

/** The same for one message that has turned out to be untrue. */
export async function withdrawNotice(
  change: FlatChange,
  key: string,
): Promise<void> {
  await deleteNoticesWithKey(change.db, { flatId: change.flat.id, key });
  change.touch('notices');
}
