import {
  findCurrency,
  formatAmount,
  formatDay,
  inCurrency,
  type CostWords,
} from '@flatmate/core';
import { useMemo } from 'react';
import { useNameOf, useToday } from '../../api/flat';
import { useMoney } from '../../api/money';

export function useCostWords(): Required<CostWords> {
  const name = useNameOf();
  const today = useToday();
  const { format, money } = useMoney();
  return useMemo(
    () => ({
      name,
      money,
      day: (day) => formatDay(day, today),
      // By its code, since beside the flat's own currency "$" would be in doubt.
      original({ currency: code, amountMinor }) {
        const foreign = inCurrency(
          format,
          findCurrency(code) ?? { code, decimals: 2 },
        );
        return `${code}\u00a0${formatAmount(amountMinor, foreign)}`;
      },
      decimalSeparator: format.decimalSeparator,
    }),
    [name, today, format, money],
  );
}
