import {
  absenceAnswerSchema,
  absenceDaysSchema,
  absenceEditSchema,
  newAbsenceSchema,
  type AbsenceAnswer,
  type AbsenceDays,
  type AbsenceEdit,
  type NewAbsence,
} from '@flatmate/core';
import { Body, Controller, Delete, Patch, Post, Put } from '@nestjs/common';
import { Answers, CurrentCaller, IdParam } from '../http/decorators.ts';
import type { Caller } from '../write/caller.ts';
import { AbsencesService } from './absences.service.ts';

@Controller()
export class AbsencesController {
  constructor(private readonly absences: AbsencesService) {}

  @Post('absences')
  @Answers('Add days that someone is away', absenceAnswerSchema, 201)
  add(
    @CurrentCaller() caller: Caller,
    @Body({ schema: newAbsenceSchema }) absence: NewAbsence,
  ): Promise<AbsenceAnswer> {
    return this.absences.add(caller, absence);
  }

  @Patch('absences/:id')
  @Answers("Change an absence's days", absenceAnswerSchema)
  edit(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: absenceEditSchema }) edit: AbsenceEdit,
  ): Promise<AbsenceAnswer> {
    return this.absences.edit(caller, id, edit);
  }

  @Delete('absences/:id')
  @Answers('Delete an absence')
  remove(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
  ): Promise<void> {
    return this.absences.remove(caller, id);
  }

  @Put('me/away')
  @Answers('Replace your current or next absence')
  goAway(
    @CurrentCaller() caller: Caller,
    @Body({ schema: absenceDaysSchema }) days: AbsenceDays,
  ): Promise<void> {
    return this.absences.setNext(caller, days);
  }

  @Delete('me/away')
  @Answers('Delete your current or next absence')
  comeBack(@CurrentCaller() caller: Caller): Promise<void> {
    return this.absences.setNext(caller, null);
  }
}
