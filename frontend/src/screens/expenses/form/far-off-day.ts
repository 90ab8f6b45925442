import { formatDay, isFarOff, type Day } from '@flatmate/core';
import { confirm } from '../../../components';
import { Declined } from '../../../offline/writer';

/** Asks about a date that is probably mistyped, and ends the save if it was. */
export async function confirmFarOffDay(date: Day, today: Day): Promise<void> {
  if (!isFarOff(date, today)) return;
  const isMeant = await confirm({
    title: `Is ${formatDay(date, today)} right?`,
    message:
      date > today
        ? 'That is more than two months from now. It counts in the balances from today.'
        : 'That is a year ago or more.',
    confirmLabel: 'Keep this date',
    cancelLabel: 'Change it',
  });
  if (!isMeant) throw new Declined();
}
