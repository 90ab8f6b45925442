import {
  flatSchema,
  inviteSchema,
  joinSchema,
  type Flat,
  type Invite,
  type JoinInput,
} from '@flatmate/core';
import { Body, Controller, Get, Param, Post } from '@nestjs/common';
import { Answers, CurrentCaller } from '../http/decorators.ts';
import type { Caller } from '../write/caller.ts';
import { JoiningService } from './joining.service.ts';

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
    // A malformed code is as wrong as any other.
    const code = joinSchema.shape.code.safeParse(text).data ?? '';
    return this.joining.readInvite(caller, code);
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
