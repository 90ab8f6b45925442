import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { MANUAL_DIR } from '../paths.ts';

/** Serves the docs. They lie outside /app/, so the app's service worker never sees them. */
export async function manual(fastify: FastifyInstance): Promise<void> {
  await fastify.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'self'"], scriptSrc: ["'none'"] },
    },
    strictTransportSecurity: { includeSubDomains: false },
  });
  await fastify.register(staticFiles, {
    root: MANUAL_DIR,
    prefix: '/manual',
    redirect: true,
  });
}
