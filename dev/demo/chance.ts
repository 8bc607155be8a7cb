import { found } from '@aplomb/domain/api/problem';

export function pick<Item>(items: readonly Item[]): Item {
  return found(items[Math.floor(Math.random() * items.length)]);
}

export function between(low: number, high: number): number {
  return low + Math.random() * (high - low);
}
