import { suggestItems, t } from '@flatmate/core';
import { useCallback, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSnapshotDigest } from '../../api/flat';
import { Chip } from '../../components';

const MOST_SHOWN = 5;
const SPACED = { gap: 8 };

interface SuggestionsProps {
  typed: string;
  onPick: (name: string) => void;
}

export function Suggestions({ typed, onPick }: SuggestionsProps): ReactNode {
  const names = useSnapshotDigest(
    useCallback(
      (flat) => suggestItems(typed, flat).slice(0, MOST_SHOWN),
      [typed],
    ),
  );
  if (names.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('Bought before')}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={SPACED}
    >
      {names.map((name) => (
        <Chip
          key={name}
          icon="plus"
          label={name}
          onPress={() => onPick(name)}
        />
      ))}
    </ScrollView>
  );
}
