import { emailChangeSchema, passwordChangeSchema, t } from '@flatmate/core';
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
  emailInput,
  PASSWORD_INPUT,
  replacementPasswordInput,
} from '../auth/credentials';

const currentPassword = () =>
  ({
    ...PASSWORD_INPUT,
    name: 'current',
    label: t('Current password'),
    autoComplete: 'current-password',
  }) as const;

function PasswordSheet({ onClose }: { onClose: () => void }): ReactNode {
  const form = useZodForm(passwordChangeSchema, { current: '', password: '' });
  const submission = useSubmit(form, useChangePassword().run, () => {
    onClose();
    showToast(t('Password changed'));
  });
  return (
    <FormSheet
      title={t('Change password')}
      submission={submission}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        {...currentPassword()}
        autoFocus
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        control={form.control}
        name="password"
        {...replacementPasswordInput()}
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}

function EmailSheet({ onClose }: { onClose: () => void }): ReactNode {
  const form = useZodForm(emailChangeSchema, { email: '', current: '' });
  const submission = useSubmit(form, useChangeEmail(), () => {
    onClose();
    showToast(t('E-mail address changed'));
  });
  return (
    <FormSheet
      title={t('Change e-mail address')}
      submission={submission}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="email"
        {...emailInput()}
        label={t('New e-mail address')}
        hint={t('You sign in with it, and reset codes go to it.')}
        autoFocus
        onSubmitEditing={() => form.setFocus('current')}
      />
      <TextField
        control={form.control}
        {...currentPassword()}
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
        title={t('Change password')}
        right={<Chevron />}
        onPress={() => setOpen('password')}
      />
      <Card
        icon="email-outline"
        title={t('Change e-mail address')}
        right={<Chevron />}
        onPress={() => setOpen('email')}
      />
      {open === 'password' && <PasswordSheet onClose={close} />}
      {open === 'email' && <EmailSheet onClose={close} />}
    </>
  );
}
