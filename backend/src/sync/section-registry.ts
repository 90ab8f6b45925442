import type { Day, SectionName, Sections } from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import type { Db } from '../db/database.ts';
import type { FlatRow } from '../db/schema/flats.ts';

export interface FlatView {
  db: Db;
  flat: FlatRow;
  now: Date;
  today: Day;
}

export interface Reader {
  userId: string;
  now: Date;
}

/** A section as one reader gets it, as JSON. */
export type RenderSection = (reader: Reader) => string;

export interface LoadedSection {
  render: RenderSection;
  /** Roughly, in characters of JSON. */
  size: number;
}

/** Each feature says here how its section is read. What is loaded is kept until the section is touched again. */
@Injectable()
export class SectionRegistry {
  readonly #loaders = new Map<
    SectionName,
    (view: FlatView) => Promise<LoadedSection>
  >();

  provide<Name extends SectionName>(
    name: Name,
    load: (view: FlatView) => Promise<Sections[Name]> | Sections[Name],
  ): void {
    this.#loaders.set(name, async (view) => {
      const json = JSON.stringify(await load(view));
      return { render: () => json, size: json.length };
    });
  }

  /** For a section that differs by reader or by the time of reading. */
  providePerReader<Name extends SectionName, Shared>(
    name: Name,
    load: (view: FlatView) => Promise<Shared>,
    present: (shared: Shared, reader: Reader) => Sections[Name],
  ): void {
    this.#loaders.set(name, async (view) => {
      const shared = await load(view);
      return {
        render: (reader) => JSON.stringify(present(shared, reader)),
        size: JSON.stringify(shared).length,
      };
    });
  }

  load(name: SectionName, view: FlatView): Promise<LoadedSection> {
    const load = this.#loaders.get(name);
    // TEMPORARY until every feature provides its section
    if (!load)
      return Promise.resolve({
        render: () =>
          name === 'ledger' ? '{"balances":[],"plan":[],"entries":[]}' : '[]',
        size: 1,
      });
    return load(view);
  }
}
