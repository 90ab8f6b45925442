import {
  describeUnassigned,
  RuleError,
  sumOf,
  type Cost,
  type MoneyFormat,
} from '@flatmate/core';
import type { CostReading } from './cost-draft';

export interface CostPreview {
  /** What the server will store, once there is an amount and all is sound. */
  cost?: Cost;
  /** Why it cannot be saved as it is. */
  problem: string | null;
  /** What an exact split has yet to assign. */
  unassignedMinor?: number;
}

export function previewCost(
  { input, problem }: CostReading,
  costOf: () => Cost | undefined,
  format: MoneyFormat,
): CostPreview {
  const { amountMinor, splitMethod, participants = [], items = [] } = input;
  // An empty payer is pointed out at its own field, on saving.
  if (problem || input.payerId === '') {
    return { problem };
  }
  if (amountMinor && splitMethod === 'exact' && items.length === 0) {
    const unassignedMinor =
      amountMinor - sumOf(participants.map(({ shareMinor = 0 }) => shareMinor));
    if (unassignedMinor !== 0) {
      return {
        unassignedMinor,
        problem: describeUnassigned(unassignedMinor, format),
      };
    }
  }
  try {
    return { cost: costOf(), problem: null };
  } catch (error) {
    if (error instanceof RuleError) return { problem: error.message };
    throw error;
  }
}
