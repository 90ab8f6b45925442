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
  stayEdited: (event, { name, day }) => ({
    text: `changed when ${name(event.userId)} lives here`,
    details: describeEdit<Stay>(event, {
      from: ['First day', (from) => (from ? day(from) : 'from the start')],
      to: ['Last day', (to) => (to ? day(to) : 'none')],
    }),
  }),
  payToChanged: ({ userId }, { name }) => ({
    text: `changed how to pay ${name(userId)}`,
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
    text: `marked ${words.name(event.userId)} as away`,
    details: [span(event, words)],
  }),
  absenceEdited: (event, { name, day }) => ({
    text: `changed when ${name(event.userId)} is away`,
    details: describeEdit<AbsenceDays>(event, {
      from: ['First day', day],
      to: ['Last day', day],
    }),
  }),
  absenceDeleted: (event, words) => ({
    text: `deleted an absence of ${words.name(event.userId)}`,
    details: [span(event, words)],
  }),
};
