import {
  confirmQuerySchema,
  formerFlatSchema,
  formerStatementSchema,
  newSettlementSchema,
  statementQuerySchema,
  settlementSchema,
  type ConfirmQuery,
  type FormerFlat,
  type FormerStatement,
  type NewSettlement,
  type StatementQuery,
  type Settlement,
} from '@flatmate/core';
import { Body, Controller, Delete, Get, Post, Query } from '@nestjs/common';
import { Answers, CurrentCaller, IdParam } from '../http/decorators.ts';
import type { Caller } from '../write/caller.ts';
import { FormerFlatsService } from './former-flats.service.ts';

@Controller('me/former-flats')
export class FormerFlatsController {
  constructor(private readonly formerFlats: FormerFlatsService) {}

  @Get()
  @Answers(
    'List the flats that you left with a balance',
    formerFlatSchema.array(),
  )
  list(@CurrentCaller() caller: Caller): Promise<FormerFlat[]> {
    return this.formerFlats.list(caller);
  }

  @Get(':id')
  @Answers(
    'Page through your own statement in a flat that you have left',
    formerStatementSchema,
  )
  statement(
    @CurrentCaller() caller: Caller,
    @IdParam() flatId: string,
    @Query({ schema: statementQuerySchema }) query: StatementQuery,
  ): Promise<FormerStatement> {
    return this.formerFlats.statement(caller, { flatId, ...query });
  }

  @Post(':id/settlements')
  @Answers('Record your own payment after leaving', settlementSchema, 201)
  pay(
    @CurrentCaller() caller: Caller,
    @IdParam() flatId: string,
    @Body({ schema: newSettlementSchema }) payment: NewSettlement,
    @Query({ schema: confirmQuerySchema }) { confirm }: ConfirmQuery,
  ): Promise<Settlement> {
    return this.formerFlats.pay(
      caller,
      { flatId, confirmed: confirm },
      payment,
    );
  }

  @Delete(':id/settlements/:settlementId')
  @Answers('Void a payment that you recorded after leaving', settlementSchema)
  void(
    @CurrentCaller() caller: Caller,
    @IdParam() flatId: string,
    @IdParam('settlementId') id: string,
  ): Promise<Settlement> {
    return this.formerFlats.void(caller, { flatId, id });
  }
}
