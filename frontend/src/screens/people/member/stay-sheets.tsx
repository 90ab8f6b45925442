import { changedFields, dayField, type Member } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import * as z from 'zod';
import { useToday } from '../../../api/flat';
import { useEditMember, useMoveBack } from '../../../api/people';
import {
  DayField,
  FormSheet,
  useSubmit,
  useZodForm,
} from '../../../components';
import { FirstDayField } from '../arriving/first-day-field';

interface StaySheetProps {
  member: Member;
  onClose: () => void;
}

const livingHere = z.object({
  movedIn: dayField.nullable(),
  movedOut: z.string(),
});
const movedAway = livingHere.extend({ movedOut: dayField });
const movingBack = z.object({ movedIn: dayField });

/** Corrects the latest stay. Someone who still lives here gets a last day by moving out. */
export function StaySheet({ member, onClose }: StaySheetProps): ReactNode {
  const today = useToday();
  const hasLeft = member.status === 'left';
  const edit = useEditMember(member.userId);
  const [opened] = useState({
    movedIn: member.stays.at(-1)?.from ?? null,
    movedOut: member.stays.at(-1)?.to ?? '',
  });
  const form = useZodForm(hasLeft ? movedAway : livingHere, opened);
  const submission = useSubmit(
    form,
    (dates) => edit.run(changedFields(opened, dates)),
    onClose,
  );
  return (
    <FormSheet
      title="Days lived here"
      submission={submission}
      onClose={onClose}
    >
      <FirstDayField
        control={form.control}
        name="movedIn"
        label="Moved in"
        alreadyLabel="From the start"
      />
      {hasLeft && (
        <DayField
          control={form.control}
          name="movedOut"
          label="Last day"
          max={today}
        />
      )}
    </FormSheet>
  );
}

export function MoveBackSheet({ member, onClose }: StaySheetProps): ReactNode {
  const form = useZodForm(movingBack, { movedIn: useToday() });
  const submission = useSubmit(form, useMoveBack(member.userId).run, onClose);
  return (
    <FormSheet
      title="Move back in"
      submission={submission}
      submitLabel="Move in"
      onClose={onClose}
    >
      <DayField control={form.control} name="movedIn" label="First day" />
    </FormSheet>
  );
}
