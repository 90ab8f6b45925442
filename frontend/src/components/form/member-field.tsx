import { t, type Member } from '@flatmate/core';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useActiveMembers, useMyId, useNameOf } from '../../api/flat';
import type { Option } from '../segmented-switch';
import type { Binding, Labelled } from './field-frame';
import { SelectField } from './select-field';

/** A name in a list of people: "Ana (you)". */
export function listedName(name: string, isMe: boolean): string {
  return isMe ? t('{name} (you)', { name }) : name;
}

/** Of the active members, unless others are given. */
export function useMemberOptions(members?: Member[]): Option<string>[] {
  const active = useActiveMembers();
  const myId = useMyId();
  const nameOf = useNameOf();
  return (members ?? active).map(({ userId }) => ({
    value: userId,
    label: listedName(nameOf(userId), userId === myId),
  }));
}

export function MemberField<Values extends FieldValues, Output>({
  members,
  ...field
}: Binding<Values, Output> & Labelled & { members?: Member[] }): ReactNode {
  return <SelectField {...field} options={useMemberOptions(members)} />;
}
