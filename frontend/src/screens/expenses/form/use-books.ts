import type { Books, Member } from '@flatmate/core';
import { useMemo } from 'react';
import { useFlat, useSection } from '../../../api/flat';
import { useMoney } from '../../../api/money';

export interface FlatBooks extends Books {
  people: Member[];
}

export function useBooks(): FlatBooks {
  const people = useSection('members');
  const { rooms } = useFlat();
  const { format } = useMoney();
  return useMemo(() => ({ people, rooms, format }), [people, rooms, format]);
}

export function whoCanBeNamed(
  { people }: FlatBooks,
  leaverIds: string[],
): Member[] {
  return people.filter(
    ({ userId, status }) => status === 'active' || leaverIds.includes(userId),
  );
}
