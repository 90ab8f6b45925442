import { mayUntick, t, type ShoppingItem } from '@flatmate/core';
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
      return showToast(
        t('Only {buyer} can untick “{name}”', {
          buyer: nameOf(boughtBy),
          name,
        }),
      );
    }
    hold(id);
    if (boughtBy !== null) await actions.untick(id);
    else if (await actions.tick(id)) {
      showToast(t('“{name}” bought', { name }), {
        label: t('Undo'),
        onPress: undo,
      });
    }
  };

  const remove = (): Promise<boolean> =>
    deleteAfterAsking({
      name,
      consequence: t('It leaves the list for everyone.'),
      remove: () => actions.remove(item),
    });

  const details = joinParts(
    quantity,
    boughtBy && t('Bought by {name}', { name: nameOf(boughtBy) }),
    expenseId && t('Added to expenses'),
    isUnsent && t('Not sent yet'),
  );
  const menu = (
    <OverflowMenu
      label={t('More for {name}', { name })}
      title={name}
      items={[
        {
          label: t('Edit'),
          icon: 'pencil-outline',
          onPress: () => onEdit(item),
        },
        expenseId === null && {
          label: t('Turn into an expense'),
          icon: 'wallet-plus-outline',
          onPress: () => onExpense([item]),
        },
        {
          label: t('Delete'),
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
