import { FORMER_FLATMATE, t } from '@flatmate/core';
import { useRef } from 'react';
import { readDeletionOutlook, useDeleteAccount } from '../../api/account';
import { confirm, showError } from '../../components';
import { messageOf } from '../../offline/failure';

/** Asks once, naming everything that follows from it. */
export function useDeleteAccountAfterAsking(): () => Promise<void> {
  const deleteAccount = useDeleteAccount();
  const isUnderWay = useRef(false);

  async function askAndDelete(): Promise<void> {
    const { consequences, hasBalance } = await readDeletionOutlook();
    const erased = t(
      'Your name, e-mail and password are erased for good. Records that stay show “{name}”.',
      { name: t(FORMER_FLATMATE) },
    );
    const isSure = await confirm({
      title: t('Delete your account?'),
      message: `${consequences.join(' ')}\n\n${erased}`.trim(),
      confirmLabel: t('Delete account'),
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
