import { randomUUID } from 'node:crypto';
import {
  choreEditedEvent,
  choreReminderOf,
  householdOf,
  keepInStep,
  LIMITS,
  meetCompanions,
  RuleError,
  settleChore,
  type Actor,
  type Chore,
  type Day,
  type FinishedTurn,
  type Household,
  type Move,
} from '@flatmate/core';
import type { Db } from '../db/database.ts';
import {
  countPendingChores,
  findChore,
  insertChore,
  listPendingChores,
  recordTurn,
  updateChore,
} from '../db/queries/chores.ts';
import { listResidents } from '../db/queries/memberships.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { found } from '../write/refusals.ts';
import { awardXp } from '../xp/awards.ts';

/** Open chores with whose turn each is today, for reading outside a write. */
export async function readChores(
  db: Db,
  flat: { id: string; timeZone: string },
  today: Day,
  list: (where: ChoreBook['where']) => Promise<Chore[]> = (where) =>
    listPendingChores(db, where),
): Promise<{ chores: Chore[]; household: Household }> {
  const where = { flatId: flat.id, timeZone: flat.timeZone };
  const [residents, stored] = await Promise.all([
    listResidents(db, where),
    list(where),
  ]);
  const household = householdOf(flat, residents, today);
  return {
    chores: stored.map((chore) => settleChore(chore, household)),
    household,
  };
}

/** A flat's chores inside one write. Saving through it keeps reminders and sync in step. */
export class ChoreBook {
  readonly change: FlatChange;
  readonly household: Household;
  readonly where: { flatId: string; timeZone: string };

  constructor(change: FlatChange) {
    this.change = change;
    this.household = householdOf(change.flat, change.members, change.today);
    this.where = { flatId: change.flat.id, timeZone: change.flat.timeZone };
  }

  actorOf({ userId }: { userId: string }): Actor {
    return { userId, isAdmin: userId === this.change.flat.adminId };
  }

  async get(id: string): Promise<Chore> {
    const stored = await findChore(this.change.db, { ...this.where, id });
    return settleChore(found(stored, 'chore'), this.household);
  }

  async listPending(): Promise<Chore[]> {
    const stored = await listPendingChores(this.change.db, this.where);
    return stored.map((chore) => settleChore(chore, this.household));
  }

  async requireRoom(): Promise<void> {
    const pending = await countPendingChores(this.change.db, this.where);
    if (pending >= LIMITS.chores) {
      throw new RuleError(
        'conflict',
        `A flat can have at most ${LIMITS.chores} open chores`,
      );
    }
  }

  async add(chore: Chore): Promise<Chore> {
    await this.requireRoom();
    await insertChore(this.change.db, this.#saving(chore));
    return chore;
  }

  async save(chore: Chore): Promise<Chore> {
    await updateChore(this.change.db, this.#saving(chore));
    return chore;
  }

  /** Saves each of `after` that is not the chore at its position in `before`. */
  async saveChanged(before: Chore[], after: Chore[]): Promise<Chore[]> {
    const changed = after.filter((chore, at) => chore !== before[at]);
    for (const chore of changed) await this.save(chore);
    return changed;
  }

  /** After a change to a chore's order or place, moves those that go round with it. */
  async bringAlong(companions: Chore[], moved: Move): Promise<Chore[]> {
    const saved = await this.saveChanged(
      companions,
      companions.map((other) => keepInStep(other, moved, this.household)),
    );
    for (const other of companions) {
      const after = saved.find(({ id }) => id === other.id);
      if (after) this.change.record(choreEditedEvent(other, after));
    }
    return saved;
  }

  async record(finished: FinishedTurn): Promise<Chore> {
    const { entry } = finished;
    const [chore, ...moved] = meetCompanions(
      finished.chore,
      finished.chore.sharedRotationId ? await this.listPending() : [],
      this.household,
    );
    for (const companion of moved) await this.save(companion);
    const id = randomUUID();
    const { choreId, title, userId, assigneeId, isCover } = entry;
    this.change.record(
      entry.kind === 'done'
        ? { kind: 'turnDone', choreId, title, userId, assigneeId, isCover }
        : { kind: 'turnSkipped', choreId, title },
    );
    await Promise.all([
      recordTurn(this.change.db, { id, ...finished, ...this.#saving(chore) }),
      awardXp(this.change, {
        userId: entry.userId,
        reason: 'chore',
        amount: entry.xpAwarded,
        sourceId: id,
        earnedAt: new Date(entry.completedAt),
      }),
    ]);
    return chore;
  }

  #saving(chore: Chore): { chore: Chore; fireAt: string | null; now: string } {
    this.change.touch('chores');
    return {
      chore,
      fireAt: choreReminderOf(chore, this.household)?.message.fireAt ?? null,
      now: this.change.now.toISOString(),
    };
  }
}
