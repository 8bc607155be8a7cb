import type { Wording } from './wording';

export const trades = {
  phrases: ['Stock phrases', 'Phrases types'],
} as const satisfies Wording;
