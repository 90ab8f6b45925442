import type { FastifyInstance } from 'fastify';
import { logWarning } from '../log.ts';

/** Says once that requests come through a proxy which is not trusted. */
export function warnOfUnknownProxy(fastify: FastifyInstance): void {
  let hasWarned = false;
  fastify.addHook('onRequest', (request, _reply, done) => {
    const isUnknown =
      !hasWarned &&
      request.headers['x-forwarded-for'] !== undefined &&
      (request.ips?.length ?? 1) === 1;
    if (isUnknown) {
      hasWarned = true;
      logWarning(
        `A request was forwarded by ${request.ip}. If that is your proxy, set TRUST_PROXY=${request.ip}, or everyone behind it shares one limit on sign-ups and wrong passwords.`,
      );
    }
    done();
  });
}
