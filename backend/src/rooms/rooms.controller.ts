import {
  confirmQuerySchema,
  memberSchema,
  newRoomSchema,
  replacementSchema,
  roomChoiceSchema,
  roomEditSchema,
  roomPlanSchema,
  roomSchema,
  roomSwapSchema,
  type ConfirmQuery,
  type Member,
  type NewRoom,
  type Replacement,
  type Room,
  type RoomChoice,
  type RoomEdit,
  type RoomPlan,
  type RoomSwap,
} from '@flatmate/core';
import {
  Body,
  Controller,
  Delete,
  Patch,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import { Answers, CurrentCaller, IdParam } from '../http/decorators.ts';
import type { Caller } from '../write/caller.ts';
import { MovesService } from './moves.service.ts';
import { RoomsService } from './rooms.service.ts';

@Controller()
export class RoomsController {
  constructor(
    private readonly rooms: RoomsService,
    private readonly moves: MovesService,
  ) {}

  @Post('rooms')
  @Answers('Add a room, with its rent', roomSchema, 201)
  add(
    @CurrentCaller() caller: Caller,
    @Body({ schema: newRoomSchema }) room: NewRoom,
  ): Promise<Room> {
    return this.rooms.add(caller, room);
  }

  @Post('rooms/plan')
  @Answers('List several rooms, each with who has it', roomSchema.array())
  addAll(
    @CurrentCaller() caller: Caller,
    @Body({ schema: roomPlanSchema }) plan: RoomPlan,
  ): Promise<Room[]> {
    return this.rooms.addAll(caller, plan);
  }

  @Patch('rooms/:id')
  @Answers('Change a room; nothing that is posted changes with it', roomSchema)
  edit(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: roomEditSchema }) edit: RoomEdit,
  ): Promise<Room> {
    return this.rooms.edit(caller, id, edit);
  }

  @Delete('rooms/:id')
  @Answers('Delete a room', roomSchema)
  delete(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Query({ schema: confirmQuerySchema }) { confirm }: ConfirmQuery,
  ): Promise<Room> {
    return this.rooms.delete(caller, { id, confirmed: confirm });
  }

  @Post('rooms/swap')
  @Answers('Give two members each other’s room, from a day on')
  swap(
    @CurrentCaller() caller: Caller,
    @Body({ schema: roomSwapSchema }) swap: RoomSwap,
  ): Promise<void> {
    return this.moves.swap(caller, swap);
  }

  @Put('flats/:id/members/:userId/room')
  @Answers('Set a member’s room, or that they pay no rent', memberSchema)
  setRoom(
    @CurrentCaller() caller: Caller,
    @IdParam() flatId: string,
    @IdParam('userId') userId: string,
    @Body({ schema: roomChoiceSchema }) choice: RoomChoice,
  ): Promise<Member> {
    return this.moves.setRoom(caller, { flatId, userId }, choice);
  }

  @Post('flats/:id/members/:userId/replace')
  @Answers(
    'Set a member’s last day, and move someone into their room',
    memberSchema,
  )
  replace(
    @CurrentCaller() caller: Caller,
    @IdParam() flatId: string,
    @IdParam('userId') userId: string,
    @Body({ schema: replacementSchema }) replacement: Replacement,
    @Query({ schema: confirmQuerySchema }) { confirm }: ConfirmQuery,
  ): Promise<Member> {
    return this.moves.replace(
      caller,
      { flatId, userId, confirmed: confirm },
      replacement,
    );
  }
}
