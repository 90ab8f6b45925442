import { accountEditSchema, flatEditSchema } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useEditAccount } from '../../api/account';
import { useFlat, useMe } from '../../api/flat';
import { useEditFlat } from '../../api/flats';
import { FormSheet, TextField, useSubmit, useZodForm } from '../../components';

interface NameSheetProps {
  onClose: () => void;
}

export function DisplayNameSheet({ onClose }: NameSheetProps): ReactNode {
  const form = useZodForm(accountEditSchema, {
    displayName: useMe().displayName,
  });
  const submission = useSubmit(form, useEditAccount().run, onClose);
  return (
    <FormSheet
      title="Change your name"
      submission={submission}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="displayName"
        label="Your name"
        autoFocus
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}

export function FlatNameSheet({ onClose }: NameSheetProps): ReactNode {
  const form = useZodForm(flatEditSchema, { name: useFlat().name });
  const submission = useSubmit(form, useEditFlat().run, onClose);
  return (
    <FormSheet
      title="Rename the flat"
      submission={submission}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label="Flat name"
        autoFocus
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}
