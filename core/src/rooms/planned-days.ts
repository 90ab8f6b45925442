import type { Day } from '../calendar/day.ts';
import type { Member } from '../contract/people.ts';
import type { PlannedDays, Replacement, RoomSwap } from '../contract/rooms.ts';
import { phrase } from '../language/phrase.ts';
import { inDayOrder } from '../people/presence.ts';
import { FROM_THE_START, withNewStay, withStayDates } from '../people/stays.ts';
import { required, RuleError } from '../rule-error.ts';
import { ownRoomOn, type Tenant } from './occupancy.ts';
import { staysFollowingSubLet } from './sub-lets.ts';
import { withRoomChosen } from './tenancy.ts';

type Planned = Tenant &
  Pick<Member, 'status' | 'displayName'> & { nameOnly?: boolean };

export const NEWCOMER_ID = 'newcomer';

const NEWCOMER: Planned = {
  userId: NEWCOMER_ID,
  displayName: '',
  status: 'active',
  stays: [FROM_THE_START],
  absences: [],
};

function withOwnChange(
  person: Planned,
  { comesBack, movedIn, movedOut, room, absenceId, absence }: PlannedDays,
  today: Day,
): Planned {
  let stays = [...person.stays];
  if (comesBack) stays = withNewStay(stays, { movedIn, today });
  else if (movedIn !== undefined || movedOut !== undefined) {
    stays = withStayDates(stays, { movedIn, movedOut });
  }
  const others = person.absences.filter(({ id }) => id !== absenceId);
  return {
    ...person,
    status: comesBack ? 'active' : person.status,
    stays,
    rooms: room ? withRoomChosen({ ...person, stays }, room) : person.rooms,
    absences: absence
      ? inDayOrder([...others, { id: '', ...absence }])
      : others,
  };
}

/** The flat's people as they would be after these changes. */
export function withPlannedDays(
  people: Planned[],
  changes: PlannedDays[],
  today: Day,
): Planned[] {
  const hasNewcomer = changes.some(({ userId }) => userId === NEWCOMER_ID);
  return changes.reduce(
    (planned, change) => {
      const replaced = planned
        .flatMap(({ absences }) => absences)
        .find(({ id }) => id === change.absenceId);
      return planned.map((person) => {
        if (person.userId === change.userId) {
          return withOwnChange(person, change, today);
        }
        const stays =
          replaced?.letTo === person.userId &&
          staysFollowingSubLet(person, replaced, change.absence ?? null);
        return stays ? { ...person, stays } : person;
      });
    },
    hasNewcomer ? [...people, NEWCOMER] : people,
  );
}

export function canSwapRooms(pair: [Tenant, Tenant], from: Day): boolean {
  const [first, second] = pair.map((person) => ownRoomOn(person, from));
  return !!first && !!second && first !== second;
}

export function planOfSwap(
  [one, other]: [Tenant, Tenant],
  { from }: Pick<RoomSwap, 'from'>,
): Required<Pick<PlannedDays, 'userId' | 'room'>>[] {
  if (!canSwapRooms([one, other], from)) {
    throw new RuleError(
      'invalid',
      phrase(
        'noRoomsToSwap',
        'To swap, the two need different rooms on that day',
      ),
      { field: 'withUserId' },
    );
  }
  return [
    {
      userId: one.userId,
      room: { roomId: required(ownRoomOn(other, from)), from },
    },
    {
      userId: other.userId,
      room: { roomId: required(ownRoomOn(one, from)), from },
    },
  ];
}

/** Whoever comes takes the room of whoever goes. */
export function planOfReplacement(
  leaver: Tenant,
  { movedOut, movedIn, byUserId = NEWCOMER_ID }: Replacement,
): [going: PlannedDays, coming: PlannedDays] {
  const roomId = ownRoomOn(leaver, movedOut);
  return [
    { userId: leaver.userId, movedOut },
    { userId: byUserId, movedIn, ...(roomId && { room: { roomId } }) },
  ];
}
