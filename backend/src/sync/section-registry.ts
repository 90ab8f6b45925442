import {
  required,
  type Day,
  type Language,
  type SectionName,
  type Sections,
} from '@flatmate/core';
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
  language: Language;
  now: Date;
}

/** A section's JSON: the same bytes for everyone, or text made for each reader. */
export interface LoadedSection {
  content: Buffer | ((reader: Reader) => string);
  /** Roughly, in bytes. */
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
      const content = Buffer.from(JSON.stringify(await load(view)));
      return { content, size: content.length };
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
        content: (reader) => JSON.stringify(present(shared, reader)),
        size: JSON.stringify(shared).length,
      };
    });
  }

  load(name: SectionName, view: FlatView): Promise<LoadedSection> {
    return required(this.#loaders.get(name))(view);
  }
}
