import {
  flaw,
  type ResetAnswer,
  type ResetInput,
  type Session,
  type SignInInput,
  type SignUpInput,
} from '@flatmate/core';
import * as z from 'zod';
import { createSend } from '../offline/http';
import { beginSession } from './session';

// Addresses in a home network rarely have a certificate; any other name should.
const HOME_HOST =
  /^(localhost|\d+(\.\d+){3}|[^./:]+|[^/:]+\.(local|lan|home|internal|home\.arpa)|([^/:]+\.)?fritz\.box)([:/]|$)/i;

/** Takes an address as people type it, or a pasted link into the app, and gives the API's root. */
export const serverAddressField = z
  .string()
  .trim()
  .min(1, flaw('serverAddressRequired', 'Enter your flat’s server address'))
  .overwrite((text) =>
    text.includes('://')
      ? text
      : `${HOME_HOST.test(text) ? 'http' : 'https'}://${text}`,
  )
  .overwrite((url) =>
    url
      .replace(/^[^/]*\/\/[^/]*/, (origin) => origin.toLowerCase())
      .replace(/([^/])\/app(\/.*)?$/, '$1')
      .replace(/\/+$/, ''),
  )
  .regex(
    /^https?:\/\/[^\s/?#@|]+(\/[^\s?#|]*)?$/,
    flaw('notAServerAddress', 'Enter an address like flat.example.org'),
  )
  // The web app is built for /app/, so under a proxy's path no invite link would open.
  .regex(
    /^[^/]*\/\/[^/]*$/,
    flaw(
      'addressHasPath',
      'Flatmate needs an address with no path, like flat.example.org. Under a path, invite links cannot open',
    ),
  );

type AtServer<Input> = Input & { serverUrl: string };

async function startSession(
  path: string,
  { serverUrl, ...body }: AtServer<object>,
): Promise<void> {
  await beginSession(
    serverUrl,
    await createSend(serverUrl)<Session>({ method: 'POST', path, body }),
  );
}

export function signIn(input: AtServer<SignInInput>): Promise<void> {
  return startSession('/auth/login', input);
}

export function signUp(input: AtServer<SignUpInput>): Promise<void> {
  return startSession('/auth/signup', input);
}

export function askForResetCode({
  serverUrl,
  email,
}: AtServer<ResetInput>): Promise<ResetAnswer> {
  return createSend(serverUrl)({
    method: 'POST',
    path: '/auth/reset',
    body: { email },
  });
}

export function resetPassword(input: AtServer<ResetInput>): Promise<void> {
  return startSession('/auth/reset', input);
}
