import type { Day } from '../calendar/day.ts';
import type { AbsenceDays, Stay } from '../contract/people.ts';
import { msg, t } from '../language/translate.ts';
import { describeEdit, type Edited, type Sentences } from './sentences.ts';

interface About {
  userId: string;
}

interface OfName {
  /** The name as it was before it became someone. Not in what 1.1 recorded. */
  nameId?: string;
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
  memberJoined: { claimed: boolean } & OfName;
  nameAdded: About;
  nameCorrected: About;
  nameMovedBack: About;
  nameDeleted: object;
  nameMerged: About & OfName;
  claimTakenBack: About & OfName & { claimerId?: string };
  statementOffered: About;
  statementClaimed: Required<OfName>;
  leaverAccessChanged: About & { readOnly: boolean };
  stayEdited: About & Edited<Stay>;
  payToChanged: About;
  memberLeft: { lastDay: Day };
  memberRemoved: About & { lastDay: Day };
  absenceAdded: About & AbsenceDays;
  absenceEdited: About & Edited<AbsenceDays>;
  absenceDeleted: About & AbsenceDays;
}

const asItIs = (text: string): string => text;

type Words = Parameters<Sentences<PeopleEvents>['nameAdded']>[1];

/** `other` is a `msg` about somebody else, and `own` one about oneself. */
function about(
  { userId }: About,
  { actorId, actor, name }: Words,
  other: string,
  own = other,
): string {
  return t(userId === actorId ? own : other, { actor, name: name(userId) });
}

function span({ from, to }: AbsenceDays, { day }: Words): string {
  return from === to
    ? day(from)
    : t('{from} to {to}', { from: day(from), to: day(to) });
}

function lastDayIn({ lastDay }: { lastDay: Day }, { day }: Words): string[] {
  return [t('Last day: {day}', { day: day(lastDay) })];
}

export const PEOPLE_SENTENCES: Sentences<PeopleEvents> = {
  flatCreated: (_, { actor }) => ({
    text: t('{actor} created the flat', { actor }),
  }),
  flatEdited: (edit, { actor, name }) => ({
    text: t('{actor} changed the flat’s settings', { actor }),
    details: describeEdit(edit, {
      name: [msg('Name'), asItIs],
      currency: [msg('Currency'), asItIs],
      timeZone: [msg('Time zone'), asItIs],
      adminId: [msg('Admin'), name],
    }),
  }),
  inviteCodeChanged: (_, { actor }) => ({
    text: t('{actor} made a new invite code', { actor }),
  }),
  memberJoined: ({ claimed, nameId }, { actor, name }) => ({
    text: nameId
      ? t('{actor} joined the flat as “{name}”', { actor, name: name(nameId) })
      : claimed
        ? t('{actor} joined the flat, and claimed a name', { actor })
        : t('{actor} joined the flat', { actor }),
  }),
  nameAdded: (event, words) => ({
    text: about(event, words, msg('{actor} added {name} to the flat')),
  }),
  nameCorrected: (event, words) => ({
    text: about(event, words, msg('{actor} changed a name to {name}')),
  }),
  nameMovedBack: (event, words) => ({
    text: about(event, words, msg('{actor} moved {name} back in')),
  }),
  nameDeleted: (_, { actor }) => ({
    text: t('{actor} deleted a name that was added by mistake', { actor }),
  }),
  nameMerged: ({ userId, nameId }, { actor, name }) => ({
    text: nameId
      ? t('{actor} merged “{merged}” into {name}', {
          actor,
          merged: name(nameId),
          name: name(userId),
        })
      : t('{actor} merged a name into {name}', { actor, name: name(userId) }),
  }),
  claimTakenBack(
    { userId, nameId = userId, claimerId },
    { actor, actorId, name },
  ) {
    const values = { actor, name: name(nameId) };
    return {
      text:
        claimerId && claimerId !== actorId
          ? t('{actor} took back {claimer}’s claim of “{name}”', {
              ...values,
              claimer: name(claimerId),
            })
          : t('{actor} took back a wrong claim of “{name}”', values),
    };
  },
  statementOffered: (event, words) => ({
    text: about(
      event,
      words,
      msg('{actor} invited {name} to see their statement'),
    ),
  }),
  statementClaimed: ({ nameId }, { actor, name }) => ({
    text: t('{actor} claimed the statement of “{name}”', {
      actor,
      name: name(nameId),
    }),
  }),
  leaverAccessChanged: (event, words) => ({
    text: about(
      event,
      words,
      event.readOnly
        ? msg('{actor} made {name}’s statement read-only')
        : msg('{actor} let {name} record their own payments'),
    ),
  }),
  stayEdited: (event, words) => ({
    text: about(
      event,
      words,
      msg('{actor} changed {name}’s moving dates'),
      msg('{actor} changed their moving dates'),
    ),
    details: describeEdit<Stay>(event, {
      from: [
        msg('First day'),
        (from) => (from ? words.day(from) : t('from the start')),
      ],
      to: [
        msg('Last day'),
        (to) => (to ? words.day(to) : t('none|a field with no value')),
      ],
    }),
  }),
  payToChanged: (event, words) => ({
    text: about(
      event,
      words,
      msg('{actor} changed {name}’s payment details'),
      msg('{actor} changed their payment details'),
    ),
  }),
  memberLeft: (event, words) => ({
    text: t('{actor} left the flat', { actor: words.actor }),
    details: lastDayIn(event, words),
  }),
  memberRemoved: (event, words) => ({
    text: about(event, words, msg('{actor} moved {name} out')),
    details: lastDayIn(event, words),
  }),
  absenceAdded: (event, words) => ({
    text: about(
      event,
      words,
      msg('{actor} added days away for {name}'),
      msg('{actor} added days away'),
    ),
    details: [span(event, words)],
  }),
  absenceEdited: (event, words) => ({
    text: about(
      event,
      words,
      msg('{actor} changed {name}’s days away'),
      msg('{actor} changed their days away'),
    ),
    details: describeEdit<AbsenceDays>(event, {
      from: [msg('First day'), words.day],
      to: [msg('Last day'), words.day],
    }),
  }),
  absenceDeleted: (event, words) => ({
    text: about(
      event,
      words,
      msg('{actor} deleted days away for {name}'),
      msg('{actor} deleted days away'),
    ),
    details: [span(event, words)],
  }),
};
