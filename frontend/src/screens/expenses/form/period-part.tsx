import {
  addDays,
  addMonths,
  countOf,
  dayCountOf,
  dayField,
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
  ['This month', 0, 1],
  ['Last month', -1, 0],
  ['Last 3 months', -3, 0],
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
  onChange: (period: CostPeriod | null) => void;
}

export function PeriodPart({ period, onChange }: PeriodPartProps): ReactNode {
  const today = useToday();
  const change = (changes: Partial<CostPeriod>): void =>
    onChange({ ...period, ...changes });
  return (
    <FormPart title="Period" onRemove={() => onChange(null)}>
      <Row wrap gap={8}>
        {SHORTCUTS.map(([label, first, until]) => (
          <Chip
            key={label}
            label={label}
            onPress={() => change(monthsAround(today, first, until))}
          />
        ))}
      </Row>
      <Pair>
        <DayPicker
          label="First day"
          value={period.from}
          onChange={(from) => change({ from })}
        />
        <DayPicker
          label="Last day"
          value={period.to}
          hint={
            typedPeriodProblem(period)
              ? undefined
              : countOf(dayCountOf([period]), 'day')
          }
          onChange={(to) => change({ to })}
        />
      </Pair>
      <CountChoice
        count={period.count}
        onChange={(count) => change({ count })}
      />
    </FormPart>
  );
}
