import {
  countOf,
  daysBetween,
  describeSchedule,
  formatDay,
  formatRelativeDay,
  type Absence,
  type Chore,
  type Day,
} from '@flatmate/core';
import { countPeople, joinParts } from '../wording';

export type NameOf = (userId: string) => string;

export function describeDue(dueDay: Day, today: Day): string {
  return dueDay < today
    ? `Overdue by ${countOf(daysBetween(dueDay, today), 'day')}`
    : `Due ${formatRelativeDay(dueDay, today)}`;
}

export function holderName(
  { assigneeId, assignment }: Pick<Chore, 'assigneeId' | 'assignment'>,
  nameOf: NameOf,
): string {
  if (assigneeId !== null) return nameOf(assigneeId);
  return assignment === 'anyone' ? 'Anyone' : 'Unassigned';
}

export function describeOrder({ rotation }: Chore, nameOf: NameOf): string {
  return rotation.map(nameOf).join(' → ');
}

export function summariseRotation(chore: Chore): string {
  return joinParts(describeSchedule(chore), countPeople(chore.rotation.length));
}

export function describeSpan({ from, to }: Absence, today: Day): string {
  const first = formatDay(from, today);
  return from === to ? first : `${first} – ${formatDay(to, today)}`;
}
