import type { ShoppingItem } from '@flatmate/core';
import {
  useCallback,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  View,
  type FlatList,
  type ListRenderItemInfo,
  type TextInput,
} from 'react-native';
import { useMyId, useNameOf } from '../../api/flat';
import { useShoppingActions } from '../../api/shopping';
import { EmptyState, ListScreen, PanelSlice } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import { SPACE } from '../../theme';
import { BoughtHeading } from './bought-heading';
import { ConnectionStatus } from './connection-status';
import { ItemCard } from './item-card';
import { QuickAdd } from './quick-add';
import { useShoppingList } from './use-shopping-list';

const BOUGHT_HEADING = 'bought-heading';
type ListRow = ShoppingItem | typeof BOUGHT_HEADING;

const SPACED = { paddingBottom: SPACE.page };

function keyOf(row: ListRow): string {
  return row === BOUGHT_HEADING ? row : row.id;
}

export function ShoppingScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { toBuy, bought, holdInPlace } = useShoppingList();
  const [showsBought, setShowsBought] = useState(false);
  const list = useRef<FlatList<ListRow>>(null);
  const nameField = useRef<TextInput>(null);
  const shared = {
    myId: useMyId(),
    nameOf: useNameOf(),
    actions: useShoppingActions(),
    onTick: holdInPlace,
    onExpense: useCallback(
      ({ id, name }: ShoppingItem) =>
        navigation.navigate('AddExpense', {
          description: name,
          shoppingItemId: id,
        }),
      [navigation],
    ),
  };
  const rows = useMemo(
    (): ListRow[] =>
      bought.length === 0
        ? toBuy
        : [...toBuy, BOUGHT_HEADING, ...(showsBought ? bought : [])],
    [toBuy, bought, showsBought],
  );

  const header = useMemo(
    () => (
      <>
        <ConnectionStatus />
        <QuickAdd
          nameField={nameField}
          onAdded={() => list.current?.scrollToOffset({ offset: 0 })}
        />
      </>
    ),
    [],
  );

  function drawRow({
    item: row,
    index,
  }: ListRenderItemInfo<ListRow>): ReactElement {
    if (row === BOUGHT_HEADING) {
      return (
        <PanelSlice first last={!showsBought}>
          <BoughtHeading
            bought={bought}
            isOpen={showsBought}
            onToggle={() => setShowsBought(!showsBought)}
          />
        </PanelSlice>
      );
    }
    const card = <ItemCard item={row} {...shared} />;
    return index < toBuy.length ? (
      <View style={SPACED}>{card}</View>
    ) : (
      <PanelSlice last={row === bought.at(-1)}>{card}</PanelSlice>
    );
  }

  const nothingToBuy = (
    <EmptyState
      icon="cart-outline"
      hint="Nothing to buy. Add what is running out."
      action={{
        label: 'Add an item',
        onPress: () => nameField.current?.focus(),
      }}
    />
  );
  return (
    <ListScreen
      ref={list}
      gap={0}
      windowSize={3}
      header={header}
      data={rows}
      keyExtractor={keyOf}
      renderItem={drawRow}
      ListHeaderComponent={
        toBuy.length === 0 && bought.length > 0 ? nothingToBuy : null
      }
      ListEmptyComponent={nothingToBuy}
    />
  );
}
