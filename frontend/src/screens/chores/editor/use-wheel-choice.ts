import type { Chore, Wheel } from '@flatmate/core';
import { useWatch } from 'react-hook-form';
import { useHousehold } from '../../../api/chores';
import type { ChoreForm, ChoreValues } from './chore-form';
import { chosenWheelIdOf, wheelsFitting } from './wheel-choice';

/** The wheel that saving would put the chore on, and those that it could go on. */
export function useWheelChoice(
  { control }: ChoreForm,
  chore: Chore | undefined,
): { wheelId: string | null; fitting: Wheel[] } {
  const { wheels } = useHousehold();
  const values = useWatch({
    control,
    compute: ({ title, notes, checklist, ...rest }: ChoreValues) => rest,
  });
  return {
    wheelId: chosenWheelIdOf(values, wheels, chore?.id),
    fitting: wheelsFitting(values, wheels, chore?.id),
  };
}
