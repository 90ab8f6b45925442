import { errorAnswerSchema, idField, phrase, RuleError } from '@flatmate/core';
import {
  applyDecorators,
  createParamDecorator,
  HttpCode,
  Param,
  type ExecutionContext,
} from '@nestjs/common';
import { RouteConfig } from '@nestjs/platform-fastify';
import {
  ApiBody,
  ApiConsumes,
  ApiOperation,
  ApiResponse,
  ApiSecurity,
} from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import type { ZodType } from 'zod';
import type { FileKind } from './request-bodies.ts';

export function NoSession(
  config: { ignoresBody?: true } = {},
): MethodDecorator {
  return applyDecorators(
    RouteConfig({ ...config, needsNoSession: true }),
    ApiSecurity({}),
  );
}

export const CurrentCaller = createParamDecorator(
  (_: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<FastifyRequest>().caller,
);

/** A malformed id in a path names nothing, so it gets 404 like any unknown one. */
export function IdParam(name = 'id'): ParameterDecorator {
  return Param(name, {
    transform(text: string): string {
      const { data } = idField.safeParse(text);
      if (data === undefined) {
        throw new RuleError(
          'missing',
          phrase('unknownId', 'Nothing has that id'),
        );
      }
      return data;
    },
  });
}

/** Sets a route's status and describes it in the OpenAPI document. Without a schema it answers 204. */
export function Answers(
  summary: string,
  schema?: ZodType,
  status: number = schema ? 200 : 204,
): MethodDecorator {
  return applyDecorators(
    HttpCode(status),
    ApiOperation({ summary }),
    ApiResponse({ status, description: 'Done', standardSchema: schema }),
    ApiResponse({
      status: 'default',
      description: 'Refused',
      standardSchema: errorAnswerSchema,
    }),
  );
}

/** The body is a file of any content type; `@Body()` gives its bytes as a Buffer. */
export function TakesFile(takesFile: FileKind = 'import'): MethodDecorator {
  return applyDecorators(
    RouteConfig({ takesFile }),
    ApiConsumes('*/*'),
    ApiBody({ schema: { type: 'string', format: 'binary' } }),
  );
}
