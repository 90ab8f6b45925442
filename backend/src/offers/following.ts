import { dayChangeBetween, mergePersonInRoster } from '@flatmate/core';
import { listRosters, saveRoster } from '../db/queries/bill-rosters.ts';
import type { Resident } from '../db/queries/memberships.ts';
import { replacePersonInCauses } from '../db/queries/offers.ts';
import { withdrawWarrants } from '../db/queries/recounts.ts';
import type { FlatChange } from '../write/flat-change.ts';
import type { FlatHooks } from '../write/flat-hooks.ts';
import { recount } from './recounting.ts';

interface Merge {
  fromId: string;
  intoId: string;
}

const merges = new WeakMap<FlatChange, Merge>();

/** A claim gives someone another id, which is no change to their days. */
function peopleBefore(change: FlatChange): readonly Resident[] {
  const people = change.membersBefore;
  const merge = merges.get(change);
  if (!merge || people.some(({ userId }) => userId === merge.intoId)) {
    return people;
  }
  const renamed = (id: string): string =>
    id === merge.fromId ? merge.intoId : id;
  return people.map((person) => ({
    ...person,
    userId: renamed(person.userId),
    absences: person.absences.map((absence) =>
      absence.letTo ? { ...absence, letTo: renamed(absence.letTo) } : absence,
    ),
  }));
}

/** Looks at the write as a whole, so that a swap or a replacement is one change. */
async function followDays(change: FlatChange): Promise<void> {
  const { members, membersBefore, today } = change;
  const moved = dayChangeBetween(peopleBefore(change), members, today);
  if (moved) await recount(change, { span: moved.span }, moved.following);
  const isSomeoneGone = membersBefore.some((known) =>
    members.every(({ userId }) => userId !== known.userId),
  );
  if (isSomeoneGone) await recount(change, 'unsettled');
}

async function followMerge(change: FlatChange, merge: Merge): Promise<void> {
  const { db } = change;
  const flatId = change.flat.id;
  merges.set(change, merge);
  change.lastSteps.add(followDays);
  for (const [billId, roster] of Object.entries(
    await listRosters(db, { flatId }),
  )) {
    if (roster.every(({ userId }) => userId !== merge.fromId)) continue;
    await saveRoster(db, {
      billId,
      flatId,
      roster: mergePersonInRoster(roster, merge),
    });
  }
  await replacePersonInCauses(db, { flatId, ...merge });
  // They name people too.
  await withdrawWarrants(db, { flatId });
}

/** What posted entries do when their flat changes. */
export function followTheFlat(hooks: FlatHooks): void {
  hooks.on(
    'presenceChanged',
    async (change) => void change.lastSteps.add(followDays),
  );
  hooks.on('personMerged', followMerge);
  // An offer may count a room that was listed after its entry was posted.
  hooks.on('roomsChanged', (change) => recount(change, 'unsettled'));
}
