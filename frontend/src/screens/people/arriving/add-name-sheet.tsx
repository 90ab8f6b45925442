import { NEWCOMER_ID, newMemberSchema, placesFor, t } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useMyId, useSnapshot } from '../../../api/flat';
import { useMoney } from '../../../api/money';
import { useAddName } from '../../../api/people';
import {
  FormSheet,
  showToast,
  TextField,
  useSubmit,
  useZodForm,
} from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { DayChanges } from '../../expenses/resplit/day-changes';
import {
  firstFreeRoomId,
  roomAnswerField,
  RoomField,
  useRoomsOnOffer,
} from '../../rooms/room-field';
import { firstDayAnswer, FirstDayField } from './first-day-field';

export function AddNameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const navigation = useAppNavigation();
  const viewerId = useMyId();
  const hasPlaces = useSnapshot((snapshot) => {
    const { chores, bills } = placesFor(snapshot, { userId: '', viewerId });
    return chores.length + bills.length > 0;
  });
  const hasEntries = useSnapshot(({ ledger }) => ledger.entries.length > 0);
  const rooms = useRoomsOnOffer();
  const { money } = useMoney();
  const form = useZodForm(
    newMemberSchema.extend({
      movedIn: firstDayAnswer,
      roomId: roomAnswerField(rooms),
    }),
    {
      displayName: '',
      movedIn: hasEntries ? undefined : null,
      roomId: firstFreeRoomId(rooms),
    },
  );
  const { control } = form;
  const [name, movedIn, roomId] = useWatch({
    control,
    name: ['displayName', 'movedIn', 'roomId'],
  });
  const submission = useSubmit(
    form,
    useAddName().run,
    ({ userId, displayName }) => {
      onClose();
      if (hasPlaces) navigation.navigate('Newcomer', { userId });
      else showToast(t('{name} added', { name: displayName }));
    },
  );
  return (
    <FormSheet
      title={t('Add a flatmate')}
      submission={submission}
      submitLabel={t('Add')}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="displayName"
        label={t('Name|of a person')}
        hint={t(
          'They need no account. If they sign up later, they pick this name.',
        )}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FirstDayField
        control={control}
        name="movedIn"
        label={t('When do they move in?')}
      />
      <RoomField name="roomId" {...{ control, rooms, money }} />
      {movedIn !== undefined && (
        <DayChanges
          newcomer={name}
          changes={[
            {
              userId: NEWCOMER_ID,
              movedIn,
              room: roomId === undefined ? undefined : { roomId },
            },
          ]}
        />
      )}
    </FormSheet>
  );
}
