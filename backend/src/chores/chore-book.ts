import { randomUUID } from 'node:crypto';
import {
  changesByItselfOn,
  checkWheelsFit,
  choreEditedEvent,
  choreReminderOf,
  householdOf,
  isHome,
  keepInStep,
  LIMITS,
  meetCompanions,
  missedMessageOf,
  phrase,
  required,
  reviseWheels,
  RuleError,
  settleChore,
  startOfDay,
  type Actor,
  type Chore,
  type ChoreCompletion,
  type Day,
  type FinishedTurn,
  type Household,
  type Move,
  type Wheel,
  type WheelsAndChores,
} from '@flatmate/core';
import type { Db } from '../db/database.ts';
import { insertCompletions } from '../db/queries/chore-completions.ts';
import {
  countPendingChores,
  findChore,
  insertChore,
  listChoresOnWheels,
  listPendingChores,
  recordTurn,
  updateChores,
  type ChoreToSave,
} from '../db/queries/chores.ts';
import { listResidents } from '../db/queries/memberships.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { found } from '../write/refusals.ts';
import { awardXp } from '../xp/awards.ts';

/** Open chores with whose turn each is today, for reading outside a write. */
export async function readChores(
  db: Db,
  flat: { id: string; timeZone: string; wheels: Wheel[] },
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
  household: Household;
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
        phrase('tooManyChores', 'A flat can have at most {limit} open chores', {
          limit: LIMITS.chores,
        }),
      );
    }
  }

  async add(chore: Chore): Promise<Chore> {
    await this.requireRoom();
    await insertChore(this.change.db, this.#saving(chore));
    return chore;
  }

  async save(chore: Chore): Promise<Chore> {
    await this.saveAll([chore]);
    return chore;
  }

  async saveAll(chores: Chore[]): Promise<Chore[]> {
    const rows = chores.map((chore) => this.#saving(chore));
    if (rows.length > 0) {
      await updateChores(this.change.db, { ...this.where, rows });
    }
    return chores;
  }

  /** Saves each of `after` that is not the chore at its position in `before`. */
  saveChanged(before: Chore[], after: Chore[]): Promise<Chore[]> {
    return this.saveAll(after.filter((chore, at) => chore !== before[at]));
  }

  async saveWheels(
    before: Chore[],
    { wheels, chores }: WheelsAndChores,
  ): Promise<void> {
    const stored = this.change.flat.wheels;
    const isChanged =
      wheels.length !== stored.length ||
      wheels.some((wheel, at) => wheel !== stored[at]);
    if (isChanged) {
      await this.change.updateFlat({ wheels });
      this.change.touch('chores');
    }
    this.household = { ...this.household, wheels };
    await this.saveChanged(before, chores);
  }

  /** Saves a change that a wheel may have to follow: to anything but the turn itself. */
  async saveEdit({ before, after }: Move): Promise<Chore> {
    if (before.wheelId === null && after.wheelId === null) {
      return this.save(after);
    }
    const others = (
      await listChoresOnWheels(this.change.db, this.where)
    ).filter(({ id }) => id !== after.id);
    checkWheelsFit([after, ...others]);
    const revised = reviseWheels([after, ...others], this.household);
    await this.saveWheels([before, ...others], revised);
    return required(revised.chores[0]);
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

  async record({
    entry,
    undoPoint,
    ...finished
  }: FinishedTurn): Promise<Chore> {
    const { sharedRotationId, wheelId } = finished.chore;
    const [chore, ...moved] = meetCompanions(
      finished.chore,
      sharedRotationId && !wheelId ? await this.listPending() : [],
      this.household,
    );
    await this.saveAll(moved);
    const id = randomUUID();
    await Promise.all([
      recordTurn(this.change.db, {
        id,
        entry,
        undoPoint,
        ...this.#saving(chore),
      }),
      this.credit({ id, ...entry }),
    ]);
    return chore;
  }

  /** Tells the flat of a turn that was done or skipped, and gives its XP. */
  async credit(entry: ChoreCompletion): Promise<void> {
    const { choreId, title, userId, assigneeId, ownerId, isCover } = entry;
    this.change.record(
      entry.kind === 'done'
        ? {
            kind: 'turnDone',
            choreId,
            title,
            userId,
            assigneeId,
            ownerId,
            isCover,
          }
        : { kind: 'turnSkipped', choreId, title },
    );
    await awardXp(this.change, {
      userId,
      reason: 'chore',
      amount: entry.xpAwarded,
      sourceId: entry.id,
      earnedAt: new Date(entry.completedAt),
    });
  }

  /** Adds one chore's missed turns to its history. Each holder is told of their latest, unless they were away for it. */
  async recordMisses(misses: FinishedTurn[]): Promise<void> {
    const { change } = this;
    const turns = misses.map(({ entry, undoPoint }) => ({
      id: randomUUID(),
      ...entry,
      undoPoint,
    }));
    await insertCompletions(change.db, { ...this.where, turns });
    for (const { choreId, title, userId, dueDay } of turns) {
      change.record(
        { kind: 'turnMissed', choreId, title, userId, dueDay },
        null,
      );
    }
    for (const [userId, turn] of new Map(
      turns.map((each) => [each.userId, each]),
    )) {
      if (
        change.accountHolderIds.includes(userId) &&
        isHome(this.household, userId, turn.dueDay)
      ) {
        change.push([userId], missedMessageOf(turn, change.now));
      }
    }
  }

  #saving(chore: Chore): ChoreToSave {
    this.change.touch('chores');
    const day = changesByItselfOn(chore);
    return {
      chore,
      fireAt: choreReminderOf(chore, this.household)?.message.fireAt ?? null,
      catchUpAt: day && startOfDay(day, this.where.timeZone).toISOString(),
      now: this.change.now.toISOString(),
    };
  }
}
