import {
  mailChoiceSchema,
  mailStatusSchema,
  noticesSeenSchema,
  type MailChoice,
  type MailStatus,
  type NoticesSeen,
} from '@flatmate/core';
import { Body, Controller, Get, Post, Put } from '@nestjs/common';
import { Answers, CurrentCaller } from '../http/decorators.ts';
import type { Caller } from '../write/caller.ts';
import { MailChoiceService } from './mail-choice.service.ts';
import { NoticesService } from './notices.service.ts';
import { RequestOrigin } from './request-origin.ts';

@Controller()
export class NoticesController {
  constructor(
    private readonly notices: NoticesService,
    private readonly mail: MailChoiceService,
  ) {}

  @Post('notices/seen')
  @Answers('Mark notices of yours as seen')
  markSeen(
    @CurrentCaller() caller: Caller,
    @Body({ schema: noticesSeenSchema }) seen: NoticesSeen,
  ): Promise<void> {
    return this.notices.markSeen(caller, seen);
  }

  @Get('me/mail')
  @Answers('Whether your notices are also mailed', mailStatusSchema)
  readMail(@CurrentCaller() caller: Caller): Promise<MailStatus> {
    return this.mail.read(caller);
  }

  @Put('me/mail')
  @Answers('Turn your notice mails on or off', mailStatusSchema)
  chooseMail(
    @CurrentCaller() caller: Caller,
    @RequestOrigin() origin: string,
    @Body({ schema: mailChoiceSchema }) choice: MailChoice,
  ): Promise<MailStatus> {
    return this.mail.choose(caller, { serverUrl: origin, ...choice });
  }
}
