import {
  canForgiveFor,
  t,
  turnDebtsOf,
  type Chore,
  type TurnDebt,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { useActor, useForgiveTurn, useHousehold } from '../../../api/chores';
import { useNameOf } from '../../../api/flat';
import { Button, Card, showToast } from '../../../components';
import { describeDebt } from '../wording';

function Debt({ id, debt }: { id: string; debt: TurnDebt }): ReactNode {
  const { fromId: userId, toId: owedId } = debt;
  const me = useActor();
  const household = useHousehold();
  const nameOf = useNameOf();
  const forgive = useForgiveTurn();

  async function letOff(): Promise<void> {
    if (await forgive.attempt({ id, userId, owedId })) {
      showToast(t('{name} is let off a turn', { name: nameOf(userId) }));
    }
  }

  return (
    <Card
      icon="account-arrow-right-outline"
      title={describeDebt(debt, me.userId, nameOf)}
      action={
        canForgiveFor(owedId, me, household) && (
          <Button
            kind="text"
            label={t('Forgive')}
            accessibilityLabel={t('Forgive {name} one turn', {
              name: nameOf(userId),
            })}
            loading={forgive.isPending}
            onPress={() => void letOff()}
          />
        )
      }
    />
  );
}

/** Who owes whom. */
export function Debts({ chore }: { chore: Chore }): ReactNode {
  return turnDebtsOf(chore).map((debt) => (
    <Debt key={debt.fromId + debt.toId} id={chore.id} debt={debt} />
  ));
}
