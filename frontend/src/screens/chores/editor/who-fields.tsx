import { companionsOf, listInWords, countOf, type Chore } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useSection } from '../../../api/flat';
import {
  ChoiceField,
  FieldGroup,
  MemberField,
  Text,
} from '../../../components';
import { setValues, type ChoreForm } from './chore-form';
import { RotationOrder } from './rotation-order';

const MOST_NAMED_COMPANIONS = 3;
const ASSIGNMENT_OPTIONS = [
  { value: 'rotation', label: 'Take turns' },
  { value: 'person', label: 'One person' },
  { value: 'anyone', label: 'Anyone' },
];

interface WhoFieldsProps {
  form: ChoreForm;
  /** The chore being edited. */
  chore: Chore | undefined;
}

function OrderField({ form, chore }: WhoFieldsProps): ReactNode {
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'rotation' });
  const keepsLink = useWatch({ control, name: 'sameRotationAs' }) === chore?.id;
  const chores = useSection('chores');
  const titles =
    chore && keepsLink
      ? companionsOf(chore, chores).map(({ title }) => `“${title}”`)
      : [];
  const companions =
    titles.length > MOST_NAMED_COMPANIONS
      ? countOf(titles.length, 'other chore')
      : listInWords(titles);
  return (
    <FieldGroup
      label="Order"
      error={fieldState.error?.message}
      hint={companions ? `This is also the order of ${companions}.` : undefined}
    >
      <RotationOrder
        order={field.value}
        onChange={(rotation) => {
          if (rotation.join() === field.value.join()) return;
          // An order of its own is no longer the other chore's, and a new chore starts at its top again.
          setValues(form, {
            rotation,
            ...(!keepsLink && { sameRotationAs: null }),
            ...(!chore && { starterId: null }),
          });
        }}
      />
    </FieldGroup>
  );
}

export function WhoFields({ form, chore }: WhoFieldsProps): ReactNode {
  const { control } = form;
  const assignment = useWatch({ control, name: 'assignment' });
  return (
    <>
      <ChoiceField
        control={control}
        name="assignment"
        label="Who does it"
        options={ASSIGNMENT_OPTIONS}
      />
      {assignment === 'rotation' && <OrderField form={form} chore={chore} />}
      {assignment === 'person' && (
        <MemberField control={control} name="personId" label="Assignee" />
      )}
      {assignment === 'anyone' && (
        <Text tone="muted">
          It shows for everyone, and whoever does it gets the XP.
        </Text>
      )}
    </>
  );
}
