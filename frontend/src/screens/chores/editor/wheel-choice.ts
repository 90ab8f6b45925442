import {
  usualWheelFor,
  wheelMisfitOf,
  type Chore,
  type Timing,
  type Wheel,
} from '@flatmate/core';

/** A new chore's choice, until someone makes one: the wheel if it is due once in each round, and else its own order. */
export const USUAL = 'usual';
export const OWN_ORDER = 'own';

export type WheelValues = Omit<Timing, 'dueDay'> &
  Pick<Chore, 'assignment'> & {
    isWhenNeeded: boolean;
    /** `USUAL`, `OWN_ORDER` or a wheel's id. */
    wheelChoice: string;
  };

/** The wheels that could take the chore as the form has it. */
export function wheelsFitting(
  values: WheelValues,
  wheels: readonly Wheel[],
  choreId?: string,
): Wheel[] {
  if (values.isWhenNeeded || values.assignment !== 'rotation') return [];
  return wheels.filter(({ jobs }) => {
    const others = jobs.flat().filter(({ id }) => id !== choreId);
    return !wheelMisfitOf(
      [values, ...others].map((each) => ({
        title: '',
        repeatFrom: 'due',
        ...each,
      })),
    );
  });
}

export function chosenWheelIdOf(
  values: WheelValues,
  wheels: readonly Wheel[],
  choreId?: string,
): string | null {
  const fitting = wheelsFitting(values, wheels, choreId);
  const wheel =
    values.wheelChoice === USUAL
      ? usualWheelFor(values, fitting)
      : fitting.find(({ id }) => id === values.wheelChoice);
  return wheel?.id ?? null;
}
