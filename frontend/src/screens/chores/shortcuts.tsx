import { useState, type ReactNode } from 'react';
import { useMyAbsence, useToday } from '../../api/flat';
import { Column, Note, ShortcutRow } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import { SPACE } from '../../theme';
import { AwaySheet } from './away-sheet';
import { JoinerPrompt } from './joiner-prompt';
import { describeSpan } from './wording';

/** What sits above the list of chores. */
export function Shortcuts(): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const away = useMyAbsence();
  const [isSettingAway, setSettingAway] = useState(false);
  const absence = away !== null && away.to >= today ? away : null;
  return (
    <Column gap={SPACE.tight} style={{ marginBottom: SPACE.page }}>
      <ShortcutRow
        shortcuts={[
          {
            icon: 'calendar-month-outline',
            label: 'Rota',
            onPress: () => navigation.navigate('Rota'),
          },
          {
            icon: 'scale-balance',
            label: 'Fairness',
            onPress: () => navigation.navigate('Fairness'),
          },
          {
            icon: 'bag-suitcase-outline',
            label: 'Away',
            onPress: () => setSettingAway(true),
          },
        ]}
      />
      {absence && (
        <Note text={`You’re away ${describeSpan(absence, today)}.`} />
      )}
      <JoinerPrompt />
      {isSettingAway && (
        <AwaySheet absence={absence} onClose={() => setSettingAway(false)} />
      )}
    </Column>
  );
}
