import {
  choreEditSchema,
  choreHistorySchema,
  chorePauseSchema,
  choreSchema,
  newChoreSchema,
  pageQuerySchema,
  type Chore,
  type ChoreEdit,
  type ChoreHistory,
  type ChorePause,
  type NewChore,
  type PageQuery,
} from '@flatmate/core';
import {
  Body,
  Controller,
  Delete,
  Get,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import { Answers, CurrentCaller, IdParam } from '../http/decorators.ts';
import type { Caller } from '../write/caller.ts';
import { ChoresService } from './chores.service.ts';
import { HistoryService } from './history.service.ts';

@Controller('chores')
export class ChoresController {
  constructor(
    private readonly chores: ChoresService,
    private readonly history: HistoryService,
  ) {}

  @Post()
  @Answers('Add a chore', choreSchema, 201)
  create(
    @CurrentCaller() caller: Caller,
    @Body({ schema: newChoreSchema }) chore: NewChore,
  ): Promise<Chore> {
    return this.chores.create(caller, chore);
  }

  @Get('history')
  @Answers(
    'List the flat’s done, skipped and missed turns, latest first',
    choreHistorySchema,
  )
  flatHistory(
    @CurrentCaller() caller: Caller,
    @Query({ schema: pageQuerySchema }) page: PageQuery,
  ): Promise<ChoreHistory> {
    return this.history.ofFlat(caller, page);
  }

  @Get(':id')
  @Answers('Read a chore, even an old or deleted one', choreSchema)
  read(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<Chore> {
    return this.history.chore(caller, id);
  }

  @Get(':id/history')
  @Answers(
    'List a chore’s done, skipped and missed turns, latest first',
    choreHistorySchema,
  )
  choreHistory(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Query({ schema: pageQuerySchema }) page: PageQuery,
  ): Promise<ChoreHistory> {
    return this.history.ofChore(caller, id, page);
  }

  @Patch(':id')
  @Answers('Edit a chore; fields left out stay as they are', choreSchema)
  edit(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: choreEditSchema }) edit: ChoreEdit,
  ): Promise<Chore> {
    return this.chores.edit(caller, id, edit);
  }

  @Post(':id/pause')
  @Answers(
    'Pause a chore, with or without a day on which it resumes',
    choreSchema,
  )
  pause(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: chorePauseSchema }) pause: ChorePause,
  ): Promise<Chore> {
    return this.chores.pause(caller, id, pause);
  }

  @Post(':id/resume')
  @Answers('Resume a paused chore on its next due day', choreSchema)
  resume(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
  ): Promise<Chore> {
    return this.chores.resume(caller, id);
  }

  @Delete(':id')
  @Answers('Archive a chore; its history and XP stay', choreSchema)
  archive(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
  ): Promise<Chore> {
    return this.chores.archive(caller, id);
  }
}
