import { Module } from '@nestjs/common';
import { AuthController } from './auth.controller.ts';
import { CredentialsController } from './credentials.controller.ts';
import { CredentialsService } from './credentials.service.ts';
import { Passwords } from './passwords.ts';
import { ResetService } from './reset.service.ts';
import { SignInService } from './sign-in.service.ts';

@Module({
  controllers: [AuthController, CredentialsController],
  providers: [SignInService, ResetService, CredentialsService, Passwords],
})
export class AuthModule {}
