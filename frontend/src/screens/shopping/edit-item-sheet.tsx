import {
  changedFields,
  checkRenaming,
  itemEditSchema,
  required,
  t,
  type ItemEdit,
  type ShoppingItem,
} from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useOpenFlat } from '../../api/flat';
import { useShoppingActions } from '../../api/shopping';
import { FormSheet, TextField, useSubmit, useZodForm } from '../../components';

interface EditItemSheetProps {
  item: ShoppingItem;
  onClose: () => void;
}

export function EditItemSheet({
  item,
  onClose,
}: EditItemSheetProps): ReactNode {
  const { edit } = useShoppingActions();
  const { view } = useOpenFlat().client;
  const [opened] = useState<ItemEdit>({
    name: item.name,
    quantity: item.quantity ?? '',
  });
  const form = useZodForm(itemEditSchema, opened);
  const submission = useSubmit(
    form,
    (values) => {
      checkRenaming(
        item,
        values.name ?? item.name,
        required(view.get()).shopping,
      );
      return edit(item.id, {
        ...changedFields(opened, values),
        unlessListed: true,
      });
    },
    (isStored) => isStored && onClose(),
  );
  const field = { control: form.control, onSubmitEditing: submission.submit };
  return (
    <FormSheet
      title={t('Edit item|on the shopping list')}
      submission={submission}
      onClose={onClose}
    >
      <TextField
        {...field}
        name="name"
        label={t('Item|on the shopping list')}
        autoFocus
      />
      <TextField
        {...field}
        name="quantity"
        label={t('Quantity')}
        autoCapitalize="none"
      />
    </FormSheet>
  );
}
