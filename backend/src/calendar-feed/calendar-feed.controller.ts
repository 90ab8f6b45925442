import { calendarFeedSchema, type CalendarFeed } from '@flatmate/core';
import { Controller, Delete, Get, Header, Post } from '@nestjs/common';
import { ApiOperation, ApiProduces } from '@nestjs/swagger';
import {
  Answers,
  CurrentCaller,
  IdParam,
  NoSession,
} from '../http/decorators.ts';
import { RequestOrigin } from '../notices/request-origin.ts';
import type { Caller } from '../write/caller.ts';
import { CalendarFeedService } from './calendar-feed.service.ts';

function feedAt(origin: string, secret: string | null): CalendarFeed {
  const path = secret && `/calendar/${secret}/flatmate.ics`;
  return { url: path && origin + path, path };
}

@Controller()
export class CalendarFeedController {
  constructor(private readonly feeds: CalendarFeedService) {}

  @Get('me/calendar')
  @Answers('Your calendar address, if you have one', calendarFeedSchema)
  async read(
    @CurrentCaller() caller: Caller,
    @RequestOrigin() origin: string,
  ): Promise<CalendarFeed> {
    return feedAt(origin, await this.feeds.secretOf(caller));
  }

  @Post('me/calendar')
  @Answers(
    'Make a secret calendar address, and end the previous one',
    calendarFeedSchema,
    201,
  )
  async replace(
    @CurrentCaller() caller: Caller,
    @RequestOrigin() origin: string,
  ): Promise<CalendarFeed> {
    return feedAt(origin, await this.feeds.replaceSecret(caller));
  }

  @Delete('me/calendar')
  @Answers('End your calendar address')
  end(@CurrentCaller() caller: Caller): Promise<void> {
    return this.feeds.end(caller);
  }

  @Get('calendar/:id/flatmate.ics')
  @NoSession()
  @Header('content-type', 'text/calendar; charset=utf-8')
  @ApiOperation({ summary: 'A member’s turns, reminders and bills' })
  @ApiProduces('text/calendar')
  calendar(@IdParam() secret: string): Promise<string> {
    return this.feeds.calendar(secret);
  }
}
