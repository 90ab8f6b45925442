import {
  absenceAnswerSchema,
  absenceEditSchema,
  newAbsenceSchema,
  type AbsenceAnswer,
  type AbsenceEdit,
  type NewAbsence,
} from '@flatmate/core';
import { Body, Controller, Delete, Patch, Post } from '@nestjs/common';
import { Answers, CurrentCaller, IdParam } from '../http/decorators.ts';
import type { Caller } from '../write/caller.ts';
import { AbsencesService } from './absences.service.ts';

@Controller()
export class AbsencesController {
  constructor(private readonly absences: AbsencesService) {}

  @Post('absences')
  @Answers(
    'Add days that someone is away, or lets their room',
    absenceAnswerSchema,
    201,
  )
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
}
