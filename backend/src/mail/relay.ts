import { createTransport, type Transporter } from 'nodemailer';
import { MINUTE_MS } from '../clock.ts';

const DEFAULT_OPTIONS = {
  // Relays limit connections: Microsoft 365 takes three.
  pool: true,
  maxConnections: 1,
  idleTimeout: 5_000,
  connectionTimeout: 15_000,
  greetingTimeout: 15_000,
  socketTimeout: 30_000,
};
const FIRST_RETRY_MS = 10_000;
const LONGEST_RETRY_MS = 15 * MINUTE_MS;

/** What Nodemailer adds to its errors. */
export interface RelayError extends Error {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

/** Nodemailer reads its options from the address. A password is only ever sent over TLS. */
export function openRelay(smtpUrl: string): Transporter {
  const url = new URL(smtpUrl);
  for (const [name, value] of Object.entries(DEFAULT_OPTIONS)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  if (url.username !== '' || url.password !== '') {
    url.searchParams.set('requireTLS', 'true');
    url.searchParams.delete('ignoreTLS');
    url.searchParams.delete('opportunisticTLS');
  }
  return createTransport(url.href);
}

/** How long to wait after `tries` tries, of which the last ended in `error`. Null when the refusal is final. */
export function retryDelayAfter(error: unknown, tries: number): number | null {
  const { code, responseCode } = error as RelayError;
  const isFinal = responseCode ? responseCode >= 500 : code === 'EENVELOPE';
  return isFinal
    ? null
    : Math.min(FIRST_RETRY_MS * 3 ** (tries - 1), LONGEST_RETRY_MS);
}
