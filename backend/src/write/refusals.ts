import {
  FORMER_FLATMATE,
  phrase,
  RuleError,
  shown,
  t,
  type Phrase,
} from '@flatmate/core';
import type { Resident } from '../db/queries/memberships.ts';
import type { Caller } from './caller.ts';
import { NOT_FOUND } from './not-found.ts';

/** Another flat's record is as unknown as one that never existed. */
export function found<Record>(
  record: Record | null | undefined,
  kind: keyof typeof NOT_FOUND,
): Record {
  if (record === undefined || record === null) {
    throw new RuleError('missing', NOT_FOUND[kind]);
  }
  return record;
}

export function notInFlat(): RuleError {
  return new RuleError(
    'missing',
    phrase('notInFlat', 'You are not a member of this flat'),
  );
}

export function sessionEnded(): RuleError {
  return new RuleError(
    'unauthenticated',
    phrase('sessionEnded', 'Your session has ended. Sign in again'),
  );
}

/** The caller's flat; where a route names a flat, it must be that one. */
export function flatIdOf(
  caller: Caller,
  namedFlatId: string | null = caller.flatId,
): string {
  if (caller.flatId === null || caller.flatId !== namedFlatId) {
    throw notInFlat();
  }
  return caller.flatId;
}

export function needsConfirmation(question: Phrase): RuleError {
  return new RuleError('conflict', question, { needsConfirmation: true });
}

export function requireAdmin(
  { flat }: { flat: { adminId: string } },
  caller: Caller,
  refusal: Phrase,
): void {
  if (caller.userId !== flat.adminId) {
    throw new RuleError('forbidden', refusal);
  }
}

const OWN_SAY: Record<
  'absences' | 'payTo',
  (name: ReturnType<typeof shown>) => [Phrase, Phrase]
> = {
  absences: (name) => [
    phrase('notYourAbsences', 'Only {name} can change their absences', {
      name,
    }),
    phrase('adminOnlyAbsences', "Only the admin can change {name}'s absences", {
      name,
    }),
  ],
  payTo: (name) => [
    phrase('notYourPayTo', 'Only {name} can change their payment details', {
      name,
    }),
    phrase(
      'adminOnlyPayTo',
      "Only the admin can change {name}'s payment details",
      { name },
    ),
  ],
};

/** Some things only a member says of themselves, or the admin of someone without an account. */
export function requireOwnSay(
  { flat }: { flat: { adminId: string } },
  caller: Caller,
  { member, what }: { member: Resident; what: keyof typeof OWN_SAY },
): void {
  if (member.userId === caller.userId) return;
  const [onlyThey, onlyAdmin] = OWN_SAY[what](
    shown(member.displayName, (name) =>
      member.accountDeleted ? t(FORMER_FLATMATE) : name,
    ),
  );
  if (member.hasAccount) throw new RuleError('forbidden', onlyThey);
  requireAdmin({ flat }, caller, onlyAdmin);
}
