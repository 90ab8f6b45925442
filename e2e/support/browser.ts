import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { ApiClient } from '@flatmate/backend/testing';

/** With neither CHROMIUM_PATH nor a Chromium on the PATH, Playwright uses its own download. */
export const CHROMIUM_PATH =
  process.env.CHROMIUM_PATH ??
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) =>
      ['chromium', 'chromium-browser'].map((name) => join(folder, name)),
    )
    .find(existsSync);

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/London',
};

/** What a browser holds once this member has signed in. */
export async function storedSession(serverUrl: string, member: ApiClient) {
  const user = await member.get('/me');
  const localStorage = [
    { name: 'session-token', value: member.token },
    { name: 'account', value: JSON.stringify({ serverUrl, user }) },
  ];
  return { cookies: [], origins: [{ origin: serverUrl, localStorage }] };
}
