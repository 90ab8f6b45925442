import { firstSpoken, LANGUAGES, type Language } from '@flatmate/core';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

type Request = Pick<FastifyRequest, 'headers'>;

/** Undefined when the request names none that is spoken here. */
export function languageAskedBy({ headers }: Request): Language | undefined {
  // The app sends a bare code with every request, which needs no parsing.
  return (
    LANGUAGES.find((code) => code === headers['accept-language']) ??
    firstSpoken(new Negotiator({ headers }).languages())
  );
}

export function languageOf(request: Request): Language {
  return languageAskedBy(request) ?? 'en';
}
