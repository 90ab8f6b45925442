import { inLanguage } from '@flatmate/core';
import {
  Injectable,
  type BeforeApplicationShutdown,
  type OnModuleInit,
} from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { Clock, DAY_MS, instantAfter, MINUTE_MS } from '../clock.ts';
import { Database } from '../db/database.ts';
import { listResidents } from '../db/queries/memberships.ts';
import {
  claimMail,
  findDueMail,
  rescheduleMail,
  type DueMail,
} from '../db/queries/notice-mails.ts';
import { Announcer } from '../live/announcer.ts';
import { logFailure } from '../log.ts';
import { Mailer, RETRY_CHECK_MS, SHUTDOWN_WAIT_MS } from '../mail/mailer.ts';
import { retryDelayAfter } from '../mail/relay.ts';
import { MailTokens } from '../notices/mail-tokens.ts';
import { noticeMailOf } from './notice-mail.ts';

const LONGEST_TRY_MS = 50_000;
/** After this, a mail whose server was killed in the middle of a try is due again. */
const CLAIM_MS = MINUTE_MS;
const RETRIED_FOR_MS = DAY_MS;

/** The stored notices are the queue, so it outlasts a restart, and of several servers one sends each. */
@Injectable()
export class MailChannel implements OnModuleInit, BeforeApplicationShutdown {
  #round: Promise<void> | null = null;
  #try: AbortController | null = null;
  #isStopping = false;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly announcer: Announcer,
    private readonly mailer: Mailer,
    private readonly tokens: MailTokens,
  ) {}

  onModuleInit(): void {
    this.announcer.on('announcement', ({ type }) => {
      if (type === 'push') this.startRound();
    });
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.#isStopping = true;
    const timer = setTimeout(() => this.#try?.abort(), SHUTDOWN_WAIT_MS);
    await this.#round;
    clearTimeout(timer);
  }

  @Interval(RETRY_CHECK_MS)
  startRound(): void {
    if (!this.mailer.sendsMail) return;
    this.#round ??= this.#sendDue()
      .catch((error: unknown) => logFailure('Mailing notices', error))
      .finally(() => (this.#round = null));
  }

  async #sendDue(): Promise<void> {
    const { database } = this;
    while (!this.#isStopping) {
      const now = this.clock.now();
      const due = await findDueMail(database.db, { now: now.toISOString() });
      if (!due) return;
      const isOurs = await database.transaction((db) =>
        claimMail(db, due.notice, instantAfter(now, CLAIM_MS)),
      );
      if (!isOurs) continue;
      const delay = await this.#send(due, now);
      await database.transaction((db) =>
        rescheduleMail(
          db,
          due.notice,
          delay === null ? null : instantAfter(now, delay),
        ),
      );
    }
  }

  /** Returns the wait until the next try, or null when there is to be none. */
  async #send(due: DueMail, now: Date): Promise<number | null> {
    const { notice, confirmed, language } = due;
    const isStale = notice.sentAt < instantAfter(now, -RETRIED_FOR_MS);
    if (isStale || !confirmed?.wantsMail) return null;
    const thisTry = (this.#try = new AbortController());
    const timer = setTimeout(() => thisTry.abort(), LONGEST_TRY_MS);
    try {
      const members = await listResidents(this.database.db, notice);
      const reader = {
        ...confirmed,
        stopToken: this.tokens.stopToken(notice.userId),
      };
      const mail = inLanguage(language, () =>
        noticeMailOf(due, reader, members),
      );
      await this.mailer.deliver(mail, thisTry.signal);
      return null;
    } catch (error) {
      logFailure('Mailing a notice', error);
      return retryDelayAfter(error, notice.mailTries + 1);
    } finally {
      clearTimeout(timer);
    }
  }
}
