import { suggestStarter } from '@flatmate/core';
import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useHousehold } from '../../../api/chores';
import { useNameOf, useSection } from '../../../api/flat';
import { Button, Row, Text } from '../../../components';
import { setValues } from './chore-form';
import { useDraft, type DraftProps } from './use-draft';

const styles = StyleSheet.create({
  reason: { flex: 1 },
  button: { flexShrink: 1, maxWidth: '60%' },
});

/** Sits above Save, or every new chore would start with whoever is first in the order. */
export function StarterSuggestion({ form, start }: DraftProps): ReactNode {
  const chores = useSection('chores');
  const household = useHousehold();
  const nameOf = useNameOf();
  const draft = useDraft({ form, start });
  const [chosenId, sameRotationAs] = useWatch({
    control: form.control,
    name: ['starterId', 'sameRotationAs'],
  });
  const isLinked = sameRotationAs !== null;
  const starterId = useMemo(
    () =>
      !isLinked && draft?.assignment === 'rotation'
        ? suggestStarter(draft, chores, household)
        : null,
    [isLinked, draft, chores, household],
  );
  if (starterId === null) return null;
  if (starterId === draft?.assigneeId) {
    return (
      chosenId === starterId && (
        <Text tone="muted" centered aria-live="polite">
          {nameOf(starterId)} starts, for a more even rota.
        </Text>
      )
    );
  }
  return (
    <Row>
      <Text tone="muted" style={styles.reason}>
        For a more even rota
      </Text>
      <Button
        kind="tonal"
        label={`Start with ${nameOf(starterId)}`}
        style={styles.button}
        onPress={() => setValues(form, { starterId })}
      />
    </Row>
  );
}
