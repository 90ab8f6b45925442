import {
  dayAt,
  findPerson,
  RuleError,
  type ActivityEvent,
  type Day,
  type LedgerState,
  type PushMessage,
  type SectionName,
} from '@flatmate/core';
import type { Db } from '../db/database.ts';
import {
  eraseFlatIfAbandoned,
  stampFlat,
  updateFlat,
  type FlatDetails,
} from '../db/queries/flats.ts';
import {
  createMembership,
  updateMembership,
  type Resident,
} from '../db/queries/memberships.ts';
import { storeNotices } from '../db/queries/notices.ts';
import type { FlatRow } from '../db/schema/flats.ts';
import type { Announcement } from '../live/announcement.ts';
import { ActivityRecord } from './activity-record.ts';

/** One locked flat inside a write. `flat` and `members` stay current as long as they are changed through this. */
export class FlatChange {
  readonly db: Db;
  readonly flat: FlatRow;
  /** In join order, leavers included. */
  readonly members: Resident[];
  readonly now: Date;
  /** Null for timed work. */
  readonly actorId: string | null;
  readonly #touched = new Set<SectionName>();
  readonly #announcements: Announcement[] = [];
  readonly #pushes: { userIds: string[]; message: PushMessage }[] = [];
  readonly #activity: ActivityRecord;
  #ledgerChanged = false;
  #isErased = false;

  constructor({
    db,
    flat,
    members,
    now,
    actorId,
  }: Pick<FlatChange, 'db' | 'flat' | 'members' | 'now' | 'actorId'>) {
    this.#activity = new ActivityRecord(actorId);
    this.db = db;
    this.flat = flat;
    this.members = members;
    this.now = now;
    this.actorId = actorId;
  }

  get today(): Day {
    return dayAt(this.now, this.flat.timeZone);
  }

  /** In join order. */
  get activeMemberIds(): string[] {
    return this.members
      .filter(({ status }) => status === 'active')
      .map(({ userId }) => userId);
  }

  /** Someone who lives or has lived here. `field` is where the request named them. */
  member(userId: string, field?: string): Resident {
    return findPerson(this.members, userId, field);
  }

  activeMember(userId: string, field?: string): Resident {
    const member = this.member(userId, field);
    if (member.status !== 'active') {
      throw new RuleError('invalid', 'That person has left the flat', {
        field,
      });
    }
    return member;
  }

  /** Marks sections for phones to fetch again. A write that touches none leaves the revision alone. */
  touch(...sections: SectionName[]): void {
    for (const section of sections) this.#touched.add(section);
  }

  /** Adds to the flat's activity, in the caller's name unless another is given. Null is for a change too small to tell. */
  record(event: ActivityEvent | null, actorId?: string | null): void {
    this.#activity.add(event, actorId);
  }

  setLedger(ledger: LedgerState): void {
    this.flat.ledger = ledger;
    this.#ledgerChanged = true;
    this.touch('ledger');
  }

  async updateFlat(details: Partial<FlatDetails>): Promise<void> {
    await updateFlat(this.db, { flatId: this.flat.id, ...details });
    Object.assign(this.flat, details);
    this.touch('flat');
  }

  async addMember(userId: string, status: Resident['status']): Promise<void> {
    const joinOrder = (this.members.at(-1)?.joinOrder ?? 0) + 1;
    const member = { userId, joinOrder, status, awayFrom: null, awayTo: null };
    await createMembership(this.db, {
      ...member,
      flatId: this.flat.id,
      joinedAt: this.now.toISOString(),
    });
    this.members.push(member);
    this.touch('members');
  }

  async updateMember(
    userId: string,
    changes: Partial<Pick<Resident, 'status' | 'awayFrom' | 'awayTo'>>,
  ): Promise<void> {
    await updateMembership(this.db, {
      flatId: this.flat.id,
      userId,
      ...changes,
    });
    Object.assign(this.member(userId), changes);
    this.touch('members');
  }

  /** Delivered once the write has committed. */
  push(userIds: string[], message: PushMessage): void {
    this.#pushes.push({ userIds, message });
    this.touch('notices');
    this.announce({ type: 'push', userIds, message });
  }

  announce(announcement: Announcement): void {
    this.#announcements.push(announcement);
  }

  async eraseIfAbandoned(): Promise<void> {
    this.#isErased = await eraseFlatIfAbandoned(this.db, {
      flatId: this.flat.id,
    });
  }

  /** Raises the revision, and returns what to announce after the commit. */
  async finish(): Promise<Announcement[]> {
    if (this.#isErased) return this.#announcements;
    const { db, flat, now } = this;
    for (const push of this.#pushes) {
      await storeNotices(db, {
        ...push,
        flatId: flat.id,
        sentAt: now.toISOString(),
      });
    }
    await this.#activity.store(db, {
      flatId: flat.id,
      now,
      touched: this.#touched,
    });
    if (this.#touched.size === 0) return this.#announcements;
    flat.revision += 1;
    for (const section of this.#touched) {
      flat.sectionRevisions[section] = flat.revision;
    }
    await stampFlat(this.db, { flat, withLedger: this.#ledgerChanged });
    return [
      { type: 'changed', flatId: flat.id, revision: flat.revision },
      ...this.#announcements,
    ];
  }
}
