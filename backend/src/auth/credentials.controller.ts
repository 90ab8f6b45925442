import {
  emailChangeSchema,
  passwordChangeSchema,
  sessionSchema,
  userSchema,
  type EmailChange,
  type PasswordChange,
  type Session,
  type User,
} from '@flatmate/core';
import { Body, Controller, Ip, Post } from '@nestjs/common';
import { Answers, CurrentCaller } from '../http/decorators.ts';
import type { Caller } from '../write/caller.ts';
import { CredentialsService } from './credentials.service.ts';

@Controller('me')
export class CredentialsController {
  constructor(private readonly credentials: CredentialsService) {}

  @Post('password')
  @Answers('Change my password, and end my other sessions', sessionSchema)
  changePassword(
    @CurrentCaller() caller: Caller,
    @Body({ schema: passwordChangeSchema }) change: PasswordChange,
    @Ip() address: string,
  ): Promise<Session> {
    return this.credentials.changePassword(caller, change, address);
  }

  @Post('email')
  @Answers('Change my e-mail address', userSchema)
  changeEmail(
    @CurrentCaller() caller: Caller,
    @Body({ schema: emailChangeSchema }) change: EmailChange,
    @Ip() address: string,
  ): Promise<User> {
    return this.credentials.changeEmail(caller, change, address);
  }
}
