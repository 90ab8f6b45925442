import { addDays, t, type Member } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import {
  useActiveMembers,
  useIsAdmin,
  useMyId,
  useToday,
} from '../../api/flat';
import { useAddAbsence } from '../../api/people';
import {
  Button,
  EmptyState,
  Panel,
  Screen,
  Select,
  Text,
  useMemberOptions,
} from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { ResplitPrompt } from '../expenses/resplit/resplit-prompt';
import { AbsenceCard, AbsenceSheet } from './absence-card';
import { WithMember } from './with-member';

function Absences({ member }: { member: Member }): ReactNode {
  const { userId, absences, status } = member;
  const navigation = useAppNavigation();
  const today = useToday();
  const myId = useMyId();
  const isAdmin = useIsAdmin();
  const adding = useAddAbsence();
  const speaksFor = (person: Member): boolean =>
    person.userId === myId || (isAdmin && !person.hasAccount);
  const mayChange = speaksFor(member);
  const mayLet = mayChange || isAdmin;
  const others = useActiveMembers().filter(
    (person) => person.userId !== userId && speaksFor(person),
  );
  const people = useMemberOptions([member, ...others]);
  const [isAdding, setAdding] = useState(false);
  const add = { label: t('Add days away'), onPress: () => setAdding(true) };
  const groups = [
    {
      title: t('Now and coming'),
      listed: absences.filter(({ to }) => to >= today),
    },
    {
      title: t('Past|trips'),
      listed: absences.filter(({ to }) => to < today).reverse(),
    },
  ];

  return (
    <Screen add={mayChange ? add : undefined}>
      {others.length > 0 && (
        <Select
          label={t('Who')}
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
              ? t('No days away yet. Add a trip, coming or past.')
              : t('No days away.')
          }
        />
      )}
      {groups.map(
        ({ title, listed }) =>
          listed.length > 0 && (
            <Panel key={title} title={title}>
              {listed.map((absence) => (
                <AbsenceCard
                  key={absence.id}
                  {...{ userId, absence }}
                  mayChange={absence.letTo ? mayLet : mayChange}
                />
              ))}
            </Panel>
          ),
      )}
      <Text tone="muted" centered>
        {t(
          'Turns on these days pass to someone who is home, and bills split by days at home leave them out.',
        )}
      </Text>
      {mayLet && status === 'active' && (
        <Button
          kind="text"
          label={t('Sub-let the room')}
          onPress={() => navigation.navigate('SubLet', { userId })}
        />
      )}
      {isAdding && (
        <AbsenceSheet
          userId={userId}
          absence={{ from: today, to: addDays(today, 6) }}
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
