import {
  lastDayOf,
  mayRecordPayment,
  paymentClearing,
  stakeIn,
  t,
  type NewSettlement,
  type Pot,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { useSection, useToday } from '../../../api/flat';
import { usePots } from '../../../api/pots';
import { useRecordPayment } from '../../../api/settling';
import { Button, Card, confirm, Row, showToast } from '../../../components';
import { FigureRow } from '../figures';
import { useAuthority, useWording } from '../wording';

/** A leaver's stake, with the payments that would clear it: from whoever takes their place, or from the pot. */
export function StakeToClear({
  pot,
  userId,
}: {
  pot: Pot;
  userId: string;
}): ReactNode {
  const members = useSection('members');
  const authority = useAuthority();
  const date = useToday();
  const { money, nameOf, paid } = useWording();
  const recording = useRecordPayment();
  const stake = { potId: pot.id, stakeMinor: stakeIn(pot, userId) };
  const newcomers = members.filter(
    (member) =>
      member.status === 'active' &&
      !lastDayOf(member) &&
      stakeIn(pot, member.userId) === 0,
  );
  const choices = [
    ...(stake.stakeMinor > 0 ? newcomers : []).reverse().map((newcomer) => ({
      label: t('Hand over to {name}', { name: nameOf(newcomer.userId) }),
      payment: paymentClearing(stake, userId, newcomer.userId),
    })),
    {
      label: stake.stakeMinor > 0 ? t('Pay it out') : t('Pay it in'),
      payment: paymentClearing(stake, userId),
    },
  ].filter(({ payment }) => mayRecordPayment(payment, authority, members));
  if (stake.stakeMinor === 0 || choices.length === 0) return null;

  async function record(payment: NewSettlement): Promise<void> {
    const message = `${paid(payment)} · ${money(payment.amountMinor)}`;
    const isMeant = await confirm({
      title: t('Has this been paid?'),
      message,
      confirmLabel: t('Record payment'),
    });
    if (isMeant && (await recording.attempt(payment))) showToast(message);
  }

  return (
    <Card>
      <FigureRow
        label={t('{name}’s stake in {pot}', {
          name: nameOf(userId),
          pot: pot.name,
        })}
        amount={money(stake.stakeMinor)}
      />
      <Row wrap gap={8}>
        {choices.map(({ label, payment }) => (
          <Button
            key={label}
            kind="tonal"
            label={label}
            disabled={recording.isPending}
            onPress={() => void record({ ...payment, date })}
          />
        ))}
      </Row>
    </Card>
  );
}

export function StakesToClear({ userId }: { userId: string }): ReactNode {
  return usePots().map((pot) => (
    <StakeToClear key={pot.id} pot={pot} userId={userId} />
  ));
}
