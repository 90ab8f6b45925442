import { LIMITS } from '../contract/limits.ts';
import { nameKeysOf, type MatchedName } from './matching.ts';
import { forEachPaced, type Pause } from './pacing.ts';
import { effectsOf, rowOf, type Booking, type Row } from './rows.ts';
import { tidyText } from './text-cells.ts';

/** Counts equal keys, so that two identical rows are two. */
class Pool {
  readonly #counts = new Map<string, number>();

  add(key: string): void {
    this.#counts.set(key, (this.#counts.get(key) ?? 0) + 1);
  }

  take(key: string): boolean {
    const count = this.#counts.get(key) ?? 0;
    if (count > 0) this.#counts.set(key, count - 1);
    return count > 0;
  }
}

/** A payment's description only repeats the names, in the language of the export. */
function outlineOf({ date, costMinor, isPayment, description }: Row): string {
  return `${date} ${costMinor} ${isPayment ? '' : description}`;
}

/** The same whatever the order of the columns, and whoever else has one. */
function keyOf(row: Row, people: string[]): string {
  const effects = effectsOf(row, people).map((effect) => effect.join('\t'));
  return [outlineOf(row), ...effects.sort()].join('\n');
}

/** What is left of a row without its people, and without its description. */
function likenessesOf(row: Row, people: string[]): string[] {
  return [outlineOf(row), keyOf({ ...row, description: '' }, people)];
}

function labelsOf(people: MatchedName[]): { names: string[]; ids: string[] } {
  const names = nameKeysOf(people.map(({ name }) => name));
  return {
    names,
    ids: people.map(({ userId }, column) => userId ?? `new ${names[column]}`),
  };
}

/**
 * What a flat already has. The file has no ids, so a row is known by its content, in any of three ways:
 * imported under the same names (however they are matched now), imported for the same members (whatever they
 * are called now), or equal to an entry in the ledger (as the flat's own export is).
 */
export class KnownRows {
  readonly #byName = new Pool();
  readonly #byMember = new Pool();
  readonly #entries = new Pool();
  readonly #likenesses = new Pool();

  addImported(rows: Row[], people: MatchedName[]): void {
    const { names, ids } = labelsOf(people);
    for (const row of rows) {
      this.#byName.add(keyOf(row, names));
      this.#byMember.add(keyOf(row, ids));
    }
  }

  addEntries(entries: Booking[], memberIds: string[]): void {
    for (const entry of entries) {
      const row = rowOf(entry, memberIds);
      row.description = tidyText(row.description, LIMITS.titleLength);
      this.#entries.add(keyOf(row, memberIds));
      for (const likeness of likenessesOf(row, memberIds)) {
        this.#likenesses.add(likeness);
      }
    }
  }

  /** Uses up what it recognises, so it is called once. */
  async sift(
    rows: Row[],
    people: MatchedName[],
    pause: Pause,
  ): Promise<{ newRows: Row[]; lookalikeRows: number }> {
    const { names, ids } = labelsOf(people);
    const takeLookalike = (row: Row): boolean =>
      likenessesOf(row, ids).filter((likeness) =>
        this.#likenesses.take(likeness),
      ).length > 0;
    const newRows: Row[] = [];
    await forEachPaced(rows, pause, (row) => {
      const key = keyOf(row, ids);
      const matches = [
        this.#byName.take(keyOf(row, names)),
        this.#byMember.take(key),
        this.#entries.take(key),
      ];
      if (matches.includes(true)) takeLookalike(row);
      else newRows.push(row);
    });
    let lookalikeRows = 0;
    await forEachPaced(newRows, pause, (row) => {
      if (takeLookalike(row)) lookalikeRows += 1;
    });
    return { newRows, lookalikeRows };
  }
}
