import type { ReactNode } from 'react';
import { Box } from '../drawing/elements';
import { makeStyles, RADIUS, SPACE } from '../theme';
import { Column, Row } from './layout';
import { Text, type Tone } from './text';

interface PanelHeadingProps {
  title: string;
  /** Follows an arrow, in blue: "Every week → Sam". */
  highlight?: string;
  subtitle?: string;
  subtitleTone?: Tone;
  /** A button or figure at the right. */
  action?: ReactNode;
}

const useStyles = makeStyles((colors) => ({
  slice: {
    gap: SPACE.page,
    paddingHorizontal: SPACE.inset,
    paddingBottom: SPACE.page,
    paddingTop: 2,
    backgroundColor: colors.panel,
  },
  first: {
    paddingTop: 12,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
  },
  last: {
    paddingBottom: SPACE.inset,
    borderBottomLeftRadius: RADIUS.panel,
    borderBottomRightRadius: RADIUS.panel,
  },
  spaced: { marginBottom: SPACE.page },
}));

export function PanelHeading({
  title,
  highlight,
  subtitle,
  subtitleTone = 'muted',
  action,
}: PanelHeadingProps): ReactNode {
  return (
    <Row>
      <Column gap={2} grow>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
          {highlight !== undefined && ' → '}
          {highlight !== undefined && (
            <Text variant="heading" tone="accentText">
              {highlight}
            </Text>
          )}
        </Text>
        {subtitle !== undefined && <Text tone={subtitleTone}>{subtitle}</Text>}
      </Column>
      {action}
    </Row>
  );
}

/** The recessed box that holds related cards. */
export function Panel({
  children,
  title,
  ...heading
}: Partial<PanelHeadingProps> & { children?: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Box style={[styles.slice, styles.first, styles.last]}>
      {title !== undefined && <PanelHeading title={title} {...heading} />}
      {children}
    </Box>
  );
}

interface PanelSliceProps {
  first?: boolean;
  last?: boolean;
  children: ReactNode;
}

/** One row of a panel that is too long to draw whole; for a `ListScreen` with `gap={0}`. */
export function PanelSlice({
  first,
  last,
  children,
}: PanelSliceProps): ReactNode {
  const styles = useStyles();
  return (
    <Box
      style={[
        styles.slice,
        first && styles.first,
        last && [styles.last, styles.spaced],
      ]}
    >
      {children}
    </Box>
  );
}
