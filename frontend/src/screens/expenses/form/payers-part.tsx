import type { Member } from '@flatmate/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSection } from '../../../api/flat';
import { FieldError, listedName, Row, Text } from '../../../components';
import { Box } from '../../../drawing/elements';
import { useWording } from '../wording';
import { FormPart } from './form-part';
import { LineBox } from './line-box';

const styles = StyleSheet.create({ name: { flexGrow: 1, flexBasis: 100 } });

interface PayersPartProps {
  /** "Paid by" or "Received by". */
  label: string;
  people: Member[];
  payers: Record<string, string>;
  problems: Record<string, string>;
  onChange: (payers: Record<string, string> | null) => void;
}

export function PayersPart({
  label,
  people,
  payers,
  problems,
  onChange,
}: PayersPartProps): ReactNode {
  const { format, myId, nameOf } = useWording();
  const shown = useSection('members').filter(
    ({ userId }) =>
      userId in payers || people.some((person) => person.userId === userId),
  );
  return (
    <FormPart title={`${label} several`} onRemove={() => onChange(null)}>
      {shown.map(({ userId }) => (
        <Box key={userId}>
          <Row wrap gap={8}>
            <Text variant="title" style={styles.name}>
              {listedName(nameOf(userId), userId === myId)}
            </Text>
            <LineBox
              label={`${label} ${nameOf(userId)}`}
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
