import {
  discardExpiredImports,
  listFlatIdsWithExpiredImports,
  sweepImport,
} from '../db/queries/imports.ts';
import type { TimedJob } from '../timed-work/timed-work.ts';

const SWEPT_PER_ROUND = 2_000;

/** Deletes what undone, failed and abandoned imports stored. Nobody sees it, so there is no hurry. */
export const sweepJob: TimedJob = {
  name: 'Sweeping imports',
  listDueFlatIds: listFlatIdsWithExpiredImports,
  async run({ db, flat, now }) {
    let limit = SWEPT_PER_ROUND;
    for (const id of await discardExpiredImports(db, {
      flatId: flat.id,
      now: now.toISOString(),
    })) {
      if (limit > 0) limit -= await sweepImport(db, { id, limit });
    }
  },
};
