import { listInWords, t, type FormerFlat } from '@flatmate/core';

type Money = (amountMinor: number) => string;

/** "€290.33 less" */
export function moreOrLess(changeMinor: number, money: Money): string {
  const amount = money(Math.abs(changeMinor));
  return changeMinor > 0
    ? t('{amount} more', { amount })
    : t('{amount} less', { amount });
}

/** "€290.33 less, waiting for Ana" */
export function describeWait(
  { changeMinor, waitingFor }: { changeMinor: number; waitingFor: string[] },
  money: Money,
): string {
  const values = {
    amount: money(Math.abs(changeMinor)),
    names: listInWords(waitingFor),
  };
  return changeMinor > 0
    ? t('{amount} more, waiting for {names}', values)
    : t('{amount} less, waiting for {names}', values);
}

/** What the offers would do to a leaver's net, as far as its caption needs to know. */
export function offeredOnNet({ offered }: Pick<FormerFlat, 'offered'>): number {
  return !offered || offered.isInPots ? 0 : offered.changeMinor;
}
