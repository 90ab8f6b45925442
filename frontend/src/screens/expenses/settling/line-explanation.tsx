import {
  explainLine,
  listInWords,
  passedOnIn,
  type PlannedPayment,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { useStatement } from '../../../api/expenses';
import { useSection } from '../../../api/flat';
import { Column, Text } from '../../../components';
import { FigureRow, Rule } from '../figures';
import { useWording } from '../wording';

export function LineExplanation({ line }: { line: PlannedPayment }): ReactNode {
  const { fromId, toId, amountMinor } = line;
  const { money, does, object, position } = useWording();
  const { owesMinor, isOwedMinor, alsoPays, alsoReceives } = explainLine(
    useSection('ledger'),
    line,
  );
  // Without a connection the explanation stands on the two balances alone.
  const debts = useStatement(fromId).data?.pages[0]?.debts;
  const passedOn = debts ? passedOnIn(line, debts) : 0;
  const restPaid = alsoPays.map(
    (other) => `${money(other.amountMinor)} to ${object(other.toId)}`,
  );
  const restReceived = alsoReceives.map(
    (other) => `${money(other.amountMinor)} from ${object(other.fromId)}`,
  );
  return (
    <>
      <Text variant="title">
        {position(fromId, -owesMinor)} in all. {position(toId, isOwedMinor)} in
        all. Those who owe pay those who are owed, in as few payments as
        possible.
      </Text>
      {passedOn > 0 && (
        <Text>
          {passedOn === amountMinor ? 'All' : money(passedOn)} of this{' '}
          {money(amountMinor)} is owed to others. It goes straight to{' '}
          {object(toId)} and saves them passing it on. Nobody pays more in
          total.
        </Text>
      )}
      {debts && (
        <Column>
          <Text tone="muted">
            If each expense and refund were settled on its own:
          </Text>
          {debts.map(({ userId, owedMinor }) => (
            <FigureRow
              key={userId}
              label={
                owedMinor > 0
                  ? `${does(fromId, 'owe')} ${object(userId)}`
                  : `− ${does(userId, 'owe')} ${object(fromId)}`
              }
              amount={money(Math.abs(owedMinor))}
            />
          ))}
          <Rule />
          <FigureRow
            bold
            label={`${does(fromId, 'owe')} in all`}
            amount={money(owesMinor)}
          />
        </Column>
      )}
      {restPaid.length > 0 && (
        <Text>
          {does(fromId, 'pay')} the rest as {listInWords(restPaid)}.
        </Text>
      )}
      {restReceived.length > 0 && (
        <Text>
          {does(toId, 'get')} the rest as {listInWords(restReceived)}.
        </Text>
      )}
    </>
  );
}
