import type { Session, User } from '@flatmate/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type Store } from '../offline/store';
import { DEFAULT_SERVER_URL } from '../platform/default-server';
import { secretStorage } from '../platform/secret-storage';

const TOKEN_KEY = 'session-token';
const ACCOUNT_KEY = 'account';
/** Kept so that a debt shows without a connection, and forgotten with the session. */
export const FORMER_FLATS_KEY = 'former-flats';

export interface SessionState {
  serverUrl: string;
  session: Session | null;
  /** Set when the server ended the session, so that sign-in can say so. */
  expiredEmail?: string;
}

/** Null until it has been read from the phone. */
export const sessionState: Store<SessionState | null> =
  createStore<SessionState | null>(null);

export function currentServerUrl(): string {
  return sessionState.get()?.serverUrl ?? DEFAULT_SERVER_URL;
}

export function currentSession(): Session | null {
  return sessionState.get()?.session ?? null;
}

function storeAccount(serverUrl: string, user: User | null): Promise<void> {
  return AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify({ serverUrl, user }));
}

function readToken(): Promise<string | null> {
  // A keychain that a backup brought from another phone cannot be read.
  return secretStorage.getItem(TOKEN_KEY).catch(() => null);
}

/** Another browser tab has signed in since, so what is stored is no longer this one's to change. */
async function isSuperseded(session: Session | null): Promise<boolean> {
  const token = await readToken();
  return token !== null && token !== session?.token;
}

/** Needs no network. */
export async function restoreSession(): Promise<void> {
  const [token, storedAccount] = await Promise.all([
    readToken(),
    AsyncStorage.getItem(ACCOUNT_KEY),
  ]);
  const account: { serverUrl: string; user: User | null } | null = JSON.parse(
    storedAccount ?? 'null',
  );
  sessionState.set({
    serverUrl: account?.serverUrl ?? DEFAULT_SERVER_URL,
    session:
      token !== null && account?.user ? { token, user: account.user } : null,
  });
}

export async function beginSession(
  serverUrl: string,
  session: Session,
): Promise<void> {
  // In this order, a token is never stored beside another server's address.
  await storeAccount(serverUrl, null);
  await secretStorage.setItem(TOKEN_KEY, session.token);
  await storeAccount(serverUrl, session.user);
  sessionState.set({ serverUrl, session });
}

export async function updateUser(changes: Partial<User>): Promise<void> {
  const session = currentSession();
  if (session === null) return;
  const serverUrl = currentServerUrl();
  const user = { ...session.user, ...changes };
  sessionState.set({ serverUrl, session: { ...session, user } });
  if (!(await isSuperseded(session))) await storeAccount(serverUrl, user);
}

export async function endSession(expiredEmail?: string): Promise<void> {
  const [serverUrl, session] = [currentServerUrl(), currentSession()];
  sessionState.set({ serverUrl, session: null, expiredEmail });
  if (await isSuperseded(session)) return;
  await Promise.all([
    secretStorage.removeItem(TOKEN_KEY),
    AsyncStorage.removeItem(FORMER_FLATS_KEY),
    storeAccount(serverUrl, null),
  ]);
}

/** A late refusal of an older token must not end a newer session. */
export async function expireSession(token: string): Promise<void> {
  const session = currentSession();
  if (session?.token === token) await endSession(session.user.email);
}
