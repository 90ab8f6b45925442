import {
  SECTION_NAMES,
  type FlatSnapshot,
  type SyncAnswer,
} from '@flatmate/core';
import { replaceEqualDeep } from '@tanstack/query-core';

function hasRowsWithIds(section: unknown): section is { id: string }[] {
  return Array.isArray(section) && section[0]?.id !== undefined;
}

/** Rows are matched by id, so that one added at the top does not redraw the rest. */
function keepUnchanged(before: unknown, after: unknown): unknown {
  if (!hasRowsWithIds(before) || !hasRowsWithIds(after)) {
    return replaceEqualDeep(before, after);
  }
  const known = new Map(before.map((row) => [row.id, row]));
  const rows = after.map((row) => replaceEqualDeep(known.get(row.id), row));
  const isSame =
    rows.length === before.length &&
    rows.every((row, index) => row === before[index]);
  return isSame ? before : rows;
}

/** Sections are replaced whole; whatever is equal keeps its identity. */
export function mergeSync(
  snapshot: FlatSnapshot | null,
  answer: SyncAnswer,
): FlatSnapshot {
  const sent = SECTION_NAMES.filter((name) => answer[name] !== undefined);
  if (sent.length < SECTION_NAMES.length) {
    if (snapshot === null) throw new Error('A first sync must be whole');
    // Only a whole answer may lower the revision: the server's data was replaced.
    if (answer.revision < snapshot.revision) return snapshot;
    if (sent.length === 0 && answer.revision === snapshot.revision) {
      return snapshot;
    }
  }
  return {
    ...snapshot,
    ...Object.fromEntries(
      sent.map((name) => [name, keepUnchanged(snapshot?.[name], answer[name])]),
    ),
    revision: answer.revision,
  } as FlatSnapshot;
}
