import {
  newPollSchema,
  pollSchema,
  voteSchema,
  type NewPoll,
  type Poll,
  type Vote,
} from '@flatmate/core';
import { Body, Controller, Delete, Post, Put } from '@nestjs/common';
import { Answers, CurrentCaller, IdParam } from '../http/decorators.ts';
import type { Caller } from '../write/caller.ts';
import { PollsService } from './polls.service.ts';

@Controller('polls')
export class PollsController {
  constructor(private readonly polls: PollsService) {}

  @Post()
  @Answers('Create a poll', pollSchema, 201)
  create(
    @CurrentCaller() caller: Caller,
    @Body({ schema: newPollSchema }) poll: NewPoll,
  ): Promise<Poll> {
    return this.polls.create(caller, poll);
  }

  @Put(':id/vote')
  @Answers('Vote, or change your vote', pollSchema)
  vote(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: voteSchema }) { optionIds }: Vote,
  ): Promise<Poll> {
    return this.polls.vote(caller, id, optionIds);
  }

  @Post(':id/close')
  @Answers('Close a poll that you created', pollSchema)
  close(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<Poll> {
    return this.polls.close(caller, id);
  }

  @Delete(':id')
  @Answers('Delete a poll that you created, with its votes')
  remove(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
  ): Promise<void> {
    return this.polls.remove(caller, id);
  }
}
