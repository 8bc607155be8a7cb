import { expect, test } from 'vitest';
import { holdsWords } from './fold';

test('a choice is found by its words in any order, whatever the accents', () => {
  expect(holdsWords('Fuite de gaz, mise en sécurité', 'securite gaz')).toBe(true);
  expect(holdsWords('Fuite de gaz, mise en sécurité', 'fuite eau')).toBe(false);
});
