import { LIMITS, newMemberSchema, readingOf, sayFlaw, t } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useActiveMembers, useMyId, useNameOf } from '../../../api/flat';
import { useAddName } from '../../../api/people';
import {
  Avatar,
  Button,
  Card,
  Column,
  IconButton,
  listedName,
  TextBox,
  useDiscardGuard,
} from '../../../components';
import { useDeleteNameAfterAsking } from '../member/use-delete-name';
import { Step, type StepProps } from './step';

/** Names stay on the phone until Next, so a slip of the thumb is simply taken off the list. */
export function PeopleStep({ number, onNext }: StepProps): ReactNode {
  const members = useActiveMembers();
  const myId = useMyId();
  const nameOf = useNameOf();
  const adding = useAddName();
  const deleteName = useDeleteNameAfterAsking();
  const [names, setNames] = useState<string[]>([]);
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const [isSaving, setSaving] = useState(false);
  useDiscardGuard({
    isDirty: names.length > 0 || typed.trim() !== '',
    isSaved: () => false,
  });

  function problemWith(name: string): string | undefined {
    const limit = LIMITS.activeMembers;
    if (members.length + names.length >= limit) {
      return t('A flat holds {limit} members', { limit });
    }
    const isListed = [
      ...members.map(({ displayName }) => displayName),
      nameOf(myId).split(' ')[0] ?? '',
      ...names,
    ].some((listed) => readingOf(listed) === readingOf(name));
    return isListed
      ? t('{name} is already on the list. For a namesake, add an initial.', {
          name,
        })
      : undefined;
  }

  /** The list with what is typed on it, or null when that is refused. */
  function list(): string[] | null {
    if (typed.trim() === '') return names;
    const { data, error: refusal } =
      newMemberSchema.shape.displayName.safeParse(typed);
    const problem = refusal
      ? sayFlaw(refusal.issues[0]?.message)
      : problemWith(data);
    setError(problem);
    if (problem || data === undefined) return null;
    setNames([...names, data]);
    setTyped('');
    return [...names, data];
  }

  async function save(): Promise<void> {
    const listed = list();
    if (listed === null || isSaving) return;
    setSaving(true);
    for (const [index, displayName] of listed.entries()) {
      if (!(await adding.attempt({ displayName }))) return setSaving(false);
      setNames(listed.slice(index + 1));
    }
    onNext();
  }

  return (
    <Step
      number={number}
      title={t('Who lives here?')}
      subtitle={t('First names are enough. They can sign up later, or never.')}
      footer={
        <Button
          label={t('Next')}
          loading={isSaving}
          onPress={() => void save()}
        />
      }
    >
      <TextBox
        label={t('Flatmate’s name')}
        value={typed}
        error={error}
        editable={!isSaving}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        submitBehavior="submit"
        blurOnSubmit={false}
        returnKeyType="next"
        onChangeText={setTyped}
        onSubmitEditing={list}
        right={
          <IconButton
            icon="plus"
            tone="accentText"
            label={t('Add name')}
            onPress={list}
          />
        }
      />
      <Column>
        {members.map(({ userId, nameOnly }) => (
          <Card
            key={userId}
            dense
            left={<Avatar userId={userId} name={nameOf(userId)} />}
            title={listedName(nameOf(userId), userId === myId)}
            action={
              nameOnly && (
                <IconButton
                  icon="close"
                  label={t('Remove {name}', { name: nameOf(userId) })}
                  disabled={isSaving}
                  onPress={() => void deleteName(userId)}
                />
              )
            }
          />
        ))}
        {names.map((name, index) => (
          <Card
            key={index}
            dense
            left={<Avatar name={name} />}
            title={name}
            action={
              <IconButton
                icon="close"
                label={t('Remove {name}', { name })}
                disabled={isSaving}
                onPress={() => setNames(names.filter((_, at) => at !== index))}
              />
            }
          />
        ))}
      </Column>
    </Step>
  );
}
