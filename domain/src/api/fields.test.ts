import { expect, test } from 'vitest';
import { requiredText, text } from './fields';

test('text that shows nothing is empty, and joined emoji stay whole', () => {
  expect(text(50).parse('\u200B \u2060\n\u00AD')).toBe('');
  expect(requiredText(50).safeParse('\u200B').success).toBe(false);
  expect(text(50).parse('👩\u200D🔧')).toBe('👩\u200D🔧');
});
