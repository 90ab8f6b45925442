import { firstSpoken, type Language } from '@flatmate/core';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

type Request = Pick<FastifyRequest, 'headers'>;

/** Undefined when the request names none that is spoken here. */
export function languageAskedBy({ headers }: Request): Language | undefined {
  return firstSpoken(new Negotiator({ headers }).languages());
}

export function languageOf(request: Request): Language {
  return languageAskedBy(request) ?? 'en';
}
