import { LIMITS, newMemberSchema, sayFlaw } from '@flatmate/core';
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
import { Step, type StepProps } from './step';

/** Names stay on the phone until Next, so a slip of the thumb is simply taken off the list. */
export function PeopleStep({ number, onNext }: StepProps): ReactNode {
  const members = useActiveMembers();
  const myId = useMyId();
  const nameOf = useNameOf();
  const adding = useAddName();
  const [names, setNames] = useState<string[]>([]);
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const [isSaving, setSaving] = useState(false);
  useDiscardGuard({ isDirty: names.length > 0, isSaved: () => false });

  /** The list with what is typed on it, or null when that is refused. */
  function list(): string[] | null {
    if (typed.trim() === '') return names;
    const { data, error: refusal } =
      newMemberSchema.shape.displayName.safeParse(typed);
    const isFull = members.length + names.length >= LIMITS.activeMembers;
    setError(
      isFull
        ? `A flat holds ${LIMITS.activeMembers} members`
        : refusal && sayFlaw(refusal.issues[0]?.message),
    );
    if (isFull || data === undefined) return null;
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
      title="Who lives here?"
      subtitle="First names are enough. They can sign up later, or never."
      footer={
        <Button label="Next" loading={isSaving} onPress={() => void save()} />
      }
    >
      <TextBox
        label="Flatmate’s name"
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
            label="Add name"
            onPress={list}
          />
        }
      />
      <Column>
        {members.map(({ userId }) => (
          <Card
            key={userId}
            dense
            left={<Avatar userId={userId} name={nameOf(userId)} />}
            title={listedName(nameOf(userId), userId === myId)}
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
                label={`Remove ${name}`}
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
