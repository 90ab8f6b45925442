import type { Chore, StepTick } from '../contract/chores.ts';
import { phrase } from '../language/index.ts';
import { RuleError } from '../rule-error.ts';
import { checkCurrentTurn, checkNotArchived } from './settling.ts';

export function checkedTextsOf({ checklist, checkedSteps }: Chore): string[] {
  return checklist.filter((_, step) => checkedSteps.includes(step));
}

/** Ticks follow their text, so that they outlast an edit of the list. */
export function stepsReading(texts: string[], checklist: string[]): number[] {
  const unmatched = [...texts];
  return checklist.flatMap((text, step) => {
    const at = unmatched.indexOf(text);
    if (at < 0) return [];
    unmatched.splice(at, 1);
    return step;
  });
}

/** Returns the same object for a tick that changes nothing, or whose turn is over. */
export function tickStep(
  chore: Chore,
  { turn = chore.turn, step, text, checked }: StepTick,
): Chore {
  checkNotArchived(chore);
  if (turn < chore.turn) return chore;
  checkCurrentTurn(chore, turn);
  const { checklist, checkedSteps } = chore;
  const hasMoved = text !== undefined && checklist[step] !== text;
  const meant = hasMoved ? checklist.indexOf(text) : step;
  if (checklist[meant] === undefined) {
    throw new RuleError(
      'missing',
      phrase(
        'stepNotFound',
        'That step is not on the check-list of “{title}”',
        { title: chore.title },
      ),
      { field: 'step' },
    );
  }
  if (checkedSteps.includes(meant) === checked) return chore;
  return {
    ...chore,
    checkedSteps: checked
      ? [...checkedSteps, meant].sort((a, b) => a - b)
      : checkedSteps.filter((other) => other !== meant),
  };
}
