import {
  confirmQuerySchema,
  flatEditSchema,
  flatSchema,
  joinSchema,
  newFlatSchema,
  type ConfirmQuery,
  type Flat,
  type FlatEdit,
  type JoinInput,
  type NewFlat,
} from '@flatmate/core';
import { Body, Controller, Delete, Patch, Post, Query } from '@nestjs/common';
import { Answers, CurrentCaller, IdParam } from '../http/decorators.ts';
import type { Caller } from '../write/caller.ts';
import { FlatsService } from './flats.service.ts';
import { MembersService } from './members.service.ts';

@Controller('flats')
export class FlatsController {
  constructor(
    private readonly flats: FlatsService,
    private readonly members: MembersService,
  ) {}

  @Post()
  @Answers('Create a flat', flatSchema, 201)
  create(
    @CurrentCaller() caller: Caller,
    @Body({ schema: newFlatSchema }) flat: NewFlat,
  ): Promise<Flat> {
    return this.flats.create(caller, flat);
  }

  @Post('join')
  @Answers('Join a flat with its invite code', flatSchema)
  join(
    @CurrentCaller() caller: Caller,
    @Body({ schema: joinSchema }) { code }: JoinInput,
  ): Promise<Flat> {
    return this.members.join(caller, code);
  }

  @Patch(':id')
  @Answers(
    'Rename the flat, change its currency or time zone, or hand over admin',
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

  @Delete(':id/members/:userId')
  @Answers('Leave the flat, or remove a member')
  remove(
    @CurrentCaller() caller: Caller,
    @IdParam() flatId: string,
    @IdParam('userId') userId: string,
    @Query({ schema: confirmQuerySchema }) { confirm }: ConfirmQuery,
  ): Promise<void> {
    return this.members.remove(caller, { flatId, userId, confirmed: confirm });
  }
}
