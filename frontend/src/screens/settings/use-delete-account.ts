import { FORMER_FLATMATE } from '@flatmate/core';
import { useDeleteAccount } from '../../api/account';
import { confirm } from '../../components';

export function useDeleteAccountAfterAsking(): () => Promise<void> {
  const deleteAccount = useDeleteAccount();
  return async () => {
    const isSure = await confirm({
      title: 'Delete your account?',
      message: `Your name, e-mail and password are erased for good. Past chores and expenses stay with the flat, under “${FORMER_FLATMATE}”.`,
      confirmLabel: 'Delete account',
      destructive: true,
    });
    if (isSure) await deleteAccount();
  };
}
