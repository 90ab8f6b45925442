import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme';
import { Text } from './text';

const useStyles = makeStyles((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentWash,
  },
}));

/** A member's initial; their name is always written beside it. */
export function Avatar({
  name,
  size = 36,
}: {
  name: string;
  size?: number;
}): ReactNode {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2 },
      ]}
    >
      <Text
        tone="accentText"
        bold
        allowFontScaling={false}
        style={{ fontSize: size * 0.44, lineHeight: size * 0.6 }}
      >
        {[...name][0]?.toUpperCase()}
      </Text>
    </View>
  );
}
