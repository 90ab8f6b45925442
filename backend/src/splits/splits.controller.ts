import {
  expenseSchema,
  namedSplitEditSchema,
  namedSplitSchema,
  newNamedSplitSchema,
  resplitListSchema,
  type Expense,
  type NamedSplit,
  type NamedSplitEdit,
  type NewNamedSplit,
  type ResplitList,
} from '@flatmate/core';
import { Body, Controller, Delete, Get, Patch, Post } from '@nestjs/common';
import { Answers, CurrentCaller, IdParam } from '../http/decorators.ts';
import type { Caller } from '../write/caller.ts';
import { NamedSplitsService } from './named-splits.service.ts';
import { ResplitsService } from './resplits.service.ts';

@Controller()
export class SplitsController {
  constructor(
    private readonly named: NamedSplitsService,
    private readonly resplits: ResplitsService,
  ) {}

  @Post('splits')
  @Answers('Give a way of splitting a name', namedSplitSchema, 201)
  add(
    @CurrentCaller() caller: Caller,
    @Body({ schema: newNamedSplitSchema }) split: NewNamedSplit,
  ): Promise<NamedSplit> {
    return this.named.add(caller, split);
  }

  @Patch('splits/:id')
  @Answers('Change a named split; no expense changes with it', namedSplitSchema)
  edit(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: namedSplitEditSchema }) edit: NamedSplitEdit,
  ): Promise<NamedSplit> {
    return this.named.edit(caller, id, edit);
  }

  @Delete('splits/:id')
  @Answers('Delete a named split', namedSplitSchema)
  delete(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
  ): Promise<NamedSplit> {
    return this.named.delete(caller, id);
  }

  @Get('ledger/resplits')
  @Answers(
    'List the expenses that a changed stay or absence would split differently',
    resplitListSchema,
  )
  listResplits(@CurrentCaller() caller: Caller): Promise<ResplitList> {
    return this.resplits.list(caller);
  }

  @Delete('ledger/resplits/:id')
  @Answers(
    'Keep an expense’s shares, and stop offering to re-split it',
    expenseSchema,
  )
  declineResplit(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
  ): Promise<Expense> {
    return this.resplits.decline(caller, id);
  }
}
