import {
  countOf,
  createChore,
  suggestStarter,
  type Chore,
  type NewChore,
} from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useCreateChore, useHousehold } from '../../api/chores';
import { useToday } from '../../api/flat';
import { Button, CheckboxCard, Panel } from '../../components';
import { DRAFT_IDENTITY } from './editor/chore-form';

const STARTERS = [
  { title: 'Take out the bins', xpValue: 5, icon: 'trash-can-outline' },
  { title: 'Clean the bathroom', xpValue: 20, icon: 'shower' },
  { title: 'Clean the kitchen', xpValue: 15, icon: 'stove' },
] as const;

export function StarterChores({ onAdded }: { onAdded: () => void }): ReactNode {
  const household = useHousehold();
  const today = useToday();
  const create = useCreateChore();
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const chosen = STARTERS.filter(({ title }) => !leftOut.includes(title));

  async function add(): Promise<void> {
    const added: Chore[] = [];
    for (const { title, xpValue } of chosen) {
      const input: NewChore = {
        title,
        xpValue,
        frequency: 'weekly',
        dueDay: today,
        rotation: [...household.members.keys()],
      };
      const draft = createChore(input, DRAFT_IDENTITY, household);
      const assigneeId = suggestStarter(draft, added, household);
      const saved = await create.attempt({ ...input, assigneeId });
      if (saved === null) return;
      added.push(saved.answer);
    }
    onAdded();
  }

  return (
    <Panel
      title="No chores yet"
      subtitle="Add your own, or start with these. Everyone takes turns."
    >
      {STARTERS.map(({ title, xpValue, icon }) => (
        <CheckboxCard
          key={title}
          icon={icon}
          title={title}
          subtitle={`Every week · ${xpValue} XP`}
          checked={!leftOut.includes(title)}
          onToggle={() =>
            setLeftOut(
              leftOut.includes(title)
                ? leftOut.filter((each) => each !== title)
                : [...leftOut, title],
            )
          }
        />
      ))}
      <Button
        label={`Add ${countOf(chosen.length, 'chore')}`}
        disabled={chosen.length === 0}
        loading={create.isPending}
        onPress={() => void add()}
      />
    </Panel>
  );
}
