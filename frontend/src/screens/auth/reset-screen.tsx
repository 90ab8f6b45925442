import { LIMITS, resetSchema } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import {
  askForResetCode,
  resetPassword,
  serverAddressField,
} from '../../session/auth';
import { currentServerUrl } from '../../session/session';
import {
  Button,
  Screen,
  SubmitButton,
  Text,
  TextField,
  useSubmit,
  useZodForm,
} from '../../components';
import { EMAIL_INPUT, PASSWORD_INPUT, typedAtSignIn } from './credentials';

const resetForm = resetSchema.safeExtend({ serverUrl: serverAddressField });

interface StepProps {
  email: string;
  serverUrl: string;
}

function AddressStep({
  onSent,
  ...known
}: StepProps & { onSent: (email: string) => void }): ReactNode {
  const form = useZodForm(resetForm, known);
  const submission = useSubmit(form, askForResetCode, () =>
    onSent(form.getValues('email').trim()),
  );
  return (
    <Screen roomy>
      <Text variant="title">
        We’ll e-mail you a code to set a new password with.
      </Text>
      <TextField
        control={form.control}
        name="email"
        {...EMAIL_INPUT}
        onSubmitEditing={submission.submit}
      />
      <SubmitButton submission={submission} submitLabel="Send code" />
    </Screen>
  );
}

function CodeStep({
  onStartOver,
  ...known
}: StepProps & { onStartOver: () => void }): ReactNode {
  const form = useZodForm(resetForm, { ...known, code: '', password: '' });
  const submission = useSubmit(form, resetPassword);
  return (
    <Screen roomy>
      <Text variant="title">
        If {known.email} has an account, a code is on its way. It works for 15
        minutes.
      </Text>
      <TextField
        control={form.control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <TextField
        control={form.control}
        name="password"
        label="New password"
        hint={`At least ${LIMITS.passwordMinLength} characters. Your other devices will be signed out.`}
        {...PASSWORD_INPUT}
        autoComplete="new-password"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton submission={submission} submitLabel="Set password" />
      <Button kind="text" label="Ask for a new code" onPress={onStartOver} />
    </Screen>
  );
}

export function ResetScreen(): ReactNode {
  const [known, setKnown] = useState(
    typedAtSignIn.get() ?? { email: '', serverUrl: currentServerUrl() },
  );
  const [isSent, setSent] = useState(false);
  return isSent ? (
    <CodeStep {...known} onStartOver={() => setSent(false)} />
  ) : (
    <AddressStep
      {...known}
      onSent={(email) => {
        setKnown({ ...known, email });
        setSent(true);
      }}
    />
  );
}
