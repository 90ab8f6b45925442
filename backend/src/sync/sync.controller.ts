import {
  syncAnswerSchema,
  syncQuerySchema,
  type SyncQuery,
} from '@flatmate/core';
import { Controller, Get, Header, Query } from '@nestjs/common';
import { Answers, CurrentCaller, IdParam } from '../http/decorators.ts';
import type { Caller } from '../write/caller.ts';
import { SyncService } from './sync.service.ts';

@Controller()
export class SyncController {
  constructor(private readonly sync: SyncService) {}

  @Get('flats/:id/sync')
  @Header('content-type', 'application/json; charset=utf-8')
  @Answers('The sections that changed after a revision', syncAnswerSchema)
  read(
    @CurrentCaller() caller: Caller,
    @IdParam() flatId: string,
    @Query({ schema: syncQuerySchema }) { since }: SyncQuery,
  ): Promise<string> {
    return this.sync.read(caller, flatId, since);
  }
}
