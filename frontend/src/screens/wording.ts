/** Leaves out the parts that do not apply. */
export function joinParts(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

export function countPeople(count: number): string {
  return `${count} ${count === 1 ? 'person' : 'people'}`;
}

/** The label of a schedule's interval field. */
export const INTERVAL_LABELS = {
  daily: 'Every how many days',
  weekly: 'Every how many weeks',
  monthly: 'Every how many months',
};
