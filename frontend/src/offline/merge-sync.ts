import {
  SECTION_NAMES,
  type FlatSnapshot,
  type SyncAnswer,
} from '@flatmate/core';
import { replaceEqualDeep } from '@tanstack/query-core';
import { dequal } from 'dequal/lite';

function hasRowsWithIds(section: unknown): section is { id: string }[] {
  return Array.isArray(section) && section[0]?.id !== undefined;
}

/** Rows are matched by id, so that one added at the top does not redraw the rest. */
function keepUnchanged(before: unknown, after: unknown): unknown {
  if (!hasRowsWithIds(before) || !hasRowsWithIds(after)) {
    return replaceEqualDeep(before, after);
  }
  let byId: Map<string, object> | undefined;
  const rows = after.map((row, index) => {
    const inPlace = before[index];
    const known =
      inPlace?.id === row.id
        ? inPlace
        : (byId ??= new Map(before.map((old) => [old.id, old]))).get(row.id);
    // Nearly every row is equal, and comparing is cheaper than rebuilding.
    return dequal(known, row) ? known : replaceEqualDeep(known, row);
  });
  const isSame =
    rows.length === before.length &&
    rows.every((row, index) => row === before[index]);
  return isSame ? before : rows;
}

/** `after`, in which each section and row that equals one of `before` is that very object. */
export function sharingUnchanged(
  before: FlatSnapshot | null,
  after: FlatSnapshot,
): FlatSnapshot {
  if (before === null) return after;
  const changed = SECTION_NAMES.filter((name) => before[name] !== after[name]);
  if (changed.length === 0 && before.revision === after.revision) return before;
  return {
    ...after,
    ...Object.fromEntries(
      changed.map((name) => [name, keepUnchanged(before[name], after[name])]),
    ),
  };
}

/** Sections are replaced whole; whatever is equal keeps its identity. */
export function mergeSync(
  snapshot: FlatSnapshot | null,
  answer: SyncAnswer,
): FlatSnapshot {
  if (SECTION_NAMES.some((name) => answer[name] === undefined)) {
    if (snapshot === null) throw new Error('A first sync must be whole');
    // Only a whole answer may lower the revision: the server's data was replaced.
    if (answer.revision < snapshot.revision) return snapshot;
  }
  return sharingUnchanged(snapshot, { ...snapshot, ...answer } as FlatSnapshot);
}
