import { formatDay, isFarOff, t, type Day } from '@flatmate/core';
import { confirm } from '../../../components';
import { Declined } from '../../../offline/writer';

/** Asks about a date that is probably mistyped, and ends the save if it was. */
export async function confirmFarOffDay(date: Day, today: Day): Promise<void> {
  if (!isFarOff(date, today)) return;
  const isMeant = await confirm({
    title: t('Is {day} right?', { day: formatDay(date, today) }),
    message:
      date > today
        ? t(
            'That is more than two months from now. It counts in the balances from today.',
          )
        : t('That is a year ago or more.'),
    confirmLabel: t('Keep this date'),
    cancelLabel: t('Change it|the date'),
  });
  if (!isMeant) throw new Declined();
}
