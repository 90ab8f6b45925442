import { Module } from '@nestjs/common';
import { FlatsModule } from '../flats/flats.module.ts';
import { AccountController } from './account.controller.ts';
import { AccountService } from './account.service.ts';

@Module({
  imports: [FlatsModule],
  controllers: [AccountController],
  providers: [AccountService],
})
export class AccountModule {}
