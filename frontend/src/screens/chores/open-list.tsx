import {
  choreToday,
  choreTodayFor,
  t,
  type FlatSnapshot,
} from '@flatmate/core';
import { memo, useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useHousehold } from '../../api/chores';
import { useMyId, useNameOf } from '../../api/flat';
import { useListed } from '../../api/rows';
import {
  EmptyState,
  ListScreen,
  PanelHeading,
  PanelSlice,
  SwipeToDelete,
  Text,
} from '../../components';
import { ChoreCard } from './chore-card';
import { placeInPanels, type Placed } from './panels';
import { StarterChores } from './starter-chores';
import { useDeleteChore } from './use-chore-actions';
import { WheelOffer } from './wheel/wheel-cards';

// Smaller than a chore's name, which is what the eye should find.
const styles = StyleSheet.create({ when: { marginVertical: -3 } });

const ChoreRow = memo(function ChoreRow({
  id,
  title,
  heading,
  isLast,
  isTogether,
  isInMyList,
}: Placed): ReactNode {
  const deleteChore = useDeleteChore();
  return (
    <PanelSlice first={heading !== null} last={isLast}>
      {heading && isTogether && (
        <PanelHeading {...heading} subtitleTone={heading.tone} />
      )}
      {heading && !isTogether && (
        <Text
          bold
          tone={heading.tone}
          role="heading"
          aria-level={2}
          style={styles.when}
        >
          {heading.title}
        </Text>
      )}
      <SwipeToDelete onDelete={() => deleteChore({ id, title })}>
        <ChoreCard
          id={id}
          isInMyList={isInMyList}
          under={isTogether ? 'whenAndWho' : 'when'}
        />
      </SwipeToDelete>
    </PanelSlice>
  );
});

const keyOf = ({ id }: Placed): string => id;
const drawRow = ({ item }: { item: Placed }) => <ChoreRow {...item} />;

interface OpenListProps {
  onlyMine: boolean;
  onShowAll: () => void;
}

export function OpenList({ onlyMine, onShowAll }: OpenListProps): ReactNode {
  const myId = useMyId();
  const household = useHousehold();
  const nameOf = useNameOf();
  const { rows, hasAny } = useListed(
    useCallback(
      ({ chores }: FlatSnapshot) => ({
        rows: placeInPanels(
          chores.map((chore) =>
            onlyMine
              ? choreTodayFor(myId, chore, household)
              : choreToday(chore, household),
          ),
          { onlyFor: onlyMine ? myId : null, today: household.today, nameOf },
        ),
        hasAny: chores.some(({ status }) => status === 'pending'),
      }),
      [household, onlyMine, myId, nameOf],
    ),
  );
  return (
    <ListScreen
      gap={0}
      data={rows}
      initialNumToRender={9}
      keyExtractor={keyOf}
      renderItem={drawRow}
      ListFooterComponent={<WheelOffer />}
      ListEmptyComponent={
        hasAny ? (
          <EmptyState
            icon="check-all"
            hint={t('Nothing is yours right now.')}
            action={{ label: t('See all chores'), onPress: onShowAll }}
          />
        ) : (
          <StarterChores onAdded={onShowAll} />
        )
      }
    />
  );
}
