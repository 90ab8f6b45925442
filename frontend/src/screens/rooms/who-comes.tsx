import { NEWCOMER_ID, newMemberSchema, t, type Member } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useWatch, type Control, type FieldPath } from 'react-hook-form';
import * as z from 'zod';
import { SelectField, TextField, useMemberOptions } from '../../components';

/** A member, or `NEWCOMER_ID` with a name. Gives the one or the other. */
export const whoComesSchema = z
  .object({ comingId: z.string(), displayName: z.string() })
  .transform(
    ({ comingId, displayName }): { comingId?: string; displayName?: string } =>
      comingId === NEWCOMER_ID ? { displayName } : { comingId },
  )
  .pipe(
    z.object({
      comingId: z.string().optional(),
      displayName: newMemberSchema.shape.displayName.optional(),
    }),
  );

export function WhoComes<
  Values extends z.input<typeof whoComesSchema>,
  Output,
>({
  control,
  label,
  members,
}: {
  control: Control<Values, unknown, Output>;
  label: string;
  members: Member[];
}): ReactNode {
  const name = 'comingId' as FieldPath<Values>;
  const options = [
    { value: NEWCOMER_ID, label: t('Someone new') },
    ...useMemberOptions(members),
  ];
  const isNew = useWatch({ control, name }) === NEWCOMER_ID;
  return (
    <>
      {members.length > 0 && (
        <SelectField {...{ control, name, label, options }} />
      )}
      {isNew && (
        <TextField
          control={control}
          name={'displayName' as FieldPath<Values>}
          label={members.length > 0 ? t('Name|of a person') : label}
          hint={t(
            'They need no account. If they sign up later, they pick this name.',
          )}
          autoCapitalize="words"
          autoCorrect={false}
        />
      )}
    </>
  );
}
