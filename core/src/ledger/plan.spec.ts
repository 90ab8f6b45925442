import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { PlannedPayment } from '../contract/entries.ts';
import { sumOf } from '../sum.ts';
import { drawPlan, matchInOrder, payAlongPlan } from './plan.ts';
import { balancesOf, JOIN_ORDER, SEEDED } from '../costs/testing/fixtures.ts';

const zeroSumNets = (maxPeople: number, size: number) =>
  fc
    .array(fc.integer({ min: -size, max: size }), {
      maxLength: maxPeople - 1,
      size: 'max',
    })
    .map((nets) => [...nets, 0 - sumOf(nets)]);

function netsAfter(nets: number[], plan: PlannedPayment[]) {
  const left = [...nets];
  for (const { fromId, toId, amountMinor } of plan) {
    left[JOIN_ORDER.indexOf(fromId)]! += amountMinor;
    left[JOIN_ORDER.indexOf(toId)]! -= amountMinor;
  }
  return left;
}

/** Tries handing the first open balance to each opposite one in turn. */
function fewestByBruteForce(nets: number[]): number {
  const [first, ...rest] = nets.filter((net) => net !== 0);
  if (first === undefined) return 0;
  const options = rest.flatMap((net, place) =>
    net * first < 0 ? [fewestByBruteForce(rest.with(place, net + first))] : [],
  );
  return 1 + Math.min(...options);
}

describe('the payment plan', () => {
  it('needs three payments where matching in order makes five', () => {
    const balances = balancesOf([6, 4, 3, -4, -3, -6]);
    expect(matchInOrder(balances)).toHaveLength(5);
    expect(drawPlan(balances)).toEqual([
      { fromId: 'D', toId: 'B', amountMinor: 4 },
      { fromId: 'E', toId: 'C', amountMinor: 3 },
      { fromId: 'F', toId: 'A', amountMinor: 6 },
    ]);
  });

  it('is exact for 16 open balances and matches in order for 17', () => {
    const credits = [1, 2, 4, 8, 16, 32, 64, 128].map((net) => net * 1e9);
    const sixteen = [...credits, ...credits.map((net) => -net).reverse()];
    expect(drawPlan(balancesOf([...sixteen, 0, 0]))).toHaveLength(8);

    const seventeen = balancesOf([...sixteen.with(0, 1e9 + 1), -1]);
    expect(drawPlan(seventeen)).toEqual(matchInOrder(seventeen));
  });

  it('is as short as brute force finds', () => {
    fc.assert(
      fc.property(zeroSumNets(10, 9), (nets) => {
        expect(drawPlan(balancesOf(nets))).toHaveLength(
          fewestByBruteForce(nets),
        );
      }),
      SEEDED,
    );
  });

  it('clears everyone, and only those who owe pay', () => {
    fc.assert(
      fc.property(
        fc.oneof(zeroSumNets(20, 6), zeroSumNets(20, 100_000_000)),
        (nets) => {
          const plan = drawPlan(balancesOf(nets));
          expect(netsAfter(nets, plan)).toEqual(nets.map(() => 0));
          for (const { fromId, toId, amountMinor } of plan) {
            expect(amountMinor).toBeGreaterThan(0);
            expect(nets[JOIN_ORDER.indexOf(fromId)]).toBeLessThan(0);
            expect(nets[JOIN_ORDER.indexOf(toId)]).toBeGreaterThan(0);
          }
        },
      ),
      SEEDED,
    );
  });

  it('changes only the line that is paid, wholly or in part', () => {
    fc.assert(
      fc.property(
        zeroSumNets(12, 20),
        fc.nat(),
        fc.nat(),
        (nets, pick, part) => {
          const plan = drawPlan(balancesOf(nets));
          fc.pre(plan.length > 0);
          const place = pick % plan.length;
          const line = plan[place]!;
          const left = part % line.amountMinor;

          expect(
            payAlongPlan(plan, {
              ...line,
              amountMinor: line.amountMinor - left,
            }),
          ).toEqual(
            left === 0
              ? plan.toSpliced(place, 1)
              : plan.with(place, { ...line, amountMinor: left }),
          );
          expect(
            payAlongPlan(plan, { ...line, amountMinor: line.amountMinor + 1 }),
          ).toBeNull();
        },
      ),
      SEEDED,
    );
  });
});
