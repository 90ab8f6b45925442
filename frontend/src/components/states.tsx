import { t } from '@flatmate/core';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { messageOf } from '../offline/failure';
import { failedWith } from '../offline/transport';
import { Box } from '../drawing/elements';
import { makeStyles, RADIUS, SPACE, useColors } from '../theme';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

const useStyles = makeStyles((colors) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.inset,
    padding: SPACE.form,
  },
  badge: {
    padding: SPACE.gap,
    borderRadius: 40,
    backgroundColor: colors.accentWash,
  },
  note: {
    flexDirection: 'row',
    gap: SPACE.page,
    padding: 12,
    borderRadius: RADIUS.panel,
    backgroundColor: colors.bar,
  },
}));

interface EmptyStateProps {
  icon: IconName;
  /** One line that says what to do next. */
  hint: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, hint, action }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <Box style={styles.state}>
      <Box style={styles.badge}>
        <Icon name={icon} size={36} tone="accentText" />
      </Box>
      <Text variant="title" tone="muted" centered>
        {hint}
      </Text>
      {action && <Button kind="tonal" {...action} />}
    </Box>
  );
}

export function LoadingState({
  label = t('Loading'),
}: {
  label?: string;
}): ReactNode {
  const styles = useStyles();
  return (
    <Box style={styles.state}>
      <ActivityIndicator
        color={useColors().accentText}
        aria-label={label}
        size={32}
      />
    </Box>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactNode {
  const isUnknown = failedWith(error, 404);
  const hint = isUnknown
    ? t('Nothing here. The link may be wrong.')
    : messageOf(error);
  useAnnouncement(hint);
  if (isUnknown) return <EmptyState icon="link-variant-off" hint={hint} />;
  return (
    <EmptyState
      icon="cloud-alert-outline"
      hint={hint}
      action={{ label: t('Try again'), onPress: onRetry }}
    />
  );
}

/** A boxed remark within a screen; as an error it is announced. */
export function Note({
  text,
  isError = false,
}: {
  text: string;
  isError?: boolean;
}): ReactNode {
  const styles = useStyles();
  useAnnouncement(isError ? text : undefined);
  const tone = isError ? 'negative' : 'muted';
  return (
    <Box
      role={isError ? 'alert' : undefined}
      aria-live="polite"
      style={styles.note}
    >
      <Icon
        name={isError ? 'alert-circle-outline' : 'information-outline'}
        size={20}
        tone={tone}
      />
      <Text tone={tone}>{text}</Text>
    </Box>
  );
}
