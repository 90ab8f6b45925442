import { hash } from 'node:crypto';
import { idField, RuleError } from '@flatmate/core';
import {
  Injectable,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Sessions } from '../auth/sessions.ts';
import { Settings } from '../settings.ts';
import type { Caller } from '../write/caller.ts';
import { NEEDS_NO_SESSION } from './decorators.ts';

function idempotencyOf({
  method,
  url,
  headers,
  bodyBytes,
}: FastifyRequest): Caller['idempotency'] {
  const header = headers['idempotency-key'];
  if (header === undefined || method === 'GET') return null;
  const { data: key } = idField.safeParse(header);
  if (key === undefined) {
    throw new RuleError('invalid', 'Idempotency-Key must be a UUID');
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

  constructor(
    private readonly sessions: Sessions,
    settings: Settings,
  ) {
    this.#requests = new RateLimiterMemory({
      points: settings.rateLimitPerMinute,
      duration: 60,
    });
  }

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<FastifyRequest>();
    if (Reflect.hasMetadata(NEEDS_NO_SESSION, context.getHandler())) {
      if (request.method === 'POST') await this.#count(request.ip);
      return true;
    }
    const session = await this.sessions.verify(
      request.headers.authorization?.replace(/^Bearer +/i, ''),
    );
    await this.#count(session.userId);
    request.caller = { ...session, idempotency: idempotencyOf(request) };
    return true;
  }

  async #count(key: string): Promise<void> {
    await this.#requests.consume(key).catch(() => {
      throw new RuleError(
        'tooFast',
        `Too many requests: the limit is ${this.#requests.points} a minute`,
      );
    });
  }
}
