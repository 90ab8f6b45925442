import type { AbsenceDays } from '../contract/people.ts';
import type { NewRoom, RoomChoice } from '../contract/rooms.ts';
import { msg, t } from '../language/translate.ts';
import { describeEdit, type Edited, type Sentences } from './sentences.ts';

export interface RoomEvents {
  roomAdded: NewRoom;
  roomEdited: { name: string } & Edited<NewRoom>;
  roomDeleted: { name: string };
  /** With no room, they pay no rent. */
  roomChosen: { userId: string; room: string | null } & Pick<
    RoomChoice,
    'from'
  >;
  roomLet: { userId: string; letTo: string } & AbsenceDays;
}

export const ROOM_SENTENCES: Sentences<RoomEvents> = {
  roomAdded: ({ name, rentMinor }, { actor, money }) => ({
    text: t('{actor} added the room “{name}”, {rent}', {
      actor,
      name,
      rent: money(rentMinor),
    }),
  }),
  roomEdited: (edit, { actor, money }) => ({
    text: t('{actor} changed the room “{name}”', { actor, name: edit.name }),
    details: describeEdit<NewRoom>(edit, {
      name: [msg('Name'), String],
      rentMinor: [msg('Rent'), money],
    }),
  }),
  roomDeleted: ({ name }, { actor }) => ({
    text: t('{actor} deleted the room “{name}”', { actor, name }),
  }),
  roomChosen: ({ userId, room, from }, { actor, actorId, name, day }) => ({
    text:
      userId === actorId
        ? t('{actor} set their room', { actor })
        : t('{actor} set {name}’s room', { actor, name: name(userId) }),
    details: [
      room ?? t('Pays no rent'),
      ...(from ? [t('From {day}', { day: day(from) })] : []),
    ],
  }),
  roomLet: ({ userId, letTo, from, to }, { actor, actorId, name, day }) => {
    const subLetter = name(letTo);
    return {
      text:
        userId === actorId
          ? t('{actor} let their room to {subLetter}', { actor, subLetter })
          : t('{actor} let {name}’s room to {subLetter}', {
              actor,
              name: name(userId),
              subLetter,
            }),
      details: [t('{from} to {to}', { from: day(from), to: day(to) })],
    };
  },
};
