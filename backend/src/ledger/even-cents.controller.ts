import { expenseSchema, type Expense } from '@flatmate/core';
import { Controller, Post } from '@nestjs/common';
import { Answers, CurrentCaller } from '../http/decorators.ts';
import type { Caller } from '../write/caller.ts';
import { Writer } from '../write/writer.ts';
import { evenCents } from './even-cents.ts';

@Controller('expenses')
export class EvenCentsController {
  constructor(private readonly writer: Writer) {}

  @Post('even-cents')
  @Answers(
    'Even out what rounding has cost each of those who live here',
    expenseSchema,
    201,
  )
  evenOut(@CurrentCaller() caller: Caller): Promise<Expense> {
    return this.writer.inFlat(caller, (change) =>
      evenCents(change, caller.userId),
    );
  }
}
