import {
  confirmQuerySchema,
  debtReminderSchema,
  newSettlementSchema,
  settlementSchema,
  type ConfirmQuery,
  type DebtReminder,
  type NewSettlement,
  type Settlement,
} from '@flatmate/core';
import { Body, Controller, Delete, Post, Query } from '@nestjs/common';
import { Answers, CurrentCaller, IdParam } from '../http/decorators.ts';
import type { Caller } from '../write/caller.ts';
import { SettlementsService } from './settlements.service.ts';

@Controller('settlements')
export class SettlementsController {
  constructor(private readonly settlements: SettlementsService) {}

  @Post()
  @Answers('Record a payment between two people', settlementSchema, 201)
  record(
    @CurrentCaller() caller: Caller,
    @Body({ schema: newSettlementSchema }) payment: NewSettlement,
    @Query({ schema: confirmQuerySchema }) { confirm }: ConfirmQuery,
  ): Promise<Settlement> {
    return this.settlements.record(caller, payment, confirm);
  }

  @Post('remind')
  @Answers('Send a notice to someone who owes you, once a day at most')
  remind(
    @CurrentCaller() caller: Caller,
    @Body({ schema: debtReminderSchema }) { userId }: DebtReminder,
  ): Promise<void> {
    return this.settlements.remind(caller, userId);
  }

  @Delete(':id')
  @Answers('Void a payment', settlementSchema)
  void(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Query({ schema: confirmQuerySchema }) { confirm }: ConfirmQuery,
  ): Promise<Settlement> {
    return this.settlements.void(caller, { id, confirmed: confirm });
  }
}
