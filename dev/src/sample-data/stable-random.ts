import { hash } from 'node:crypto';

/** A number in [0, 1) that depends only on `key`, so every seeding gives the same data. */
export function getStableFraction(key: string): number {
  return hash('sha256', key, 'buffer').readUInt32BE() / 2 ** 32;
}

export function shuffleStably(values: string[], key: string): string[] {
  return values.toSorted(
    (left, right) => getStableFraction(key + left) - getStableFraction(key + right),
  );
}
