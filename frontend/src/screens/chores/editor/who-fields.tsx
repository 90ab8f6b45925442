import { companionsOf, listInWords, msg, t, type Chore } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useSection } from '../../../api/flat';
import {
  Chip,
  ChoiceField,
  FieldGroup,
  MemberField,
  Row,
  Text,
} from '../../../components';
import { setValues, type ChoreForm } from './chore-form';
import { RotationOrder } from './rotation-order';
import { useWheelChoice } from './use-wheel-choice';
import { OWN_ORDER } from './wheel-choice';
import { inWords } from '../../schedule/options';

const MOST_NAMED_COMPANIONS = 3;
const ASSIGNMENT_OPTIONS = [
  { value: 'rotation', label: msg('Take turns') },
  { value: 'person', label: msg('One person') },
  { value: 'anyone', label: msg('Anyone') },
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
      ? companionsOf(chore, chores).map(({ title }) =>
          t('“{text}”', { text: title }),
        )
      : [];
  const hint =
    titles.length > MOST_NAMED_COMPANIONS
      ? t(
          'This is also the order of {count, plural, one {# other chore} other {# other chores}}.',
          { count: titles.length },
        )
      : t('This is also the order of {titles}.', {
          titles: listInWords(titles),
        });
  return (
    <FieldGroup
      label={t('Order|of people')}
      error={fieldState.error?.message}
      hint={titles.length > 0 ? hint : undefined}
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

function TurnFields({ form, chore }: WhoFieldsProps): ReactNode {
  const { wheelId, fitting } = useWheelChoice(form, chore);
  const chores = useSection('chores');
  const choices = fitting.map(({ id, choreIds }) => {
    const title = chores.find((each) => each.id === choreIds[0])?.title ?? '';
    const label =
      fitting.length > 1
        ? t('On the wheel with “{title}”', { title })
        : t('On the wheel');
    return { id, label };
  });

  function choose(wheelChoice: string): void {
    if (wheelChoice === (wheelId ?? OWN_ORDER)) return;
    // An emptied order would stop the save from where it can no longer be seen.
    form.resetField('rotation');
    setValues(form, { wheelChoice, sameRotationAs: null });
  }

  return (
    <>
      {choices.length > 0 && (
        <Row wrap gap={8} role="radiogroup" aria-label={t('Order|of people')}>
          {[...choices, { id: OWN_ORDER, label: t('Its own order') }].map(
            ({ id, label }) => (
              <Chip
                key={id}
                role="radio"
                label={label}
                selected={id === (wheelId ?? OWN_ORDER)}
                onPress={() => choose(id)}
              />
            ),
          )}
        </Row>
      )}
      {wheelId === null && <OrderField form={form} chore={chore} />}
    </>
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
        label={t('Who does it')}
        options={inWords(ASSIGNMENT_OPTIONS)}
      />
      {assignment === 'rotation' && <TurnFields form={form} chore={chore} />}
      {assignment === 'person' && (
        <MemberField control={control} name="personId" label={t('Assignee')} />
      )}
      {assignment === 'anyone' && (
        <Text tone="muted">
          {t('It shows for everyone, and whoever does it gets the XP.')}
        </Text>
      )}
    </>
  );
}
