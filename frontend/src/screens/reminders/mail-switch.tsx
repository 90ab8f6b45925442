import { msg, t, textField } from '@flatmate/core';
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

const codeSchema = z.object({ code: textField(msg('The code'), 20) });

function CodeSheet({
  address,
  onClose,
}: {
  address: string;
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
    if (await sending.attempt({ isOn: true })) showToast(t('Code sent again'));
  }

  return (
    <FormSheet
      title={t('Confirm your address')}
      submitLabel={t('Confirm')}
      submission={submission}
      onClose={onClose}
    >
      <Text tone="muted">
        {t('Enter the code that was sent to {address}.', { address })}
      </Text>
      <TextField
        control={form.control}
        name="code"
        label={t('Code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submission.submit}
      />
      <Button
        kind="text"
        label={t('Send the code again')}
        loading={sending.isPending}
        onPress={sendAgain}
      />
    </FormSheet>
  );
}

export function MailSwitch(): ReactNode {
  const address = useStore(sessionState)?.session?.user.email ?? '';
  const { data: status, error } = useMailStatus(address);
  const choice = useChooseMail();
  const [isConfirming, setConfirming] = useState(false);

  async function choose(isOn: boolean): Promise<void> {
    const chosen = await choice.attempt({ isOn });
    if (isOn && chosen?.answer.isConfirmed === false) setConfirming(true);
  }

  function hint(): string {
    if (!status) return error ? t('This needs a connection') : t('Checking…');
    return status.isAvailable
      ? t('Reminders, turns and nudges, to {address}', { address })
      : t('This server sends no mail: ask whoever runs it');
  }

  return (
    <>
      <SwitchRow
        label={t('By mail')}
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
