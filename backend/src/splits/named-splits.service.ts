import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  foldText,
  LIMITS,
  mergePersonInInput,
  RuleError,
  splitFrom,
  type NamedSplit,
  type NamedSplitEdit,
  type NewNamedSplit,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import {
  deleteNamedSplit,
  listNamedSplits,
  saveNamedSplit,
} from '../db/queries/named-splits.ts';
import type { Caller } from '../write/caller.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { FlatHooks } from '../write/flat-hooks.ts';
import { found } from '../write/refusals.ts';
import { Writer } from '../write/writer.ts';
import { booksOf } from '../ledger/bookkeeping.ts';

function splitsIn({ db, flat }: FlatChange): Promise<NamedSplit[]> {
  return listNamedSplits(db, { flatId: flat.id });
}

function splitWithId(splits: NamedSplit[], id: string): NamedSplit {
  return found(
    splits.find((split) => split.id === id),
    'split',
  );
}

function checkNameIsFree({ id, name }: NamedSplit, splits: NamedSplit[]): void {
  const namesake = splits.find(
    (other) => other.id !== id && foldText(other.name) === foldText(name),
  );
  if (namesake) {
    throw new RuleError(
      'conflict',
      `There is already a split called “${namesake.name}”`,
      { field: 'name' },
    );
  }
}

async function store(
  change: FlatChange,
  split: NamedSplit,
): Promise<NamedSplit> {
  await saveNamedSplit(change.db, { ...split, flatId: change.flat.id });
  change.touch('ledger');
  return split;
}

@Injectable()
export class NamedSplitsService {
  constructor(
    private readonly writer: Writer,
    hooks: FlatHooks,
  ) {
    hooks.on('personMerged', async (change, { fromId, intoId }) => {
      const merge = {
        fromId,
        intoId,
        joinOrder: change.members.map(({ userId }) => userId),
      };
      for (const split of await splitsIn(change)) {
        await store(change, mergePersonInInput(split, merge));
      }
    });
  }

  add(caller: Caller, { name, ...input }: NewNamedSplit): Promise<NamedSplit> {
    return this.writer.inFlat(caller, async (change) => {
      const splits = await splitsIn(change);
      if (splits.length >= LIMITS.namedSplits) {
        throw new RuleError(
          'conflict',
          `A flat can have at most ${LIMITS.namedSplits} named splits. Delete one first`,
        );
      }
      const split = {
        id: randomUUID(),
        name,
        ...splitFrom(input, booksOf(change)),
      };
      checkNameIsFree(split, splits);
      change.record({ kind: 'splitNamed', name });
      return store(change, split);
    });
  }

  edit(caller: Caller, id: string, edit: NamedSplitEdit): Promise<NamedSplit> {
    return this.writer.inFlat(caller, async (change) => {
      const splits = await splitsIn(change);
      const before = splitWithId(splits, id);
      const { name, ...input } = { ...before, ...edit };
      const alreadyNamed = before.participants.map(({ userId }) => userId);
      const split = {
        id,
        name,
        ...splitFrom(input, booksOf(change), alreadyNamed),
      };
      if (isDeepStrictEqual(split, before)) return before;
      checkNameIsFree(split, splits);
      change.record({ kind: 'splitChanged', name, formerName: before.name });
      return store(change, split);
    });
  }

  delete(caller: Caller, id: string): Promise<NamedSplit> {
    return this.writer.inFlat(caller, async (change) => {
      const split = splitWithId(await splitsIn(change), id);
      await deleteNamedSplit(change.db, { id });
      change.touch('ledger');
      change.record({ kind: 'splitDeleted', name: split.name });
      return split;
    });
  }
}
