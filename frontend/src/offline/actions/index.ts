import type { ActionKind } from '../action-kind';
import { completeChore, tickStep } from './chores';
import { seeNotices } from './notices';
import {
  addItem,
  clearBought,
  deleteItem,
  editItem,
  tickItem,
  untickItem,
} from './shopping';

/** Phones store these names and their payloads, so later releases must keep reading them. */
export const ACTION_KINDS = {
  completeChore,
  tickStep,
  addItem,
  editItem,
  tickItem,
  untickItem,
  deleteItem,
  clearBought,
  seeNotices,
} satisfies Record<string, ActionKind<unknown>>;

type Kinds = typeof ACTION_KINDS;
export type ActionName = keyof Kinds;

type TypesOf<Name extends ActionName> =
  Kinds[Name] extends ActionKind<infer Payload, infer Answer>
    ? { payload: Payload; answer: Answer }
    : never;
export type PayloadOf<Name extends ActionName> = TypesOf<Name>['payload'];
export type AnswerOf<Name extends ActionName> = TypesOf<Name>['answer'];
