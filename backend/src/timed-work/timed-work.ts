import { Injectable, type BeforeApplicationShutdown } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { Clock } from '../clock.ts';
import { Database, type Db } from '../db/database.ts';
import { listFlatIdsWhoseDayEnded } from '../db/queries/midnight.ts';
import { letOthersIn } from '../let-others-in.ts';
import { logFailure } from '../log.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { Writer } from '../write/writer.ts';
import { ClockCheck, leapBefore } from './clock-check.ts';

const CHECK_EVERY_MS = 2_000;

export interface TimedJob {
  name: string;
  /** Runs every two seconds, so it must be one indexed, prepared query. */
  listDueFlatIds(db: Db, where: { now: string }): Promise<string[]>;
  /** Must read again what is due. The flat's lock is the claim: another server may have just done the work. */
  run(change: FlatChange): Promise<void>;
}

/** After a leap of the clock, all of a flat's jobs wait until one of its phones agrees. */
@Injectable()
export class TimedWork implements BeforeApplicationShutdown {
  readonly #jobs: TimedJob[] = [];
  #round: Promise<void> | null = null;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly clockCheck: ClockCheck,
    private readonly writer: Writer,
  ) {}

  add(job: TimedJob): void {
    this.#jobs.push(job);
  }

  /** Resolves once a round that began after this call has ended. */
  async runDue(): Promise<void> {
    await this.#round;
    this.startRound();
    await this.#round;
  }

  @Interval(CHECK_EVERY_MS)
  startRound(): void {
    this.#round ??= this.#runJobs().finally(() => (this.#round = null));
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.#jobs.length = 0;
    await this.#round;
  }

  async #runJobs(): Promise<void> {
    for (const job of this.#jobs) {
      const report = (error: unknown): void => logFailure(job.name, error);
      const flatIds = await this.#flatIdsReadyFor(job).catch(report);
      for (const flatId of flatIds ?? []) {
        await this.writer
          .asServer(flatId, async (change) => {
            if (change.isClockBelieved) await job.run(change);
          })
          .catch(report);
        await letOthersIn();
      }
    }
  }

  async #flatIdsReadyFor(job: TimedJob): Promise<Set<string>> {
    const { db } = this.database;
    const now = this.clock.now();
    const due = new Set(
      await job.listDueFlatIds(db, { now: now.toISOString() }),
    );
    if (due.size === 0) return due;
    // A flat that nobody opens any more waits for ever, and must not be locked in every round.
    const leapt = await listFlatIdsWhoseDayEnded(db, {
      endedBy: leapBefore(now),
    });
    for (const flatId of leapt) {
      if (!this.clockCheck.isAgreedIn(flatId, now)) due.delete(flatId);
    }
    return due;
  }
}
