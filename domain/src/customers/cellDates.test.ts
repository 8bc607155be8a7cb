import { expect, test } from 'vitest';
import { onlyDayIn } from './cellDates';

test.each([
  ['2 November 2026', '2026-11-02'],
  ['Nov. 2nd, 2026 9:30 AM', '2026-11-02'],
  ['02-Nov-26', '2026-11-02'],
  ['2026-Nov-02', '2026-11-02'],
  ['1er AOUT 2026', '2026-08-01'],
  ['3 févr. 2026 à 9h30', '2026-02-03'],
  ['mar. 14 avril 2026', '2026-04-14'],
  ['46095', '2026-03-14'],
  ['46095,75', '2026-03-14'],
])('%s is %s', (cell, day) => expect(onlyDayIn(cell)).toBe(day));

test.each([
  '02/11/2026',
  '3 jui 2026',
  'Mar-26',
  'March 2026 09:30',
  '31 avril 2026',
  '75011',
  'oui',
])('%s names no one day', (cell) => expect(onlyDayIn(cell)).toBeUndefined());
