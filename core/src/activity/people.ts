import type { Day } from '../calendar/day.ts';
import type { AbsenceDays, Stay } from '../contract/people.ts';
import {
  describeEdit,
  type ActivityWords,
  type Edited,
  type Sentences,
} from './sentences.ts';

interface About {
  userId: string;
}

export interface PeopleEvents {
  flatCreated: object;
  flatEdited: Edited<{
    name: string;
    currency: string;
    timeZone: string;
    adminId: string;
  }>;
  inviteCodeChanged: object;
  memberJoined: { claimed: boolean };
  nameAdded: About;
  nameCorrected: About;
  nameMovedBack: About;
  nameMerged: About;
  claimTakenBack: About;
  stayEdited: About & Edited<Stay>;
  payToChanged: About;
  memberLeft: { lastDay: Day };
  memberRemoved: About & { lastDay: Day };
  absenceAdded: About & AbsenceDays;
  absenceEdited: About & Edited<AbsenceDays>;
  absenceDeleted: About & AbsenceDays;
}

const asItIs = (text: string): string => text;

/** Chooses between the words for oneself and those for somebody else. */
function about(
  { userId }: About,
  { actorId, name }: ActivityWords & { actorId: string | null },
  own: string,
  other: (name: string) => string,
): string {
  return userId === actorId ? own : other(name(userId));
}

function span({ from, to }: AbsenceDays, { day }: ActivityWords): string {
  return from === to ? day(from) : `${day(from)} to ${day(to)}`;
}

export const PEOPLE_SENTENCES: Sentences<PeopleEvents> = {
  flatCreated: () => ({ text: 'created the flat' }),
  flatEdited: (edit, { name }) => ({
    text: 'changed the flat’s settings',
    details: describeEdit(edit, {
      name: ['Name', asItIs],
      currency: ['Currency', asItIs],
      timeZone: ['Time zone', asItIs],
      adminId: ['Admin', name],
    }),
  }),
  inviteCodeChanged: () => ({ text: 'made a new invite code' }),
  memberJoined: ({ claimed }) => ({
    text: claimed ? 'joined the flat, and claimed a name' : 'joined the flat',
  }),
  nameAdded: ({ userId }, { name }) => ({
    text: `added ${name(userId)} to the flat`,
  }),
  nameCorrected: ({ userId }, { name }) => ({
    text: `changed a name to ${name(userId)}`,
  }),
  nameMovedBack: ({ userId }, { name }) => ({
    text: `moved ${name(userId)} back in`,
  }),
  nameMerged: ({ userId }, { name }) => ({
    text: `merged a name into ${name(userId)}`,
  }),
  claimTakenBack: ({ userId }, { name }) => ({
    text: `took back a wrong claim of ${name(userId)}`,
  }),
  stayEdited: (event, words) => ({
    text: about(
      event,
      words,
      'changed their moving dates',
      (name) => `changed ${name}’s moving dates`,
    ),
    details: describeEdit<Stay>(event, {
      from: [
        'First day',
        (from) => (from ? words.day(from) : 'from the start'),
      ],
      to: ['Last day', (to) => (to ? words.day(to) : 'none')],
    }),
  }),
  payToChanged: (event, words) => ({
    text: about(
      event,
      words,
      'changed their payment details',
      (name) => `changed ${name}’s payment details`,
    ),
  }),
  memberLeft: ({ lastDay }, { day }) => ({
    text: 'left the flat',
    details: [`Last day: ${day(lastDay)}`],
  }),
  memberRemoved: ({ userId, lastDay }, { name, day }) => ({
    text: `moved ${name(userId)} out`,
    details: [`Last day: ${day(lastDay)}`],
  }),
  absenceAdded: (event, words) => ({
    text: about(
      event,
      words,
      'added days away',
      (name) => `added days away for ${name}`,
    ),
    details: [span(event, words)],
  }),
  absenceEdited: (event, words) => ({
    text: about(
      event,
      words,
      'changed their days away',
      (name) => `changed ${name}’s days away`,
    ),
    details: describeEdit<AbsenceDays>(event, {
      from: ['First day', words.day],
      to: ['Last day', words.day],
    }),
  }),
  absenceDeleted: (event, words) => ({
    text: about(
      event,
      words,
      'deleted days away',
      (name) => `deleted days away for ${name}`,
    ),
    details: [span(event, words)],
  }),
};
