import {
  beginSession,
  currentSession,
  expireSession,
  restoreSession,
  sessionState,
  updateUser,
} from './session';

const serverUrl = 'https://flat.example';
const sessionOf = (name) => ({
  token: `token of ${name}`,
  user: { id: name, email: `${name}@example.org`, flatId: null },
});

async function sessionAfterReload() {
  await restoreSession();
  return currentSession();
}

test('a session is stored as it changes, until it ends', async () => {
  const ana = sessionOf('ana');
  await beginSession(serverUrl, ana);
  await updateUser({ flatId: 'elm' });
  expect((await sessionAfterReload()).user.flatId).toBe('elm');
  await expireSession(ana.token);
  expect(await sessionAfterReload()).toBeNull();
});

test.each([
  ['ends', () => expireSession(sessionOf('ana').token)],
  ['changes', () => updateUser({ flatId: 'elm' })],
])(
  'an older tab whose session %s leaves a newer sign-in alone',
  async (_, act) => {
    await beginSession(serverUrl, sessionOf('ben'));
    sessionState.set({ serverUrl, session: sessionOf('ana') });
    await act();
    expect(await sessionAfterReload()).toEqual(sessionOf('ben'));
  },
);
