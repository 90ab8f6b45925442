import { randomUUID } from 'node:crypto';
import {
  editBetween,
  ENDS_BEFORE_IT_BEGINS,
  inDayOrder,
  LIMITS,
  phrase,
  phraseOfFlaw,
  required,
  RuleError,
  type AbsenceAnswer,
  type AbsenceEdit,
  type ActivityEvent,
  type MemberAbsence,
  type NewAbsence,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import type { Resident } from '../db/queries/memberships.ts';
import {
  requireRightToLet,
  SubLetsService,
} from '../rooms/sub-lets.service.ts';
import type { Caller } from '../write/caller.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { FlatHooks } from '../write/flat-hooks.ts';
import { found, requireOwnSay } from '../write/refusals.ts';
import { Writer } from '../write/writer.ts';

interface Replacement {
  member: Resident;
  before: MemberAbsence | null;
  after: MemberAbsence | null;
}

function findAbsence(
  change: FlatChange,
  caller: Caller,
  id: string,
): { member: Resident; before: MemberAbsence } {
  const isIt = (absence: MemberAbsence): boolean => absence.id === id;
  const member = found(
    change.members.find(({ absences }) => absences.some(isIt)),
    'absence',
  );
  const before = found(member.absences.find(isIt), 'absence');
  if (before.letTo) requireRightToLet(change, caller, member);
  else requireOwnSay(change, caller, { member, what: 'absences' });
  return { member, before };
}

function eventOf({
  member: { userId },
  before,
  after,
}: Replacement): ActivityEvent {
  if (before && after) {
    return { kind: 'absenceEdited', userId, ...editBetween(before, after) };
  }
  const { from, to } = required(before ?? after);
  if (after?.letTo) {
    return { kind: 'roomLet', userId, letTo: after.letTo, from, to };
  }
  return { kind: after ? 'absenceAdded' : 'absenceDeleted', userId, from, to };
}

@Injectable()
export class AbsencesService {
  constructor(
    private readonly writer: Writer,
    private readonly hooks: FlatHooks,
    private readonly subLets: SubLetsService,
  ) {}

  add(
    caller: Caller,
    { userId = caller.userId, letToName, ...days }: NewAbsence,
  ): Promise<AbsenceAnswer> {
    return this.writer.inFlat(caller, async (change) => {
      const member = change.member(userId, 'userId');
      if (days.letTo || letToName) requireRightToLet(change, caller, member);
      else requireOwnSay(change, caller, { member, what: 'absences' });
      const after = { id: randomUUID(), ...days };
      if (letToName) {
        after.letTo ??= await this.subLets.addSubLetter(
          change,
          letToName,
          days,
        );
      }
      await this.#replace(change, { member, before: null, after });
      return { ...after, userId };
    });
  }

  edit(caller: Caller, id: string, edit: AbsenceEdit): Promise<AbsenceAnswer> {
    return this.writer.inFlat(caller, async (change) => {
      const { member, before } = findAbsence(change, caller, id);
      const after = { ...before, ...edit };
      if (after.to < after.from) {
        const field = edit.to ? 'to' : 'from';
        throw new RuleError('invalid', phraseOfFlaw(ENDS_BEFORE_IT_BEGINS), {
          field,
        });
      }
      await this.#replace(change, { member, before, after });
      return { ...after, userId: member.userId };
    });
  }

  remove(caller: Caller, id: string): Promise<void> {
    return this.writer.inFlat(caller, (change) =>
      this.#replace(change, {
        ...findAbsence(change, caller, id),
        after: null,
      }),
    );
  }

  async #replace(change: FlatChange, replacement: Replacement): Promise<void> {
    const { member, before, after } = replacement;
    const { userId, absences } = member;
    if (before?.from === after?.from && before?.to === after?.to) return;
    if (!before && absences.length >= LIMITS.absences) {
      throw new RuleError(
        'conflict',
        phrase(
          'tooManyAbsences',
          'A member can have at most {most} absences. Delete an old one first',
          { most: LIMITS.absences },
        ),
      );
    }
    await this.subLets.follow(change, member, replacement);
    const others = absences.filter(({ id }) => id !== before?.id);
    await change.updateMember(userId, {
      absences: inDayOrder(after ? [...others, after] : others),
    });
    change.record(eventOf(replacement));
    await this.hooks.fire('presenceChanged', change, { userId });
  }
}
