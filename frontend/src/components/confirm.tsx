import { t } from '@flatmate/core';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';
import { answer, asked } from '../feedback/confirm';
import { useStore } from '../offline/use-store';
import { TYPE } from '../theme';
import { Button } from './button';
import { AS_TALL_AS_CONTENT, Overlay } from './overlay';
import { Text } from './text';

export { confirm, type Question } from '../feedback/confirm';

const styles = StyleSheet.create({
  buttons: { flexWrap: 'wrap', rowGap: 8 },
});

export function ConfirmHost(): ReactNode {
  const question = useStore(asked);
  if (question === null) return null;
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t('Cancel'),
    destructive,
  } = question;
  return (
    <Overlay label={title} placement="dialog" onClose={() => answer(false)}>
      <ScrollView style={AS_TALL_AS_CONTENT}>
        <Dialog.Title aria-level={2} style={TYPE.heading}>
          {title}
        </Dialog.Title>
        {message !== undefined && (
          <Dialog.Content>
            <Text variant="title" tone="muted">
              {message}
            </Text>
          </Dialog.Content>
        )}
        <Dialog.Actions style={styles.buttons}>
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
        </Dialog.Actions>
      </ScrollView>
    </Overlay>
  );
}
