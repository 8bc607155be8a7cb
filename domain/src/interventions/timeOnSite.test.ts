import { expect, test } from 'vitest';
import { minutesOnSite } from './timeOnSite';

const span = (from, to) => ({
  start: `2027-01-07T${from}:00.000Z`,
  end: `2027-01-07T${to}:00.000Z`,
});

test('breaks come off the time on site once, however they overlap', () => {
  const periods = [span('09:00', '11:00'), span('14:00', '14:30'), span('15:00', '15:00')];
  const breaks = [span('09:30', '10:00'), span('09:45', '10:15'), span('10:50', '14:10')];
  expect(minutesOnSite(periods, [])).toBe(150);
  expect(minutesOnSite(periods, breaks)).toBe(85);
});
