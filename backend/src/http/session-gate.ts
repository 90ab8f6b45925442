import { hash } from 'node:crypto';
import { idField, phrase, RuleError } from '@flatmate/core';
import {
  Injectable,
  NotFoundException,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Sessions } from '../auth/sessions.ts';
import { Database } from '../db/database.ts';
import { AccountLanguages } from '../language/account-languages.ts';
import { Settings } from '../settings.ts';
import { ClockCheck } from '../timed-work/clock-check.ts';
import type { Caller } from '../write/caller.ts';
import { languageAskedBy } from './request-language.ts';

const WITHOUT_BODY = ['GET', 'HEAD', 'OPTIONS'];

function idempotencyOf({
  method,
  url,
  headers,
  bodyBytes,
}: FastifyRequest): Caller['idempotency'] {
  const header = headers['idempotency-key'];
  if (header === undefined) return null;
  const { data: key } = idField.safeParse(header);
  if (key === undefined) {
    throw new RuleError(
      'invalid',
      phrase('badIdempotencyKey', 'Idempotency-Key must be a UUID'),
    );
  }
  return {
    key,
    requestHash: hash(
      'sha256',
      `${method} ${url} ${hash('sha256', bodyBytes ?? '')}`,
      'base64',
    ),
  };
}

/** Every route needs a session unless it says otherwise. */
@Injectable()
export class SessionGate implements CanActivate {
  readonly #requests: RateLimiterMemory;
  readonly #languages: AccountLanguages;

  constructor(
    private readonly sessions: Sessions,
    private readonly clockCheck: ClockCheck,
    settings: Settings,
    database: Database,
    { httpAdapter }: HttpAdapterHost,
  ) {
    this.#languages = new AccountLanguages(database);
    this.#requests = new RateLimiterMemory({
      points: settings.rateLimitPerMinute,
      duration: 60,
    });
    // A guard runs after the body has been read, and only those who are let in may fill the memory.
    httpAdapter
      .getInstance<FastifyInstance>()
      .addHook('onRequest', (request, _reply, done) => {
        if (WITHOUT_BODY.includes(request.method)) done();
        else if (request.is404) done(new NotFoundException());
        else this.#admit(request).then(() => done(), done);
      });
  }

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<FastifyRequest>();
    if (WITHOUT_BODY.includes(request.method)) await this.#admit(request);
    else if (request.caller) {
      request.caller.idempotency = idempotencyOf(request);
    }
    this.#compareClocks(request, context.switchToHttp().getResponse());
    return true;
  }

  #compareClocks(
    { caller, headers }: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const clientTime = headers['x-client-time'];
    if (!caller?.flatId || typeof clientTime !== 'string') return;
    const ours = this.clockCheck.compare(caller.flatId, Date.parse(clientTime));
    if (ours) void reply.header('x-server-time', ours.toISOString());
  }

  async #admit(request: FastifyRequest): Promise<void> {
    if (request.routeOptions.config.needsNoSession) {
      if (request.routeOptions.url !== '/health') await this.#count(request.ip);
      return;
    }
    const session = await this.sessions.verify(
      request.headers.authorization?.replace(/^Bearer +/i, ''),
    );
    await this.#count(session.userId);
    const language = languageAskedBy(request);
    if (language) await this.#languages.note(session, language);
    request.caller = {
      ...session,
      language: language ?? 'en',
      idempotency: null,
    };
  }

  async #count(key: string): Promise<void> {
    await this.#requests.consume(key).catch(() => {
      throw new RuleError(
        'tooFast',
        phrase(
          'tooManyRequests',
          'Too many requests: the limit is {limit} a minute',
          { limit: this.#requests.points },
        ),
      );
    });
  }
}
