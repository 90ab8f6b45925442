import {
  applyTally,
  RuleError,
  tallyEntries,
  type Entry,
} from '@flatmate/core';
import {
  handOverCost,
  handOverPayment,
  type Heir,
} from '@flatmate/core/splitwise';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock.ts';
import { Database } from '../db/database.ts';
import {
  deleteEntries,
  listEditsNaming,
  replaceEdit,
  replaceEntryPeople,
} from '../db/queries/hand-over.ts';
import { listEntries, type Place } from '../db/queries/history.ts';
import { listImports, updateImport } from '../db/queries/imports.ts';
import { letOthersIn } from '../let-others-in.ts';
import type { Caller } from '../write/caller.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { flatIdOf, found, requireAdmin } from '../write/refusals.ts';
import { Writer } from '../write/writer.ts';
import { dropImportedPerson } from './imported-people.ts';
import { answerOnce, readOutset, withoutKey } from './long-work.ts';

type Parties = Omit<Heir, 'joinOrder'>;

const BATCH_SIZE = 300;

function heirOf(
  change: FlatChange,
  caller: Caller,
  { fromId, toId }: Parties,
): Heir {
  change.member(fromId);
  change.member(toId, 'toUserId');
  requireAdmin(change, caller, 'hand over history');
  if (fromId === toId) {
    throw new RuleError('invalid', 'Choose someone else', {
      field: 'toUserId',
    });
  }
  return {
    fromId,
    toId,
    joinOrder: change.members.map(({ userId }) => userId),
  };
}

/** Moves one batch of entries together with their part of the nets, and returns where the next begins. */
async function moveBatch(
  change: FlatChange,
  heir: Heir,
  before: Place | null,
): Promise<Place | null> {
  const { db, flat } = change;
  const { entries, next } = await listEntries(db, {
    flat,
    userId: heir.fromId,
    before,
    size: BATCH_SIZE,
  });
  const added: Entry[] = [];
  const selfPaymentIds: string[] = [];
  for (const entry of entries) {
    const moved =
      entry.kind !== 'settlement'
        ? handOverCost(entry, heir)
        : handOverPayment(entry, heir);
    if (moved) added.push(moved);
    else selfPaymentIds.push(entry.id);
  }
  if (added.length > 0) await replaceEntryPeople(db, added);
  if (selfPaymentIds.length > 0) {
    await deleteEntries(db, { ids: selfPaymentIds });
  }
  change.setLedger(
    applyTally(
      flat.ledger,
      tallyEntries({ removed: entries, added }),
      heir.joinOrder,
    ),
  );
  return next;
}

async function retireName(change: FlatChange, heir: Heir): Promise<void> {
  const { db } = change;
  const flatId = change.flat.id;
  for (const { position, before, after } of await listEditsNaming(db, {
    flatId,
    userId: heir.fromId,
  })) {
    await replaceEdit(db, {
      position,
      before: handOverCost(before, heir),
      after: handOverCost(after, heir),
    });
  }
  // A later export then matches the name to the heir by itself.
  for (const { id, people } of await listImports(db, { flatId })) {
    if (people.every(({ userId }) => userId !== heir.fromId)) continue;
    await updateImport(db, {
      id,
      from: 'published',
      people: people.map((person) =>
        person.userId === heir.fromId
          ? { ...person, userId: heir.toId }
          : person,
      ),
    });
  }
  await dropImportedPerson(change, heir.fromId);
}

@Injectable()
export class HandOverService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly writer: Writer,
  ) {}

  /** The books are right after every batch. If the server stops halfway, the name keeps the rest until this is asked again. */
  handOver(
    caller: Caller,
    { flatId, ...parties }: Parties & { flatId: string },
  ): Promise<void> {
    return answerOnce(this.writer, caller, async () => {
      const { members } = await this.database.snapshot((db) =>
        readOutset(db, flatIdOf(caller, flatId), this.clock.now()),
      );
      const { imported } = found(
        members.find(({ userId }) => userId === parties.fromId),
        'person',
      );
      if (!imported) {
        throw new RuleError(
          'invalid',
          'Only the history of an imported name can be handed over',
        );
      }

      let before: Place | null = null;
      do {
        before = await this.writer.inFlat(withoutKey(caller), (change) =>
          moveBatch(change, heirOf(change, caller, parties), before),
        );
        await letOthersIn();
      } while (before);

      await this.writer.inFlat(caller, async (change) => {
        const heir = heirOf(change, caller, parties);
        // Picks up whatever was recorded under the name meanwhile.
        do before = await moveBatch(change, heir, before);
        while (before);
        await retireName(change, heir);
      });
    });
  }
}
