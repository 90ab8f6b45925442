import type { ActivityEvent, SectionName } from '@flatmate/core';
import type { NewActivity } from '../db/queries/activity.ts';

const RECORDED: SectionName[] = [
  'flat',
  'members',
  'chores',
  'ledger',
  'bills',
  'reminders',
];
/** These change `members` too, but only by XP. */
const UNRECORDED: SectionName[] = ['shopping', 'polls'];

/** What one write adds to a flat's activity. A member's write that says nothing of itself is recorded all the same. */
export class ActivityRecord {
  readonly #entries: { event: ActivityEvent; actorId: string | null }[] = [];
  #isAccountedFor = false;

  constructor(private readonly actorId: string | null) {}

  add(event: ActivityEvent | null, actorId = this.actorId): void {
    this.#isAccountedFor = true;
    if (event) this.#entries.push({ event, actorId });
  }

  entriesAfter(touched: ReadonlySet<SectionName>, now: Date): NewActivity[] {
    const sections = RECORDED.filter((section) => touched.has(section));
    const isMissing =
      !this.#isAccountedFor &&
      this.actorId !== null &&
      sections.length > 0 &&
      !UNRECORDED.some((section) => touched.has(section));
    if (isMissing) this.add({ kind: 'changed', sections });
    return this.#entries.map((entry) => ({ ...entry, at: now.toISOString() }));
  }
}
