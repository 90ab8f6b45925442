import {
  arrivalSchema,
  flatSchema,
  inviteSchema,
  joinSchema,
  ownChangeSchema,
  type Flat,
  type Invite,
  type JoinInput,
  type OwnChange,
  type PlannedArrival,
} from '@flatmate/core';
import { Body, Controller, Get, Param, Post } from '@nestjs/common';
import { Answers, CurrentCaller } from '../http/decorators.ts';
import type { Caller } from '../write/caller.ts';
import { JoiningService } from './joining.service.ts';

/** A malformed code is as wrong as any other. */
const codeIn = (text: string): string =>
  joinSchema.shape.code.safeParse(text).data ?? '';

@Controller()
export class JoiningController {
  constructor(private readonly joining: JoiningService) {}

  @Get('invites/:code')
  @Answers(
    "See an invite's flat, and the names that can be claimed",
    inviteSchema,
  )
  read(
    @CurrentCaller() caller: Caller,
    @Param('code') text: string,
  ): Promise<Invite> {
    return this.joining.readInvite(caller, codeIn(text));
  }

  @Post('invites/:code/preview')
  @Answers(
    'Work out your part of what is posted, were you to join; stores nothing',
    ownChangeSchema,
  )
  preview(
    @CurrentCaller() caller: Caller,
    @Param('code') text: string,
    @Body({ schema: arrivalSchema }) arrival: PlannedArrival,
  ): Promise<OwnChange> {
    return this.joining.preview(caller, codeIn(text), arrival);
  }

  @Post('flats/join')
  @Answers(
    'Join a flat with its invite code, perhaps as one of its names',
    flatSchema,
  )
  join(
    @CurrentCaller() caller: Caller,
    @Body({ schema: joinSchema }) input: JoinInput,
  ): Promise<Flat> {
    return this.joining.join(caller, input);
  }
}
