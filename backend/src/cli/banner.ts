import { isIPv6 } from 'node:net';
import { join } from 'node:path';
import type { Surroundings } from '../app.module.ts';
import { latestBackup } from '../backups/backup-folder.ts';

const WHO_CAN_SIGN_UP = {
  open: 'anyone who can reach this server (SIGN_UP=invited asks for an invite code)',
  invited: 'only people with an invite code, once the first flat exists',
};

export function bannerOf(
  { settings, clock }: Pick<Surroundings, 'settings' | 'clock'>,
  port: number,
): string {
  const { host, dataDir, databaseUrl, smtpUrl, signUp } = settings;
  const isEmbedded = databaseUrl === undefined;
  const mail =
    smtpUrl === undefined
      ? `not sent, but written to ${join(dataDir, 'mail')} (SMTP_URL sends it)`
      : 'sent through SMTP_URL';
  const madeAt = latestBackup(dataDir, clock.now())?.madeAt.toISOString();
  const backup = madeAt?.replace(/T(\d\d:\d\d).*/, ' $1 UTC') ?? 'none yet';
  return [
    `Flatmate is running at http://${isIPv6(host) ? `[${host}]` : host}:${port}/app/`,
    `Data folder: ${dataDir}${isEmbedded ? '' : ' (the database is PostgreSQL)'}`,
    `Sign-up: ${WHO_CAN_SIGN_UP[signUp]}`,
    `Mail: ${mail}`,
    `Last backup: ${backup}${isEmbedded ? '' : ' (on PostgreSQL, run "flatmate backup" on a schedule)'}`,
  ].join('\n');
}
