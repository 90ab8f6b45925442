import type { Digits } from './number-reading.ts';

/** Exact, however it was reached. The denominator is positive, or zero after a division by zero. */
export type Ratio = [numerator: bigint, denominator: bigint];

export function ratioOf({ whole, fraction }: Digits): Ratio {
  return [
    BigInt(whole + fraction),
    BigInt('1'.padEnd(fraction.length + 1, '0')),
  ];
}

const OPERATIONS: Record<string, (left: Ratio, right: Ratio) => Ratio> = {
  '+': ([a, b], [c, d]) => [a * d + c * b, b * d],
  '-': ([a, b], [c, d]) => [a * d - c * b, b * d],
  '*': ([a, b], [c, d]) => [a * c, b * d],
  '/': ([a, b], [c, d]) => {
    if (d === 0n) return [0n, 0n];
    return c < 0n ? [-a * d, -b * c] : [a * d, b * c];
  },
};

/** Works out numbers, `+ - * /` and brackets. Null when they do not make a sum. */
export function calculate(tokens: (Ratio | string)[]): Ratio | null {
  let place = 0;

  function operand(): Ratio | null {
    const token = tokens[place++];
    if (Array.isArray(token)) return token;
    if (token !== '(') return null;
    const inner = sum();
    return tokens[place++] === ')' ? inner : null;
  }

  function chain(signs: string[], next: () => Ratio | null): Ratio | null {
    let left = next();
    for (let sign = tokens[place]; left; sign = tokens[place]) {
      if (typeof sign !== 'string' || !signs.includes(sign)) break;
      place += 1;
      const right = next();
      left = right && (OPERATIONS[sign]?.(left, right) ?? null);
    }
    return left;
  }

  function sum(): Ratio | null {
    return chain(['+', '-'], () => chain(['*', '/'], operand));
  }

  const result = sum();
  return place === tokens.length ? result : null;
}
