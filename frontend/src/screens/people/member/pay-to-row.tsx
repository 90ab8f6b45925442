import { memberEditSchema, type Member } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useEditMember } from '../../../api/people';
import { Card, Chevron } from '../../../components';
import { useWording } from '../../expenses/wording';
import { TextSheet } from '../../settings/text-sheet';

const RULE = memberEditSchema.shape.payTo.unwrap().unwrap();

/** For whoever may change it. */
export function PayToRow({
  member: { userId, payTo },
}: {
  member: Member;
}): ReactNode {
  const edit = useEditMember(userId);
  const title = `How to pay ${useWording().object(userId)}`;
  const [isEditing, setEditing] = useState(false);
  return (
    <>
      <Card
        icon="bank-outline"
        title={title}
        subtitle={payTo ?? 'Add an IBAN, a link or a phone number'}
        right={<Chevron />}
        onPress={() => setEditing(true)}
      />
      {isEditing && (
        <TextSheet
          title={title}
          label="IBAN, link or phone number"
          hint="Flatmates see it when they settle up."
          value={payTo ?? ''}
          rule={RULE}
          onSave={(text) => edit.run({ payTo: text })}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
