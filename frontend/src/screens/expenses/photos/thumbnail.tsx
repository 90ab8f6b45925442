import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Icon, Touchable, type IconName } from '../../../components';
import { Box } from '../../../drawing/elements';
import { makeStyles, RADIUS } from '../../../theme';

const useStyles = makeStyles((colors) => ({
  frame: {
    position: 'relative',
    width: 72,
    height: 72,
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.switch,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.bar,
  },
  mark: {
    position: 'relative',
    padding: 4,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.scrim,
  },
}));

interface ThumbnailProps {
  uri: string | undefined;
  label: string;
  /** Drawn over the picture. */
  mark?: IconName;
  onPress?: () => void;
}

export function Thumbnail({
  uri,
  label,
  mark,
  onPress,
}: ThumbnailProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={!onPress}
      onPress={onPress}
      style={styles.frame}
    >
      {uri !== undefined && (
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      )}
      {mark && (
        <Box style={styles.mark}>
          <Icon name={mark} size={20} tone="onFill" />
        </Box>
      )}
    </Touchable>
  );
}
