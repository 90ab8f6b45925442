import {
  choreSchema,
  completionAnswerSchema,
  completionSchema,
  swapInputSchema,
  turnSchema,
  undoSchema,
  type Chore,
  type CompletionAnswer,
  type CompletionInput,
  type SwapInput,
  type TurnInput,
  type UndoInput,
} from '@flatmate/core';
import { Body, Controller, Post } from '@nestjs/common';
import { Answers, CurrentCaller, IdParam } from '../http/decorators.ts';
import type { Caller } from '../write/caller.ts';
import { TurnsService } from './turns.service.ts';

@Controller('chores/:id')
export class TurnsController {
  constructor(private readonly turns: TurnsService) {}

  @Post('complete')
  @Answers(
    'Mark a turn done; a repeat is answered with `ignored`',
    completionAnswerSchema,
  )
  complete(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: completionSchema }) input: CompletionInput,
  ): Promise<CompletionAnswer> {
    return this.turns.complete(caller, id, input);
  }

  @Post('skip')
  @Answers('Skip a turn: the date moves on and the person stays', choreSchema)
  skip(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: turnSchema }) input: TurnInput,
  ): Promise<Chore> {
    return this.turns.skip(caller, id, input);
  }

  @Post('undo')
  @Answers('Take back the latest completion or skip', choreSchema)
  undo(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: undoSchema }) input: UndoInput,
  ): Promise<Chore> {
    return this.turns.undo(caller, id, input);
  }

  @Post('swap')
  @Answers('Trade the current turn for another member’s next one', choreSchema)
  swap(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: swapInputSchema }) input: SwapInput,
  ): Promise<Chore> {
    return this.turns.swap(caller, id, input);
  }

  @Post('take')
  @Answers('Take a turn that nobody has', choreSchema)
  take(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: turnSchema }) input: TurnInput,
  ): Promise<Chore> {
    return this.turns.take(caller, id, input);
  }
}
