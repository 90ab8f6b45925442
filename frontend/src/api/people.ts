import type {
  AbsenceAnswer,
  AbsenceEdit,
  Day,
  Member,
  MemberEdit,
  NewAbsence,
  NewMember,
} from '@flatmate/core';
import { useSnapshot } from './flat';
import { useFlatPath } from './flats';
import { useWrite, type Write } from './write';

export function useMember(userId: string): Member | undefined {
  return useSnapshot(({ members }) =>
    members.find((member) => member.userId === userId),
  );
}

export function useMemberPath(userId: string): string {
  return `${useFlatPath()}/members/${userId}`;
}

export function useAddName(): Write<NewMember, Member> {
  const path = `${useFlatPath()}/members`;
  return useWrite((body) => ({ method: 'POST', path, body }));
}

export function useEditMember(userId: string): Write<MemberEdit, Member> {
  const path = useMemberPath(userId);
  return useWrite((body) => ({ method: 'PATCH', path, body }));
}

/** The caller shows the balance first, so the server need not ask. After leaving, the next sync wipes the flat from the phone. */
export function useMoveOut(
  userId: string,
): Write<{ movedOut?: Day; successorId?: string }, unknown> {
  const path = useMemberPath(userId);
  return useWrite((query) => ({
    method: 'DELETE',
    path,
    query: { ...query, confirm: true },
  }));
}

export function useMoveBack(userId: string): Write<{ movedIn: Day }, Member> {
  const path = `${useMemberPath(userId)}/move-back`;
  return useWrite((body) => ({ method: 'POST', path, body }));
}

/** Takes the id of the member that the name becomes. */
export function useMergeName(userId: string): Write<string, unknown> {
  const path = `${useMemberPath(userId)}/merge`;
  return useWrite((toUserId) => ({ method: 'POST', path, body: { toUserId } }));
}

export function useDeleteName(): Write<string, unknown> {
  const path = `${useFlatPath()}/members`;
  return useWrite((userId) => ({
    method: 'DELETE',
    path: `${path}/${userId}/name`,
  }));
}

export function useAddAbsence(): Write<NewAbsence, AbsenceAnswer> {
  return useWrite((body) => ({ method: 'POST', path: '/absences', body }));
}

export function useEditAbsence(id: string): Write<AbsenceEdit, AbsenceAnswer> {
  return useWrite((body) => ({
    method: 'PATCH',
    path: `/absences/${id}`,
    body,
  }));
}

export function useDeleteAbsence(id: string): Write<void, unknown> {
  return useWrite(() => ({ method: 'DELETE', path: `/absences/${id}` }));
}
