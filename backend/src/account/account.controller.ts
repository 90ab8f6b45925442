import {
  accountEditSchema,
  confirmQuerySchema,
  deletionOutlookSchema,
  userSchema,
  type AccountEdit,
  type ConfirmQuery,
  type DeletionOutlook,
  type User,
} from '@flatmate/core';
import { Body, Controller, Delete, Get, Patch, Query } from '@nestjs/common';
import { Answers, CurrentCaller } from '../http/decorators.ts';
import type { Caller } from '../write/caller.ts';
import { AccountService } from './account.service.ts';

@Controller('me')
export class AccountController {
  constructor(private readonly account: AccountService) {}

  @Get()
  @Answers('My account', userSchema)
  read(@CurrentCaller() caller: Caller): Promise<User> {
    return this.account.read(caller);
  }

  @Patch()
  @Answers('Change my name or push token', userSchema)
  edit(
    @CurrentCaller() caller: Caller,
    @Body({ schema: accountEditSchema }) edit: AccountEdit,
  ): Promise<User> {
    return this.account.edit(caller, edit);
  }

  @Get('deletion')
  @Answers('What deleting my account would do', deletionOutlookSchema)
  outlook(@CurrentCaller() caller: Caller): Promise<DeletionOutlook> {
    return this.account.outlook(caller);
  }

  @Delete()
  @Answers('Delete my account')
  delete(
    @CurrentCaller() caller: Caller,
    @Query({ schema: confirmQuerySchema }) { confirm }: ConfirmQuery,
  ): Promise<void> {
    return this.account.delete(caller, confirm);
  }
}
