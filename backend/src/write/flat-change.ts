import { randomUUID } from 'node:crypto';
import {
  dayAt,
  distinctNames,
  findLine,
  findPerson,
  LIMITS,
  phrase,
  required,
  RuleError,
  shown,
  type ActivityEvent,
  type Day,
  type LedgerState,
  type NoticeDraft,
  type Parties,
  type SectionName,
} from '@flatmate/core';
import type { Db } from '../db/database.ts';
import { endDebtReminder } from '../db/queries/debt-reminders.ts';
import {
  eraseFlatIfAbandoned,
  stampFlat,
  updateFlat,
  type FlatDetails,
} from '../db/queries/flats.ts';
import {
  createMembership,
  deleteMembership,
  updateMembership,
  type MemberDetails,
  type Resident,
} from '../db/queries/memberships.ts';
import { createUser, deleteNames } from '../db/queries/users.ts';
import type { FlatRow } from '../db/schema/flats.ts';
import type { Announcement } from '../live/announcement.ts';
import { ActivityRecord } from './activity-record.ts';
import { leaversJustSettled } from './settled-leavers.ts';
import { storePush, type Push } from './pushes.ts';

type Step = (change: FlatChange) => Promise<void>;

/** One locked flat inside a write. `flat` and `members` stay current as long as they are changed through this. */
export class FlatChange {
  readonly db: Db;
  readonly flat: FlatRow;
  /** In join order, leavers included. */
  readonly members: Resident[];
  readonly now: Date;
  /** False after a leap of the clock that no phone has agreed with. Nothing then happens by itself. */
  readonly isClockBelieved: boolean;
  /** Null for timed work. */
  readonly actorId: string | null;
  /** Each is run once, when the write has made all its own changes and before it commits. */
  readonly lastSteps = new Set<Step>();
  /** Each is run after the commit, as a write of its own. The answer waits for them, and other flats do not. */
  readonly nextWrites = new Set<Step>();
  readonly #touched = new Set<SectionName>();
  readonly #announcements: Announcement[] = [];
  readonly #pushes: Push[] = [];
  readonly #activity: ActivityRecord;
  readonly #ledgerBefore: LedgerState;
  #membersBefore: Resident[] | undefined;
  readonly #lapsedReminders: Parties[] = [];
  #ledgerChanged = false;
  #isErased = false;

  constructor({
    db,
    flat,
    members,
    now,
    isClockBelieved,
    actorId,
  }: Pick<
    FlatChange,
    'db' | 'flat' | 'members' | 'now' | 'isClockBelieved' | 'actorId'
  >) {
    this.#activity = new ActivityRecord(actorId);
    this.#ledgerBefore = flat.ledger;
    this.db = db;
    this.flat = flat;
    this.members = members;
    this.now = now;
    this.isClockBelieved = isClockBelieved;
    this.actorId = actorId;
  }

  get today(): Day {
    return dayAt(this.now, this.flat.timeZone);
  }

  /** Today, or while the clock is not believed, the day that the flat was last on. */
  get believedDay(): Day {
    const { nextMidnightAt, timeZone } = this.flat;
    return this.isClockBelieved
      ? this.today
      : dayAt(new Date(Date.parse(nextMidnightAt) - 1), timeZone);
  }

  /** As they were when the write began. */
  get membersBefore(): readonly Resident[] {
    return this.#membersBefore ?? this.members;
  }

  #keepMembersBefore(): void {
    this.#membersBefore ??= this.members.map((member) => ({ ...member }));
  }

  /** In join order. */
  get activeMemberIds(): string[] {
    return this.members
      .filter(({ status }) => status === 'active')
      .map(({ userId }) => userId);
  }

  /** The active members who can sign in, in join order. Only they vote, are notified, and can be admin. */
  get accountHolderIds(): string[] {
    return this.members
      .filter(({ status, hasAccount }) => status === 'active' && hasAccount)
      .map(({ userId }) => userId);
  }

  /** Someone who lives or has lived here. `field` is where the request named them. */
  member(userId: string, field?: string): Resident {
    return findPerson(this.members, userId, field);
  }

  /** For a message: numbered where two people would read the same. */
  nameOf(userId: string): string {
    return required(distinctNames(this.members).get(userId));
  }

  /** The same for a refusal, whose reader's language is not known yet. */
  shownName(userId: string): ReturnType<typeof shown> {
    const members = [...this.members];
    return shown(this.nameOf(userId), () =>
      required(distinctNames(members).get(userId)),
    );
  }

  activeMember(userId: string, field?: string): Resident {
    const member = this.member(userId, field);
    if (member.status !== 'active') {
      const message = phrase('hasLeft', '{name} has left the flat', {
        name: this.shownName(userId),
      });
      throw new RuleError('invalid', message, { field });
    }
    return member;
  }

  accountHolder(userId: string, field?: string): Resident {
    const member = this.activeMember(userId, field);
    if (!member.hasAccount) {
      const message = phrase('hasNoAccount', '{name} has no account yet', {
        name: this.shownName(userId),
      });
      throw new RuleError('invalid', message, { field });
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
    const { couples, reminded } = this.flat.ledger;
    if (ledger.couples !== couples) this.touch('members');
    this.#lapsedReminders.push(
      ...reminded.filter((line) => !findLine(ledger.reminded, line)),
    );
    this.flat.ledger = ledger;
    this.#ledgerChanged = true;
    this.touch('ledger');
  }

  async updateFlat(details: Partial<FlatDetails>): Promise<void> {
    await updateFlat(this.db, { flatId: this.flat.id, ...details });
    Object.assign(this.flat, details);
    this.touch('flat');
  }

  /** Refuses when one more active member would be too many. */
  requireRoom(field?: string): void {
    if (this.activeMemberIds.length >= LIMITS.activeMembers) {
      throw new RuleError('conflict', phrase('flatFull', 'Flat is full'), {
        field,
      });
    }
  }

  /** Someone who has left has no stays until their last day is given. */
  async addMember(
    userId: string,
    status: Resident['status'],
    {
      movedIn = null,
      nameOnly = false,
    }: { movedIn?: Day | null; nameOnly?: boolean } = {},
  ): Promise<Resident> {
    if (this.members.length >= LIMITS.peoplePerFlat) {
      throw new RuleError(
        'conflict',
        phrase(
          'tooManyPeople',
          'A flat can have at most {limit} people, former ones included',
          { limit: LIMITS.peoplePerFlat },
        ),
      );
    }
    const member = await createMembership(this.db, {
      flatId: this.flat.id,
      userId,
      joinOrder: (this.members.at(-1)?.joinOrder ?? 0) + 1,
      joinedAt: this.now.toISOString(),
      status,
      nameOnly,
      stays: status === 'active' ? [{ from: movedIn, to: null }] : [],
      absences: [],
    });
    this.#keepMembersBefore();
    this.members.push(member);
    // The balances list the active members.
    this.touch('members', 'ledger');
    return member;
  }

  /** Adds a person who has no account. */
  async addName({
    userId = randomUUID(),
    displayName,
    livesHere,
    movedIn,
    imported = false,
  }: {
    userId?: string;
    displayName: string;
    livesHere: boolean;
    movedIn?: Day | null;
    imported?: boolean;
  }): Promise<Resident> {
    if (livesHere) this.requireRoom();
    await createUser(this.db, {
      id: userId,
      displayName,
      imported,
      createdAt: this.now.toISOString(),
    });
    return this.addMember(userId, livesHere ? 'active' : 'left', {
      movedIn,
      nameOnly: true,
    });
  }

  async updateMember(
    userId: string,
    changes: Partial<MemberDetails>,
  ): Promise<void> {
    this.#keepMembersBefore();
    await updateMembership(this.db, { flatId: this.flat.id, userId }, changes);
    Object.assign(this.member(userId), changes);
    this.members.sort((a, b) => a.joinOrder - b.joinOrder);
    this.touch('members');
  }

  /** For a change that was stored with the account. */
  followAccount(
    userId: string,
    changes: Partial<
      Pick<Resident, 'displayName' | 'hasAccount' | 'accountDeleted'>
    >,
  ): void {
    Object.assign(this.member(userId), changes);
    this.touch('members');
  }

  /** As if they had never been here, so nothing may refer to them any more. */
  async dropMember(userId: string): Promise<void> {
    const member = this.member(userId);
    this.#keepMembersBefore();
    await deleteMembership(this.db, { flatId: this.flat.id, userId });
    if (member.nameOnly) await deleteNames(this.db, { userIds: [userId] });
    this.members.splice(this.members.indexOf(member), 1);
    this.touch('members', 'ledger');
  }

  /** Delivered once the write has committed. */
  push(userIds: string[], message: NoticeDraft): void {
    this.#pushes.push({ userIds, message });
    this.touch('notices');
  }

  announce(announcement: Announcement): void {
    this.#announcements.push(announcement);
  }

  async eraseIfAbandoned(): Promise<void> {
    this.#isErased = await eraseFlatIfAbandoned(this.db, {
      flatId: this.flat.id,
    });
  }

  async runLastSteps(): Promise<void> {
    if (this.#isErased) return;
    for (const step of this.lastSteps) {
      this.lastSteps.delete(step);
      await step(this);
    }
  }

  /** Raises the revision, and returns what to announce after the commit. */
  async finish(): Promise<Announcement[]> {
    if (this.#isErased) return this.#announcements;
    const { db, flat, now } = this;
    // Stakes list the same people as the balances, and move with the same entries.
    if (this.#touched.has('ledger') && flat.ledger.pots.length > 0) {
      this.touch('pots');
    }
    for (const line of this.#lapsedReminders) {
      await endDebtReminder(db, { flatId: flat.id, ...line });
      this.touch('notices');
    }
    for (const push of this.#pushes) {
      this.#announcements.push(...(await storePush(this, push)));
    }
    const activity = this.#activity.entriesAfter(this.#touched, now);
    if (this.#touched.size + activity.length === 0) return this.#announcements;
    for (const userId of leaversJustSettled(
      this.members,
      this.#ledgerBefore,
      flat.ledger,
    )) {
      await this.updateMember(userId, { settledOn: this.today });
    }
    flat.revision += 1;
    for (const section of this.#touched) {
      flat.sectionRevisions[section] = flat.revision;
    }
    await stampFlat(this.db, {
      flat,
      withLedger: this.#ledgerChanged,
      activity,
    });
    return [
      { type: 'changed', flatId: flat.id, revision: flat.revision },
      ...this.#announcements,
    ];
  }
}
