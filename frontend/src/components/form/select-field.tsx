import { t } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { LongList } from '../../drawing/long-list';
import { SPACE } from '../../theme';
import { CheckMark } from '../card';
import { Column } from '../layout';
import { AS_TALL_AS_CONTENT } from '../overlay';
import type { Option } from '../segmented-switch';
import { Sheet } from '../sheet';
import { EmptyState } from '../states';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { PickerFrame, type Binding, type Labelled } from './field-frame';
import { TextBox } from './text-field';

const SEARCHABLE_FROM = 16;

interface Choice<Value> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.gap, paddingTop: SPACE.tight },
  // Keeps its height while a search narrows it.
  searchedList: { flexBasis: 440 },
  list: { paddingVertical: SPACE.page },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.inset,
    minHeight: 50,
    paddingHorizontal: SPACE.gap,
    paddingVertical: 6,
  },
});

/** Picks one of a list, with a search field when the list is long. Open while mounted. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: Choice<Value> & { title: string; onClose: () => void }): ReactNode {
  return (
    <Sheet title={title} scrolls={false} onClose={onClose}>
      <OptionList
        options={options}
        value={value}
        onChange={(chosen) => {
          onClose();
          onChange(chosen);
        }}
      />
    </Sheet>
  );
}

function OptionList<Value>({
  options,
  value,
  onChange,
}: Choice<Value>): ReactNode {
  const [search, setSearch] = useState('');
  const isSearchable = options.length >= SEARCHABLE_FROM;
  const wanted = search.trim().toLowerCase();
  const shown = options.filter(({ label, detail = '' }) =>
    `${label} ${detail}`.toLowerCase().includes(wanted),
  );
  if (isSearchable) {
    shown.sort((a, b) => Number(b.value === value) - Number(a.value === value));
  }
  return (
    <>
      {isSearchable && (
        <View style={styles.search}>
          <TextBox
            label={t('Search')}
            placeholder={t('Search')}
            hideLabel
            autoCorrect={false}
            value={search}
            onChangeText={setSearch}
          />
        </View>
      )}
      <LongList
        data={shown}
        keyExtractor={(option) => String(option.value)}
        initialNumToRender={SEARCHABLE_FROM}
        style={[AS_TALL_AS_CONTENT, isSearchable && styles.searchedList]}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState icon="magnify" hint={t('Nothing matches.')} />
        }
        renderItem={({ item }) => (
          <Touchable
            role="radio"
            aria-checked={item.value === value}
            onPress={() => onChange(item.value)}
            style={styles.option}
          >
            <CheckMark role="radio" checked={item.value === value} />
            <Column gap={0} grow>
              <Text variant="title">{item.label}</Text>
              {item.detail !== undefined && (
                <Text tone="muted">{item.detail}</Text>
              )}
            </Column>
          </Touchable>
        )}
      />
    </>
  );
}

interface SelectProps<Value> extends Labelled {
  options: readonly Option<Value>[];
  disabled?: boolean;
}

export function Select<Value>({
  options,
  value,
  onChange,
  ...frame
}: SelectProps<Value> & Choice<Value>): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <PickerFrame
        {...frame}
        value={options.find((option) => option.value === value)?.label}
        icon="menu-down"
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      {isOpen && (
        <OptionSheet
          title={frame.label}
          {...{ options, value, onChange }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...select
}: Binding<Values, Output> & SelectProps<unknown>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Select
      {...select}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
