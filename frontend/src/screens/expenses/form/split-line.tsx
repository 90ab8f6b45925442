import {
  currencySymbolOf,
  formatAmount,
  type SplitMethod,
} from '@flatmate/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  CheckMark,
  FieldError,
  listedName,
  Row,
  Text,
  TextBox,
  Touchable,
} from '../../../components';
import { Figure } from '../figures';
import type { Wording } from '../wording';
import type { SplitRow } from './split-draft';

const styles = StyleSheet.create({
  person: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 10,
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 50,
  },
  box: { maxWidth: '100%', marginLeft: 'auto' },
  share: { minWidth: 88, maxWidth: '100%', marginLeft: 'auto' },
  input: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});

interface SplitLineProps {
  row: SplitRow;
  splitMethod: SplitMethod;
  shareMinor: number | undefined;
  carriesRemainder: boolean;
  problem: string | undefined;
  wording: Wording;
  onChange: (row: SplitRow) => void;
}

interface PersonProps extends Pick<SplitLineProps, 'row' | 'onChange'> {
  name: string;
  fontScale: number;
}

/** Apart from the share beside it, which changes with every digit of the amount. */
const Person = memo(function Person({
  row,
  name,
  fontScale,
  onChange,
}: PersonProps): ReactNode {
  const { isIncluded } = row;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isIncluded}
      onPress={() => onChange({ ...row, isIncluded: !isIncluded })}
      style={[styles.person, { flexBasis: 110 * fontScale }]}
    >
      <CheckMark checked={isIncluded} />
      <Text variant="title" tone={isIncluded ? 'text' : 'muted'}>
        {name}
      </Text>
    </Touchable>
  );
});

export function SplitLine({
  row,
  splitMethod,
  shareMinor,
  carriesRemainder,
  problem,
  wording,
  onChange,
}: SplitLineProps): ReactNode {
  const { userId, isIncluded } = row;
  const { format, money, myId, nameOf } = wording;
  const name = nameOf(userId);
  // Widths grow with the text, so that large text wraps the line instead of breaking words.
  const { fontScale } = useWindowDimensions();
  const box = {
    hideLabel: true,
    'aria-invalid': problem !== undefined,
    style: styles.input,
  };
  return (
    <View testID="split-line">
      <Row wrap gap={8}>
        <Person
          {...{ row, fontScale, onChange }}
          name={listedName(name, userId === myId)}
        />
        {isIncluded && splitMethod === 'exact' && (
          <View style={[styles.box, { width: 140 * fontScale }]}>
            <TextBox
              {...box}
              label={`Amount for ${name}`}
              prefix={currencySymbolOf(format.currency)}
              placeholder={formatAmount(0, format)}
              inputMode="decimal"
              value={row.exact}
              onChangeText={(exact) => onChange({ ...row, exact })}
            />
          </View>
        )}
        {isIncluded && splitMethod === 'shares' && (
          <View style={[styles.box, { width: 72 * fontScale }]}>
            <TextBox
              {...box}
              label={`Shares for ${name}`}
              inputMode="numeric"
              selectTextOnFocus
              value={row.weight}
              onChangeText={(weight) => onChange({ ...row, weight })}
            />
          </View>
        )}
        {isIncluded && splitMethod !== 'exact' && (
          <View style={styles.share}>
            {shareMinor !== undefined && (
              <Figure
                amount={money(shareMinor)}
                caption={carriesRemainder ? `includes ${money(1)}` : undefined}
                captionTone="accentText"
              />
            )}
          </View>
        )}
      </Row>
      <FieldError error={problem} />
    </View>
  );
}
