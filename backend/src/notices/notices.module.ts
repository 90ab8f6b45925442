import { Module } from '@nestjs/common';
import { MailChannel } from '../push/mail-channel.ts';
import { MailChoiceService } from './mail-choice.service.ts';
import { MailTokens } from './mail-tokens.ts';
import { NoticesController } from './notices.controller.ts';
import { NoticesService } from './notices.service.ts';
import { StopMailsController } from './stop-mails.controller.ts';

@Module({
  controllers: [NoticesController, StopMailsController],
  providers: [NoticesService, MailChoiceService, MailTokens, MailChannel],
})
export class NoticesModule {}
