import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  editBetween,
  END_OF_TIME,
  findRoom,
  foldText,
  LIMITS,
  listInWords,
  phrase,
  phraseOfFlaw,
  RuleError,
  sharersByRoom,
  shown,
  TOO_MANY_ROOMS,
  type NewRoom,
  type Room,
  type RoomEdit,
  type RoomPlan,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../write/caller.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { FlatHooks } from '../write/flat-hooks.ts';
import { needsConfirmation, requireAdmin } from '../write/refusals.ts';
import { Writer } from '../write/writer.ts';
import { chooseRoom } from './choose-room.ts';

function roomCalled({ flat }: FlatChange, name: string): Room | undefined {
  return flat.rooms.find((room) => foldText(room.name) === foldText(name));
}

async function saveRoom(change: FlatChange, room: Room): Promise<Room> {
  const { rooms } = change.flat;
  const { id, name, rentMinor } = room;
  const namesake = roomCalled(change, name);
  if (namesake && namesake.id !== id) {
    throw new RuleError(
      'conflict',
      phrase('roomNameTaken', 'There is already a room called “{name}”', {
        name: namesake.name,
      }),
      { field: 'name' },
    );
  }
  const before = rooms.find((known) => known.id === id);
  if (!before) {
    if (rooms.length >= LIMITS.rooms) {
      throw new RuleError('conflict', phraseOfFlaw(TOO_MANY_ROOMS));
    }
    await change.updateFlat({ rooms: [...rooms, room] });
    change.record({ kind: 'roomAdded', name, rentMinor });
  } else if (!isDeepStrictEqual(before, room)) {
    await change.updateFlat({
      rooms: rooms.map((known) => (known === before ? room : known)),
    });
    change.record({ kind: 'roomEdited', name, ...editBetween(before, room) });
  }
  return room;
}

/** The list of a flat's rooms, which the admin keeps. */
@Injectable()
export class RoomsService {
  constructor(
    private readonly writer: Writer,
    private readonly hooks: FlatHooks,
  ) {
    hooks.on('currencyChanging', async ({ flat }) => {
      if (flat.rooms.length === 0) return;
      throw new RuleError(
        'conflict',
        phrase(
          'currencyHasRooms',
          'The currency cannot change while there are rooms with rents',
        ),
        { field: 'currency' },
      );
    });
  }

  add(caller: Caller, room: NewRoom): Promise<Room> {
    return this.#change(caller, (change) =>
      saveRoom(change, { id: randomUUID(), ...room }),
    );
  }

  addAll(caller: Caller, { rooms }: RoomPlan): Promise<Room[]> {
    return this.#change(caller, async (change) => {
      const saved: Room[] = [];
      for (const { userId, ...room } of rooms) {
        const known = roomCalled(change, room.name);
        const id =
          known && saved.every((other) => other.id !== known.id)
            ? known.id
            : randomUUID();
        saved.push(await saveRoom(change, { id, ...room }));
        if (!userId) continue;
        await chooseRoom(change, userId, { roomId: id });
        await this.hooks.fire('presenceChanged', change, { userId });
      }
      return saved;
    });
  }

  edit(caller: Caller, id: string, edit: RoomEdit): Promise<Room> {
    return this.#change(caller, (change) =>
      saveRoom(change, { ...findRoom(change.flat.rooms, id), ...edit }),
    );
  }

  delete(
    caller: Caller,
    { id, confirmed }: { id: string; confirmed: boolean },
  ): Promise<Room> {
    return this.#change(caller, async (change) => {
      const { rooms } = change.flat;
      const room = findRoom(rooms, id);
      const tenants = sharersByRoom(
        { people: change.members, rooms: [room] },
        { from: change.today, to: END_OF_TIME },
      ).map(({ userId }) => change.nameOf(userId));
      if (tenants.length > 0 && !confirmed) {
        throw needsConfirmation(
          phrase(
            'roomHasTenants',
            'This leaves {names} with no room, and with no part of the rent by room.',
            {
              names: shown(tenants, listInWords),
            },
          ),
        );
      }
      await change.updateFlat({
        rooms: rooms.filter((other) => other !== room),
      });
      change.record({ kind: 'roomDeleted', name: room.name });
      return room;
    });
  }

  #change<Answer>(
    caller: Caller,
    apply: (change: FlatChange) => Promise<Answer>,
  ): Promise<Answer> {
    return this.writer.inFlat(caller, async (change) => {
      requireAdmin(
        change,
        caller,
        phrase('adminOnlyRooms', 'Only the admin can change the rooms'),
      );
      const answer = await apply(change);
      await this.hooks.fire('roomsChanged', change, undefined);
      return answer;
    });
  }
}
