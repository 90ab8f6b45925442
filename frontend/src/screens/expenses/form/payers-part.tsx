import { t, type Member } from '@flatmate/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FieldError, listedName, Row, Text } from '../../../components';
import { Box } from '../../../drawing/elements';
import { useWording } from '../wording';
import { FormPart } from './form-part';
import { LineBox } from './line-box';
import { idsOf } from './split-draft';

const styles = StyleSheet.create({ name: { flexGrow: 1, flexBasis: 100 } });

interface PayersPartProps {
  isRefund: boolean;
  people: Member[];
  payers: Record<string, string>;
  problems: Record<string, string>;
  onChange: (payers: Record<string, string> | null) => void;
}

export function PayersPart({
  isRefund,
  people,
  payers,
  problems,
  onChange,
}: PayersPartProps): ReactNode {
  const { format, myId, nameOf } = useWording();
  const shownIds = new Set([...idsOf(people), ...Object.keys(payers)]);
  return (
    <FormPart
      title={isRefund ? t('Received by several') : t('Paid by several')}
      onRemove={() => onChange(null)}
    >
      {[...shownIds].map((userId) => (
        <Box key={userId}>
          <Row wrap gap={8}>
            <Text variant="title" style={styles.name}>
              {listedName(nameOf(userId), userId === myId)}
            </Text>
            <LineBox
              label={
                isRefund
                  ? t('Received by {name}', { name: nameOf(userId) })
                  : t('Paid by {name}', { name: nameOf(userId) })
              }
              format={format}
              value={payers[userId] ?? ''}
              isInvalid={userId in problems}
              onChange={(text) => onChange({ ...payers, [userId]: text })}
            />
          </Row>
          <FieldError error={problems[userId]} />
        </Box>
      ))}
    </FormPart>
  );
}
