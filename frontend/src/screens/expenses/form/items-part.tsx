import {
  LIMITS,
  restOf,
  suitsSplitByItems,
  t,
  type CostItem,
  type Member,
} from '@flatmate/core';
import { memo, useState, type ReactNode } from 'react';
import {
  Button,
  confirm,
  SwitchRow,
  Text,
  Touchable,
} from '../../../components';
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
  isProportional: boolean;
  onChange: (items: CostItem[] | null) => void;
  onProportional: (isProportional: boolean) => void;
}

export function ItemsPart({
  items,
  amountMinor,
  people,
  isProportional,
  onChange,
  onProportional,
}: ItemsPartProps): ReactNode {
  const { money } = useWording();
  // The place after the last is a new item, which is also how the part begins.
  const [openPlace, setOpenPlace] = useState(items.length === 0 ? 0 : null);
  const restMinor =
    amountMinor === null ? null : restOf({ amountMinor, items });
  // Items that exceed the amount can be saved in no other way.
  const offersProportion =
    isProportional ||
    (restMinor ?? 0) < 0 ||
    (amountMinor !== null && suitsSplitByItems(amountMinor, items));

  function describeRest(minor: number): string {
    const amount = money(Math.abs(minor));
    if (minor === 0) return t('The items make up the whole amount.');
    if (minor < 0) {
      return t('The items come to {amount} more than was paid.', { amount });
    }
    return isProportional
      ? t('The other {amount} is shared like the items.', { amount })
      : t('The other {amount} is split as below.', { amount });
  }

  function finish(changed: CostItem[]): void {
    setOpenPlace(null);
    onChange(changed.length > 0 ? changed : null);
  }

  async function removeAll(): Promise<void> {
    const isSure = await confirm({
      title: t('Remove {count, plural, one {# item} other {# items}}?', {
        count: items.length,
      }),
      confirmLabel: t('Remove'),
      destructive: true,
    });
    if (isSure) onChange(null);
  }

  return (
    <FormPart title={t('Items|of a receipt')} onRemove={() => void removeAll()}>
      {items.map((item, place) => (
        <ItemButton key={place} {...{ item, place }} onOpen={setOpenPlace} />
      ))}
      {items.length < LIMITS.expenseItems ? (
        <Button
          kind="tonal"
          icon="plus"
          label={t('Add item')}
          onPress={() => setOpenPlace(items.length)}
        />
      ) : (
        <Text tone="muted">
          {t('There can be at most {most} items.', {
            most: LIMITS.expenseItems,
          })}
        </Text>
      )}
      {restMinor !== null && (
        <Text tone="muted" tabular>
          {describeRest(restMinor)}
        </Text>
      )}
      {offersProportion && (
        <SwitchRow
          label={t('In proportion to the items')}
          hint={t('For tax, a tip or a discount')}
          value={isProportional}
          onChange={onProportional}
        />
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
