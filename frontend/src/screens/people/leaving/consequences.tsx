import {
  balanceOf,
  isStandingOrder,
  linesOf,
  msg,
  ownLineOf,
  partnerOf,
  peopleOnBill,
  standingOf,
  t,
  type Member,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { useStatement } from '../../../api/expenses';
import { useFlat, useSection } from '../../../api/flat';
import { useOffered } from '../../../api/offers';
import { Card, Column, Panel, Text } from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { Figure } from '../../expenses/figures';
import { StakesToClear } from '../../expenses/pots/stakes-to-clear';
import { CentsOffer } from '../../expenses/settling/cents-offer';
import { PartingQuestion } from '../../expenses/settling/parting-question';
import { PayTo } from '../../expenses/settling/pay-to';
import { SettlesWithRow } from '../../expenses/settling/settles-with-row';
import { useWording } from '../../expenses/wording';
import { ShareButton } from './share-button';
import { statementText } from './statement-text';

export const BALANCE_WILL_CHANGE = msg(
  'The last day changes the balance, so settle up once it is set.',
);

/** Who pays whom to settle up, and the statement to take along. */
export function FinalBalance({
  member: { userId },
  isChanging,
}: {
  member: Member;
  /** A last day that is not saved yet will change it, so today's figures would mislead. */
  isChanging: boolean;
}): ReactNode {
  const navigation = useAppNavigation();
  const { balances, plan, couples } = useSection('ledger');
  const wording = useWording(couples);
  const { nameOf, position, owes, money } = wording;
  const flat = useFlat();
  const members = useSection('members');
  const offeredMinor = useOffered(userId);
  const statement = useStatement(userId);
  const netMinor = balanceOf(balances, userId);
  const debts = linesOf(plan, userId, couples).map((line) => {
    const otherId = line.fromId === userId ? line.toId : line.fromId;
    const payTo =
      members.find((other) => other.userId === otherId)?.payTo ?? null;
    return { ...line, displayName: nameOf(otherId), payTo };
  });

  function describe(): string {
    const lines = (statement.data?.pages ?? [])
      .flatMap((page) => page.lines)
      .map((line) => ownLineOf(line, nameOf));
    const heading = t('Statement for {name} at {flat}', {
      name: nameOf(userId),
      flat: flat.name,
    });
    return statementText(
      { heading, userId, netMinor, offeredMinor, debts, lines },
      wording,
    );
  }

  return (
    <Panel
      title={t('Balance')}
      subtitle={
        isChanging
          ? t(BALANCE_WILL_CHANGE)
          : position(userId, standingOf({ balances, couples }, userId))
      }
    >
      {!isChanging &&
        debts.map(({ fromId, toId, amountMinor }) => (
          <Column key={fromId + toId}>
            <Card
              title={owes({ fromId, toId })}
              subtitle={t('Tap to record the payment')}
              right={<Figure amount={money(amountMinor)} />}
              onPress={() => navigation.navigate('SettleUp', { fromId, toId })}
            />
            {fromId === userId && <PayTo userId={toId} />}
          </Column>
        ))}
      {partnerOf(userId, couples) ? (
        <SettlesWithRow userId={userId} />
      ) : (
        <PartingQuestion userId={userId} />
      )}
      <StakesToClear userId={userId} />
      <CentsOffer always />
      {!isChanging && <ShareButton {...{ statement, describe }} />}
    </Panel>
  );
}

function Affected({
  title,
  groups,
}: {
  title: string;
  groups: [string, string[]][];
}): ReactNode {
  const listed = groups.filter(([, names]) => names.length > 0);
  if (listed.length === 0) return null;
  return (
    <Panel title={title}>
      {listed.map(([outcome, names]) => (
        <Card key={outcome} title={names.join(', ')}>
          <Text tone="muted">{outcome}</Text>
        </Card>
      ))}
    </Panel>
  );
}

/** The bills and chores that change when someone goes. */
export function WhatChanges({
  member: { userId },
}: {
  member: Member;
}): ReactNode {
  const bills = useSection('bills').filter(({ status }) => status !== 'ended');
  const { wheels } = useFlat();
  // A wheel of everyone follows the move by itself.
  const chores = useSection('chores').filter(
    ({ status, wheelId }) =>
      status === 'pending' &&
      wheels.find(({ id }) => id === wheelId)?.order !== null,
  );
  const naming = bills.filter((bill) => peopleOnBill(bill).includes(userId));
  const following = bills.filter(
    (bill) => (bill.everyone || bill.byRoom) && !naming.includes(bill),
  );
  const rotating = chores.filter(({ rotation }) => rotation.includes(userId));
  const own = chores.filter(
    (chore) => chore.assigneeId === userId && !rotating.includes(chore),
  );
  return (
    <>
      <Affected
        title={t('Bills')}
        groups={[
          [
            t(
              'Put on hold until the admin, or whoever made it, reviews who pays and shares',
            ),
            naming
              .filter((bill) => !isStandingOrder(bill))
              .map((bill) => bill.description),
          ],
          [
            t('Stops with the last day'),
            naming.filter(isStandingOrder).map((bill) => bill.description),
          ],
          [
            t('Shared by everyone who lives here, so it follows the last day'),
            following.map((bill) => bill.description),
          ],
        ]}
      />
      <Affected
        title={t('Chores')}
        groups={[
          [
            t('Turns pass to the next person in the order'),
            rotating.map((chore) => chore.title),
          ],
          [t('Left for anyone to take'), own.map((chore) => chore.title)],
        ]}
      />
    </>
  );
}
