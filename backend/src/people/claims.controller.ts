import {
  claimRecordSchema,
  formerFlatSchema,
  formerNameSchema,
  statementInviteSchema,
  type ActivityEntry,
  type ClaimRecord,
  type FormerFlat,
  type FormerName,
  type StatementInvite,
} from '@flatmate/core';
import { Body, Controller, Delete, Get, Post } from '@nestjs/common';
import { Answers, CurrentCaller, IdParam } from '../http/decorators.ts';
import type { Caller } from '../write/caller.ts';
import { ClaimsService } from './claims.service.ts';
import { StatementInvitesService } from './statement-invites.service.ts';

@Controller()
export class ClaimsController {
  constructor(
    private readonly claims: ClaimsService,
    private readonly invites: StatementInvitesService,
  ) {}

  @Delete('flats/:id/members/:userId/claim')
  @Answers('Take a wrong claim back, so that the name is free again')
  takeBack(
    @CurrentCaller() caller: Caller,
    @IdParam() flatId: string,
    @IdParam('userId') userId: string,
  ): Promise<void> {
    return this.claims.takeBack(caller, { flatId, userId });
  }

  @Get('flats/:id/members/:userId/claims')
  @Answers(
    'Who has claimed this person, and what each recorded meanwhile',
    claimRecordSchema.array(),
  )
  records(
    @CurrentCaller() caller: Caller,
    @IdParam() flatId: string,
    @IdParam('userId') userId: string,
  ): Promise<ClaimRecord<ActivityEntry>[]> {
    return this.claims.records(caller, { flatId, userId });
  }

  @Get('flats/:id/former-names')
  @Answers(
    'Names for the ids in the activity that are no longer members',
    formerNameSchema.array(),
  )
  formerNames(
    @CurrentCaller() caller: Caller,
    @IdParam() flatId: string,
  ): Promise<FormerName[]> {
    return this.claims.formerNames(caller, flatId);
  }

  @Post('flats/:id/members/:userId/statement-invite')
  @Answers(
    'Make a code with which a leaver who has no account claims their statement',
    statementInviteSchema,
  )
  invite(
    @CurrentCaller() caller: Caller,
    @IdParam() flatId: string,
    @IdParam('userId') userId: string,
  ): Promise<StatementInvite> {
    return this.invites.invite(caller, { flatId, userId });
  }

  @Post('me/former-flats')
  @Answers(
    'Claim your statement in a flat that you have left',
    formerFlatSchema,
    201,
  )
  accept(
    @CurrentCaller() caller: Caller,
    @Body({ schema: statementInviteSchema }) invite: StatementInvite,
  ): Promise<FormerFlat> {
    return this.invites.accept(caller, invite);
  }
}
