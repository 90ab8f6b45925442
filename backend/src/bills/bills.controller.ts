import {
  billEditSchema,
  newBillSchema,
  recurringBillSchema,
  type BillEdit,
  type NewBill,
  type RecurringBill,
} from '@flatmate/core';
import { Body, Controller, Delete, Patch, Post } from '@nestjs/common';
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
  ): Promise<RecurringBill> {
    return this.bills.edit(caller, id, edit);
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
