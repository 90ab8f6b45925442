import { namesInLines, t } from '@flatmate/core';
import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { AddButton, Column, FieldError, Row, TextBox } from '../../components';
import { takesPastedLines } from '../../platform/pasted-lines';
import { Box } from '../../drawing/elements';
import { readDraft, type ItemDraft } from './item-draft';
import { Suggestions } from './suggestions';
import { useAddItems } from './use-add-items';

const BLANK: ItemDraft = { name: '', quantity: '' };

const styles = StyleSheet.create({ name: { flex: 2 }, quantity: { flex: 1 } });

interface QuickAddProps {
  nameField: RefObject<TextInput | null>;
  onAdded: () => void;
}

/** Keeps the keyboard open, so that a whole list can be typed in one go. */
export function QuickAdd({ nameField, onAdded }: QuickAddProps): ReactNode {
  const addItems = useAddItems();
  const [draft, setDraft] = useState(BLANK);
  const [error, setError] = useState<string>();
  const submitted = useRef<ItemDraft>(null);

  async function submit(typed = draft): Promise<void> {
    if (!nameField.current?.isFocused()) nameField.current?.focus();
    if (typed === BLANK || typed === submitted.current) return;
    const { items, refused, problem } = readDraft(typed);
    // Emptied before it is stored, or the next item's first letters would be wiped.
    submitted.current = typed;
    setDraft(refused ?? BLANK);
    setError(problem);
    if (items.length === 0) return;
    if (await addItems(items)) onAdded();
    else setDraft({ ...typed });
  }

  function edit(typed: ItemDraft): void {
    setError(undefined);
    setDraft(typed);
  }

  function typeName(text: string): void {
    const isPastedList =
      namesInLines(text).length > 1 && !draft.name.includes('\n');
    if (isPastedList) void submit({ ...draft, name: text });
    else edit({ ...draft, name: text });
  }

  const submitsOnEnter = {
    hideLabel: true,
    enterKeyHint: 'done' as const,
    submitBehavior: 'submit' as const,
    // The web build knows only this older spelling of `submitBehavior`.
    blurOnSubmit: false,
    onSubmitEditing: () => void submit(),
  };

  return (
    <Column gap={6}>
      <Row gap={8}>
        <Box style={styles.name}>
          <TextBox
            {...submitsOnEnter}
            {...takesPastedLines(() => void submit())}
            value={draft.name}
            onChangeText={typeName}
            ref={nameField}
            label={t('New item')}
            placeholder={t('New item')}
          />
        </Box>
        <Box style={styles.quantity}>
          <TextBox
            {...submitsOnEnter}
            value={draft.quantity}
            onChangeText={(quantity) => edit({ ...draft, quantity })}
            label={t('Quantity')}
            placeholder={t('Qty|short for quantity')}
            autoCapitalize="none"
          />
        </Box>
        <AddButton label={t('Add item')} onPress={() => void submit()} />
      </Row>
      <FieldError error={error} />
      <Suggestions
        typed={draft.name}
        onPick={(name) => void submit({ ...draft, name })}
      />
    </Column>
  );
}
