import {
  categoryQuerySchema,
  chosenCategorySchema,
  spendingQuerySchema,
  spendingSchema,
  type CategoryQuery,
  type ChosenCategory,
  type Spending,
  type SpendingQuery,
} from '@flatmate/core';
import { Controller, Get, Query } from '@nestjs/common';
import { Answers, CurrentCaller } from '../http/decorators.ts';
import type { Caller } from '../write/caller.ts';
import { SpendingService } from './spending.service.ts';

@Controller('ledger')
export class SpendingController {
  constructor(private readonly spending: SpendingService) {}

  @Get('spending')
  @Answers('Twelve months of spending, by category', spendingSchema)
  totals(
    @CurrentCaller() caller: Caller,
    @Query({ schema: spendingQuerySchema }) query: SpendingQuery,
  ): Promise<Spending> {
    return this.spending.totals(caller, query);
  }

  @Get('category')
  @Answers(
    'The category that the flat last gave a description',
    chosenCategorySchema,
  )
  category(
    @CurrentCaller() caller: Caller,
    @Query({ schema: categoryQuerySchema }) query: CategoryQuery,
  ): Promise<ChosenCategory> {
    return this.spending.category(caller, query);
  }
}
