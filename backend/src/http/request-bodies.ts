import { LIMITS, phrase, RuleError } from '@flatmate/core';
import type { FastifyInstance } from 'fastify';
import type { Caller } from '../write/caller.ts';

export const FILE_BYTES = {
  import: LIMITS.importBytes,
  photo: LIMITS.photoBytes,
};
export type FileKind = keyof typeof FILE_BYTES;

declare module 'fastify' {
  interface FastifyContextConfig {
    needsNoSession?: boolean;
    takesFile?: FileKind;
    ignoresBody?: boolean;
  }
  interface FastifyRequest {
    bodyBytes: Buffer | null;
    caller: Caller | null;
  }
}

const utf8 = new TextDecoder('utf-8', { fatal: true });

function parseJson(bytes: Buffer): unknown {
  try {
    return JSON.parse(utf8.decode(bytes));
  } catch {
    throw new RuleError(
      'invalid',
      phrase('badJson', 'The request body is not valid JSON'),
    );
  }
}

/** A body is JSON, or a file on routes that take one. No body reads as an empty one. */
export function readRequestBodies(fastify: FastifyInstance): void {
  fastify.decorateRequest('bodyBytes', null);
  fastify.decorateRequest('caller', null);
  fastify.addHook('onRoute', (route) => {
    route.bodyLimit = route.config?.takesFile
      ? FILE_BYTES[route.config.takesFile]
      : LIMITS.bodyBytes;
  });
  fastify.removeAllContentTypeParsers();
  fastify.addContentTypeParser<Buffer>(
    '*',
    { parseAs: 'buffer' },
    (request, bytes, done) => {
      request.bodyBytes = bytes;
      done(null);
    },
  );
  fastify.addHook('preValidation', (request, _reply, done) => {
    if (request.method !== 'GET' && !request.routeOptions.config.ignoresBody) {
      const bytes = request.bodyBytes ?? Buffer.alloc(0);
      if (request.routeOptions.config.takesFile) request.body = bytes;
      else request.body = bytes.length === 0 ? {} : parseJson(bytes);
    }
    done();
  });
}
