import { absenceDaysSchema, addDays, NEWCOMER_ID, t } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { useActiveMembers, useIsAdmin, useMyId } from '../../api/flat';
import { useAddAbsence } from '../../api/people';
import {
  FormScreen,
  MemberField,
  showToast,
  Text,
  useSubmit,
  useZodForm,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { SpanFields } from '../people/span-fields';
import { MoveOutlook } from './move-outlook';
import { WhoComes, whoComesSchema } from './who-comes';

const subLetting = absenceDaysSchema
  .safeExtend({ userId: z.string() })
  .and(whoComesSchema);

export function SubLetScreen({
  navigation,
  route,
}: ScreenProps<'SubLet'>): ReactNode {
  const myId = useMyId();
  const isAdmin = useIsAdmin();
  const members = useActiveMembers();
  const adding = useAddAbsence();
  const form = useZodForm(subLetting, {
    userId: (isAdmin && route.params?.userId) || myId,
    comingId: NEWCOMER_ID,
    displayName: '',
    from: '',
    to: '',
  });
  const { control } = form;
  const [userId, letTo, displayName, from, to] = useWatch({
    control,
    name: ['userId', 'comingId', 'displayName', 'from', 'to'],
  });
  const submission = useSubmit(
    form,
    ({ comingId, displayName: letToName, ...rest }) =>
      adding.run({ ...rest, letTo: comingId, letToName }),
    () => {
      navigation.goBack();
      showToast(t('The room is let'));
    },
  );
  return (
    <FormScreen submission={submission} submitLabel={t('Sub-let the room')}>
      {isAdmin && (
        <MemberField control={control} name="userId" label={t('Whose room')} />
      )}
      <WhoComes
        control={control}
        label={t('Who has it meanwhile')}
        members={members.filter((member) => member.userId !== userId)}
      />
      <SpanFields control={control} />
      <MoveOutlook
        changes={[
          { userId, absence: { from, to, letTo } },
          ...(letTo === NEWCOMER_ID
            ? [{ userId: letTo, movedIn: from, movedOut: to }]
            : []),
        ]}
        newcomer={displayName}
        around={() => [addDays(from, -1), from]}
      />
      <Text tone="muted">
        {t(
          'Whoever lets the room keeps the app, their places in rotations and the room to come back to.',
        )}
      </Text>
    </FormScreen>
  );
}
