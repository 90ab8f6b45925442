import { newItemSchema } from '@flatmate/core';
import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { View, type TextInput } from 'react-native';
import { useShoppingActions } from '../../api/shopping';
import {
  Column,
  FieldError,
  Icon,
  Row,
  TextBox,
  Touchable,
} from '../../components';
import { makeStyles, RADIUS } from '../../theme';

const BLANK = { name: '', quantity: '' };

const useStyles = makeStyles((colors) => ({
  name: { flex: 2 },
  quantity: { flex: 1 },
  add: {
    width: 50,
    alignSelf: 'stretch',
    alignItems: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: colors.fill,
  },
}));

interface QuickAddProps {
  nameField: RefObject<TextInput | null>;
  onAdded: () => void;
}

/** Keeps the keyboard open, so that a whole list can be typed in one go. */
export function QuickAdd({ nameField, onAdded }: QuickAddProps): ReactNode {
  const styles = useStyles();
  const { add } = useShoppingActions();
  const [draft, setDraft] = useState(BLANK);
  const [error, setError] = useState<string>();
  const submitted = useRef<typeof draft>(null);

  async function submit(): Promise<void> {
    nameField.current?.focus();
    if (draft === BLANK || draft === submitted.current) return;
    const item = newItemSchema.safeParse(draft);
    setError(item.error?.issues[0]?.message);
    if (!item.success) return;
    // Emptied before it is stored, or the next item's first letters would be wiped.
    submitted.current = draft;
    setDraft(BLANK);
    if (await add(item.data)) onAdded();
    else setDraft({ ...draft });
  }

  const field = (name: keyof typeof draft) => ({
    hideLabel: true,
    value: draft[name],
    enterKeyHint: 'done' as const,
    submitBehavior: 'submit' as const,
    // The web build knows only this older spelling of `submitBehavior`.
    blurOnSubmit: false,
    onSubmitEditing: () => void submit(),
    onChangeText(text: string) {
      setError(undefined);
      setDraft((typed) => ({ ...typed, [name]: text }));
    },
  });

  return (
    <Column gap={6}>
      <Row gap={8}>
        <View style={styles.name}>
          <TextBox
            {...field('name')}
            ref={nameField}
            label="New item"
            placeholder="New item"
          />
        </View>
        <View style={styles.quantity}>
          <TextBox
            {...field('quantity')}
            label="Quantity"
            placeholder="Qty"
            autoCapitalize="none"
          />
        </View>
        <Touchable
          aria-label="Add item"
          onPress={() => void submit()}
          style={styles.add}
        >
          <Icon name="plus" tone="onFill" />
        </Touchable>
      </Row>
      <FieldError error={error} />
    </Column>
  );
}
