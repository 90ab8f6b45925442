import 'reflect-metadata';
import type { AddressInfo } from 'node:net';
import compress from '@fastify/compress';
import { NestFactory } from '@nestjs/core';
import {
  FastifyAdapter,
  type NestFastifyApplication,
} from '@nestjs/platform-fastify';
import { AppModule, type Surroundings } from './app.module.ts';
import { trackConnections } from './http/connections.ts';
import { ErrorAnswers, Validation } from './http/error-answers.ts';
import { manual } from './http/manual.ts';
import { serveOpenApi } from './http/openapi.ts';
import { readRequestBodies } from './http/request-bodies.ts';
import { warnOfUnknownProxy } from './http/unknown-proxy.ts';
import { takeUploadsInTurns } from './http/uploads.ts';
import { webApp } from './http/web-app.ts';
import { loadCatalogues } from './language/catalogues.ts';
import { ClockCheck } from './timed-work/clock-check.ts';
import { TimedWork } from './timed-work/timed-work.ts';

const REQUEST_TIMEOUT_MS = 120_000;
/** How long requests under way may take once the server is stopping. */
const GRACE_MS = 4_000;
/** Each one costs memory, even if it never signs in. The embedded database is for small machines. */
const EMBEDDED_CONNECTIONS = 4_000;

export interface RunningServer {
  port: number;
  clockCheck: ClockCheck;
  /** Does the timed work that is due, without waiting for its next round. */
  runDueWork(): Promise<void>;
  /** Finishes what is under way, and cuts off what has stalled. The database stays open. */
  close(): Promise<void>;
}

export async function startServer(
  surroundings: Surroundings,
): Promise<RunningServer> {
  const { port, host, trustedProxies, databaseUrl } = surroundings.settings;
  loadCatalogues();
  const adapter = new FastifyAdapter({
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    skipMiddie: true,
  });
  const fastify = adapter.getInstance();
  fastify.addHook('onRequest', (_request, reply, done) => {
    void reply
      .header('cache-control', 'no-store')
      .header('x-content-type-options', 'nosniff');
    done();
  });
  warnOfUnknownProxy(fastify);
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.within(surroundings),
    adapter,
    {
      bodyParser: false,
      abortOnError: false,
      logger: ['error', 'warn'],
    },
  );
  if (databaseUrl === undefined) {
    fastify.server.maxConnections = EMBEDDED_CONNECTIONS;
  }
  const cutConnections = trackConnections(fastify.server);
  readRequestBodies(fastify);
  takeUploadsInTurns(fastify);
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
  });
  await app.register(webApp, { prefix: '/app' });
  await app.register(manual);
  // Sessions are bearer tokens, never cookies, so another origin gains nothing by asking.
  app.enableCors({
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['X-Server-Time'],
    maxAge: 86_400,
  });
  app.useGlobalPipes(new Validation());
  app.useGlobalFilters(new ErrorAnswers());
  serveOpenApi(app);

  await app.listen(port, host).catch(async (error: unknown) => {
    await app.close();
    throw error;
  });
  return {
    port: (app.getHttpServer().address() as AddressInfo).port,
    clockCheck: app.get(ClockCheck),
    runDueWork: () => app.get(TimedWork).runDue(),
    async close() {
      const timer = setTimeout(cutConnections, GRACE_MS);
      await app.close();
      clearTimeout(timer);
    },
  };
}
