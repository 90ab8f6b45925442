import { LIMITS, phrase, RuleError } from '@flatmate/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import pLimit from 'p-limit';

/** One can arrive while another is worked on. */
const FILES_IN_MEMORY = 2;
/** Files no larger than a photo take turns of their own, so that they never wait for a long import. */
const SMALL_FILES_IN_MEMORY = 12;
const STALLED_AFTER_MS = 15_000;

/** A request that carries a file waits unread for its turn, and keeps it until it is answered. */
export function takeUploadsInTurns(fastify: FastifyInstance): void {
  const turns = {
    small: pLimit(SMALL_FILES_IN_MEMORY),
    large: pLimit(FILES_IN_MEMORY),
  };
  const endTurn = new WeakMap<FastifyRequest, () => void>();

  async function awaitTurn(request: FastifyRequest): Promise<void> {
    const length = Number(request.headers['content-length']);
    // It is about to be refused unread.
    if (length > request.routeOptions.bodyLimit) return;
    const inTurn = length <= LIMITS.photoBytes ? turns.small : turns.large;
    await new Promise<void>((begin) => {
      void inTurn(
        () =>
          new Promise<void>((end) => {
            endTurn.set(request, end);
            begin();
          }),
      );
    });
    const { raw: body, socket } = request;
    if (body.destroyed) {
      throw new RuleError(
        'invalid',
        phrase('uploadBrokeOff', 'The upload broke off'),
      );
    }
    socket.setTimeout(STALLED_AFTER_MS);
    body.once('end', () => socket.setTimeout(0));
  }

  fastify.addHook('onRoute', (route) => {
    if (!route.config?.takesFile) return;
    route.preParsing = [route.preParsing ?? [], awaitTurn].flat();
    // Unlike the end of the response, this also waits for work whose client has gone.
    route.onSend = [
      async (request: FastifyRequest) => endTurn.get(request)?.(),
      route.onSend ?? [],
    ].flat();
  });
}
