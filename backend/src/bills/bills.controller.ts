import {
  billAnswerSchema,
  billEditSchema,
  billJoiningSchema,
  confirmQuerySchema,
  newBillSchema,
  recurringBillSchema,
  type BillAnswer,
  type BillEdit,
  type BillJoining,
  type ConfirmQuery,
  type NewBill,
  type RecurringBill,
} from '@flatmate/core';
import { Body, Controller, Delete, Patch, Post, Query } from '@nestjs/common';
import { Answers, CurrentCaller, IdParam } from '../http/decorators.ts';
import type { Caller } from '../write/caller.ts';
import { BillsService } from './bills.service.ts';

@Controller('bills')
export class BillsController {
  constructor(private readonly bills: BillsService) {}

  @Post()
  @Answers('Add a recurring bill', recurringBillSchema, 201)
  create(
    @CurrentCaller() caller: Caller,
    @Body({ schema: newBillSchema }) bill: NewBill,
  ): Promise<RecurringBill> {
    return this.bills.create(caller, bill);
  }

  @Patch(':id')
  @Answers(
    'Edit or review a bill, from its next due day on',
    recurringBillSchema,
  )
  edit(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: billEditSchema }) edit: BillEdit,
    @Query({ schema: confirmQuerySchema }) { confirm }: ConfirmQuery,
  ): Promise<RecurringBill> {
    return this.bills.edit(caller, { id, edit, confirmed: confirm });
  }

  @Post('join')
  @Answers('Let someone share these bills, from their next due day on')
  join(
    @CurrentCaller() caller: Caller,
    @Body({ schema: billJoiningSchema }) joining: BillJoining,
  ): Promise<void> {
    return this.bills.join(caller, joining);
  }

  @Post(':id/amount')
  @Answers('Give the amount that a bill asks for', recurringBillSchema)
  answer(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: billAnswerSchema }) answer: BillAnswer,
  ): Promise<RecurringBill> {
    return this.bills.answer(caller, id, answer);
  }

  @Post(':id/pause')
  @Answers('Pause a bill', recurringBillSchema)
  pause(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
  ): Promise<RecurringBill> {
    return this.bills.pause(caller, id);
  }

  @Post(':id/resume')
  @Answers(
    'Resume a bill; the days of the pause are skipped',
    recurringBillSchema,
  )
  resume(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
  ): Promise<RecurringBill> {
    return this.bills.resume(caller, id);
  }

  @Delete(':id')
  @Answers('Stop a bill; the expenses that it posted stay')
  stop(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<void> {
    return this.bills.stop(caller, id);
  }
}
