import { FORMER_FLATMATE } from '@flatmate/core';
import { useRef } from 'react';
import { readDeletionOutlook, useDeleteAccount } from '../../api/account';
import { confirm, showError } from '../../components';
import { messageOf } from '../../offline/failure';

const WHAT_IS_ERASED = `Your name, e-mail and password are erased for good. Records that stay show “${FORMER_FLATMATE}”.`;

/** Asks once, naming everything that follows from it. */
export function useDeleteAccountAfterAsking(): () => Promise<void> {
  const deleteAccount = useDeleteAccount();
  const isUnderWay = useRef(false);

  async function askAndDelete(): Promise<void> {
    const { consequences, hasBalance } = await readDeletionOutlook();
    const isSure = await confirm({
      title: 'Delete your account?',
      message: `${consequences.join(' ')}\n\n${WHAT_IS_ERASED}`.trim(),
      confirmLabel: 'Delete account',
      destructive: true,
    });
    if (isSure) await deleteAccount(hasBalance);
  }

  return async () => {
    if (isUnderWay.current) return;
    isUnderWay.current = true;
    await askAndDelete().catch((error: unknown) => showError(messageOf(error)));
    isUnderWay.current = false;
  };
}
