import { dayAt, formatDay, t, type Day } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useFlat, useNameOf, useSection, useToday } from '../../api/flat';
import { Card, ListScreen, PanelHeading, PanelSlice } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import { Award, describeDoer, withParticulars } from './history-entry';
import { historyKey, useHistory } from './use-history';

export function DoneList(): ReactNode {
  const navigation = useAppNavigation();
  const { timeZone } = useFlat();
  const today = useToday();
  const nameOf = useNameOf();
  const { entries, footer, loadMore } = useHistory(useSection('chores'));
  const dayOf = (at: number): Day | undefined => {
    const entry = entries[at];
    return entry && dayAt(new Date(entry.completedAt), timeZone);
  };
  return (
    <ListScreen
      gap={0}
      data={entries}
      keyExtractor={historyKey}
      onEndReached={loadMore}
      ListFooterComponent={<>{footer}</>}
      ListFooterComponentStyle={{ flexGrow: 1 }}
      renderItem={({ item, index }) => {
        const day = dayOf(index) ?? today;
        const first = day !== dayOf(index - 1);
        return (
          <PanelSlice first={first} last={day !== dayOf(index + 1)}>
            {first && (
              <PanelHeading
                title={day === today ? t('Today') : formatDay(day, today)}
              />
            )}
            <Card
              dense
              title={item.title}
              subtitle={withParticulars(
                describeDoer(item, nameOf),
                item,
                nameOf,
              )}
              right={<Award entry={item} />}
              onPress={() =>
                navigation.navigate('Chore', { choreId: item.choreId })
              }
            />
          </PanelSlice>
        );
      }}
    />
  );
}
