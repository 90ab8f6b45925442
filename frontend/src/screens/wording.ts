/** Leaves out the parts that do not apply. */
export function joinParts(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

export function countPeople(count: number): string {
  return `${count} ${count === 1 ? 'person' : 'people'}`;
}
