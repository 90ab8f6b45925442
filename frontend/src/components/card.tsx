import type { ReactNode } from 'react';
import { tickFeedback } from '../platform/haptics';
import { Box } from '../drawing/elements';
import { makeStyles, RADIUS, raised, SPACE } from '../theme';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text, type Tone } from './text';
import { Touchable, type TouchableProps } from './touchable';

export interface CardProps {
  title?: string;
  subtitle?: string;
  subtitleTone?: Tone;
  /** Cuts a longer second line short. */
  subtitleLines?: number;
  /** Less padding, for a list that should show many. */
  dense?: boolean;
  /** Greys and strikes the title: bought, deleted. */
  struck?: boolean;
  icon?: IconName;
  left?: ReactNode;
  /** An amount or chevron; part of the tappable area. */
  right?: ReactNode;
  /** Controls of their own, beside the tappable area. */
  action?: ReactNode;
  onPress?: () => void;
  /** Replaces the card's text as its spoken name. */
  accessibilityLabel?: string;
  /** Goes under the title and second line. */
  children?: ReactNode;
}

const useStyles = makeStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    ...raised(colors),
  },
  body: {
    flex: 1,
    minHeight: 60,
    justifyContent: 'center',
    gap: SPACE.page,
    paddingHorizontal: SPACE.inset,
    paddingVertical: 12,
    borderRadius: RADIUS.card,
  },
  dense: { minHeight: 52, paddingVertical: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1, minWidth: 0, gap: 2 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -8,
    paddingRight: 5,
  },
  right: { flexShrink: 1, maxWidth: '50%', alignItems: 'flex-end' },
  struck: { textDecorationLine: 'line-through' },
  checkbox: { alignItems: 'center' },
}));

function CardContent({
  title,
  subtitle,
  subtitleTone = 'muted',
  subtitleLines,
  struck,
  icon,
  left,
  right,
  children,
}: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      {title !== undefined && (
        <Box style={styles.line}>
          {icon && <Icon name={icon} tone="accentText" />}
          {left}
          <Box style={styles.words}>
            <Text
              variant="title"
              tone={struck ? 'muted' : 'text'}
              style={struck && styles.struck}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text tone={subtitleTone} numberOfLines={subtitleLines}>
                {subtitle}
              </Text>
            ) : null}
          </Box>
          {right ? <Box style={styles.right}>{right}</Box> : null}
        </Box>
      )}
      {children}
    </>
  );
}

export function Card({
  action,
  onPress,
  accessibilityLabel,
  press = onPress && { 'aria-label': accessibilityLabel, onPress },
  ...content
}: CardProps & { press?: TouchableProps }): ReactNode {
  const styles = useStyles();
  const body = [styles.body, content.dense && styles.dense];
  return (
    <Box style={styles.card}>
      {press ? (
        <Touchable {...press} style={body}>
          <CardContent {...content} />
        </Touchable>
      ) : (
        <Box style={body}>
          <CardContent {...content} />
        </Box>
      )}
      {action ? <Box style={styles.action}>{action}</Box> : null}
    </Box>
  );
}

/** For the `right` of a card that opens a screen. */
export function Chevron(): ReactNode {
  return <Icon name="chevron-right" tone="muted" />;
}

const MARKS = {
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
  radio: ['radiobox-blank', 'radiobox-marked'],
} as const;

interface CheckMarkProps {
  checked: boolean;
  role?: keyof typeof MARKS;
}

/** The drawing alone, for a row that is itself the checkbox. */
export function CheckMark({
  checked,
  role = 'checkbox',
}: CheckMarkProps): ReactNode {
  return (
    <Icon
      name={MARKS[role][checked ? 1 : 0]}
      tone={checked ? 'accent' : 'text'}
    />
  );
}

interface CheckboxProps extends CheckMarkProps {
  label: string;
  onToggle: () => void;
  disabled?: boolean;
}

function checkboxBehaviour({
  label,
  checked,
  onToggle,
  disabled,
  role = 'checkbox',
}: CheckboxProps) {
  return {
    role,
    disabled,
    'aria-label': label,
    'aria-checked': checked,
    onPress: () => {
      tickFeedback();
      onToggle();
    },
  };
}

/** Gives haptic feedback. */
function Checkbox(props: CheckboxProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable {...checkboxBehaviour(props)} style={styles.checkbox}>
      <CheckMark checked={props.checked} role={props.role} />
    </Touchable>
  );
}

interface CheckboxCardProps extends CardProps, Omit<CheckboxProps, 'label'> {
  title: string;
  /** The checkbox's name; the title unless given. */
  checkboxLabel?: string;
}

/** The whole card ticks, unless it has an `onPress` of its own. Gives haptic feedback. */
export function CheckboxCard({
  checked,
  onToggle,
  disabled,
  role,
  checkboxLabel,
  ...card
}: CheckboxCardProps): ReactNode {
  const checkbox = {
    label: checkboxLabel ?? card.title,
    checked,
    onToggle,
    disabled,
    role,
  };
  if (card.onPress) {
    const action = (
      <>
        {card.action}
        <Checkbox {...checkbox} />
      </>
    );
    return <Card {...card} action={action} />;
  }
  const right = (
    <Row>
      {card.right}
      <CheckMark checked={checked} role={role} />
    </Row>
  );
  const press = {
    ...checkboxBehaviour(checkbox),
    accessibilityHint: card.subtitle,
  };
  return <Card {...card} {...{ right, press }} />;
}
