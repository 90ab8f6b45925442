import { resetSchema, t } from '@flatmate/core';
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
import {
  emailInput,
  replacementPasswordInput,
  typedAtSignIn,
} from './credentials';

const resetForm = resetSchema.safeExtend({ serverUrl: serverAddressField });

interface StepProps {
  email: string;
  serverUrl: string;
}

function AddressStep({
  onNext,
  ...known
}: StepProps & {
  onNext: (email: string, message: string) => void;
}): ReactNode {
  const form = useZodForm(resetForm, known);
  const next = (message: string): void =>
    onNext(form.getValues('email').trim(), message);
  const submission = useSubmit(form, askForResetCode, ({ message }) =>
    next(message),
  );

  async function enterCode(): Promise<void> {
    if (await form.trigger('email', { shouldFocus: true })) {
      next(t('Enter the code that you were given.'));
    }
  }

  return (
    <Screen roomy>
      <Text variant="title">
        {t('Ask for a code to set a new password with.')}
      </Text>
      <TextField
        control={form.control}
        name="email"
        {...emailInput()}
        onSubmitEditing={submission.submit}
      />
      <SubmitButton submission={submission} submitLabel={t('Send code')} />
      <Button
        kind="text"
        label={t('I already have a code')}
        onPress={enterCode}
      />
    </Screen>
  );
}

function CodeStep({
  message,
  onStartOver,
  ...known
}: StepProps & { message: string; onStartOver: () => void }): ReactNode {
  const form = useZodForm(resetForm, { ...known, code: '', password: '' });
  const submission = useSubmit(form, resetPassword);
  return (
    <Screen roomy>
      <Text variant="title">{message}</Text>
      <TextField
        control={form.control}
        name="code"
        label={t('Code')}
        hint={t('For {email}', { email: known.email })}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="one-time-code"
      />
      <TextField
        control={form.control}
        name="password"
        {...replacementPasswordInput()}
        onSubmitEditing={submission.submit}
      />
      <SubmitButton submission={submission} submitLabel={t('Set password')} />
      <Button
        kind="text"
        label={t('Ask for a new code')}
        onPress={onStartOver}
      />
    </Screen>
  );
}

export function ResetScreen(): ReactNode {
  const [known, setKnown] = useState(
    typedAtSignIn.get() ?? { email: '', serverUrl: currentServerUrl() },
  );
  const [message, setMessage] = useState<string | null>(null);
  return message === null ? (
    <AddressStep
      {...known}
      onNext={(email, said) => {
        setKnown({ ...known, email });
        setMessage(said);
      }}
    />
  ) : (
    <CodeStep
      {...known}
      message={message}
      onStartOver={() => setMessage(null)}
    />
  );
}
