import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';

/** The server's address as the request spells it. The sender chooses it, so it is fit only for links that go back to them. */
export const RequestOrigin = createParamDecorator(
  (_: unknown, context: ExecutionContext) => {
    const request = context.switchToHttp().getRequest<FastifyRequest>();
    return `${request.protocol}://${request.host}`;
  },
);
