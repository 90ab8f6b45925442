import {
  dayAt,
  required,
  SECTION_NAMES,
  type SectionName,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { Clock } from '../clock.ts';
import { Database } from '../db/database.ts';
import { findFlat } from '../db/queries/flats.ts';
import type { FlatRow } from '../db/schema/flats.ts';
import type { Caller } from '../write/caller.ts';
import { flatIdOf, found } from '../write/refusals.ts';
import type { SyncBody } from './sync-encoder.ts';
import { SectionRegistry, type LoadedSection } from './section-registry.ts';

const CACHE_BYTES = 24_000_000;

interface Stamps {
  revision: number;
  sectionRevisions: Record<SectionName, number>;
}

/** One flat as of one revision, with the sections that have been asked for. */
interface CachedFlat extends Stamps {
  sections: Partial<Record<SectionName, LoadedSection>>;
}

/** A section that is newer than the flat has no stamp until it is first touched, and counts as just changed. */
function stampsOf({ revision, sectionRevisions }: FlatRow): Stamps {
  const unstamped = SECTION_NAMES.map((name) => [name, revision]);
  return {
    revision,
    sectionRevisions: { ...Object.fromEntries(unstamped), ...sectionRevisions },
  };
}

function changedSince(
  { revision, sectionRevisions }: Stamps,
  since: number,
): SectionName[] {
  return SECTION_NAMES.filter(
    (name) => since > revision || sectionRevisions[name] > since,
  );
}

@Injectable()
export class SyncService {
  readonly #flats = new LRUCache<string, CachedFlat>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ sections }) =>
      Object.values(sections).reduce((total, { size }) => total + size, 1),
  });
  /** A change sends every phone in the flat here at once; they share one reading. */
  readonly #readings = new Map<string, Promise<CachedFlat>>();

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly registry: SectionRegistry,
  ) {}

  async read(
    caller: Caller,
    namedFlatId: string,
    since: number,
  ): Promise<SyncBody> {
    const flatId = flatIdOf(caller, namedFlatId);
    const revision = required(caller.flatRevision);
    if (since === revision) {
      return { flatId, pieces: [`{"revision":${revision}}`] };
    }

    const flat =
      this.#cached(flatId, revision, since) ??
      (await this.#readOnce(flatId, revision, since));
    const { userId, language } = caller;
    const reader = { userId, language, now: this.clock.now() };
    const sections = changedSince(flat, since).flatMap((name) => {
      const { content } = required(flat.sections[name]);
      return [
        `,"${name}":`,
        typeof content === 'function' ? content(reader) : content,
      ];
    });
    return {
      flatId,
      pieces: [`{"revision":${flat.revision}`, ...sections, '}'],
    };
  }

  #cached(
    flatId: string,
    revision: number,
    since: number,
  ): CachedFlat | undefined {
    const flat = this.#flats.get(flatId);
    const isEnough =
      flat?.revision === revision &&
      changedSince(flat, since).every((name) => flat.sections[name]);
    return isEnough ? flat : undefined;
  }

  #readOnce(
    flatId: string,
    revision: number,
    since: number,
  ): Promise<CachedFlat> {
    const key = `${flatId} ${revision} ${since}`;
    const reading =
      this.#readings.get(key) ??
      this.#read(flatId, since).finally(() => this.#readings.delete(key));
    this.#readings.set(key, reading);
    return reading;
  }

  #read(flatId: string, since: number): Promise<CachedFlat> {
    return this.database.snapshot(async (db) => {
      const flat = found(await findFlat(db, { flatId }), 'flat');
      const stamps = stampsOf(flat);
      const now = this.clock.now();
      const view = { db, flat, now, today: dayAt(now, flat.timeZone) };
      const previous = this.#flats.peek(flatId);
      const wanted = changedSince(stamps, since);
      const sections: CachedFlat['sections'] = {};
      for (const name of SECTION_NAMES) {
        const kept =
          previous?.sectionRevisions[name] === stamps.sectionRevisions[name]
            ? previous.sections[name]
            : undefined;
        if (kept) sections[name] = kept;
        else if (wanted.includes(name)) {
          sections[name] = await this.registry.load(name, view);
        }
      }
      const cached = { ...stamps, sections };
      this.#flats.set(flatId, cached);
      return cached;
    });
  }
}
