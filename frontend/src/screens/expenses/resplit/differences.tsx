import { NEWCOMER_ID, t, type Difference } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useMyId, useNameOf } from '../../../api/flat';
import { useMoney } from '../../../api/money';
import { listedName } from '../../../components';
import { FigureRow } from '../figures';
import { moreOrLess } from './offer-words';

/** For the rows of a table of people, one of whom may be yet to be added. */
export function useListedName(newcomer?: string): (userId: string) => string {
  const nameOf = useNameOf();
  const myId = useMyId();
  return (userId) =>
    userId === NEWCOMER_ID
      ? newcomer?.trim() || t('New flatmate')
      : listedName(nameOf(userId), userId === myId);
}

interface DifferencesProps {
  differences: Difference[];
  newcomer?: string;
  detailOf?: (userId: string) => string;
}

export function Differences({
  differences,
  newcomer,
  detailOf,
}: DifferencesProps): ReactNode {
  const { money } = useMoney();
  const nameOf = useListedName(newcomer);
  return differences.map(({ userId, changeMinor }) => (
    <FigureRow
      key={userId}
      label={nameOf(userId)}
      detail={detailOf?.(userId)}
      amount={moreOrLess(changeMinor, money)}
    />
  ));
}
