import {
  activityNewsQuerySchema,
  activityNewsSchema,
  activityPageSchema,
  activityQuerySchema,
  type ActivityNews,
  type ActivityNewsQuery,
  type ActivityPage,
  type ActivityQuery,
} from '@flatmate/core';
import { Controller, Get, Query } from '@nestjs/common';
import { Answers, CurrentCaller, IdParam } from '../http/decorators.ts';
import type { Caller } from '../write/caller.ts';
import { ActivityService } from './activity.service.ts';

@Controller('flats/:id/activity')
export class ActivityController {
  constructor(private readonly activity: ActivityService) {}

  @Get()
  @Answers('Who did what and when, newest first', activityPageSchema)
  page(
    @CurrentCaller() caller: Caller,
    @IdParam() flatId: string,
    @Query({ schema: activityQuerySchema }) query: ActivityQuery,
  ): Promise<ActivityPage> {
    return this.activity.page(caller, flatId, query);
  }

  @Get('news')
  @Answers(
    'How much others have done since an entry, and the latest of it',
    activityNewsSchema,
  )
  news(
    @CurrentCaller() caller: Caller,
    @IdParam() flatId: string,
    @Query({ schema: activityNewsQuerySchema }) { after }: ActivityNewsQuery,
  ): Promise<ActivityNews> {
    return this.activity.news(caller, flatId, after);
  }
}
