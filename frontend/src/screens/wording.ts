/** Leaves out the parts that do not apply. */
export function joinParts(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}
