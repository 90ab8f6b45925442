import {
  absenceSchema,
  choreSchema,
  evenOutSchema,
  rotationJoinSchema,
  type Absence,
  type Chore,
  type EvenOutInput,
  type RotationJoin,
} from '@flatmate/core';
import { Body, Controller, Delete, Post, Put } from '@nestjs/common';
import { Answers, CurrentCaller } from '../http/decorators.ts';
import type { Caller } from '../write/caller.ts';
import { RotaService } from './rota.service.ts';

@Controller()
export class RotaController {
  constructor(private readonly rota: RotaService) {}

  @Put('me/away')
  @Answers('Set the days that you are away')
  goAway(
    @CurrentCaller() caller: Caller,
    @Body({ schema: absenceSchema }) absence: Absence,
  ): Promise<void> {
    return this.rota.setAbsence(caller, absence);
  }

  @Delete('me/away')
  @Answers('End your absence')
  comeBack(@CurrentCaller() caller: Caller): Promise<void> {
    return this.rota.setAbsence(caller, null);
  }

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
