import {
  countOf,
  LIMITS,
  restOf,
  type CostItem,
  type Member,
} from '@flatmate/core';
import { memo, useState, type ReactNode } from 'react';
import { Button, confirm, Text, Touchable } from '../../../components';
import { ItemRow } from '../shares-list';
import { useWording } from '../wording';
import { FormPart } from './form-part';
import { ItemSheet } from './item-sheet';

/** A hundred of these must not redraw with each digit of the amount. */
const ItemButton = memo(function ItemButton({
  item,
  place,
  onOpen,
}: {
  item: CostItem;
  place: number;
  onOpen: (place: number) => void;
}): ReactNode {
  return (
    <Touchable onPress={() => onOpen(place)}>
      <ItemRow {...{ item, place }} />
    </Touchable>
  );
});

interface ItemsPartProps {
  items: CostItem[];
  amountMinor: number | null;
  people: Member[];
  onChange: (items: CostItem[] | null) => void;
}

export function ItemsPart({
  items,
  amountMinor,
  people,
  onChange,
}: ItemsPartProps): ReactNode {
  const { money } = useWording();
  // The place after the last is a new item, which is also how the part begins.
  const [openPlace, setOpenPlace] = useState(items.length === 0 ? 0 : null);
  const restMinor = amountMinor === null ? -1 : restOf({ amountMinor, items });

  function finish(changed: CostItem[]): void {
    setOpenPlace(null);
    onChange(changed.length > 0 ? changed : null);
  }

  async function removeAll(): Promise<void> {
    const isSure = await confirm({
      title: `Remove ${countOf(items.length, 'item')}?`,
      message: 'The whole amount is then split as below.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isSure) onChange(null);
  }

  return (
    <FormPart title="Items" onRemove={() => void removeAll()}>
      {items.map((item, place) => (
        <ItemButton key={place} {...{ item, place }} onOpen={setOpenPlace} />
      ))}
      {items.length < LIMITS.expenseItems ? (
        <Button
          kind="tonal"
          icon="plus"
          label="Add item"
          onPress={() => setOpenPlace(items.length)}
        />
      ) : (
        <Text tone="muted">
          There can be at most {LIMITS.expenseItems} items.
        </Text>
      )}
      {restMinor >= 0 && (
        <Text tone="muted" tabular>
          {restMinor === 0
            ? 'The items make up the whole amount.'
            : `The other ${money(restMinor)} is split as below.`}
        </Text>
      )}
      {openPlace !== null && (
        <ItemSheet
          item={items[openPlace]}
          people={people}
          onClose={() => finish(items)}
          onDone={(item) =>
            finish([
              ...items.slice(0, openPlace),
              ...(item ? [item] : []),
              ...items.slice(openPlace + 1),
            ])
          }
        />
      )}
    </FormPart>
  );
}
