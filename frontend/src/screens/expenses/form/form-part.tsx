import { t } from '@flatmate/core';
import type { ReactNode } from 'react';
import { IconButton, Row, Text } from '../../../components';
import { Box } from '../../../drawing/elements';
import { makeStyles, RADIUS, SPACE } from '../../../theme';

const useStyles = makeStyles((colors) => ({
  part: {
    gap: SPACE.page,
    padding: SPACE.page,
    paddingTop: 0,
    marginHorizontal: -SPACE.page - 1,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: colors.line,
  },
  heading: { minHeight: 44 },
}));

/** Something that "More" added to the form, with the way to take it off again. */
export function FormPart({
  title,
  onRemove,
  children,
}: {
  title: string;
  onRemove?: () => void;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <Box role="group" aria-label={title} style={styles.part}>
      <Row spread style={styles.heading}>
        <Text variant="title" bold>
          {title}
        </Text>
        {onRemove && (
          <IconButton
            icon="close"
            tone="muted"
            label={t('Remove “{part}”|a part of a form', { part: title })}
            onPress={onRemove}
          />
        )}
      </Row>
      {children}
    </Box>
  );
}
