import {
  entryDetailSchema,
  historyPageSchema,
  historyQuerySchema,
  statementPageSchema,
  statementQuerySchema,
  type EntryDetail,
  type HistoryPage,
  type HistoryQuery,
  type StatementPage,
  type StatementQuery,
} from '@flatmate/core';
import { Controller, Get, Query } from '@nestjs/common';
import { Answers, CurrentCaller, IdParam } from '../http/decorators.ts';
import type { Caller } from '../write/caller.ts';
import { LedgerService } from './ledger.service.ts';

@Controller('ledger')
export class LedgerController {
  constructor(private readonly ledger: LedgerService) {}

  @Get('entries')
  @Answers(
    'Page through or search the expenses and payments',
    historyPageSchema,
  )
  history(
    @CurrentCaller() caller: Caller,
    @Query({ schema: historyQuerySchema }) query: HistoryQuery,
  ): Promise<HistoryPage> {
    return this.ledger.history(caller, query);
  }

  @Get('entries/:id')
  @Answers('Read an expense or a payment, with its edits', entryDetailSchema)
  entry(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
  ): Promise<EntryDetail> {
    return this.ledger.entry(caller, id);
  }

  @Get('statements/:userId')
  @Answers(
    "Page through someone's entries with a running balance",
    statementPageSchema,
  )
  statement(
    @CurrentCaller() caller: Caller,
    @IdParam('userId') userId: string,
    @Query({ schema: statementQuerySchema }) query: StatementQuery,
  ): Promise<StatementPage> {
    return this.ledger.statement(caller, userId, query);
  }
}
