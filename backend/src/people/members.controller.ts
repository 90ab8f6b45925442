import {
  confirmQuerySchema,
  departureQuerySchema,
  memberEditSchema,
  memberSchema,
  moveBackSchema,
  nameMergeSchema,
  newMemberSchema,
  type ConfirmQuery,
  type DepartureQuery,
  type Member,
  type MemberEdit,
  type MoveBack,
  type NameMerge,
  type NewMember,
} from '@flatmate/core';
import { Body, Controller, Delete, Patch, Post, Query } from '@nestjs/common';
import { Answers, CurrentCaller, IdParam } from '../http/decorators.ts';
import type { Caller } from '../write/caller.ts';
import { LeavingService } from './leaving.service.ts';
import { MergesService } from '../merges/merges.service.ts';
import { PeopleService } from './people.service.ts';

@Controller('flats/:id/members')
export class MembersController {
  constructor(
    private readonly people: PeopleService,
    private readonly leaving: LeavingService,
    private readonly merges: MergesService,
  ) {}

  @Post()
  @Answers('Add a flatmate by name, without an account', memberSchema, 201)
  add(
    @CurrentCaller() caller: Caller,
    @IdParam() flatId: string,
    @Body({ schema: newMemberSchema }) name: NewMember,
  ): Promise<Member> {
    return this.people.addName(caller, flatId, name);
  }

  @Patch(':userId')
  @Answers("Change a member's dates, or how to pay them", memberSchema)
  edit(
    @CurrentCaller() caller: Caller,
    @IdParam() flatId: string,
    @IdParam('userId') userId: string,
    @Body({ schema: memberEditSchema }) edit: MemberEdit,
    @Query({ schema: confirmQuerySchema }) { confirm }: ConfirmQuery,
  ): Promise<Member> {
    return this.people.edit(
      caller,
      { flatId, userId, confirmed: confirm },
      edit,
    );
  }

  @Delete(':userId')
  @Answers('Leave the flat, or remove a member, now or after a later day')
  remove(
    @CurrentCaller() caller: Caller,
    @IdParam() flatId: string,
    @IdParam('userId') userId: string,
    @Query({ schema: departureQuerySchema }) departure: DepartureQuery,
  ): Promise<void> {
    return this.leaving.leave(caller, { flatId, userId, ...departure });
  }

  @Post(':userId/move-back')
  @Answers('Begin a new stay for someone without an account', memberSchema)
  moveBack(
    @CurrentCaller() caller: Caller,
    @IdParam() flatId: string,
    @IdParam('userId') userId: string,
    @Body({ schema: moveBackSchema }) input: MoveBack,
  ): Promise<Member> {
    return this.people.moveBack(caller, { flatId, userId }, input);
  }

  @Post(':userId/merge')
  @Answers('Merge a name and its history into a member')
  merge(
    @CurrentCaller() caller: Caller,
    @IdParam() flatId: string,
    @IdParam('userId') fromId: string,
    @Body({ schema: nameMergeSchema }) { toUserId }: NameMerge,
  ): Promise<void> {
    return this.merges.merge(caller, { flatId, fromId, intoId: toUserId });
  }

  @Delete(':userId/name')
  @Answers('Delete a name that was added by mistake, and has no money on it')
  deleteName(
    @CurrentCaller() caller: Caller,
    @IdParam() flatId: string,
    @IdParam('userId') userId: string,
  ): Promise<void> {
    return this.people.deleteName(caller, { flatId, userId });
  }
}
