import { expect, test } from 'vitest';
import { validate } from '../api/validation';
import { both } from '../text/localized';
import { roomCarbonMonoxide } from '../trades/catalogue/carbonMonoxide';
import { check, choice, note, reading, tick } from '../trades/catalogue/define';
import { withChecklistAnswers } from './answering';
import { blankChecklist } from './checklist';
import { judge } from './judging';
import { describeLimits } from './names';
import { standingOf } from './outcome';
import { newChecklistTemplate } from './template';

const pressure = reading('pressure', 'Pressure', 'Pression', 'bar', { min: 1, max: 1.5 });
const template = {
  referenceCode: 'LIST',
  version: 1,
  trade: 'heating',
  names: both('List', 'Liste'),
  notice: both('', ''),
  showsMeterNumber: false,
  required: true,
  items: [
    check('seal', 'Seal', 'Joint'),
    pressure,
    reading('index', 'Index', 'Index', 'm³'),
    note('remark', 'Remark', 'Remarque'),
  ],
};
const by = (id, time = '10:00') => ({
  user: { id, role: 'technician' },
  at: `2027-01-07T${time}:00.000Z`,
});

function afterWrites(...writes) {
  let job = { technicianId: 'ines', checklists: [blankChecklist(template, 'en')] };
  for (const [items, author = by('ines')] of writes)
    job = { ...job, ...withChecklistAnswers(job, { referenceCode: 'LIST', items }, author) };
  return job.checklists[0];
}

test.each([
  ['1,5', 1.5],
  ['1.5', 1.5],
  [' 1,50 bar', 1.5],
  [1.5, 1.5],
  [',5', 0.5],
  ['−3', -3],
  ['12 480,5', 12_480.5],
  [0, 0],
])('a reading typed as %j is %d', (value, expected) => {
  expect(judge(pressure, { value }).answer.value).toBe(expected);
});

test.each(['high', '1.234,5', '1 5', '1e3', '0x10', '-', true, 1e300])(
  'a reading of %j is refused at its box',
  (value) => {
    expect(judge(pressure, { value }).fault).toMatchObject({
      code: 'not_a_number',
      field: 'value',
    });
  },
);

test.each([
  [9, 'ok', 'ok'],
  [9.9, 'ok', 'ok'],
  [10, 'warning', 'nok'],
  [49.9, 'warning', 'nok'],
  [50, 'danger', 'nok'],
])('%d ppm of carbon monoxide is %s, whatever result is claimed', (value, level, result) => {
  expect(judge(roomCarbonMonoxide, { value, result: 'ok' }).answer).toMatchObject({
    level,
    result,
  });
});

test('limits read naturally in each language', () => {
  expect(describeLimits(pressure, 'fr')).toBe('1 – 1,5 bar');
  expect(describeLimits(roomCarbonMonoxide, 'en')).toBe('< 10 ppm');
  expect(describeLimits(template.items[2], 'en')).toBe('');
});

test('a choice and a tick box judge themselves', () => {
  const cause = choice('cause', 'Cause', 'Cause', {
    grease: ['Grease', 'Graisse'],
    roots: ['Roots', 'Racines', 'fails'],
  });
  expect(judge(cause, { value: 'grease' })).toMatchObject({
    answer: { result: 'ok' },
    fault: null,
  });
  expect(judge(cause, { value: 'roots' }).fault.code).toBe('comment_needed');
  expect(judge(cause, { value: 'sand' }).fault.code).toBe('unknown_option');
  expect(
    [true, false].map((value) => judge(tick('done', 'Done', 'Fait'), { value }).answer.result),
  ).toEqual(['ok', null]);
});

const skipped = (...codes) => codes.map((code) => ({ code, result: 'na' }));

test.each([
  ['unanswered', null, []],
  ['unfinished', null, [{ code: 'seal', result: 'ok' }]],
  ['not_applicable', null, skipped('seal', 'pressure', 'index')],
  [
    'recorded',
    null,
    [
      ...skipped('seal', 'pressure'),
      { code: 'index', value: 12 },
      { code: 'remark', value: 'Dark' },
    ],
  ],
  ['compliant', 'compliant', [...skipped('index', 'pressure'), { code: 'seal', result: 'ok' }]],
  ['non_compliant', 'non_compliant', [{ code: 'seal', result: 'nok', comment: 'Cut' }]],
])('a list that is %s has the outcome %s', (standing, outcome, items) => {
  const checklist = afterWrites([items]);
  expect([standingOf(checklist), checklist.outcome]).toEqual([standing, outcome]);
});

test('two colleagues’ answers are both kept, in whichever order they arrive', () => {
  const current = [[{ code: 'seal', result: 'ok' }], by('ines', '11:00')];
  const former = [[{ code: 'seal', result: 'nok', comment: 'Cut' }], by('malik', '09:00')];
  for (const writes of [
    [current, former],
    [former, current],
  ])
    expect(afterWrites(...writes).items[0]).toMatchObject({
      result: 'ok',
      authorId: 'ines',
      otherAnswers: [{ authorId: 'malik', comment: 'Cut' }],
    });
});

test.each([
  ['items.0.limits.max', [{ ...pressure, limits: { min: '25', max: '17' } }]],
  ['items.0.limits.dangerFrom', [{ ...pressure, limits: { max: 50, dangerFrom: 10 } }]],
  ['items.0.limits.min', [{ ...pressure, limits: { min: 'low' } }]],
  ['items.1.code', [pressure, pressure]],
  ['items.0.kind', [{ ...pressure, kind: 'choice' }]],
])('a faulty checklist is refused at %s', (field, items) => {
  expect(() => validate(newChecklistTemplate, { ...template, items })).toThrow(`${field}: `);
});
