import {
  confirmQuerySchema,
  dayPlanSchema,
  dayPreviewSchema,
  expenseSchema,
  offerDecisionSchema,
  offersQuerySchema,
  required,
  resplitListSchema,
  type ConfirmQuery,
  type DayPlan,
  type DayPreview,
  type Expense,
  type OfferDecision,
  type OffersQuery,
  type ResplitList,
} from '@flatmate/core';
import { Body, Controller, Delete, Get, Post, Query } from '@nestjs/common';
import { Answers, CurrentCaller, IdParam } from '../http/decorators.ts';
import type { Caller } from '../write/caller.ts';
import { flatIdOf } from '../write/refusals.ts';
import { OffersService } from './offers.service.ts';

@Controller('ledger/resplits')
export class OffersController {
  constructor(private readonly offers: OffersService) {}

  @Get()
  @Answers(
    'List the expenses that would now split differently',
    resplitListSchema,
  )
  list(
    @CurrentCaller() caller: Caller,
    @Query({ schema: offersQuerySchema }) query: OffersQuery,
  ): Promise<ResplitList> {
    return this.offers.list(caller, query);
  }

  @Post()
  @Answers('Apply or decline one offer to re-split, or all that you decide')
  async decide(
    @CurrentCaller() caller: Caller,
    @Body({ schema: offerDecisionSchema }) decision: OfferDecision,
    @Query({ schema: confirmQuerySchema }) { confirm }: ConfirmQuery,
  ): Promise<void> {
    await this.offers.decide(caller, { ...decision, confirmed: confirm });
  }

  @Post('preview')
  @Answers(
    'Work out what a change of days would do to each share; stores nothing',
    dayPreviewSchema,
  )
  preview(
    @CurrentCaller() caller: Caller,
    @Body({ schema: dayPlanSchema }) { changes }: DayPlan,
  ): Promise<DayPreview> {
    return this.offers.preview(flatIdOf(caller), changes);
  }

  @Delete(':id')
  @Answers(
    'Keep an expense’s shares, and stop offering to re-split it',
    expenseSchema,
  )
  async decline(
    @CurrentCaller() caller: Caller,
    @IdParam() expenseId: string,
  ): Promise<Expense> {
    return required(
      await this.offers.decide(caller, { decision: 'decline', expenseId }),
    );
  }
}
