import { isIPv6 } from 'node:net';
import { join } from 'node:path';
import type { Surroundings } from '../app.module.ts';
import { latestBackup } from '../backups/backup-folder.ts';
import { findMailProblems } from '../mail/relay-check.ts';
import type { Settings } from '../settings.ts';

const WHO_CAN_SIGN_UP = {
  open: 'anyone who can reach this server (SIGN_UP=invited asks for an invite code)',
  invited: 'only people with an invite code, once the first flat exists',
};

async function describeMail(settings: Settings): Promise<string> {
  if (settings.smtpUrl === undefined) {
    return `not sent, but written to ${join(settings.dataDir, 'mail')} (SMTP_URL sends it)`;
  }
  const problems = await findMailProblems(settings);
  return problems.length > 0
    ? `FAILING. ${problems.join(' ')}`
    : `sent through ${new URL(settings.smtpUrl).host}, from ${settings.mailFrom}`;
}

export async function bannerOf(
  { settings, clock }: Pick<Surroundings, 'settings' | 'clock'>,
  port: number,
): Promise<string> {
  const { host, dataDir, databaseUrl, signUp } = settings;
  const isEmbedded = databaseUrl === undefined;
  const mail = await describeMail(settings);
  const madeAt = latestBackup(dataDir, clock.now())?.madeAt.toISOString();
  const backup = madeAt?.replace(/T(\d\d:\d\d).*/, ' $1 UTC') ?? 'none yet';
  return [
    `Flatmate is running at http://${isIPv6(host) ? `[${host}]` : host}:${port}/app/`,
    `Data folder: ${dataDir}`,
    `Sign-up: ${WHO_CAN_SIGN_UP[signUp]}`,
    `Mail: ${mail}`,
    `Last backup: ${backup}${isEmbedded ? '' : ' (on PostgreSQL, run "flatmate backup" on a schedule)'}`,
  ].join('\n');
}
