import { randomUUID } from 'node:crypto';
import {
  afterSending,
  editReminder,
  inTimeZone,
  latestDue,
  LIMITS,
  phrase,
  reminderEdited,
  reminderMessageOf,
  reminderSet,
  reminderTimingFrom,
  RuleError,
  type FlatClock,
  type NewReminder,
  type Reminder,
  type ReminderEdit,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { DAY_MS, instantAfter } from '../clock.ts';
import {
  deleteReminder,
  findReminder,
  listFlatIdsWithDueReminders,
  listPendingReminders,
  listReminders,
  moveReminders,
  saveReminder,
} from '../db/queries/reminders.ts';
import { withdrawNotices } from '../notices/withdraw.ts';
import { SectionRegistry } from '../sync/section-registry.ts';
import { TimedWork } from '../timed-work/timed-work.ts';
import type { Caller } from '../write/caller.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { FlatHooks } from '../write/flat-hooks.ts';
import { found } from '../write/refusals.ts';
import { Writer } from '../write/writer.ts';

const SENT_REMINDERS_SHOWN_MS = 7 * DAY_MS;

function clockOf({ now, flat }: FlatChange): FlatClock {
  return { now, timeZone: flat.timeZone };
}

function pendingIn({ db, flat }: FlatChange): Promise<Reminder[]> {
  return listPendingReminders(db, { flatId: flat.id });
}

async function requireReminder(
  { db, flat }: FlatChange,
  id: string,
): Promise<Reminder> {
  return found(await findReminder(db, { flatId: flat.id, id }), 'reminder');
}

async function requireRoom(change: FlatChange): Promise<void> {
  if ((await pendingIn(change)).length >= LIMITS.reminders) {
    throw new RuleError(
      'conflict',
      phrase(
        'tooManyReminders',
        'A flat can have at most {max} reminders. Delete one first',
        { max: LIMITS.reminders },
      ),
    );
  }
}

async function save(change: FlatChange, reminder: Reminder): Promise<Reminder> {
  await saveReminder(change.db, reminder);
  change.touch('reminders');
  return reminder;
}

async function sendDue(change: FlatChange): Promise<void> {
  const lastSentAt = change.now.toISOString();
  for (const reminder of await pendingIn(change)) {
    if (reminder.fireAt > lastSentAt) break;
    change.push(
      change.accountHolderIds,
      reminderMessageOf(latestDue(reminder, clockOf(change))),
    );
    await save(change, {
      ...afterSending(reminder, clockOf(change)),
      lastSentAt,
    });
  }
}

@Injectable()
export class RemindersService {
  constructor(
    private readonly writer: Writer,
    sections: SectionRegistry,
    hooks: FlatHooks,
    timedWork: TimedWork,
  ) {
    sections.provide('reminders', ({ db, flat, now }) =>
      listReminders(db, {
        flatId: flat.id,
        sentSince: instantAfter(now, -SENT_REMINDERS_SHOWN_MS),
      }),
    );
    hooks.on('personMerged', async (change, merge) => {
      await moveReminders(change.db, { flatId: change.flat.id, ...merge });
      change.touch('reminders');
    });
    hooks.on('timeZoneChanged', async (change) => {
      for (const reminder of await pendingIn(change)) {
        await save(change, inTimeZone(reminder, change.flat.timeZone));
      }
    });
    timedWork.add({
      name: 'Sending reminders',
      listDueFlatIds: listFlatIdsWithDueReminders,
      run: sendDue,
    });
  }

  create(caller: Caller, input: NewReminder): Promise<Reminder> {
    return this.writer.inFlat(caller, async (change) => {
      const timing = reminderTimingFrom(input, clockOf(change));
      await requireRoom(change);
      change.record(reminderSet({ ...timing, title: input.title }));
      return save(change, {
        id: randomUUID(),
        flatId: change.flat.id,
        title: input.title,
        ...timing,
        status: 'pending',
        createdBy: caller.userId,
        lastSentAt: null,
      });
    });
  }

  edit(caller: Caller, id: string, edit: ReminderEdit): Promise<Reminder> {
    return this.writer.inFlat(caller, async (change) => {
      const reminder = await requireReminder(change, id);
      const edited = editReminder(reminder, edit, clockOf(change));
      if (reminder.status === 'sent' && edited.status === 'pending') {
        await requireRoom(change);
      }
      change.record(reminderEdited(reminder, edited));
      return save(change, edited);
    });
  }

  remove(caller: Caller, id: string): Promise<void> {
    return this.writer.inFlat(caller, async (change) => {
      const reminder = await requireReminder(change, id);
      await deleteReminder(change.db, reminder);
      await withdrawNotices(change, id);
      change.record({ kind: 'reminderDeleted', title: reminder.title });
      change.touch('reminders');
    });
  }
}
