import {
  choreSchema,
  completionAnswerSchema,
  completionSchema,
  forgivingSchema,
  stepTickSchema,
  swapInputSchema,
  turnMoveSchema,
  turnSchema,
  undoSchema,
  type Chore,
  type CompletionAnswer,
  type CompletionInput,
  type Forgiving,
  type StepTick,
  type SwapInput,
  type TurnInput,
  type TurnMove,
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
  @Answers(
    'Skip a turn: the date moves on and, off a wheel, the person stays',
    choreSchema,
  )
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
  @Answers(
    'Give the current turn to another member, who is then owed one',
    choreSchema,
  )
  swap(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: swapInputSchema }) input: SwapInput,
  ): Promise<Chore> {
    return this.turns.swap(caller, id, input);
  }

  @Post('move')
  @Answers('Move the current turn to a day before the next one', choreSchema)
  move(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: turnMoveSchema }) input: TurnMove,
  ): Promise<Chore> {
    return this.turns.move(caller, id, input);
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

  @Post('give-back')
  @Answers('Take back a swap, or give back a turn that was taken', choreSchema)
  giveBack(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: turnSchema }) input: TurnInput,
  ): Promise<Chore> {
    return this.turns.giveBack(caller, id, input);
  }

  @Post('forgive')
  @Answers('Let someone off one turn that they owe', choreSchema)
  forgive(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: forgivingSchema }) input: Forgiving,
  ): Promise<Chore> {
    return this.turns.forgive(caller, id, input);
  }

  @Post('needed')
  @Answers(
    'Say that a chore which is done when needed needs doing',
    choreSchema,
  )
  markNeeded(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: turnSchema }) input: TurnInput,
  ): Promise<Chore> {
    return this.turns.markNeeded(caller, id, input);
  }

  @Post('remind')
  @Answers(
    'Remind whoever holds an overdue turn, at most once a day',
    choreSchema,
  )
  remind(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: turnSchema }) input: TurnInput,
  ): Promise<Chore> {
    return this.turns.remind(caller, id, input);
  }

  @Post('check')
  @Answers('Tick or untick a step of the check-list', choreSchema)
  tickStep(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: stepTickSchema }) input: StepTick,
  ): Promise<Chore> {
    return this.turns.tickStep(caller, id, input);
  }
}
