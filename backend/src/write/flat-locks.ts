import { LRUCache } from 'lru-cache';
import type { Db } from '../db/database.ts';
import { lockFlat, lockFlatRevision } from '../db/queries/flats.ts';
import { listResidents, type Resident } from '../db/queries/memberships.ts';
import type { FlatRow } from '../db/schema/flats.ts';
import { found } from './refusals.ts';

export interface FlatState {
  flat: FlatRow;
  members: Resident[];
}

const REMEMBERED_FLATS = 1_000;

/** A write changes these in place, and may yet be rolled back. The ledger is only ever replaced. */
function copyOf({ flat, members }: FlatState): FlatState {
  return {
    flat: { ...flat, sectionRevisions: { ...flat.sectionRevisions } },
    members: members.map((member) => ({ ...member })),
  };
}

/** Any change to a flat raises its revision, so while that stands, what the last write left need not be read again. */
export class FlatLocks {
  readonly #committed = new LRUCache<string, FlatState>({
    max: REMEMBERED_FLATS,
  });

  async lock(db: Db, flatId: string): Promise<FlatState> {
    const known = this.#committed.get(flatId);
    if (
      known &&
      known.flat.revision === (await lockFlatRevision(db, { flatId }))
    ) {
      return copyOf(known);
    }
    // Sent together and run in order, so the members are read under the lock.
    const [flat, members] = await Promise.all([
      lockFlat(db, { flatId }),
      listResidents(db, { flatId }),
    ]);
    return { flat: found(flat, 'flat'), members };
  }

  rememberCommitted({ flat, members }: FlatState): void {
    this.#committed.set(flat.id, { flat, members });
  }
}
