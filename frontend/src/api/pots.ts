import type { NewPot, Pot, PotEdit } from '@flatmate/core';
import { useSection, useSnapshot } from './flat';
import { useWrite, type Write } from './write';

/** Those that are open, oldest first. */
export function usePots(): Pot[] {
  return useSection('pots');
}

export function usePot(potId: string | undefined): Pot | undefined {
  return useSnapshot(({ pots }) => pots.find(({ id }) => id === potId));
}

export function useStartPot(): Write<NewPot, Pot> {
  return useWrite((body) => ({ method: 'POST', path: '/pots', body }));
}

export function useRenamePot(id: string): Write<PotEdit, Pot> {
  return useWrite((body) => ({ method: 'PATCH', path: `/pots/${id}`, body }));
}

export function useClosePot(id: string): Write<void, Pot> {
  return useWrite(() => ({ method: 'DELETE', path: `/pots/${id}` }));
}
