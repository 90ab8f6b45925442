import {
  resetAnswerSchema,
  resetSchema,
  sessionSchema,
  signInSchema,
  signUpSchema,
  type ResetAnswer,
  type ResetInput,
  type Session,
  type SignInInput,
  type SignUpInput,
} from '@flatmate/core';
import { Body, Controller, Ip, Post, Res } from '@nestjs/common';
import { ApiAcceptedResponse } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { Answers, CurrentCaller, NoSession } from '../http/decorators.ts';
import { languageAskedBy } from '../http/request-language.ts';
import type { Caller } from '../write/caller.ts';
import { ResetService } from './reset.service.ts';
import { SignInService } from './sign-in.service.ts';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly accounts: SignInService,
    private readonly resets: ResetService,
  ) {}

  @Post('signup')
  @NoSession()
  @Answers('Create an account', sessionSchema, 201)
  signUp(
    @Body({ schema: signUpSchema }) input: SignUpInput,
    @Ip() address: string,
  ): Promise<Session> {
    return this.accounts.signUp(input, address);
  }

  @Post('login')
  @NoSession()
  @Answers('Sign in', sessionSchema)
  signIn(
    @Body({ schema: signInSchema }) input: SignInInput,
    @Ip() address: string,
  ): Promise<Session> {
    return this.accounts.signIn(input, address);
  }

  @Post('logout')
  @Answers('End this session')
  signOut(@CurrentCaller() caller: Caller): Promise<void> {
    return this.accounts.signOut(caller);
  }

  @Post('reset')
  @NoSession()
  @Answers('Mail a reset code, or set a new password with it', sessionSchema)
  @ApiAcceptedResponse({
    description: 'A code was made, if the address has an account',
    standardSchema: resetAnswerSchema,
  })
  async reset(
    @Body({ schema: resetSchema }) { email, code, password }: ResetInput,
    @Ip() address: string,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<Session | ResetAnswer> {
    if (code !== undefined && password !== undefined) {
      return this.resets.setPassword({ email, code, password }, address);
    }
    const answer = await this.resets.requestCode(
      email,
      address,
      languageAskedBy(reply.request) ?? 'en',
    );
    void reply.status(202);
    return answer;
  }
}
