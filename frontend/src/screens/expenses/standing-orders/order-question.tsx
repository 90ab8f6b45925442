import { formatDay, t, type StandingOrder } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useAnswerBill } from '../../../api/bills';
import { useToday } from '../../../api/flat';
import { Button, PanelHeading, Screen, Text } from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { useWording } from '../wording';

/** A standing order has met a payment like its own, and posts nothing until it is told. */
export function OrderQuestion({ order }: { order: StandingOrder }): ReactNode {
  const navigation = useAppNavigation();
  const { money, nameOf } = useWording();
  const { id, description, dueDay, fromId, toId } = order;
  const answering = useAnswerBill(id);

  async function answer(amountMinor: number | null): Promise<void> {
    if (await answering.attempt({ dueDay, amountMinor })) navigation.goBack();
  }

  return (
    <Screen roomy>
      <PanelHeading
        title={description}
        subtitle={formatDay(dueDay, useToday())}
      />
      <Text variant="title">
        {t(
          'A payment of {amount} from {payer} to {receiver} is already recorded.',
          {
            amount: money(order.amountMinor),
            payer: nameOf(fromId),
            receiver: nameOf(toId),
          },
        )}
      </Text>
      <Button
        label={t('It is the same payment')}
        disabled={answering.isPending}
        onPress={() => void answer(null)}
      />
      <Button
        kind="tonal"
        label={t('It was paid twice')}
        disabled={answering.isPending}
        onPress={() => void answer(order.amountMinor)}
      />
    </Screen>
  );
}
