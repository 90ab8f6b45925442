import { mayUntick, type ShoppingItem } from '@flatmate/core';
import { memo, type ReactNode } from 'react';
import { useFlatView, useMyId, useNameOf } from '../../api/flat';
import { useIsUnsent } from '../../api/queue';
import { releaseTickHold, useRow, useTickHold } from '../../api/rows';
import { useShoppingActions } from '../../api/shopping';
import {
  CheckboxCard,
  OverflowMenu,
  showToast,
  SwipeToDelete,
} from '../../components';
import { deleteAfterAsking } from '../delete-after-asking';
import { joinParts } from '../wording';

export interface ItemHandlers {
  onEdit: (item: ShoppingItem) => void;
  onExpense: (items: ShoppingItem[]) => void;
}

export const ItemCard = memo(function ItemCard({
  id,
  onEdit,
  onExpense,
}: ItemHandlers & { id: string }): ReactNode {
  const item = useRow('shopping', id);
  const isUnsent = useIsUnsent(id);
  const myId = useMyId();
  const nameOf = useNameOf();
  const view = useFlatView();
  const actions = useShoppingActions();
  const hold = useTickHold();
  if (item === undefined) return null;
  const { name, quantity, boughtBy, expenseId } = item;

  function undo(): void {
    releaseTickHold();
    void actions.untick(id);
  }

  const toggle = async (): Promise<void> => {
    const members = view.get()?.members ?? [];
    if (boughtBy !== null && !mayUntick(item, myId, members)) {
      return showToast(`Only ${nameOf(boughtBy)} can untick “${name}”`);
    }
    hold(id);
    if (boughtBy !== null) await actions.untick(id);
    else if (await actions.tick(id)) {
      showToast(`“${name}” bought`, { label: 'Undo', onPress: undo });
    }
  };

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
    isUnsent && 'Not sent yet',
  );
  const menu = (
    <OverflowMenu
      label={`More for ${name}`}
      title={name}
      items={[
        { label: 'Edit', icon: 'pencil-outline', onPress: () => onEdit(item) },
        expenseId === null && {
          label: 'Turn into an expense',
          icon: 'wallet-plus-outline',
          onPress: () => onExpense([item]),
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
