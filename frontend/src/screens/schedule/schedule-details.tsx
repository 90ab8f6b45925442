import {
  dayOfMonthOf,
  LAST_DAY_OF_MONTH,
  LAST_WEEK,
  msg,
  t,
  weekdayName,
  weekdayOf,
  weekOfMonthName,
  WEEKS_OF_MONTH,
  type Timetable,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { FieldGroup, SegmentedSwitch, TextBox } from '../../components';
import { ToggleRow } from './toggle-row';
import { inWords } from './options';

const INTERVAL_LABELS = {
  daily: msg('Every how many days'),
  weekly: msg('Every how many weeks'),
  monthly: msg('Every how many months'),
};
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const weekdayOptions = () =>
  WEEKDAYS.map((value) => ({ value, label: weekdayName(value) }));
const weekOptions = () =>
  WEEKS_OF_MONTH.map((value) => ({ value, label: weekOfMonthName(value) }));
const MONTHLY_LABEL = msg('Each month on');
const MONTHLY_KINDS = [
  { value: 'date', label: msg('That date') },
  { value: 'last', label: msg('Last day|of the month') },
  { value: 'weekday', label: msg('A weekday') },
] as const;
type MonthlyKind = (typeof MONTHLY_KINDS)[number]['value'];

interface ScheduleDetailsProps {
  /** As the form holds it: `dayOfMonth` is null for the due day's own date, and `interval` is 0 while it is not typed. */
  value: Timetable;
  onChange: (changes: Partial<Timetable>) => void;
  intervalError?: string;
}

function MonthlyFields({ value, onChange }: ScheduleDetailsProps): ReactNode {
  const { dueDay, weekdays, weeksOfMonth, dayOfMonth } = value;
  const byDate = dayOfMonth === LAST_DAY_OF_MONTH ? 'last' : 'date';
  const kind: MonthlyKind = weeksOfMonth.length > 0 ? 'weekday' : byDate;

  function choose(chosen: MonthlyKind): void {
    const week = Math.ceil(dayOfMonthOf(dueDay) / 7);
    const isByWeekday = chosen === 'weekday';
    onChange({
      dayOfMonth: chosen === 'last' ? LAST_DAY_OF_MONTH : null,
      weekdays: isByWeekday && dueDay ? [weekdayOf(dueDay)] : [],
      weeksOfMonth: isByWeekday
        ? [WEEKS_OF_MONTH.includes(week) ? week : LAST_WEEK]
        : [],
    });
  }

  return (
    <>
      <FieldGroup label={t(MONTHLY_LABEL)}>
        <SegmentedSwitch
          label={t(MONTHLY_LABEL)}
          options={inWords(MONTHLY_KINDS)}
          value={kind}
          onChange={choose}
        />
      </FieldGroup>
      {kind === 'weekday' && (
        <>
          <ToggleRow
            label={t('Which of the month')}
            options={weekOptions()}
            chosen={weeksOfMonth}
            onChange={(chosen) =>
              chosen.length > 0 && onChange({ weeksOfMonth: chosen })
            }
          />
          <ToggleRow
            label={t('On these days')}
            options={weekdayOptions()}
            chosen={weekdays}
            onChange={(chosen) => onChange({ weekdays: chosen })}
          />
        </>
      )}
    </>
  );
}

/** What refines a frequency, for chores, bills and reminders alike. */
export function ScheduleDetails(props: ScheduleDetailsProps): ReactNode {
  const { value, onChange, intervalError } = props;
  const { frequency, interval, weekdays } = value;
  if (frequency === 'once' || frequency === 'needed') return null;
  return (
    <>
      <TextBox
        label={t(INTERVAL_LABELS[frequency])}
        inputMode="numeric"
        selectTextOnFocus
        error={intervalError}
        value={interval === 0 ? '' : String(interval)}
        onChangeText={(text) =>
          /^\d{0,4}$/.test(text) && onChange({ interval: Number(text) })
        }
      />
      {frequency === 'weekly' && (
        <ToggleRow
          label={t('On these days')}
          hint={t('Optional. It is due on each one.')}
          options={weekdayOptions()}
          chosen={weekdays}
          onChange={(chosen) => onChange({ weekdays: chosen })}
        />
      )}
      {frequency === 'monthly' && <MonthlyFields {...props} />}
    </>
  );
}
