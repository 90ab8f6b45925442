export * from './editing.ts';
export * from './even-out.ts';
export * from './fairness.ts';
export * from './handovers.ts';
export {
  checkLivesHere,
  householdOf,
  isAssigneeAway,
  type Household,
} from './household.ts';
export * from './lists.ts';
export * from './reminder.ts';
export * from './rota.ts';
export * from './turns.ts';
export * from './undo.ts';
