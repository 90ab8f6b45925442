import {
  choreToday,
  choreTodayFor,
  formatDay,
  isOverdue,
  t,
  type Chore,
  type Day,
} from '@flatmate/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useHousehold, useTurnWrite } from '../../api/chores';
import { useMyId, useNameOf } from '../../api/flat';
import { useIsUnsent } from '../../api/queue';
import { useHeldRow, useIsJustTicked } from '../../api/rows';
import { Button, Card, CheckboxCard, showToast } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import { joinParts } from '../wording';
import { useTicking } from './use-ticking';
import {
  describeAbsentHolder,
  describeDue,
  describeHolder,
  describeOwner,
  describePause,
  describeXp,
} from './wording';

/** What the heading above a card says already. */
export type Under = 'nothing' | 'when' | 'whenAndWho';

// With large text it wraps, and leaves room for the chore's name.
const styles = StyleSheet.create({ needsDoing: { maxWidth: 116 } });

function describeWhen(chore: Chore, under: Under, today: Day): string | null {
  const { dueDay } = chore;
  if (under === 'whenAndWho') return null;
  if (under === 'nothing' || isOverdue(chore, today)) {
    return describeDue(dueDay, today);
  }
  return dueDay === null || dueDay === today ? null : formatDay(dueDay, today);
}

function NeedsDoingButton({ id, turn, title }: Chore): ReactNode {
  const write = useTurnWrite();
  async function say(): Promise<void> {
    if (await write.attempt({ verb: 'needed', id, turn })) {
      showToast(t('“{title}” is due today', { title }));
    }
  }
  return (
    <Button
      kind="text"
      label={t('It needs doing')}
      accessibilityLabel={t('It needs doing: {title}', { title })}
      loading={write.isPending}
      style={styles.needsDoing}
      onPress={() => void say()}
    />
  );
}

/** The checkbox marks the chore done; the rest of the card opens it. It reads its own row, so a tick redraws nothing else. */
export const ChoreCard = memo(function ChoreCard({
  id,
  under = 'nothing',
  isInMyList = false,
}: {
  id: string;
  under?: Under;
  isInMyList?: boolean;
}): ReactNode {
  const navigation = useAppNavigation();
  const household = useHousehold();
  const nameOf = useNameOf();
  const myId = useMyId();
  const isUnsent = useIsUnsent(id);
  const isTicked = useIsJustTicked(id);
  const row = useHeldRow('chores', id);
  const { tick, question } = useTicking(id);
  if (row === undefined) return null;

  const chore = isInMyList
    ? choreTodayFor(myId, row, household)
    : choreToday(row, household);
  const { title, checklist, checkedSteps, assigneeId } = chore;
  const { today } = household;
  const open = (): void => navigation.navigate('Chore', { choreId: id });
  if (chore.pause) {
    return (
      <Card
        dense
        title={title}
        subtitle={describePause(chore.pause.until, today)}
        onPress={open}
      />
    );
  }
  const namesHolder =
    under === 'when' || (under === 'nothing' && assigneeId !== myId);
  return (
    <>
      <CheckboxCard
        dense
        title={title}
        subtitle={joinParts(
          isUnsent && t('Not sent yet'),
          describeWhen(chore, under, today),
          namesHolder && describeHolder(chore, myId, nameOf),
          describeOwner(chore, nameOf, myId),
          describeAbsentHolder(chore, household),
          checkedSteps.length > 0 &&
            t('{done}/{count} steps', {
              done: checkedSteps.length,
              count: checklist.length,
            }),
          describeXp(chore.xpValue),
        )}
        subtitleTone={isOverdue(chore, today) ? 'negative' : 'muted'}
        action={chore.dueDay === null && <NeedsDoingButton {...chore} />}
        checked={isTicked}
        struck={isTicked}
        checkboxLabel={t('Mark {title} done', { title })}
        onToggle={() => tick(chore)}
        onPress={open}
      />
      {question}
    </>
  );
});
