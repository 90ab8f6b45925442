import { emailChangeSchema, passwordChangeSchema } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useChangeEmail, useChangePassword } from '../../api/account';
import {
  Card,
  Chevron,
  FormSheet,
  showToast,
  TextField,
  useSubmit,
  useZodForm,
} from '../../components';
import {
  EMAIL_INPUT,
  PASSWORD_INPUT,
  REPLACEMENT_PASSWORD_INPUT,
} from '../auth/credentials';

const CURRENT_PASSWORD = {
  ...PASSWORD_INPUT,
  name: 'current',
  label: 'Current password',
  autoComplete: 'current-password',
} as const;

function PasswordSheet({ onClose }: { onClose: () => void }): ReactNode {
  const form = useZodForm(passwordChangeSchema, { current: '', password: '' });
  const submission = useSubmit(form, useChangePassword().run, () => {
    onClose();
    showToast('Password changed');
  });
  return (
    <FormSheet
      title="Change password"
      submission={submission}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        {...CURRENT_PASSWORD}
        autoFocus
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        control={form.control}
        name="password"
        {...REPLACEMENT_PASSWORD_INPUT}
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}

function EmailSheet({ onClose }: { onClose: () => void }): ReactNode {
  const form = useZodForm(emailChangeSchema, { email: '', current: '' });
  const submission = useSubmit(form, useChangeEmail(), () => {
    onClose();
    showToast('E-mail address changed');
  });
  return (
    <FormSheet
      title="Change e-mail address"
      submission={submission}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="email"
        {...EMAIL_INPUT}
        label="New e-mail address"
        hint="You sign in with it, and reset codes go to it."
        autoFocus
        onSubmitEditing={() => form.setFocus('current')}
      />
      <TextField
        control={form.control}
        {...CURRENT_PASSWORD}
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}

export function AccountRows(): ReactNode {
  const [open, setOpen] = useState<'password' | 'email' | null>(null);
  const close = (): void => setOpen(null);
  return (
    <>
      <Card
        icon="lock-outline"
        title="Change password"
        right={<Chevron />}
        onPress={() => setOpen('password')}
      />
      <Card
        icon="email-outline"
        title="Change e-mail address"
        right={<Chevron />}
        onPress={() => setOpen('email')}
      />
      {open === 'password' && <PasswordSheet onClose={close} />}
      {open === 'email' && <EmailSheet onClose={close} />}
    </>
  );
}
