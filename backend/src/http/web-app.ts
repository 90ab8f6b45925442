import { createHash } from 'node:crypto';
import { extname, join, sep } from 'node:path';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import { answerOf, phrase } from '@flatmate/core';
import type { FastifyInstance } from 'fastify';
import { WEB_APP_DIR } from '../paths.ts';

const HASHED_FILES = join(WEB_APP_DIR, 'assets', sep);
/** The page's one inline script. It says what is wrong under a proxy's path, where no other script is found. */
const PATH_CHECK =
  "document.getElementById('under-a-path').hidden = location.pathname.indexOf('/app/') < 1";

/** Serves the app's web build. Register it under /app. */
export async function webApp(fastify: FastifyInstance): Promise<void> {
  await fastify.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        // The sign-in screen takes another server's address, and a home server may have no HTTPS.
        connectSrc: ["'self'", 'http:', 'https:', 'ws:', 'wss:'],
        scriptSrc: [
          "'self'",
          `'sha256-${createHash('sha256').update(PATH_CHECK).digest('base64')}'`,
        ],
        // A photo is shrunk in the page before it is sent.
        imgSrc: ["'self'", 'data:', 'blob:'],
        upgradeInsecureRequests: null,
      },
    },
    strictTransportSecurity: { includeSubDomains: false },
  });
  await fastify.register(staticFiles, {
    root: WEB_APP_DIR,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, path) => {
      const isNamedByContent = path.startsWith(HASHED_FILES);
      void reply.header(
        'cache-control',
        isNamedByContent ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  fastify.setNotFoundHandler((request, reply) => {
    const isScreen =
      request.method === 'GET' &&
      extname(request.url.replace(/\?.*/, '')) === '';
    return isScreen
      ? reply.sendFile('index.html')
      : reply
          .status(404)
          .send(answerOf(phrase('noSuchFile', 'There is no such file')));
  });
}
