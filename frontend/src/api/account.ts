import {
  t,
  type AccountEdit,
  type DeletionOutlook,
  type EmailChange,
  type PasswordChange,
  type Session,
  type User,
} from '@flatmate/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { confirm } from '../feedback/confirm';
import { forgetFlats } from '../offline/flat-storage';
import { followSession, openFlat } from '../session/open-flat';
import { request } from '../session/request';
import { endSession, sessionState, updateUser } from '../session/session';
import { useStore } from '../offline/use-store';
import { useWrite, type Write } from './write';

/** Undefined only for the moment in which a signed-out screen is still mounted. */
export function useUser(): User | undefined {
  return useStore(sessionState)?.session?.user;
}

/** Asks first when changes would be lost. Works offline. */
export async function signOut(): Promise<void> {
  const queue = openFlat.get()?.client.queue;
  // Another browser tab may have added some.
  await queue?.load();
  const unsent = queue?.unanswered().length ?? 0;
  const isAgreed =
    unsent === 0 ||
    (await confirm({
      title: t('Sign out?'),
      message: t(
        '{count, plural, one {# change on this phone has} other {# changes on this phone have}} not been sent yet and will be lost.',
        { count: unsent },
      ),
      confirmLabel: t('Sign out'),
      destructive: true,
    }));
  if (!isAgreed) return;
  request({ method: 'POST', path: '/auth/logout' }).catch(() => undefined);
  await endSession();
}

export function useEditAccount(): Write<AccountEdit, User> {
  return useWrite((body) => ({ method: 'PATCH', path: '/me', body }));
}

export function useChangePassword(): Write<PasswordChange, Session> {
  return useWrite((body) => ({ method: 'POST', path: '/me/password', body }));
}

export function useChangeEmail(): (change: EmailChange) => Promise<void> {
  const { run } = useWrite<EmailChange, User>((body) => ({
    method: 'POST',
    path: '/me/email',
    body,
  }));
  return async (change) => updateUser({ email: (await run(change)).email });
}

export function readDeletionOutlook(): Promise<DeletionOutlook> {
  return request({ path: '/me/deletion' });
}

/** The server asks again only about a balance that has not been agreed to. */
export function useDeleteAccount(): (
  isBalanceAgreed: boolean,
) => Promise<void> {
  const deletion = useWrite(
    (isBalanceAgreed: boolean) => ({
      method: 'DELETE',
      path: '/me',
      query: { confirm: String(isBalanceAgreed) },
    }),
    {
      confirmTitle: t('Delete anyway?'),
      confirmLabel: t('Delete anyway'),
      syncsAfter: false,
    },
  );
  return async (isBalanceAgreed) => {
    const scope = openFlat.get()?.scope;
    if (!(await deletion.attempt(isBalanceAgreed))) return;
    await endSession();
    // A sync may have met the ended session first, which keeps the queue.
    await followSession();
    if (scope) await forgetFlats(AsyncStorage, scope);
  };
}
