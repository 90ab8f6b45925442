import {
  changedFields,
  formatAmount,
  newRoomSchema,
  t,
  type NewRoom,
  type Room,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { useMoney } from '../../api/money';
import { useDeleteRoom, useSaveRoom } from '../../api/rooms';
import {
  Button,
  FormSheet,
  TextField,
  useSubmit,
  useZodForm,
} from '../../components';
import { deleteAfterAsking } from '../delete-after-asking';
import { AmountField } from '../expenses/form/amount-field';
import { amountText } from '../expenses/form/cost-form';

/** Adds a room, or edits this one. */
export function RoomSheet({
  room,
  onClose,
}: {
  room?: Room;
  onClose: () => void;
}): ReactNode {
  const { format } = useMoney();
  const saving = useSaveRoom(room?.id);
  const deletion = useDeleteRoom();
  const form = useZodForm(
    newRoomSchema.extend({ rentMinor: amountText(format) }),
    {
      name: room?.name ?? '',
      rentMinor: room ? formatAmount(room.rentMinor, format) : '',
    },
  );
  const submission = useSubmit(
    form,
    (typed) => saving.run(room ? changedFields<NewRoom>(room, typed) : typed),
    onClose,
  );

  async function remove({ id, name }: Room): Promise<void> {
    const isGone = await deleteAfterAsking({
      name,
      consequence: t(
        'Whoever has it pays no rent by room until they have another. What is posted stays as it is.',
      ),
      remove: () => deletion.attempt(id),
    });
    if (isGone) onClose();
  }

  return (
    <FormSheet
      title={room?.name ?? t('Add room')}
      submission={submission}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label={t('Name')} />
      <AmountField
        control={form.control}
        name="rentMinor"
        label={t('Rent')}
        hint={room && t('A new rent counts from the next due day.')}
      />
      {room && (
        <Button
          kind="text"
          destructive
          label={t('Delete')}
          onPress={() => void remove(room)}
        />
      )}
    </FormSheet>
  );
}
