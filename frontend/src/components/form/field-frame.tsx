import { t } from '@flatmate/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { Box } from '../../drawing/elements';
import { FIELD_INPUT, makeStyles, RADIUS } from '../../theme';
import { Icon, type IconName } from '../icon';
import { Column } from '../layout';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { useAnnouncement } from '../use-announcement';
import { useErrorMark } from './first-error';

/** What ties a `…Field` to its form. Each has a plain twin that takes `value` and `onChange`. */
export interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export interface Labelled {
  label: string;
  hint?: string;
  error?: string;
}

const useStyles = makeStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    borderBottomWidth: 1,
    marginBottom: 1,
    borderBottomColor: colors.outline,
    backgroundColor: colors.bar,
  },
  focused: {
    borderBottomWidth: 2,
    marginBottom: 0,
    borderBottomColor: colors.accent,
  },
  invalid: { borderBottomColor: colors.negative },
  picker: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: FIELD_INPUT.minHeight,
    paddingHorizontal: FIELD_INPUT.paddingLeft,
  },
}));

function ShownError({ error }: { error: string }): ReactNode {
  useAnnouncement(error);
  return (
    <View ref={useErrorMark()} collapsable={false}>
      <Text role="alert" aria-live="polite" tone="negative">
        {error}
      </Text>
    </View>
  );
}

/** It is read out, and a failed save scrolls to the first one. */
export function FieldError({ error }: { error?: string }): ReactNode {
  return error ? <ShownError error={error} /> : null;
}

interface FieldGroupProps extends Labelled {
  isFocused?: boolean;
  /** Where the row around it already shows what the field is. */
  hideLabel?: boolean;
  children: ReactNode;
}

/** A label above any control, and its error or hint below. */
export function FieldGroup({
  label,
  hint,
  error,
  isFocused,
  hideLabel,
  children,
}: FieldGroupProps): ReactNode {
  return (
    <Column gap={6}>
      {!hideLabel && (
        <Text aria-hidden tone={isFocused && !error ? 'accentText' : 'muted'}>
          {label}
        </Text>
      )}
      {children}
      <FieldError error={error} />
      {!error && hint !== undefined && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

/** A `FieldGroup` around an underlined box. */
export function FieldFrame({ children, ...group }: FieldGroupProps): ReactNode {
  const styles = useStyles();
  return (
    <FieldGroup {...group}>
      <Box
        style={[
          styles.box,
          group.isFocused && styles.focused,
          !!group.error && styles.invalid,
        ]}
      >
        {children}
      </Box>
    </FieldGroup>
  );
}

interface PickerFrameProps extends Labelled {
  value: string | undefined;
  icon: IconName;
  onPress: () => void;
  disabled?: boolean;
}

/** A field that opens a picker. Its name is "Label: value". */
export function PickerFrame({
  value = t('Choose'),
  icon,
  onPress,
  disabled,
  ...labelled
}: PickerFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <FieldFrame {...labelled}>
      <Touchable
        aria-label={t('{label}: {value}', { label: labelled.label, value })}
        disabled={disabled}
        onPress={onPress}
        style={styles.picker}
      >
        <Text variant="title">{value}</Text>
        <Icon name={icon} tone="muted" />
      </Touchable>
    </FieldFrame>
  );
}
