import {
  confirmQuerySchema,
  expenseEditSchema,
  expenseSchema,
  newExpenseSchema,
  type ConfirmQuery,
  type Expense,
  type ExpenseEdit,
  type NewExpense,
} from '@flatmate/core';
import { Body, Controller, Delete, Patch, Post, Query } from '@nestjs/common';
import { Answers, CurrentCaller, IdParam } from '../http/decorators.ts';
import type { Caller } from '../write/caller.ts';
import { ExpensesService } from './expenses.service.ts';

@Controller()
export class ExpensesController {
  constructor(private readonly expenses: ExpensesService) {}

  @Post('expenses')
  @Answers(
    'Add an expense or a refund; the server works out the shares',
    expenseSchema,
    201,
  )
  add(
    @CurrentCaller() caller: Caller,
    @Body({ schema: newExpenseSchema }) input: NewExpense,
    @Query({ schema: confirmQuerySchema }) { confirm }: ConfirmQuery,
  ): Promise<Expense> {
    return this.expenses.add(caller, { input, confirmed: confirm });
  }

  @Patch('expenses/:id')
  @Answers('Edit an expense; what is not sent is kept', expenseSchema)
  edit(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: expenseEditSchema }) edit: ExpenseEdit,
    @Query({ schema: confirmQuerySchema }) { confirm }: ConfirmQuery,
  ): Promise<Expense> {
    return this.expenses.edit(caller, { id, edit, confirmed: confirm });
  }

  @Delete('expenses/:id')
  @Answers('Mark an expense as deleted', expenseSchema)
  delete(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Query({ schema: confirmQuerySchema }) { confirm }: ConfirmQuery,
  ): Promise<Expense> {
    return this.expenses.delete(caller, { id, confirmed: confirm });
  }
}
