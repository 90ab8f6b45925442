import { msg, t } from '../language/translate.ts';
import type { Day } from './day.ts';

// From the catalogues rather than `Intl`, so that they read the same on every phone and on the server.
const WEEKDAYS = [
  msg('Mon'),
  msg('Tue'),
  msg('Wed'),
  msg('Thu'),
  msg('Fri'),
  msg('Sat'),
  msg('Sun'),
];
const MONTHS = {
  alone: [
    msg('January'),
    msg('February'),
    msg('March'),
    msg('April'),
    msg('May'),
    msg('June'),
    msg('July'),
    msg('August'),
    msg('September'),
    msg('October'),
    msg('November'),
    msg('December'),
  ],
  afterDay: [
    msg('January|after a day'),
    msg('February|after a day'),
    msg('March|after a day'),
    msg('April|after a day'),
    msg('May|after a day'),
    msg('June|after a day'),
    msg('July|after a day'),
    msg('August|after a day'),
    msg('September|after a day'),
    msg('October|after a day'),
    msg('November|after a day'),
    msg('December|after a day'),
  ],
  short: [
    msg('Jan|short month'),
    msg('Feb|short month'),
    msg('Mar|short month'),
    msg('Apr|short month'),
    msg('May|short month'),
    msg('Jun|short month'),
    msg('Jul|short month'),
    msg('Aug|short month'),
    msg('Sep|short month'),
    msg('Oct|short month'),
    msg('Nov|short month'),
    msg('Dec|short month'),
  ],
};

/** "Mon" for 1. */
export function weekdayName(weekday: number): string {
  return t(WEEKDAYS[weekday - 1] ?? '');
}

/** From a day or a `YYYY-MM`. Some languages inflect a month that follows a day. */
export function monthName(day: Day, form: keyof typeof MONTHS): string {
  return t(MONTHS[form][Number(day.slice(5, 7)) - 1] ?? '');
}
