import type { Day } from '@flatmate/core';
import type { Labelled } from './field-frame';

export interface DayProps extends Labelled {
  min?: Day;
  max?: Day;
}

export interface Controlled {
  /** `YYYY-MM-DD` or `HH:MM`; empty when there is none. */
  value: string;
  onChange: (value: string) => void;
}

export interface MomentInputProps extends DayProps, Controlled {
  mode: 'date' | 'time';
  valueInWords: string | undefined;
}
