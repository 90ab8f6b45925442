import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMe, useToday } from '../../api/flat';
import { Button, Column, Note, Row } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import { SPACE } from '../../theme';
import { AwaySheet } from './away-sheet';
import { JoinerPrompt } from './joiner-prompt';
import { describeSpan } from './wording';

const styles = StyleSheet.create({
  top: { marginTop: -SPACE.page, marginBottom: SPACE.page },
  link: { flexGrow: 1 },
});

/** What sits above the list of chores. */
export function Shortcuts(): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const { away } = useMe();
  const [isSettingAway, setSettingAway] = useState(false);
  const absence = away !== null && away.to >= today ? away : null;
  const link = { kind: 'text', style: styles.link } as const;
  return (
    <Column gap={SPACE.tight} style={styles.top}>
      <Row wrap gap={0}>
        <Button
          {...link}
          icon="calendar-month-outline"
          label="Rota"
          onPress={() => navigation.navigate('Rota')}
        />
        <Button
          {...link}
          icon="scale-balance"
          label="Fairness"
          onPress={() => navigation.navigate('Fairness')}
        />
        <Button
          {...link}
          icon="bag-suitcase-outline"
          label="Away"
          onPress={() => setSettingAway(true)}
        />
      </Row>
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
