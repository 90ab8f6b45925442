import { firstSpoken, remember, type Language } from '@flatmate/core';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

type Request = Pick<FastifyRequest, 'headers'>;

/** Every request asks, and a device always sends the same. */
const bestOf = remember(
  (header: string) =>
    firstSpoken(
      new Negotiator({ headers: { 'accept-language': header } }).languages(),
    ) ?? null,
);

/** Undefined when the request names none that is spoken here. */
export function languageAskedBy({ headers }: Request): Language | undefined {
  return bestOf(headers['accept-language'] ?? '') ?? undefined;
}

export function languageOf(request: Request): Language {
  return languageAskedBy(request) ?? 'en';
}
