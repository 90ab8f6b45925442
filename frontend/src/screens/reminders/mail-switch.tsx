import { textField } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import * as z from 'zod';
import { useChooseMail, useMailStatus } from '../../api/notice-channels';
import {
  Button,
  FormSheet,
  showToast,
  SwitchRow,
  Text,
  TextField,
  useSubmit,
  useZodForm,
} from '../../components';
import { useStore } from '../../offline/use-store';
import { sessionState } from '../../session/session';

const codeSchema = z.object({ code: textField('The code', 20) });

function CodeSheet({
  address,
  onClose,
}: {
  address: string | undefined;
  onClose: () => void;
}): ReactNode {
  const choice = useChooseMail();
  const sending = useChooseMail();
  const form = useZodForm(codeSchema, { code: '' });
  const submission = useSubmit(
    form,
    ({ code }) => choice.run({ isOn: true, code }),
    onClose,
  );

  async function sendAgain(): Promise<void> {
    if (await sending.attempt({ isOn: true })) showToast('Code sent again');
  }

  return (
    <FormSheet
      title="Confirm your address"
      submitLabel="Confirm"
      submission={submission}
      onClose={onClose}
    >
      <Text tone="muted">Enter the code that was sent to {address}.</Text>
      <TextField
        control={form.control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submission.submit}
      />
      <Button
        kind="text"
        label="Send the code again"
        loading={sending.isPending}
        onPress={sendAgain}
      />
    </FormSheet>
  );
}

export function MailSwitch(): ReactNode {
  const address = useStore(sessionState)?.session?.user.email;
  const { data: status, error } = useMailStatus(address);
  const choice = useChooseMail();
  const [isConfirming, setConfirming] = useState(false);

  async function choose(isOn: boolean): Promise<void> {
    const chosen = await choice.attempt({ isOn });
    if (isOn && chosen?.answer.isConfirmed === false) setConfirming(true);
  }

  function hint(): string {
    if (!status) return error ? 'This needs a connection' : 'Checking…';
    return status.isAvailable
      ? `Reminders, turns and nudges, to ${address}`
      : 'This server sends no mail: ask whoever runs it';
  }

  return (
    <>
      <SwitchRow
        label="By mail"
        hint={hint()}
        disabled={!status?.isAvailable || choice.isPending}
        value={status?.isOn ?? false}
        onChange={(isOn) => void choose(isOn)}
      />
      {isConfirming && (
        <CodeSheet address={address} onClose={() => setConfirming(false)} />
      )}
    </>
  );
}
