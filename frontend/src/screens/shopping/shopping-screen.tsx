import { t, type ShoppingItem } from '@flatmate/core';
import {
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  type FlatList,
  type ListRenderItemInfo,
  type TextInput,
} from 'react-native';
import { releaseTickHold } from '../../api/rows';
import { EmptyState, ListScreen, PanelSlice } from '../../components';
import { Box } from '../../drawing/elements';
import { SPACE } from '../../theme';
import { BoughtHeading } from './bought-heading';
import { ConnectionStatus } from './connection-status';
import { EditItemSheet } from './edit-item-sheet';
import { ItemCard } from './item-card';
import { QuickAdd } from './quick-add';
import { ShopsToLog } from './shops-to-log';
import { useExpensing } from './use-expensing';
import { useShoppingList } from './use-shopping-list';

const BOUGHT_HEADING = 'bought-heading';
const SPACED = { paddingBottom: SPACE.page };

const keyOf = (id: string): string => id;

export function ShoppingScreen(): ReactNode {
  const { toBuyIds, boughtIds } = useShoppingList();
  const expense = useExpensing();
  const [showsBought, setShowsBought] = useState(false);
  const [edited, setEdited] = useState<ShoppingItem | null>(null);
  const list = useRef<FlatList<string>>(null);
  const nameField = useRef<TextInput>(null);
  const rows =
    boughtIds.length === 0
      ? toBuyIds
      : [...toBuyIds, BOUGHT_HEADING, ...(showsBought ? boughtIds : [])];

  const header = useMemo(
    () => (
      <>
        <ConnectionStatus />
        <QuickAdd
          nameField={nameField}
          onAdded={() => {
            releaseTickHold();
            list.current?.scrollToOffset({ offset: 0 });
          }}
        />
      </>
    ),
    [],
  );

  function drawRow({
    item: id,
    index,
  }: ListRenderItemInfo<string>): ReactElement {
    if (id === BOUGHT_HEADING) {
      return (
        <PanelSlice first last={!showsBought}>
          <BoughtHeading
            boughtIds={boughtIds}
            isOpen={showsBought}
            onToggle={() => setShowsBought(!showsBought)}
          />
        </PanelSlice>
      );
    }
    const card = <ItemCard id={id} onEdit={setEdited} onExpense={expense} />;
    return index < toBuyIds.length ? (
      <Box style={SPACED}>{card}</Box>
    ) : (
      <PanelSlice last={id === boughtIds.at(-1)}>{card}</PanelSlice>
    );
  }

  const nothingToBuy = (
    <EmptyState
      icon="cart-outline"
      hint={t('Nothing to buy. Add what is running out.')}
      action={{
        label: t('Add an item'),
        onPress: () => nameField.current?.focus(),
      }}
    />
  );
  return (
    <>
      <ListScreen
        ref={list}
        gap={0}
        windowSize={3}
        header={header}
        data={rows}
        keyExtractor={keyOf}
        renderItem={drawRow}
        ListHeaderComponent={
          toBuyIds.length === 0 && boughtIds.length > 0 ? nothingToBuy : null
        }
        ListEmptyComponent={nothingToBuy}
      />
      <ShopsToLog />
      {edited && (
        <EditItemSheet item={edited} onClose={() => setEdited(null)} />
      )}
    </>
  );
}
