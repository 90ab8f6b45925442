import {
  absenceDaysSchema,
  addDays,
  changedFields,
  countOf,
  daysBetween,
  type AbsenceDays,
  type Member,
  type MemberAbsence,
} from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import {
  useActiveMembers,
  useIsAdmin,
  useMyId,
  useToday,
} from '../../api/flat';
import {
  useAddAbsence,
  useDeleteAbsence,
  useEditAbsence,
} from '../../api/people';
import {
  Card,
  confirm,
  DayField,
  EmptyState,
  FormSheet,
  OverflowMenu,
  Panel,
  Screen,
  Select,
  showToast,
  Text,
  useMemberOptions,
  useSubmit,
  useZodForm,
} from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { describeSpan } from '../chores/wording';
import { ResplitPrompt } from '../expenses/resplit/resplit-prompt';
import { joinParts } from '../wording';
import { WithMember } from './with-member';

interface AbsenceSheetProps {
  days: AbsenceDays;
  onSave: (days: AbsenceDays) => Promise<unknown>;
  onClose: () => void;
}

function AbsenceSheet({ days, onSave, onClose }: AbsenceSheetProps): ReactNode {
  const form = useZodForm(absenceDaysSchema, days);
  const submission = useSubmit(form, onSave, onClose);
  return (
    <FormSheet title="Days away" submission={submission} onClose={onClose}>
      <DayField control={form.control} name="from" label="First day" />
      <DayField control={form.control} name="to" label="Last day" />
    </FormSheet>
  );
}

function AbsenceCard({
  absence: { id, from, to },
  mayChange,
}: {
  absence: MemberAbsence;
  mayChange: boolean;
}): ReactNode {
  const today = useToday();
  const edit = useEditAbsence(id);
  const deletion = useDeleteAbsence(id);
  const [opened, setOpened] = useState<AbsenceDays>();
  const span = describeSpan({ from, to }, today);
  const isUnderWay = from <= today && today <= to;

  async function comeBack(): Promise<void> {
    if (await edit.attempt({ to: addDays(today, -1) })) {
      showToast('Back in the rota');
    }
  }

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: `Delete “${span}”?`,
      message: 'These days then count as days at home.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isSure && (await deletion.attempt())) showToast(`“${span}” deleted`);
  }

  const open = (): void => setOpened({ from, to });
  return (
    <>
      <Card
        icon="bag-suitcase-outline"
        title={span}
        subtitle={joinParts(
          countOf(daysBetween(from, to) + 1, 'day'),
          isUnderWay && 'away now',
        )}
        onPress={mayChange ? open : undefined}
        action={
          mayChange && (
            <OverflowMenu
              label={`More for ${span}`}
              title={span}
              items={[
                isUnderWay &&
                  from < today && {
                    label: 'Back home today',
                    icon: 'home-import-outline',
                    onPress: comeBack,
                  },
                {
                  label: 'Change the days',
                  icon: 'pencil-outline',
                  onPress: open,
                },
                {
                  label: from >= today ? 'Not going' : 'Delete',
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
          days={opened}
          onSave={(days) => edit.run(changedFields(opened, days))}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}

function Absences({ member }: { member: Member }): ReactNode {
  const { userId, absences } = member;
  const navigation = useAppNavigation();
  const today = useToday();
  const myId = useMyId();
  const isAdmin = useIsAdmin();
  const adding = useAddAbsence();
  const speaksFor = (person: Member): boolean =>
    person.userId === myId || (isAdmin && !person.hasAccount);
  const mayChange = speaksFor(member);
  const others = useActiveMembers().filter(
    (person) => person.userId !== userId && speaksFor(person),
  );
  const people = useMemberOptions([member, ...others]);
  const [isAdding, setAdding] = useState(false);
  const add = { label: 'Add days away', onPress: () => setAdding(true) };
  const groups = {
    'Now and coming': absences.filter(({ to }) => to >= today),
    Past: absences.filter(({ to }) => to < today).reverse(),
  };

  return (
    <Screen add={mayChange ? add : undefined}>
      {others.length > 0 && (
        <Select
          label="Who"
          options={people}
          value={userId}
          onChange={(chosen) => navigation.setParams({ userId: chosen })}
        />
      )}
      <ResplitPrompt />
      {absences.length === 0 && (
        <EmptyState
          icon="bag-suitcase-outline"
          hint={
            mayChange
              ? 'No days away yet. Add a trip, coming or past.'
              : 'No days away.'
          }
        />
      )}
      {Object.entries(groups).map(
        ([title, listed]) =>
          listed.length > 0 && (
            <Panel key={title} title={title}>
              {listed.map((absence) => (
                <AbsenceCard
                  key={absence.id}
                  absence={absence}
                  mayChange={mayChange}
                />
              ))}
            </Panel>
          ),
      )}
      <Text tone="muted" centered>
        Turns on these days pass to someone who is home, and bills split by days
        at home leave them out.
      </Text>
      {isAdding && (
        <AbsenceSheet
          days={{ from: today, to: addDays(today, 6) }}
          onSave={(days) => adding.run({ ...days, userId })}
          onClose={() => setAdding(false)}
        />
      )}
    </Screen>
  );
}

export function AbsencesScreen({ route }: ScreenProps<'Absences'>): ReactNode {
  const myId = useMyId();
  return <WithMember userId={route.params?.userId ?? myId} show={Absences} />;
}
