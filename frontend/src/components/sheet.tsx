import { t } from '@flatmate/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../theme';
import { IconButton } from './button';
import { FormScroll } from './form/first-error';
import { Row } from './layout';
import { AS_TALL_AS_CONTENT, Overlay } from './overlay';
import { Text } from './text';

export interface SheetProps {
  title: string;
  visible?: boolean;
  onClose: () => void;
  /** False when the content is a list that scrolls by itself. */
  scrolls?: boolean;
  children: ReactNode;
}

const styles = StyleSheet.create({
  heading: {
    paddingLeft: SPACE.gap,
    paddingRight: SPACE.page,
    paddingTop: SPACE.page,
  },
  content: { gap: SPACE.inset, padding: SPACE.gap, paddingTop: SPACE.page },
});

/** Its content is drawn at the app's root: pass it route params and form controls as props. */
export function Sheet({
  title,
  visible = true,
  onClose,
  scrolls = true,
  children,
}: SheetProps): ReactNode {
  if (!visible) return null;
  return (
    <Overlay label={title} placement="sheet" onClose={onClose}>
      <Row spread style={styles.heading}>
        <Text variant="heading" role="heading" aria-level={2} numberOfLines={2}>
          {title}
        </Text>
        <IconButton
          icon="close"
          label={t('Close')}
          tone="muted"
          onPress={onClose}
        />
      </Row>
      {scrolls ? (
        <FormScroll
          style={AS_TALL_AS_CONTENT}
          contentContainerStyle={styles.content}
        >
          {children}
        </FormScroll>
      ) : (
        children
      )}
    </Overlay>
  );
}
