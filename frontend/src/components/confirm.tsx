import type { ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useStore } from '../offline/use-store';
import { createStore } from '../offline/store';
import { SPACE } from '../theme';
import { Button } from './button';
import { Row } from './layout';
import { AS_TALL_AS_CONTENT, Overlay } from './overlay';
import { Text } from './text';

export interface Question {
  title: string;
  message?: string;
  /** The verb: "Delete", "Leave". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

const asked = createStore<
  (Question & { resolve: (isYes: boolean) => void }) | null
>(null);

/** A newer question answers an open one with no, so a double tap acts once. */
export function confirm(question: Question): Promise<boolean> {
  Keyboard.dismiss();
  asked.get()?.resolve(false);
  return new Promise((resolve) => asked.set({ ...question, resolve }));
}

function answer(isYes: boolean): void {
  asked.get()?.resolve(isYes);
  asked.set(null);
}

const styles = StyleSheet.create({
  content: { gap: SPACE.inset, padding: 24, paddingBottom: SPACE.inset },
  buttons: { justifyContent: 'flex-end' },
});

export function ConfirmHost(): ReactNode {
  const question = useStore(asked);
  if (question === null) return null;
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    destructive,
  } = question;
  return (
    <Overlay label={title} placement="dialog" onClose={() => answer(false)}>
      <ScrollView
        style={AS_TALL_AS_CONTENT}
        contentContainerStyle={styles.content}
      >
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="title" tone="muted">
            {message}
          </Text>
        )}
        <Row wrap style={styles.buttons}>
          <Button
            kind="text"
            label={cancelLabel}
            onPress={() => answer(false)}
          />
          <Button
            label={confirmLabel}
            destructive={destructive}
            onPress={() => answer(true)}
          />
        </Row>
      </ScrollView>
    </Overlay>
  );
}
