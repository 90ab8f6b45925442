import {
  formatAmount,
  itemDescriptionField,
  readSignedAmount,
  t,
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
  SwitchRow,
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
        amount: amountText(format, readSignedAmount),
        isVoucher: z.boolean(),
        userIds: z.array(z.string()).min(1, t('Choose who it is for')),
      }),
    [format],
  );
  const form = useZodForm(schema, {
    description: item?.description ?? '',
    amount: item ? formatAmount(Math.abs(item.amountMinor), format) : '',
    isVoucher: !!item && item.amountMinor < 0,
    userIds: item?.userIds ?? [],
  });
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'userIds' });
  // A phone's number pad has no minus.
  const { field: voucher } = useController({ control, name: 'isVoucher' });
  const submission = useSubmit(
    form,
    async ({ description, amount, isVoucher, userIds }) =>
      onDone({
        ...(description && { description }),
        amountMinor: isVoucher ? -Math.abs(amount) : amount,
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
      title={item ? t('Edit item') : t('Add item')}
      submitLabel={t('Done|closes a sheet')}
      {...{ submission, onClose }}
    >
      <TextField
        control={control}
        name="description"
        label={t('Item (optional)')}
        placeholder={t('Wine')}
      />
      <AmountField
        control={control}
        name="amount"
        label={t('Price')}
        read={readSignedAmount}
      />
      <SwitchRow
        label={t('Voucher or discount')}
        value={voucher.value}
        onChange={voucher.onChange}
      />
      <FieldGroup
        label={t('For|who an item is for')}
        error={fieldState.error?.message}
      >
        <Row wrap gap={8} role="group" aria-label={t('Who it is for')}>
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
          label={t('Remove item')}
          onPress={() => onDone(null)}
        />
      )}
    </FormSheet>
  );
}
