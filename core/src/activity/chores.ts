import { describeTiming } from '../chores/timing.ts';
import type { Chore } from '../contract/chores.ts';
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
> & { schedule: string; isLinked: boolean };

export interface ChoreEvents {
  choreAdded: About;
  choreEdited: About & Edited<ToldFields>;
  choreDeleted: About;
  choreNeeded: About;
  turnDone: About & {
    userId: string;
    assigneeId: string | null;
    isCover: boolean;
  };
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
  const { title, xpValue, notes, checklist, dueDay, rotation, assigneeId } =
    chore;
  return {
    ...{ title, xpValue, notes, checklist, dueDay, rotation, assigneeId },
    schedule: describeTiming(chore),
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

function quoted(text: string): string {
  const letters = [...text.replace(/\s+/g, ' ')];
  const more = letters.length > SHOWN_LENGTH ? '…' : '';
  return text ? `“${letters.slice(0, SHOWN_LENGTH).join('')}${more}”` : 'none';
}

function describeChoreEdit(
  edit: Edited<ToldFields>,
  { name, day }: ActivityWords,
): string[] {
  return describeEdit(edit, {
    title: ['Title', quoted],
    xpValue: ['XP', String],
    notes: ['Notes', quoted],
    checklist: ['Check-list', (steps) => quoted(steps.join(', '))],
    schedule: ['Schedule', String],
    dueDay: ['Due', (dueDay) => (dueDay ? day(dueDay) : 'no day')],
    rotation: ['Order', (order) => order.map(name).join(', ') || 'none'],
    assigneeId: ['Turn', (userId) => (userId ? name(userId) : 'anyone')],
    isLinked: ['Goes round with others', (is) => (is ? 'yes' : 'no')],
  });
}

export const CHORE_SENTENCES: Sentences<ChoreEvents> = {
  choreAdded: ({ title }) => ({ text: `added “${title}”` }),
  choreEdited: (edit, words) => ({
    text: `edited “${edit.title}”`,
    details: describeChoreEdit(edit, words),
  }),
  choreDeleted: ({ title }) => ({ text: `deleted the chore “${title}”` }),
  choreNeeded: ({ title }) => ({ text: `said that “${title}” needs doing` }),
  turnDone: ({ title, userId, assigneeId, isCover }, { name }) => ({
    text: `ticked off “${title}”`,
    details:
      assigneeId === null || assigneeId === userId
        ? undefined
        : [
            `${name(userId)} ${isCover ? 'covered' : 'did it'} for ${name(assigneeId)}`,
          ],
  }),
  turnSkipped: ({ title }) => ({ text: `skipped “${title}”` }),
  turnUndone: ({ title, was }) => ({
    text: `undid the last ${was === 'done' ? 'tick' : 'skip'} of “${title}”`,
  }),
  turnSwapped: ({ title, giverId, takerId }, { name }) => ({
    text: `swapped a turn of “${title}”`,
    details: [`Turn: ${name(giverId)} → ${name(takerId)}`],
  }),
  swapTakenBack: ({ title }) => ({ text: `took back the swap of “${title}”` }),
  turnTaken: ({ title }) => ({ text: `took “${title}”` }),
  turnGivenBack: ({ title }) => ({ text: `gave “${title}” back` }),
  turnForgiven: ({ title, userId }, { name }) => ({
    text: `let ${name(userId)} off a turn of “${title}”`,
  }),
  turnReminded: ({ title, userId }, { name }) => ({
    text: `reminded ${name(userId)} of “${title}”`,
  }),
  turnHandedOver: ({ title, fromId, toId }, { name }) => ({
    text: `evened out “${title}”`,
    details: [`Turn: ${name(fromId)} → ${name(toId)}`],
  }),
  rotationJoined: ({ title, userId }, { name }) => ({
    text: `added ${name(userId)} to the rotation of “${title}”`,
  }),
};
