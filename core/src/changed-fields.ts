import { dequal } from 'dequal/lite';

/**
 * What an edit form sends, so that it never overwrites what someone else changed while it was open. As in a PATCH, a
 * field that `after` lacks is unchanged.
 */
export function changedFields<Fields extends object>(
  before: Fields,
  after: Fields,
): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(after).filter(
      ([name, value]) => !dequal(before[name as keyof Fields], value),
    ),
  ) as Partial<Fields>;
}
