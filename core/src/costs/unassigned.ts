import { formatMoney, type MoneyFormat } from '../amounts/amount-format.ts';
import { shown, t } from '../language/index.ts';

/** "€0.01 left" or "€2.00 over". */
export function describeUnassigned(
  unassignedMinor: number,
  format: MoneyFormat,
): string {
  const amount = formatMoney(Math.abs(unassignedMinor), format);
  return unassignedMinor > 0
    ? t('{amount} left|still to assign', { amount })
    : t('{amount} over|too much assigned', { amount });
}

/** The `amount` and the `difference` of a refusal of parts that miss their total. */
export function mismatchOf(
  amountMinor: number,
  partsMinor: number,
  format: MoneyFormat,
): Record<'amount' | 'difference', ReturnType<typeof shown>> {
  return {
    amount: shown(amountMinor, (minor) => formatMoney(minor, format)),
    difference: shown(amountMinor - partsMinor, (minor) =>
      describeUnassigned(minor, format),
    ),
  };
}
