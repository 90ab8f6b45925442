import {
  addDays,
  addMonths,
  dayField,
  describeDayCount,
  msg,
  periodProblem,
  say,
  t,
  type CostPeriod,
  type Day,
  type DaySpan,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { useToday } from '../../../api/flat';
import { Chip, DayPicker, Row } from '../../../components';
import { CountChoice } from './count-choice';
import { FormPart } from './form-part';
import { Pair } from './pair';

/** Whole months, counted from this one. */
const SHORTCUTS = [
  [msg('This month'), 0, 1],
  [msg('Last month'), -1, 0],
  [msg('Last 3 months'), -3, 0],
] as const;

export function monthsAround(day: Day, first = 0, until = 1): DaySpan {
  return {
    from: addMonths(day, first, 1),
    to: addDays(addMonths(day, until, 1), -1),
  };
}

/** A browser's date field can be blank, or hold a year that is half typed. */
export function typedPeriodProblem(period: CostPeriod): string | null {
  if (
    [period.from, period.to].some((day) => !dayField.safeParse(day).success)
  ) {
    return t('Enter the period’s first and last day');
  }
  const problem = periodProblem(period);
  return problem && say(problem);
}

interface PeriodPartProps {
  period: CostPeriod;
  /** By room, absences never count. */
  isByRoom: boolean;
  onChange: (period: CostPeriod | null) => void;
}

export function PeriodPart({
  period,
  isByRoom,
  onChange,
}: PeriodPartProps): ReactNode {
  const today = useToday();
  const change = (changes: Partial<CostPeriod>): void =>
    onChange({ ...period, ...changes });
  return (
    <FormPart
      title={t('Period')}
      onRemove={isByRoom ? undefined : () => onChange(null)}
    >
      <Row wrap gap={8}>
        {SHORTCUTS.map(([label, first, until]) => (
          <Chip
            key={label}
            label={t(label)}
            onPress={() => change(monthsAround(today, first, until))}
          />
        ))}
      </Row>
      <Pair>
        <DayPicker
          label={t('First day')}
          value={period.from}
          onChange={(from) => change({ from })}
        />
        <DayPicker
          label={t('Last day')}
          value={period.to}
          hint={
            typedPeriodProblem(period) ? undefined : describeDayCount([period])
          }
          onChange={(to) => change({ to })}
        />
      </Pair>
      {!isByRoom && (
        <CountChoice
          count={period.count}
          onChange={(count) => change({ count })}
        />
      )}
    </FormPart>
  );
}
