import { expect, test } from 'vitest';
import { nextDue, visitsDue } from './plan';

const monthly = { startsOn: '2027-01-31', endsOn: null, every: 1, unit: 'months' } as const;

test('monthly from 31 January gives 28 February, then 31 March', () => {
  expect(
    ['2026-06-01', '2027-02-01', '2027-02-28', '2027-03-01'].map((day) => nextDue(monthly, day)),
  ).toEqual(['2027-01-31', '2027-02-28', '2027-02-28', '2027-03-31']);
});

test('yearly from a leap day comes back to it', () => {
  const plan = { ...monthly, startsOn: '2028-02-29', unit: 'years' } as const;
  expect(['2028-03-01', '2031-03-01'].map((day) => nextDue(plan, day))).toEqual([
    '2029-02-28',
    '2032-02-29',
  ]);
});

test('visits skip the past and those already made, and stop at the plan’s end', () => {
  const plan = { startsOn: '2020-01-06', endsOn: '2027-01-25', every: 1, unit: 'weeks' } as const;
  expect(visitsDue(plan, '2027-01-07', null)).toEqual(['2027-01-11', '2027-01-18', '2027-01-25']);
  expect(visitsDue(plan, '2027-01-07', '2027-01-18')).toEqual(['2027-01-25']);
});
