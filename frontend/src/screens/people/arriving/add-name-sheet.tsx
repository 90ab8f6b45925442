import { newMemberSchema, placesFor } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useMyId, useSnapshot } from '../../../api/flat';
import { useAddName } from '../../../api/people';
import {
  FormSheet,
  showToast,
  TextField,
  useSubmit,
  useZodForm,
} from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { FirstDayField } from './first-day-field';

export function AddNameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const navigation = useAppNavigation();
  const viewerId = useMyId();
  const hasPlaces = useSnapshot((snapshot) => {
    const { chores, bills } = placesFor(snapshot, { userId: '', viewerId });
    return chores.length + bills.length > 0;
  });
  const form = useZodForm(newMemberSchema, { displayName: '', movedIn: null });
  const submission = useSubmit(
    form,
    useAddName().run,
    ({ userId, displayName }) => {
      onClose();
      if (hasPlaces) navigation.navigate('Newcomer', { userId });
      else showToast(`${displayName} added`);
    },
  );
  return (
    <FormSheet
      title="Add a flatmate"
      submission={submission}
      submitLabel="Add"
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="displayName"
        label="Name"
        hint="They need no account. If they sign up later, they pick this name."
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FirstDayField
        control={form.control}
        name="movedIn"
        label="When do they move in?"
        alreadyLabel="Already live here"
      />
    </FormSheet>
  );
}
