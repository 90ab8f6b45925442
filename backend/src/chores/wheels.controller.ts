import {
  newWheelSchema,
  wheelEditSchema,
  wheelSchema,
  type NewWheel,
  type Wheel,
  type WheelEdit,
} from '@flatmate/core';
import { Body, Controller, Delete, Patch, Post } from '@nestjs/common';
import { Answers, CurrentCaller, IdParam } from '../http/decorators.ts';
import type { Caller } from '../write/caller.ts';
import { WheelsService } from './wheels.service.ts';

@Controller('wheels')
export class WheelsController {
  constructor(private readonly wheels: WheelsService) {}

  @Post()
  @Answers(
    'Put chores on a wheel, which deals every turn that is not overdue',
    wheelSchema,
    201,
  )
  create(
    @CurrentCaller() caller: Caller,
    @Body({ schema: newWheelSchema }) wheel: NewWheel,
  ): Promise<Wheel> {
    return this.wheels.create(caller, wheel);
  }

  @Patch(':id')
  @Answers('Change a wheel’s chores or order, from its next round', wheelSchema)
  edit(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: wheelEditSchema }) edit: WheelEdit,
  ): Promise<Wheel> {
    return this.wheels.edit(caller, id, edit);
  }

  @Delete(':id')
  @Answers(
    'Take a wheel apart; each chore rotates by itself from its present owner',
    wheelSchema,
  )
  delete(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
  ): Promise<Wheel> {
    return this.wheels.delete(caller, id);
  }
}
