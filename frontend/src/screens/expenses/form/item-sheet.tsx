import {
  formatAmount,
  itemDescriptionField,
  type CostItem,
  type Member,
} from '@flatmate/core';
import { useMemo, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import * as z from 'zod';
import { useSection } from '../../../api/flat';
import {
  Button,
  Chip,
  FieldGroup,
  FormSheet,
  listedName,
  Row,
  TextField,
  useSubmit,
  useZodForm,
} from '../../../components';
import { useWording } from '../wording';
import { AmountField } from './amount-field';
import { amountText } from './cost-form';

interface ItemSheetProps {
  item: CostItem | undefined;
  people: Member[];
  /** Null removes the item. */
  onDone: (item: CostItem | null) => void;
  onClose: () => void;
}

export function ItemSheet({
  item,
  people,
  onDone,
  onClose,
}: ItemSheetProps): ReactNode {
  const { format, myId, nameOf } = useWording();
  const schema = useMemo(
    () =>
      z.object({
        description: itemDescriptionField,
        amount: amountText(format),
        userIds: z.array(z.string()).min(1, 'Choose who it is for'),
      }),
    [format],
  );
  const form = useZodForm(schema, {
    description: item?.description ?? '',
    amount: item ? formatAmount(item.amountMinor, format) : '',
    userIds: item?.userIds ?? [],
  });
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'userIds' });
  const submission = useSubmit(form, async ({ description, amount, userIds }) =>
    onDone({
      ...(description && { description }),
      amountMinor: amount,
      userIds,
    }),
  );
  const shownIds = useSection('members')
    .map(({ userId }) => userId)
    .filter(
      (userId) =>
        item?.userIds.includes(userId) ||
        people.some((person) => person.userId === userId),
    );
  const toggle = (toggledId: string): void =>
    field.onChange(
      shownIds.filter(
        (userId) => field.value.includes(userId) !== (userId === toggledId),
      ),
    );
  return (
    <FormSheet
      title={item ? 'Edit item' : 'Add item'}
      submitLabel="Done"
      {...{ submission, onClose }}
    >
      <TextField
        control={control}
        name="description"
        label="Item (optional)"
        placeholder="Wine"
      />
      <AmountField control={control} name="amount" label="Price" />
      <FieldGroup label="For" error={fieldState.error?.message}>
        <Row wrap gap={8} role="group" aria-label="Who it is for">
          {shownIds.map((userId) => (
            <Chip
              key={userId}
              role="checkbox"
              label={listedName(nameOf(userId), userId === myId)}
              selected={field.value.includes(userId)}
              onPress={() => toggle(userId)}
            />
          ))}
        </Row>
      </FieldGroup>
      {item && (
        <Button
          kind="text"
          destructive
          label="Remove item"
          onPress={() => onDone(null)}
        />
      )}
    </FormSheet>
  );
}
