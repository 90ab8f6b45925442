import {
  syncAnswerSchema,
  syncQuerySchema,
  type SyncQuery,
} from '@flatmate/core';
import { Controller, Get, Query, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { Answers, CurrentCaller, IdParam } from '../http/decorators.ts';
import type { Caller } from '../write/caller.ts';
import { SyncEncoder } from './sync-encoder.ts';
import { SyncService } from './sync.service.ts';

@Controller()
export class SyncController {
  constructor(
    private readonly sync: SyncService,
    private readonly encoder: SyncEncoder,
  ) {}

  @Get('flats/:id/sync')
  @Answers('The sections that changed after a revision', syncAnswerSchema)
  async read(
    @CurrentCaller() caller: Caller,
    @IdParam() flatId: string,
    @Query({ schema: syncQuerySchema }) { since }: SyncQuery,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const acceptsGzip = /\bgzip\b(?!;\s*q=0(\.0*)?(,|$))/.test(
      String(reply.request.headers['accept-encoding']),
    );
    const { bytes, isGzipped } = await this.encoder.encode(
      await this.sync.read(caller, flatId, since),
      acceptsGzip,
    );
    if (isGzipped) void reply.header('content-encoding', 'gzip');
    void reply.type('application/json; charset=utf-8').send(bytes);
  }
}
