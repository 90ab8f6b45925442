import { mayUntick, type ShoppingItem } from '@flatmate/core';
import { memo, type ReactNode } from 'react';
import type { ShoppingActions } from '../../api/shopping';
import {
  CheckboxCard,
  OverflowMenu,
  showToast,
  SwipeToDelete,
} from '../../components';
import { deleteAfterAsking } from '../delete-after-asking';
import { joinParts } from '../wording';

interface ItemCardProps {
  item: ShoppingItem;
  myId: string;
  nameOf: (userId: string) => string;
  actions: ShoppingActions;
  onTick: (id: string) => void;
  onExpense: (item: ShoppingItem) => void;
}

export const ItemCard = memo(function ItemCard({
  item,
  myId,
  nameOf,
  actions,
  onTick,
  onExpense,
}: ItemCardProps): ReactNode {
  const { id, name, quantity, boughtBy, expenseId } = item;

  async function toggle(): Promise<void> {
    if (boughtBy === null) {
      onTick(id);
      if (await actions.tick(id)) {
        showToast(`“${name}” bought`, {
          label: 'Undo',
          onPress: () => void actions.untick(id),
        });
      }
    } else if (mayUntick(item, myId)) {
      await actions.untick(id);
    } else {
      showToast(`Only ${nameOf(boughtBy)} can untick “${name}”`);
    }
  }

  const remove = (): Promise<boolean> =>
    deleteAfterAsking({
      name,
      consequence: 'It leaves the list for everyone.',
      remove: () => actions.remove(id),
    });

  const details = joinParts(
    quantity,
    boughtBy && `Bought by ${nameOf(boughtBy)}`,
    expenseId && 'Added to expenses',
  );
  const menu = (
    <OverflowMenu
      label={`More for ${name}`}
      title={name}
      items={[
        expenseId === null && {
          label: 'Turn into an expense',
          icon: 'wallet-plus-outline',
          onPress: () => onExpense(item),
        },
        {
          label: 'Delete',
          icon: 'trash-can-outline',
          destructive: true,
          onPress: () => void remove(),
        },
      ]}
    />
  );
  return (
    <SwipeToDelete onDelete={remove}>
      <CheckboxCard
        title={name}
        subtitle={details}
        struck={boughtBy !== null}
        checked={boughtBy !== null}
        onToggle={() => void toggle()}
        action={menu}
      />
    </SwipeToDelete>
  );
});
