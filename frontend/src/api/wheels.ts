import type { NewWheel, Wheel, WheelEdit } from '@flatmate/core';
import { useWrite, type Write } from './write';

export function useCreateWheel(): Write<NewWheel, Wheel> {
  return useWrite((body) => ({ method: 'POST', path: '/wheels', body }));
}

export function useEditWheel(): Write<{ id: string } & WheelEdit, Wheel> {
  return useWrite(({ id, ...body }) => ({
    method: 'PATCH',
    path: `/wheels/${id}`,
    body,
  }));
}

export function useDeleteWheel(): Write<string, Wheel> {
  return useWrite((id) => ({ method: 'DELETE', path: `/wheels/${id}` }));
}
