import { findCurrency, newFlatSchema, t, type FlatEdit } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useFlat, useIsAdmin, useSnapshot } from '../../api/flat';
import { useEditFlat } from '../../api/flats';
import { Card, Chevron, OptionSheet, Panel, showToast } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import {
  currencyOptions,
  timeZoneLabel,
  timeZoneOptions,
} from './region-options';
import { TextSheet } from './text-sheet';

type Setting = 'name' | 'timeZone' | 'currency';

export function FlatPanel(): ReactNode {
  const { name, timeZone, currency, rooms } = useFlat();
  const navigation = useAppNavigation();
  const isAdmin = useIsAdmin();
  const hasEntries = useSnapshot(({ ledger }) => ledger.entries.length > 0);
  const editFlat = useEditFlat();
  const [editing, setEditing] = useState<Setting>();
  const close = (): void => setEditing(undefined);
  const opens = (setting: Setting): object =>
    isAdmin ? { right: <Chevron />, onPress: () => setEditing(setting) } : {};

  async function save(edit: FlatEdit, result: string): Promise<void> {
    if (await editFlat.attempt(edit)) showToast(result);
  }

  return (
    <Panel
      title={t('Flat')}
      subtitle={isAdmin ? undefined : t('Only the admin can change these.')}
    >
      <Card
        icon="home-outline"
        title={t('Flat name')}
        subtitle={name}
        {...opens('name')}
      />
      <Card
        icon="bed-outline"
        title={t('Rooms')}
        subtitle={t(
          '{count, plural, =0 {For rent by room} one {# room} other {# rooms}}',
          { count: rooms.length },
        )}
        right={<Chevron />}
        onPress={() => navigation.navigate('Rooms')}
      />
      <Card
        icon="earth"
        title={t('Time zone')}
        subtitle={timeZoneLabel(timeZone)}
        {...opens('timeZone')}
      />
      <Card
        icon="cash-multiple"
        title={t('Currency')}
        subtitle={`${currency} – ${findCurrency(currency)?.name}${hasEntries ? `\n${t('Fixed now that expenses are recorded')}` : ''}`}
        {...(hasEntries ? {} : opens('currency'))}
      />
      {editing === 'name' && (
        <TextSheet
          title={t('Rename the flat')}
          label={t('Flat name')}
          value={name}
          rule={newFlatSchema.shape.name}
          onSave={(text) => editFlat.run({ name: text })}
          onClose={close}
        />
      )}
      {editing === 'timeZone' && (
        <OptionSheet
          title={t('Time zone')}
          options={timeZoneOptions(timeZone)}
          value={timeZone}
          onChange={(zone) =>
            save(
              { timeZone: zone },
              t(
                'Time zone changed. Due days and reminder times read as before.',
              ),
            )
          }
          onClose={close}
        />
      )}
      {editing === 'currency' && (
        <OptionSheet
          title={t('Currency')}
          options={currencyOptions()}
          value={currency}
          onChange={(code) =>
            save(
              { currency: code },
              t('The flat now counts in {code}', { code }),
            )
          }
          onClose={close}
        />
      )}
    </Panel>
  );
}
