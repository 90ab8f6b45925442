import { namesInLines } from '@flatmate/core';
import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { AddButton, Column, FieldError, Row, TextBox } from '../../components';
import { messageOf } from '../../offline/failure';
import { takesPastedLines } from '../../platform/pasted-lines';
import { Box } from '../../drawing/elements';
import { Suggestions } from './suggestions';
import { itemsIn, useAddItems, type ItemDraft } from './use-add-items';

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
    try {
      const items = itemsIn(typed);
      // Emptied before it is stored, or the next item's first letters would be wiped.
      submitted.current = typed;
      edit(BLANK);
      if (await addItems(items)) onAdded();
      else setDraft({ ...typed });
    } catch (problem) {
      setDraft(typed);
      setError(messageOf(problem));
    }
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
            label="New item"
            placeholder="New item"
          />
        </Box>
        <Box style={styles.quantity}>
          <TextBox
            {...submitsOnEnter}
            value={draft.quantity}
            onChangeText={(quantity) => edit({ ...draft, quantity })}
            label="Quantity"
            placeholder="Qty"
            autoCapitalize="none"
          />
        </Box>
        <AddButton label="Add item" onPress={() => void submit()} />
      </Row>
      <FieldError error={error} />
      <Suggestions
        typed={draft.name}
        onPick={(name) => void submit({ ...draft, name })}
      />
    </Column>
  );
}
