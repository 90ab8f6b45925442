import {
  choreSchema,
  evenOutSchema,
  rotationJoinSchema,
  type Chore,
  type EvenOutInput,
  type RotationJoin,
} from '@flatmate/core';
import { Body, Controller, Post } from '@nestjs/common';
import { Answers, CurrentCaller } from '../http/decorators.ts';
import type { Caller } from '../write/caller.ts';
import { RotaService } from './rota.service.ts';

@Controller()
export class RotaController {
  constructor(private readonly rota: RotaService) {}

  @Post('chores/add-to-rotations')
  @Answers('Add a member to the end of chosen rotations', choreSchema.array())
  addToRotations(
    @CurrentCaller() caller: Caller,
    @Body({ schema: rotationJoinSchema }) input: RotationJoin,
  ): Promise<Chore[]> {
    return this.rota.addToRotations(caller, input);
  }

  @Post('chores/even-out')
  @Answers(
    'Hand over the next turns of chores, all or none',
    choreSchema.array(),
  )
  evenOut(
    @CurrentCaller() caller: Caller,
    @Body({ schema: evenOutSchema }) input: EvenOutInput,
  ): Promise<Chore[]> {
    return this.rota.evenOut(caller, input);
  }
}
