import {
  addDays,
  canSwapRooms,
  dayField,
  flaw,
  planOfSwap,
  t,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { useMember } from '../../api/people';
import { useSwapRooms } from '../../api/rooms';
import {
  DayField,
  FormScreen,
  MemberField,
  showToast,
  useSubmit,
  useZodForm,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { MoveOutlook } from './move-outlook';

const personField = z.string().min(1, flaw('nobodySwaps', 'Choose who swaps'));
const swapping = z.object({
  userId: personField,
  withUserId: personField,
  from: dayField,
});

export function SwapRoomsScreen({
  navigation,
}: ScreenProps<'SwapRooms'>): ReactNode {
  const form = useZodForm(swapping, { userId: '', withUserId: '', from: '' });
  const { control } = form;
  const [userId, withUserId, from] = useWatch({
    control,
    name: ['userId', 'withUserId', 'from'],
  });
  const [one, other] = [useMember(userId), useMember(withUserId)];
  const submission = useSubmit(form, useSwapRooms().run, () => {
    navigation.goBack();
    showToast(t('Rooms swapped'));
  });
  return (
    <FormScreen submission={submission} submitLabel={t('Swap|rooms')}>
      <MemberField control={control} name="userId" label={t('Who')} />
      <MemberField
        control={control}
        name="withUserId"
        label={t('Swaps with')}
      />
      <DayField
        control={control}
        name="from"
        label={t('First day in the new rooms')}
      />
      <MoveOutlook
        changes={
          one && other && canSwapRooms([one, other], from)
            ? planOfSwap([one, other], { from })
            : []
        }
        around={() => [addDays(from, -1), from]}
      />
    </FormScreen>
  );
}
