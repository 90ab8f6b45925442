import {
  addDays,
  countOf,
  createChore,
  startOfWeek,
  suggestStarter,
  type Chore,
  type Household,
  type NewChore,
} from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useCreateChore, useHousehold } from '../../api/chores';
import { useMyId, useNameOf, useSection } from '../../api/flat';
import { Button, CheckboxCard, Panel } from '../../components';
import { joinParts } from '../wording';
import { DRAFT_IDENTITY } from './editor/chore-form';

// The largest first, so that the small ones even out what is left.
const STARTERS = [
  { title: 'Clean the bathroom', xpValue: 20, icon: 'shower' },
  { title: 'Clean the kitchen', xpValue: 15, icon: 'stove' },
  { title: 'Vacuum', xpValue: 15, icon: 'vacuum-outline' },
  { title: 'Mop the floors', xpValue: 15, icon: 'pail-outline' },
  { title: 'Tidy the living room', xpValue: 10, icon: 'sofa-outline' },
  { title: 'Take out the bins', xpValue: 5, icon: 'trash-can-outline' },
] as const;
type Starter = (typeof STARTERS)[number];

/** Weekly, round everyone, and first due on the coming Sunday. */
function planStarters(
  starters: Starter[],
  existing: Chore[],
  household: Household,
): NewChore[] {
  const chores = [...existing];
  return starters.map(({ title, xpValue }) => {
    const input: NewChore = {
      title,
      xpValue,
      frequency: 'weekly',
      dueDay: addDays(startOfWeek(addDays(household.today, 1)), 6),
      rotation: [...household.members.keys()],
    };
    const draft = createChore(input, DRAFT_IDENTITY, household);
    const assigneeId = suggestStarter(draft, chores, household);
    chores.push(
      createChore({ ...input, assigneeId }, DRAFT_IDENTITY, household),
    );
    return { ...input, assigneeId };
  });
}

/** The usual chores that the flat lacks, to tick and add. There is no button while none is ticked. */
export function useStarterChores(onAdded: () => void): {
  cards: ReactNode;
  button: ReactNode;
} {
  const household = useHousehold();
  const myId = useMyId();
  const nameOf = useNameOf();
  const create = useCreateChore();
  const synced = useSection('chores');
  // The list stands still while its chores arrive one by one.
  const [held, hold] = useState<Chore[] | null>(null);
  const [leftOut, setLeftOut] = useState<Starter[]>([]);
  const existing = (held ?? synced).filter(
    ({ status }) => status === 'pending',
  );
  const offered = STARTERS.filter((starter) =>
    existing.every(({ title }) => title !== starter.title),
  );
  const plan = planStarters(
    offered.filter((starter) => !leftOut.includes(starter)),
    existing,
    household,
  );

  async function add(): Promise<void> {
    hold(synced);
    for (const chore of plan) {
      if (!(await create.attempt(chore))) return hold(null);
    }
    onAdded();
  }

  const cards = offered.map((starter) => {
    const firstId = plan.find(
      ({ title }) => title === starter.title,
    )?.assigneeId;
    const isChosen = !leftOut.includes(starter);
    return (
      <CheckboxCard
        key={starter.title}
        dense
        icon={starter.icon}
        title={starter.title}
        subtitle={joinParts(
          `${starter.xpValue} XP`,
          firstId &&
            (firstId === myId ? 'you start' : `${nameOf(firstId)} starts`),
        )}
        checked={isChosen}
        disabled={held !== null}
        onToggle={() =>
          setLeftOut(
            isChosen
              ? [...leftOut, starter]
              : leftOut.filter((each) => each !== starter),
          )
        }
      />
    );
  });
  const button =
    plan.length === 0 ? null : (
      <Button
        label={`Add ${countOf(plan.length, 'chore')}`}
        loading={held !== null}
        onPress={() => void add()}
      />
    );
  return { cards, button };
}

export function StarterChores({ onAdded }: { onAdded: () => void }): ReactNode {
  const { cards, button } = useStarterChores(onAdded);
  return (
    <Panel
      title="No chores yet"
      subtitle="Add your own, or start with these. Everyone takes turns, every week."
    >
      {cards}
      {button}
    </Panel>
  );
}
