import {
  answerOf,
  inLanguage,
  LIMITS,
  phrase,
  phraseOfFlaw,
  RuleError,
  type ErrorAnswer,
  type Phrase,
  type RuleErrorKind,
} from '@flatmate/core';
import {
  Catch,
  HttpException,
  StandardSchemaValidationPipe,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import {
  databaseFailureOf,
  DISK_FULL,
  MIN_FREE_MB,
  type DatabaseFailure,
} from '../db/failure.ts';
import { logFailure } from '../log.ts';
import { FILE_BYTES } from './request-bodies.ts';
import { languageOf } from './request-language.ts';

const STATUS_OF: Record<RuleErrorKind, number> = {
  invalid: 400,
  unauthenticated: 401,
  forbidden: 403,
  missing: 404,
  conflict: 409,
  tooLarge: 413,
  tooFast: 429,
};

export class Validation extends StandardSchemaValidationPipe {
  constructor() {
    super({
      exceptionFactory: ([issue]) => {
        const field = issue?.path?.join('.') || undefined;
        return new RuleError('invalid', phraseOfFlaw(issue?.message, field), {
          field,
        });
      },
    });
  }

  /** The schemas copy only the keys that they know, and this walk overflows the stack on deep nesting. */
  protected override stripProtoKeys(): void {}
}

function frameworkStatusOf(error: unknown): number {
  if (error instanceof HttpException) return error.getStatus();
  return error instanceof Error && 'statusCode' in error
    ? Number(error.statusCode)
    : 500;
}

export function describeOutage({ code }: DatabaseFailure): Phrase {
  return code === DISK_FULL
    ? phrase(
        'diskFull',
        'The server has under {megabytes} MB of disk left, so it can save nothing. Tell whoever runs it',
        { megabytes: MIN_FREE_MB },
      )
    : phrase(
        'databaseDown',
        'The server cannot use its database just now. Try again shortly',
      );
}

function answerTo(
  error: unknown,
  request: FastifyRequest,
): [status: number, ErrorAnswer] {
  if (error instanceof RuleError) {
    return [
      STATUS_OF[error.kind],
      { ...answerOf(error.phrase), ...error.details },
    ];
  }

  const status = frameworkStatusOf(error);
  if (status === 404) {
    return [status, answerOf(phrase('noSuchRoute', 'There is no such route'))];
  }
  if (status === 413) {
    const { takesFile } = request.routeOptions.config;
    const limit = takesFile
      ? phrase('fileTooLarge', 'A file can be at most {megabytes} MB', {
          megabytes: FILE_BYTES[takesFile] / 1e6,
        })
      : phrase('requestTooLarge', 'A request can be at most {kilobytes} kB', {
          kilobytes: LIMITS.bodyBytes / 1e3,
        });
    return [status, answerOf(limit)];
  }
  if (status < 500) {
    return [status, answerOf(phraseOfFlaw((error as Error).message))];
  }

  logFailure(`${request.method} ${request.routeOptions.url}`, error);
  const failure = databaseFailureOf(error);
  return failure?.isTemporary
    ? [503, answerOf(describeOutage(failure))]
    : [
        500,
        answerOf(
          phrase(
            'serverFailed',
            'Something went wrong on the server. Try again',
          ),
        ),
      ];
}

@Catch()
export class ErrorAnswers implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const http = host.switchToHttp();
    const request = http.getRequest<FastifyRequest>();
    const [status, answer] = inLanguage(languageOf(request), () =>
      answerTo(error, request),
    );
    void http
      .getResponse<FastifyReply>()
      .status(status)
      .removeHeader('content-disposition')
      .type('application/json')
      .send(answer);
  }
}
