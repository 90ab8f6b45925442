import { t } from '@flatmate/core';

/** A table of options whose labels are each a `msg`, in the reader's language. */
export function inWords<Item extends { label: string }>(
  options: readonly Item[],
): Item[] {
  return options.map((option) => ({ ...option, label: t(option.label) }));
}
