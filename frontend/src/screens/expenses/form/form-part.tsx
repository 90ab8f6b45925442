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
}));

/** Something that "More" added to the form, with the way to take it off again. */
export function FormPart({
  title,
  onRemove,
  children,
}: {
  title: string;
  onRemove: () => void;
  children: ReactNode;
}): ReactNode {
  return (
    <Box role="group" aria-label={title} style={useStyles().part}>
      <Row spread>
        <Text variant="title" bold>
          {title}
        </Text>
        <IconButton
          icon="close"
          tone="muted"
          label={`Remove ${title.toLowerCase()}`}
          onPress={onRemove}
        />
      </Row>
      {children}
    </Box>
  );
}
