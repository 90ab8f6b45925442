import { listInWords, type Day } from '../calendar/index.ts';
import { describeTiming, timingOf, type Timing } from '../chores/timing.ts';
import type { Chore } from '../contract/chores.ts';
import { msg, t } from '../language/index.ts';
import {
  describeEdit,
  editBetween,
  type ActivityWords,
  type Edited,
  type Sentences,
} from './sentences.ts';

interface About {
  choreId: string;
  title: string;
}

type ToldFields = Pick<
  Chore,
  | 'title'
  | 'xpValue'
  | 'notes'
  | 'checklist'
  | 'dueDay'
  | 'rotation'
  | 'assigneeId'
> & {
  /** Text only in an entry from 1.1 that could not be read back. */
  schedule: Omit<Timing, 'dueDay'> | string;
  isLinked: boolean;
  isOnWheel: boolean;
};

interface WheelFields {
  titles: string[];
  order: string[] | null;
}

export interface ChoreEvents {
  choreAdded: About;
  choreEdited: About & Edited<ToldFields>;
  choreDeleted: About;
  choreNeeded: About;
  turnDone: About & {
    userId: string;
    assigneeId: string | null;
    /** Not in entries from 1.1. */
    ownerId?: string | null;
    isCover: boolean;
  };
  turnMissed: About & { userId: string; dueDay: Day };
  turnMoved: About & { from: Day; to: Day };
  chorePaused: About & { until: Day | null };
  choreResumed: About;
  wheelAdded: WheelFields;
  wheelEdited: Edited<WheelFields>;
  wheelDeleted: Pick<WheelFields, 'titles'>;
  turnSkipped: About;
  turnUndone: About & { was: 'done' | 'skipped' };
  turnSwapped: About & { giverId: string; takerId: string };
  swapTakenBack: About;
  turnTaken: About;
  turnGivenBack: About;
  turnForgiven: About & { userId: string };
  turnReminded: About & { userId: string };
  turnHandedOver: About & { fromId: string; toId: string };
  rotationJoined: About & { userId: string };
}

function toldFieldsOf(chore: Chore): ToldFields {
  const { title, xpValue, notes, checklist, rotation, assigneeId } = chore;
  const { dueDay, ...timing } = timingOf(chore);
  const passesOn = chore.assignment === 'rotation' ? chore.passesOn : 'turn';
  return {
    ...{ title, xpValue, notes, checklist, dueDay, rotation, assigneeId },
    schedule: { ...timing, passesOn },
    isOnWheel: chore.wheelId !== null,
    isLinked: chore.sharedRotationId !== null,
  };
}

export function choreEditedEvent(
  before: Chore,
  after: Chore,
): { kind: 'choreEdited' } & ChoreEvents['choreEdited'] {
  return {
    kind: 'choreEdited',
    choreId: after.id,
    title: after.title,
    ...editBetween(toldFieldsOf(before), toldFieldsOf(after)),
  };
}

const SHOWN_LENGTH = 60;

const none = (): string => t('none|a field with no value');
const yesOrNo = (is: boolean): string => (is ? t('yes') : t('no'));
const quotedList = (texts: string[]): string => quoted(texts.join(', '));

function quoted(text: string): string {
  const letters = [...text.replace(/\s+/g, ' ')];
  const more = letters.length > SHOWN_LENGTH ? '…' : '';
  return text
    ? t('“{text}”', { text: letters.slice(0, SHOWN_LENGTH).join('') + more })
    : none();
}

function describeChoreEdit(
  edit: Edited<ToldFields>,
  { name, day }: ActivityWords,
): string[] {
  return describeEdit(edit, {
    title: [msg('Title'), quoted],
    xpValue: [msg('XP'), String],
    notes: [msg('Notes'), quoted],
    checklist: [msg('Check-list'), quotedList],
    schedule: [
      msg('Schedule'),
      (timing) =>
        typeof timing === 'string'
          ? timing
          : describeTiming({ ...timing, assignment: 'rotation' }),
    ],
    dueDay: [msg('Due'), (dueDay) => (dueDay ? day(dueDay) : t('no day'))],
    rotation: [
      msg('Order|of people'),
      (order) => order.map(name).join(', ') || none(),
    ],
    assigneeId: [
      msg('Turn'),
      (userId) => (userId ? name(userId) : t('anyone')),
    ],
    isLinked: [msg('Goes round with others'), yesOrNo],
    isOnWheel: [msg('On a wheel'), yesOrNo],
  });
}

const handedOver = (fromId: string, toId: string, { name }: ActivityWords) => [
  t('Turn: {from} → {to}', { from: name(fromId), to: name(toId) }),
];

function describeTick(
  { userId, assigneeId, ownerId, isCover }: ChoreEvents['turnDone'],
  { name, actorId }: ActivityWords & { actorId: string | null },
): string[] | undefined {
  const forId =
    isCover || assigneeId === userId ? (ownerId ?? assigneeId) : assigneeId;
  if (forId === null || forId === userId) {
    return userId === actorId
      ? undefined
      : [t('{name} did it', { name: name(userId) })];
  }
  const names = { name: name(userId), other: name(forId) };
  return [
    isCover
      ? t('{name} covered for {other}', names)
      : t('{name} did it for {other}', names),
  ];
}

export const CHORE_SENTENCES: Sentences<ChoreEvents> = {
  choreAdded: ({ title }, { actor }) => ({
    text: t('{actor} added “{title}”', { actor, title }),
  }),
  choreEdited: (edit, words) => ({
    text: t('{actor} edited “{title}”', {
      actor: words.actor,
      title: edit.title,
    }),
    details: describeChoreEdit(edit, words),
  }),
  choreDeleted: ({ title }, { actor }) => ({
    text: t('{actor} deleted the chore “{title}”', { actor, title }),
  }),
  choreNeeded: ({ title }, { actor }) => ({
    text: t('{actor} said that “{title}” needs doing', { actor, title }),
  }),
  chorePaused: ({ title, until }, { actor, day }) => ({
    text: until
      ? t('{actor} paused “{title}” until {day}', {
          actor,
          title,
          day: day(until),
        })
      : t('{actor} paused “{title}”', { actor, title }),
  }),
  choreResumed: ({ title }, { actor }) => ({
    text: t('{actor} resumed “{title}”', { actor, title }),
  }),
  turnDone: (tick, words) => ({
    text: t('{actor} ticked off “{title}”', {
      actor: words.actor,
      title: tick.title,
    }),
    details: describeTick(tick, words),
  }),
  turnSkipped: ({ title }, { actor }) => ({
    text: t('{actor} skipped “{title}”', { actor, title }),
  }),
  turnMissed: ({ title, userId, dueDay }, { name, day }) => ({
    text: t('A turn of “{title}” was missed', { title }),
    details: [`${name(userId)} · ${day(dueDay)}`],
  }),
  turnMoved: ({ title, from, to }, { actor, day }) => ({
    text: t('{actor} moved a turn of “{title}”', { actor, title }),
    details: [`${day(from)} → ${day(to)}`],
  }),
  turnUndone: ({ title, was }, { actor }) => ({
    text:
      was === 'done'
        ? t('{actor} undid the last tick of “{title}”', { actor, title })
        : t('{actor} undid the last skip of “{title}”', { actor, title }),
  }),
  turnSwapped: ({ title, giverId, takerId }, words) => ({
    text: t('{actor} swapped a turn of “{title}”', {
      actor: words.actor,
      title,
    }),
    details: handedOver(giverId, takerId, words),
  }),
  swapTakenBack: ({ title }, { actor }) => ({
    text: t('{actor} took back the swap of “{title}”', { actor, title }),
  }),
  turnTaken: ({ title }, { actor }) => ({
    text: t('{actor} took “{title}”', { actor, title }),
  }),
  turnGivenBack: ({ title }, { actor }) => ({
    text: t('{actor} gave “{title}” back', { actor, title }),
  }),
  turnForgiven: ({ title, userId }, { actor, name }) => ({
    text: t('{actor} let {name} off a turn of “{title}”', {
      actor,
      name: name(userId),
      title,
    }),
  }),
  turnReminded: ({ title, userId }, { actor, name }) => ({
    text: t('{actor} reminded {name} of “{title}”', {
      actor,
      name: name(userId),
      title,
    }),
  }),
  turnHandedOver: ({ title, fromId, toId }, words) => ({
    text: t('{actor} evened out “{title}”', { actor: words.actor, title }),
    details: handedOver(fromId, toId, words),
  }),
  rotationJoined: ({ title, userId }, { actor, name }) => ({
    text: t('{actor} added {name} to the rotation of “{title}”', {
      actor,
      name: name(userId),
      title,
    }),
  }),
  wheelAdded: ({ titles }, { actor }) => ({
    text: t(
      '{actor} put {count, plural, one {# chore} other {# chores}} on a wheel',
      { actor, count: titles.length },
    ),
    details: [quotedList(titles)],
  }),
  wheelEdited: (edit, { actor, name }) => ({
    text: t('{actor} changed a wheel', { actor }),
    details: describeEdit(edit, {
      titles: [msg('Chores'), quotedList],
      order: [
        msg('Order|of people'),
        (order) =>
          order ? listInWords(order.map(name)) : t('Everyone who lives here'),
      ],
    }),
  }),
  wheelDeleted: ({ titles }, { actor }) => ({
    text: t(
      '{actor} took {count, plural, one {# chore} other {# chores}} off a wheel',
      { actor, count: titles.length },
    ),
    details: [quotedList(titles)],
  }),
};
