import {
  dayPlanSchema,
  formatDay,
  rentBillOf,
  rentsAround,
  t,
  type Day,
  type PlannedDays,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { useFlat, useSection, useToday } from '../../api/flat';
import { useMoney } from '../../api/money';
import { Card } from '../../components';
import { FigureRow } from '../expenses/figures';
import { DayChanges } from '../expenses/resplit/day-changes';
import { useListedName } from '../expenses/resplit/differences';

interface MoveOutlookProps {
  changes: PlannedDays[];
  newcomer?: string;
  /** A day before anybody moves, and one after everybody has. It is called once the days are valid. */
  around: () => [before: Day, after: Day];
}

function Rents({ changes, newcomer, around }: MoveOutlookProps): ReactNode {
  const today = useToday();
  const { money } = useMoney();
  const nameOf = useListedName(newcomer);
  const housing = { people: useSection('members'), rooms: useFlat().rooms };
  const bill = rentBillOf(useSection('bills'));
  const days = around();
  const rents = bill && rentsAround(bill, housing, { changes, days, today });
  if (!bill || !rents?.length) return null;
  const spell = (amountMinor: number | null): string =>
    amountMinor === null ? '?' : money(amountMinor);
  return (
    <Card
      icon="home-outline"
      title={t('“{description}” before, and from {day}', {
        description: bill.description,
        day: formatDay(days[1], today),
      })}
      subtitle={
        rents.some(({ after }) => after === null)
          ? t('It will wait for a review')
          : undefined
      }
    >
      {rents.map(({ userId, before, after }) => (
        <FigureRow
          key={userId}
          label={nameOf(userId)}
          amount={spell(after)}
          caption={
            before === after
              ? t('as before')
              : t('was {amount}', { amount: spell(before) })
          }
        />
      ))}
    </Card>
  );
}

/** Everyone's rent before and after a move, and what it does to the entries that are posted. */
export function MoveOutlook(props: MoveOutlookProps): ReactNode {
  const { changes, newcomer } = props;
  if (changes.length === 0 || !dayPlanSchema.safeParse(props).success) {
    return null;
  }
  return (
    <>
      <Rents {...props} />
      <DayChanges {...{ changes, newcomer }} />
    </>
  );
}
