import {
  absenceDaysSchema,
  addDays,
  changedFields,
  describeDayCount,
  t,
  type AbsenceDays,
  type MemberAbsence,
} from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useNameOf, useToday } from '../../api/flat';
import { useDeleteAbsence, useEditAbsence } from '../../api/people';
import {
  Card,
  FormSheet,
  OverflowMenu,
  showToast,
  useSubmit,
  useZodForm,
} from '../../components';
import { describeSpan } from '../chores/wording';
import { deleteAfterAsking } from '../delete-after-asking';
import {
  confirmDays,
  DayChanges,
  useDayChangesInWords,
} from '../expenses/resplit/day-changes';
import { joinParts } from '../wording';
import { SpanFields } from './span-fields';

interface AbsenceSheetProps {
  userId: string;
  /** A new one has no id. */
  absence: AbsenceDays & Partial<MemberAbsence>;
  onSave: (days: AbsenceDays) => Promise<unknown>;
  onClose: () => void;
}

export function AbsenceSheet({
  userId,
  absence: { id: absenceId, letTo, ...days },
  onSave,
  onClose,
}: AbsenceSheetProps): ReactNode {
  const form = useZodForm(absenceDaysSchema, days);
  const [from, to] = useWatch({ control: form.control, name: ['from', 'to'] });
  const submission = useSubmit(form, onSave, onClose);
  return (
    <FormSheet
      title={letTo ? t('Sub-let|a noun') : t('Days away')}
      submission={submission}
      onClose={onClose}
    >
      <SpanFields control={form.control} />
      <DayChanges
        changes={[{ userId, absenceId, absence: { from, to, letTo } }]}
      />
    </FormSheet>
  );
}

interface AbsenceCardProps {
  userId: string;
  absence: MemberAbsence;
  mayChange: boolean;
}

export function AbsenceCard({
  userId,
  absence,
  mayChange,
}: AbsenceCardProps): ReactNode {
  const { id: absenceId, from, to, letTo } = absence;
  const today = useToday();
  const nameOf = useNameOf();
  const edit = useEditAbsence(absenceId);
  const deletion = useDeleteAbsence(absenceId);
  const effectsOf = useDayChangesInWords();
  const [opened, setOpened] = useState<AbsenceDays>();
  const span = describeSpan({ from, to }, today);
  const isUnderWay = from <= today && today <= to;

  async function comeBack(): Promise<void> {
    const yesterday = addDays(today, -1);
    const effects = await effectsOf([
      { userId, absenceId, absence: { from, to: yesterday, letTo } },
    ]);
    const isSure = await confirmDays(t('Back home today?'), effects);
    if (isSure && (await edit.attempt({ to: yesterday }))) {
      showToast(t('Back in the rota'));
    }
  }

  async function remove(): Promise<void> {
    const effects = await effectsOf([{ userId, absenceId }]);
    await deleteAfterAsking({
      name: span,
      consequence: [
        t('These days then count as days at home.'),
        ...effects,
      ].join('\n\n'),
      remove: deletion.attempt,
    });
  }

  const open = (): void => setOpened({ from, to });
  return (
    <>
      <Card
        icon={letTo ? 'key-outline' : 'bag-suitcase-outline'}
        title={span}
        subtitle={joinParts(
          describeDayCount([absence]),
          letTo && t('let to {name}', { name: nameOf(letTo) }),
          isUnderWay && t('away now'),
        )}
        onPress={mayChange ? open : undefined}
        action={
          mayChange && (
            <OverflowMenu
              label={t('More for {name}', { name: span })}
              title={span}
              items={[
                isUnderWay &&
                  from < today && {
                    label: t('Back home today'),
                    icon: 'home-import-outline',
                    onPress: comeBack,
                  },
                {
                  label: t('Change the days'),
                  icon: 'pencil-outline',
                  onPress: open,
                },
                {
                  label: from >= today ? t('Not going') : t('Delete'),
                  icon: 'trash-can-outline',
                  destructive: true,
                  onPress: remove,
                },
              ]}
            />
          )
        }
      />
      {opened && (
        <AbsenceSheet
          userId={userId}
          absence={{ ...absence, ...opened }}
          onSave={(days) => edit.run(changedFields(opened, days))}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}
