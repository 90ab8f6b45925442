import { Module } from '@nestjs/common';
import { Mailer } from '../mail/mailer.ts';
import { AuthController } from './auth.controller.ts';
import { ResetService } from './reset.service.ts';
import { SignInService } from './sign-in.service.ts';

@Module({
  controllers: [AuthController],
  providers: [SignInService, ResetService, Mailer],
})
export class AuthModule {}
