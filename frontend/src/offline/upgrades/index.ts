import type { FlatSnapshot } from '@flatmate/core';
import { upgradeFrom10 } from './from-1.0';
import { upgradeFrom11 } from './from-1.1';

/**
 * Add one when a section's shape changes, or a section is added. A crash can leave new sections under an old header,
 * so each keeps the fields that a row already has.
 */
const UPGRADES: ((cached: never) => object)[] = [upgradeFrom10, upgradeFrom11];

export const CACHE_FORMAT = UPGRADES.length + 1;

/** Gives an earlier release's cache today's shapes. It stands in until the server sends every section afresh. */
export function upgradeCache(cached: object, format: number): FlatSnapshot {
  return UPGRADES.slice(format - 1).reduce(
    (sections, upgrade) => upgrade(sections as never),
    cached,
  ) as FlatSnapshot;
}
