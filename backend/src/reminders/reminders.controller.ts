import {
  newReminderSchema,
  reminderEditSchema,
  reminderSchema,
  type NewReminder,
  type Reminder,
  type ReminderEdit,
} from '@flatmate/core';
import { Body, Controller, Delete, Patch, Post } from '@nestjs/common';
import { Answers, CurrentCaller, IdParam } from '../http/decorators.ts';
import type { Caller } from '../write/caller.ts';
import { RemindersService } from './reminders.service.ts';

@Controller('reminders')
export class RemindersController {
  constructor(private readonly reminders: RemindersService) {}

  @Post()
  @Answers('Set a reminder for the whole flat', reminderSchema, 201)
  create(
    @CurrentCaller() caller: Caller,
    @Body({ schema: newReminderSchema }) reminder: NewReminder,
  ): Promise<Reminder> {
    return this.reminders.create(caller, reminder);
  }

  @Patch(':id')
  @Answers('Edit a reminder', reminderSchema)
  edit(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: reminderEditSchema }) edit: ReminderEdit,
  ): Promise<Reminder> {
    return this.reminders.edit(caller, id, edit);
  }

  @Delete(':id')
  @Answers('Delete a reminder')
  remove(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
  ): Promise<void> {
    return this.reminders.remove(caller, id);
  }
}
