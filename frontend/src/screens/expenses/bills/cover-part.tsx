import {
  formatSpan,
  periodOf,
  required,
  t,
  type BillCover,
  type Timetable,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { useToday } from '../../../api/flat';
import { SegmentedSwitch } from '../../../components';
import { CountChoice } from '../form/count-choice';
import { FormPart } from '../form/form-part';

const SIDES = ['before', 'after'] as const;

interface CoverPartProps {
  covers: BillCover;
  timetable: Timetable;
  /** By room there is always a period, and absences never count. */
  isByRoom: boolean;
  onChange: (covers: BillCover | null) => void;
}

/** The days that the next one is for: those up to its due day, or those from it. */
export function CoverPart({
  covers,
  timetable,
  isByRoom,
  onChange,
}: CoverPartProps): ReactNode {
  const today = useToday();
  const title = t('Covers|the days that a bill is for');
  const options = SIDES.map((side) => ({
    value: side,
    label: formatSpan(
      required(
        periodOf(
          { ...timetable, covers: { ...covers, side } },
          timetable.dueDay,
        ),
      ),
      today,
    ),
  }));
  return (
    <FormPart
      title={title}
      onRemove={isByRoom ? undefined : () => onChange(null)}
    >
      <SegmentedSwitch
        label={title}
        options={options}
        value={covers.side}
        onChange={(side) => onChange({ ...covers, side })}
      />
      {!isByRoom && (
        <CountChoice
          count={covers.count}
          onChange={(count) => onChange({ ...covers, count })}
        />
      )}
    </FormPart>
  );
}
