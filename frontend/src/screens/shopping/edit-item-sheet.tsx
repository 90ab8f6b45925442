import {
  changedFields,
  itemEditSchema,
  type ShoppingItem,
} from '@flatmate/core';
import { useState, type ReactNode } from 'react';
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
  const [opened] = useState({ name: item.name, quantity: item.quantity ?? '' });
  const form = useZodForm(itemEditSchema, opened);
  const submission = useSubmit(
    form,
    (values) => edit(item.id, changedFields(opened, values)),
    (isStored) => isStored && onClose(),
  );
  const field = { control: form.control, onSubmitEditing: submission.submit };
  return (
    <FormSheet title="Edit item" submission={submission} onClose={onClose}>
      <TextField {...field} name="name" label="Item" autoFocus />
      <TextField
        {...field}
        name="quantity"
        label="Quantity"
        autoCapitalize="none"
      />
    </FormSheet>
  );
}
