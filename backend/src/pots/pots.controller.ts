import {
  newPotSchema,
  potEditSchema,
  potSchema,
  type NewPot,
  type Pot,
  type PotEdit,
} from '@flatmate/core';
import { Body, Controller, Delete, Patch, Post } from '@nestjs/common';
import { Answers, CurrentCaller, IdParam } from '../http/decorators.ts';
import type { Caller } from '../write/caller.ts';
import { PotsService } from './pots.service.ts';

@Controller('pots')
export class PotsController {
  constructor(private readonly pots: PotsService) {}

  @Post()
  @Answers('Start a pot: a kitty, a deposit or a joint account', potSchema, 201)
  start(
    @CurrentCaller() caller: Caller,
    @Body({ schema: newPotSchema }) pot: NewPot,
  ): Promise<Pot> {
    return this.pots.start(caller, pot);
  }

  @Patch(':id')
  @Answers('Rename a pot', potSchema)
  rename(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: potEditSchema }) edit: PotEdit,
  ): Promise<Pot> {
    return this.pots.rename(caller, id, edit);
  }

  @Delete(':id')
  @Answers('Close a pot whose stakes are all zero; its entries stay', potSchema)
  close(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<Pot> {
    return this.pots.close(caller, id);
  }
}
