import { firstSpoken, type Language } from '@flatmate/core';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

export function languageOf({
  headers,
}: Pick<FastifyRequest, 'headers'>): Language {
  return firstSpoken(new Negotiator({ headers }).languages());
}
