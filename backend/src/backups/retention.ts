import { renameSync, rmSync } from 'node:fs';
import { DAY_MS } from '../clock.ts';
import {
  backupPath,
  listBackups,
  type Backup,
  type Occasion,
} from './backup-folder.ts';

const dayOf = (instant: Date): number => Math.floor(instant.getTime() / DAY_MS);
const FIRST_MONDAY = 4;
const DAYS_A_YEAR = 365;
const SAFETY_COPIES: Occasion[] = ['before-migration', 'before-restore'];

/** Only periods that have a backup count, so a long stop or a wrong clock costs none. */
const TIERS: {
  occasion: Occasion;
  kept: number;
  periodOf(instant: Date): number;
}[] = [
  { occasion: 'daily', kept: 14, periodOf: dayOf },
  {
    occasion: 'weekly',
    kept: 8,
    periodOf: (instant) => Math.floor((dayOf(instant) - FIRST_MONDAY) / 7),
  },
  {
    occasion: 'monthly',
    kept: 12,
    periodOf: (instant) =>
      12 * instant.getUTCFullYear() + instant.getUTCMonth(),
  },
];

/** Latest first. Those dated in the future are left out until their time comes, so that they push out no others. */
export function listRoutineBackups(dataDir: string, now: Date): Backup[] {
  return listBackups(dataDir).filter(
    ({ occasion, madeAt }) =>
      madeAt <= now && TIERS.some((tier) => tier.occasion === occasion),
  );
}

/** Keeps the last backup of each recent day, week and month, named for why it is kept, and deletes the rest. */
export function thinOutBackups(dataDir: string, now: Date): void {
  const tiers = TIERS.map((tier) => ({ ...tier, periods: new Set<number>() }));
  for (const { file, madeAt } of listRoutineBackups(dataDir, now)) {
    let keptAs: Occasion | undefined;
    for (const { occasion, kept, periodOf, periods } of tiers) {
      if (periods.size === kept || periods.has(periodOf(madeAt))) continue;
      periods.add(periodOf(madeAt));
      keptAs ??= occasion;
    }
    if (keptAs) renameSync(file, backupPath(dataDir, keptAs, madeAt));
    else rmSync(file);
  }
}

/** Those made before a migration or a restore last as long as the monthly ones, so that what was deleted leaves them too. */
export function deleteOldSafetyCopies(dataDir: string, now: Date): void {
  for (const { file, occasion, madeAt } of listBackups(dataDir)) {
    const isOld = dayOf(now) - dayOf(madeAt) > DAYS_A_YEAR;
    if (isOld && SAFETY_COPIES.includes(occasion)) {
      rmSync(file, { force: true });
    }
  }
}
