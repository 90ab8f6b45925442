import {
  dayAt,
  inLanguage,
  noticeWordsOf,
  plainMoneyFormat,
  wordNotice,
  type MoneyFormat,
  type Notice,
  type NoticesSeen,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { DAY_MS, instantAfter } from '../clock.ts';
import { listResidents, type Resident } from '../db/queries/memberships.ts';
import {
  deleteNoticesOf,
  deleteOldNotices,
  listFlatIdsWithOldNotices,
  listUnseenNotices,
  markNoticesSeen,
  renameInNotices,
  type StoredNotice,
} from '../db/queries/notices.ts';
import {
  SectionRegistry,
  type FlatView,
  type Reader,
} from '../sync/section-registry.ts';
import { TimedWork } from '../timed-work/timed-work.ts';
import type { Caller } from '../write/caller.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { FlatHooks } from '../write/flat-hooks.ts';
import { Writer } from '../write/writer.ts';

const KEPT_MS = 60 * DAY_MS;
const MOST_SHOWN = 50;

function keptAt(now: Date): { earliest: string } {
  return { earliest: instantAfter(now, -KEPT_MS) };
}

interface Unseen {
  byMember: Record<string, StoredNotice[]>;
  members: Resident[];
  format: MoneyFormat;
  timeZone: string;
}

async function readUnseen({ db, flat }: FlatView): Promise<Unseen> {
  const byMember: Unseen['byMember'] = {};
  const unseen = await listUnseenNotices(db, { flatId: flat.id });
  for (const { userId, ...notice } of unseen) {
    const theirs = (byMember[userId] ??= []);
    if (theirs.length < MOST_SHOWN) theirs.push(notice);
  }
  return {
    byMember,
    members:
      unseen.length > 0 ? await listResidents(db, { flatId: flat.id }) : [],
    format: plainMoneyFormat(flat),
    timeZone: flat.timeZone,
  };
}

function wordFor(
  { byMember, members, format, timeZone }: Unseen,
  { userId, language, now }: Reader,
): Notice[] {
  const theirs = byMember[userId];
  if (!theirs) return [];
  const words = noticeWordsOf(members, format, dayAt(now, timeZone));
  return inLanguage(language, () =>
    theirs.map((notice) => wordNotice(notice, words)),
  );
}

async function forget(change: FlatChange, userId: string): Promise<void> {
  await deleteNoticesOf(change.db, { flatId: change.flat.id, userId });
  change.touch('notices');
}

/** `FlatChange.push` stores the notices; this shows them until they are seen, and clears them away. */
@Injectable()
export class NoticesService {
  constructor(
    private readonly writer: Writer,
    sections: SectionRegistry,
    hooks: FlatHooks,
    timedWork: TimedWork,
  ) {
    sections.providePerReader('notices', readUnseen, wordFor);
    hooks.on('memberLeft', (change, { userId }) => forget(change, userId));
    // Titles are worded with the names that were read with them.
    hooks.on('accountDeleted', async (change) => change.touch('notices'));
    hooks.on('personMerged', async (change, merge) => {
      await renameInNotices(change.db, { flatId: change.flat.id, ...merge });
      // What was sent to a name without an account was never for a reader.
      await forget(change, merge.fromId);
    });
    timedWork.add({
      name: 'Clearing old notices',
      listDueFlatIds: (db, { now }) =>
        listFlatIdsWithOldNotices(db, keptAt(new Date(now))),
      async run(change) {
        const where = { flatId: change.flat.id, ...keptAt(change.now) };
        if (await deleteOldNotices(change.db, where)) {
          change.touch('notices');
        }
      },
    });
  }

  markSeen(caller: Caller, { keys }: NoticesSeen): Promise<void> {
    return this.writer.inFlat(caller, async (change) => {
      const where = { flatId: change.flat.id, userId: caller.userId, keys };
      if (await markNoticesSeen(change.db, where)) change.touch('notices');
    });
  }
}
