import {
  describeActivity,
  formatDay,
  type ActivityEntry,
  type ActivitySentence,
} from '@flatmate/core';
import { useNameOf, useToday } from '../../api/flat';
import { useMoney } from '../../api/money';

export function useSentence(): (entry: ActivityEntry) => ActivitySentence {
  const name = useNameOf();
  const { money } = useMoney();
  const today = useToday();
  return (entry) =>
    describeActivity(entry, {
      name,
      money,
      day: (day) => formatDay(day, today),
    });
}
