import {
  flatEditSchema,
  flatSchema,
  newFlatSchema,
  type Flat,
  type FlatEdit,
  type NewFlat,
} from '@flatmate/core';
import { Body, Controller, Patch, Post } from '@nestjs/common';
import { Answers, CurrentCaller, IdParam } from '../http/decorators.ts';
import type { Caller } from '../write/caller.ts';
import { FlatsService } from './flats.service.ts';

@Controller('flats')
export class FlatsController {
  constructor(private readonly flats: FlatsService) {}

  @Post()
  @Answers('Create a flat', flatSchema, 201)
  create(
    @CurrentCaller() caller: Caller,
    @Body({ schema: newFlatSchema }) flat: NewFlat,
  ): Promise<Flat> {
    return this.flats.create(caller, flat);
  }

  @Patch(':id')
  @Answers(
    'Rename the flat, change its currency or time zone, or its admin',
    flatSchema,
  )
  edit(
    @CurrentCaller() caller: Caller,
    @IdParam() flatId: string,
    @Body({ schema: flatEditSchema }) edit: FlatEdit,
  ): Promise<Flat> {
    return this.flats.edit(caller, flatId, edit);
  }

  @Post(':id/invite-code')
  @Answers('Replace the invite code', flatSchema)
  regenerateInviteCode(
    @CurrentCaller() caller: Caller,
    @IdParam() flatId: string,
  ): Promise<Flat> {
    return this.flats.regenerateInviteCode(caller, flatId);
  }
}
