import { required, t } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useNameOf, useOpenFlat } from '../../api/flat';
import { useRow } from '../../api/rows';
import { useShoppingActions } from '../../api/shopping';
import {
  Button,
  Column,
  confirm,
  Icon,
  Row,
  Text,
  Touchable,
} from '../../components';

interface BoughtHeadingProps {
  /** Latest first. */
  boughtIds: string[];
  isOpen: boolean;
  onToggle: () => void;
}

const GROW = { flex: 1 };

/** While collapsed it names the latest purchase, so that a flatmate's tick is seen as it happens. */
export function BoughtHeading({
  boughtIds,
  isOpen,
  onToggle,
}: BoughtHeadingProps): ReactNode {
  const nameOf = useNameOf();
  const actions = useShoppingActions();
  const { view } = useOpenFlat().client;
  const latest = useRow('shopping', required(boughtIds[0]));

  async function clear(): Promise<void> {
    const bought = required(view.get()).shopping.filter(({ id }) =>
      boughtIds.includes(id),
    );
    const isSure = await confirm({
      title: t(
        '{count, plural, one {Clear # bought item?} other {Clear # bought items?}}',
        { count: bought.length },
      ),
      message: t(
        'This clears the section for everyone. Each of you can still log this week’s shops.',
      ),
      confirmLabel: t('Clear|empty the list of bought items'),
    });
    if (isSure) await actions.clear(bought);
  }

  return (
    <Row>
      <Touchable aria-expanded={isOpen} onPress={onToggle} style={GROW}>
        <Row>
          <Icon name={isOpen ? 'chevron-down' : 'chevron-right'} tone="muted" />
          <Column gap={2} grow>
            <Text variant="heading">
              {t('Bought ({count})', { count: boughtIds.length })}
            </Text>
            {!isOpen && latest?.boughtBy && (
              <Text tone="muted" numberOfLines={2}>
                {latest.name} ·{' '}
                {t('Bought by {name}', { name: nameOf(latest.boughtBy) })}
              </Text>
            )}
          </Column>
        </Row>
      </Touchable>
      <Button
        kind="text"
        label={t('Clear|empty the list of bought items')}
        accessibilityLabel={t('Clear bought items')}
        onPress={() => void clear()}
      />
    </Row>
  );
}
