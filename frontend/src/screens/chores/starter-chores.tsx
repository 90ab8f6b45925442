import {
  addDays,
  msg,
  NO_TIMING,
  startOfWeek,
  t,
  usualWheelFor,
  type Chore,
} from '@flatmate/core';
import { useRef, useState, type ReactNode } from 'react';
import { useCreateChore, useHousehold } from '../../api/chores';
import { useSection } from '../../api/flat';
import { useCreateWheel } from '../../api/wheels';
import { Button, CheckboxCard, Panel } from '../../components';
import { describeXp } from './wording';

// prettier-ignore
const STARTERS = [
  { starter: 'bathroom', title: msg('Clean the bathroom'), xpValue: 20, icon: 'shower' },
  { starter: 'kitchen', title: msg('Clean the kitchen'), xpValue: 15, icon: 'stove' },
  { starter: 'vacuum', title: msg('Vacuum|a chore'), xpValue: 15, icon: 'vacuum-outline' },
  { starter: 'floors', title: msg('Mop the floors'), xpValue: 15, icon: 'pail-outline' },
  { starter: 'livingRoom', title: msg('Tidy the living room'), xpValue: 10, icon: 'sofa-outline' },
  { starter: 'bins', title: msg('Take out the bins'), xpValue: 5, icon: 'trash-can-outline' },
] as const;
type Starter = (typeof STARTERS)[number];

/** The usual chores that the flat lacks, to tick and put on a wheel for everyone. There is no button while none is ticked. */
export function useStarterChores(onAdded: () => void): {
  cards: ReactNode;
  button: ReactNode;
} {
  const { today, wheels, members } = useHousehold();
  const create = useCreateChore();
  const createWheel = useCreateWheel();
  const synced = useSection('chores');
  // The list stands still while its chores arrive one by one.
  const [held, hold] = useState<Chore[] | null>(null);
  const [leftOut, setLeftOut] = useState<Starter[]>([]);
  // Those that were added before a failure go on the wheel at the next try.
  const addedIds = useRef<string[]>([]);
  const offered = STARTERS.filter(
    (each) =>
      !(held ?? synced).some(
        ({ starter, status }) =>
          status === 'pending' && starter === each.starter,
      ),
  );
  const chosen = offered.filter((each) => !leftOut.includes(each));

  async function add(): Promise<void> {
    hold(synced);
    const frequency = 'weekly';
    const wheelId = usualWheelFor(
      { ...NO_TIMING, frequency },
      wheels.filter(({ order }) => order === null),
    )?.id;
    const comingSunday = addDays(startOfWeek(addDays(today, 1)), 6);
    for (const { starter, title, xpValue } of chosen) {
      const added = await create.attempt({
        ...{ starter, title: t(title), xpValue, frequency, wheelId },
        dueDay: comingSunday,
        rotation: [...members.keys()],
      });
      if (!added) return hold(null);
      addedIds.current.push(added.answer.id);
    }
    if (!wheelId) await createWheel.attempt({ choreIds: addedIds.current });
    onAdded();
  }

  const cards = offered.map((each) => {
    const isChosen = chosen.includes(each);
    return (
      <CheckboxCard
        key={each.starter}
        dense
        icon={each.icon}
        title={t(each.title)}
        subtitle={describeXp(each.xpValue)}
        checked={isChosen}
        disabled={held !== null}
        onToggle={() =>
          setLeftOut(
            isChosen
              ? [...leftOut, each]
              : leftOut.filter((other) => other !== each),
          )
        }
      />
    );
  });
  const button =
    chosen.length === 0 ? null : (
      <Button
        label={t('{count, plural, one {Add # chore} other {Add # chores}}', {
          count: chosen.length,
        })}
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
      title={t('No chores yet')}
      subtitle={t(
        'Add your own, or start with these. Everyone takes turns, every week.',
      )}
    >
      {cards}
      {button}
    </Panel>
  );
}
