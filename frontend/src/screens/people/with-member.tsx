import { t, type Member } from '@flatmate/core';
import type { ComponentType, ReactNode } from 'react';
import { useMember } from '../../api/people';
import { DeadEnd } from '../dead-end';

/** A name that was claimed or merged meanwhile has no screens any more. */
export function WithMember({
  userId,
  show: Content,
}: {
  userId: string;
  show: ComponentType<{ member: Member }>;
}): ReactNode {
  const member = useMember(userId);
  return member ? (
    <Content key={userId} member={member} />
  ) : (
    <DeadEnd
      icon="account-question-outline"
      hint={t(
        'This person is no longer listed. The name may have been claimed or merged.',
      )}
    />
  );
}
