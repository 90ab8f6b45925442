import { fairnessSchema, type Fairness } from '@flatmate/core';
import { Controller, Get } from '@nestjs/common';
import { Answers, CurrentCaller } from '../http/decorators.ts';
import type { Caller } from '../write/caller.ts';
import { FairnessService } from './fairness.service.ts';

@Controller('chores/fairness')
export class FairnessController {
  constructor(private readonly fairness: FairnessService) {}

  @Get()
  @Answers(
    'Compare each member’s XP done with their fair share, furthest behind first',
    fairnessSchema,
  )
  read(@CurrentCaller() caller: Caller): Promise<Fairness> {
    return this.fairness.read(caller);
  }
}
