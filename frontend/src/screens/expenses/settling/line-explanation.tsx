import {
  debtsOfSide,
  explainLine,
  partnerOf,
  passedOnIn,
  t,
  type Debt,
  type PlannedPayment,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { useSection } from '../../../api/flat';
import { useStatement } from '../../../api/expenses';
import { Column, Text } from '../../../components';
import { FigureRow, Rule } from '../figures';
import { useWording } from '../wording';

/** Unknown without a connection. */
function useDebtsOfSide(userId: string): Debt[] | undefined {
  const { couples } = useSection('ledger');
  const partnerId = partnerOf(userId, couples);
  const own = useStatement(userId).data?.pages[0]?.debts;
  const partners = useStatement(partnerId ?? userId).data?.pages[0]?.debts;
  if (!own || !partners) return undefined;
  return debtsOfSide(userId, partnerId ? [...own, ...partners] : own, couples);
}

export function LineExplanation({ line }: { line: PlannedPayment }): ReactNode {
  const { fromId, toId, amountMinor } = line;
  const ledger = useSection('ledger');
  const { money, owes, position } = useWording(ledger.couples);
  const { owesMinor, isOwedMinor, alsoPays, alsoReceives } = explainLine(
    ledger,
    line,
  );
  const debts = useDebtsOfSide(fromId);
  const passedOn = debts ? passedOnIn(line, debts, ledger.couples) : 0;
  const rest = [...alsoPays, ...alsoReceives];
  return (
    <>
      <Column gap={2}>
        <Text variant="title">{position(fromId, -owesMinor)}</Text>
        <Text variant="title">{position(toId, isOwedMinor)}</Text>
      </Column>
      {passedOn > 0 && (
        <Text>
          {t(
            '{part} of this {amount} is owed to others. Paying it directly saves a payment, and nobody pays more.',
            { part: money(passedOn), amount: money(amountMinor) },
          )}
        </Text>
      )}
      {debts && (
        <Column>
          <Text tone="muted">{t('Expense by expense')}</Text>
          {debts.map(({ userId, owedMinor }) => (
            <FigureRow
              key={userId}
              label={
                owedMinor > 0
                  ? owes({ fromId, toId: userId })
                  : `− ${owes({ fromId: userId, toId: fromId })}`
              }
              amount={money(Math.abs(owedMinor))}
            />
          ))}
          <Rule />
          <FigureRow bold label={t('In all')} amount={money(owesMinor)} />
        </Column>
      )}
      {rest.length > 0 && (
        <Column>
          <Text tone="muted">{t('The rest, in the plan')}</Text>
          {rest.map((other) => (
            <FigureRow
              key={other.fromId + other.toId}
              label={owes(other)}
              amount={money(other.amountMinor)}
            />
          ))}
        </Column>
      )}
    </>
  );
}
