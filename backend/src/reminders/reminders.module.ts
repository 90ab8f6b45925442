import { Module } from '@nestjs/common';
import { CalendarFeedModule } from '../calendar-feed/calendar-feed.module.ts';
import { NoticesModule } from '../notices/notices.module.ts';
import { RemindersController } from './reminders.controller.ts';
import { RemindersService } from './reminders.service.ts';

@Module({
  imports: [NoticesModule, CalendarFeedModule],
  controllers: [RemindersController],
  providers: [RemindersService],
})
export class RemindersModule {}
