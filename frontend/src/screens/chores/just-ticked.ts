import type { Chore } from '@flatmate/core';
import { useListed } from '../../api/rows';

export function useListedChores(): Chore[] {
  return useListed(({ chores }) => chores);
}
