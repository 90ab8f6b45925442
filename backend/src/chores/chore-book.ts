import { randomUUID } from 'node:crypto';
import {
  choreReminderOf,
  householdOf,
  LIMITS,
  RuleError,
  type Chore,
  type FinishedTurn,
  type Household,
} from '@flatmate/core';
import {
  countPendingChores,
  findChore,
  insertChore,
  listPendingChores,
  recordTurn,
  updateChore,
} from '../db/queries/chores.ts';
import type { Resident } from '../db/queries/memberships.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { found } from '../write/refusals.ts';
import { awardXp } from '../xp/awards.ts';

export function householdFrom(
  flat: { timeZone: string },
  residents: Resident[],
): Household {
  return householdOf(
    flat,
    residents.map((resident) => ({
      userId: resident.userId,
      status: resident.status,
      away: resident.absences.at(-1) ?? null,
    })),
  );
}

/** A flat's chores inside one write. Saving through it keeps reminders and sync in step. */
export class ChoreBook {
  readonly change: FlatChange;
  readonly household: Household;
  readonly where: { flatId: string; timeZone: string };

  constructor(change: FlatChange) {
    this.change = change;
    this.household = householdFrom(change.flat, change.members);
    this.where = { flatId: change.flat.id, timeZone: change.flat.timeZone };
  }

  async get(id: string): Promise<Chore> {
    return found(
      await findChore(this.change.db, { ...this.where, id }),
      'chore',
    );
  }

  listPending(): Promise<Chore[]> {
    return listPendingChores(this.change.db, this.where);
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

  /** Applies a rule to each chore, and saves those that it changed. */
  async revise(
    chores: Chore[],
    rule: (chore: Chore) => Chore,
  ): Promise<Chore[]> {
    const revised = chores.map(rule).filter((each, at) => each !== chores[at]);
    for (const chore of revised) await this.save(chore);
    return revised;
  }

  async record(finished: FinishedTurn): Promise<Chore> {
    const { chore, entry } = finished;
    const id = randomUUID();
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
