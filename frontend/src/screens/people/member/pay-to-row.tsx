import { memberEditSchema, t, type Member } from '@flatmate/core';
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
  const { myId, nameOf } = useWording();
  const title =
    userId === myId
      ? t('How to pay you')
      : t('How to pay {name}', { name: nameOf(userId) });
  const [isEditing, setEditing] = useState(false);
  return (
    <>
      <Card
        icon="bank-outline"
        title={title}
        subtitle={payTo ?? t('Add an IBAN, a link or a phone number')}
        right={<Chevron />}
        onPress={() => setEditing(true)}
      />
      {isEditing && (
        <TextSheet
          title={title}
          label={t('IBAN, link or phone number')}
          hint={t('Flatmates see it when they settle up.')}
          value={payTo ?? ''}
          rule={RULE}
          onSave={(text) => edit.run({ payTo: text })}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
