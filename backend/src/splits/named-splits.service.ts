import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  foldText,
  isEqualAmongAll,
  LIMITS,
  mergePersonInInput,
  phrase,
  RuleError,
  splitFrom,
  withoutUnused,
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
      phrase('splitNameTaken', 'There is already a split called “{name}”', {
        name: namesake.name,
      }),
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

function namedSplitFrom(
  change: FlatChange,
  { name, isDefault, ...input }: NewNamedSplit,
  before?: NamedSplit,
): NamedSplit {
  const alreadyNamed = before?.participants.map(({ userId }) => userId);
  const split = splitFrom(input, booksOf(change), alreadyNamed);
  if (isDefault && split.splitMethod === 'exact') {
    throw new RuleError(
      'invalid',
      phrase(
        'defaultNotExact',
        'A default split cannot be by exact amounts, which fit only one total',
      ),
      { field: 'isDefault' },
    );
  }
  const everyone = isDeepStrictEqual(split.participants, before?.participants)
    ? before?.everyone
    : isEqualAmongAll(split, { date: change.today }, change.members);
  return withoutUnused({
    id: before?.id ?? randomUUID(),
    name,
    ...split,
    everyone: everyone || undefined,
    isDefault: isDefault || undefined,
  });
}

/** Once a split has become the default, or stopped being it, no other is. */
async function moveDefault(
  change: FlatChange,
  { id, name, isDefault }: NamedSplit,
  splits: NamedSplit[],
): Promise<void> {
  const former = splits.find((other) => other.isDefault && other.id !== id);
  if (former) await store(change, { ...former, isDefault: undefined });
  change.record({ kind: 'defaultSplitChosen', name: isDefault ? name : null });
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

  add(caller: Caller, input: NewNamedSplit): Promise<NamedSplit> {
    return this.writer.inFlat(caller, async (change) => {
      const splits = await splitsIn(change);
      if (splits.length >= LIMITS.namedSplits) {
        throw new RuleError(
          'conflict',
          phrase(
            'tooManySplits',
            'A flat can have at most {most} named splits. Delete one first',
            { most: LIMITS.namedSplits },
          ),
        );
      }
      const split = namedSplitFrom(change, input);
      checkNameIsFree(split, splits);
      change.record({ kind: 'splitNamed', name: split.name });
      if (split.isDefault) await moveDefault(change, split, splits);
      return store(change, split);
    });
  }

  edit(caller: Caller, id: string, edit: NamedSplitEdit): Promise<NamedSplit> {
    return this.writer.inFlat(caller, async (change) => {
      const splits = await splitsIn(change);
      const before = splitWithId(splits, id);
      const split = namedSplitFrom(change, { ...before, ...edit }, before);
      if (isDeepStrictEqual(split, before)) return before;
      checkNameIsFree(split, splits);
      if (
        !isDeepStrictEqual(
          { ...split, isDefault: false },
          { ...before, isDefault: false },
        )
      ) {
        change.record({
          kind: 'splitChanged',
          name: split.name,
          formerName: before.name,
        });
      }
      if (split.isDefault !== before.isDefault) {
        await moveDefault(change, split, splits);
      }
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
