import {
  namedSplitEditSchema,
  namedSplitSchema,
  newNamedSplitSchema,
  type NamedSplit,
  type NamedSplitEdit,
  type NewNamedSplit,
} from '@flatmate/core';
import { Body, Controller, Delete, Patch, Post } from '@nestjs/common';
import { Answers, CurrentCaller, IdParam } from '../http/decorators.ts';
import type { Caller } from '../write/caller.ts';
import { NamedSplitsService } from './named-splits.service.ts';

@Controller()
export class SplitsController {
  constructor(private readonly named: NamedSplitsService) {}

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
}
