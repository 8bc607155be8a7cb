import { expect, test } from 'vitest';
import { validate } from '../../api/validation';
import { newChecklistTemplate } from '../../checklists/template';
import { newPriceItem } from '../../materials/priceList';
import { builtInTradeNames } from '../builtIn';
import { newJobType, newTrade } from '../trade';
import { builtIn } from './index';

const codesOf = (entries) => entries.map((entry) => entry.code ?? entry.referenceCode);
const skills = builtIn.trades.flatMap((trade) => trade.skills);

test('the catalogue holds 13 trades and at least 60 job types, with no repeated code', () => {
  expect(codesOf(builtIn.trades)).toEqual(Object.keys(builtInTradeNames));
  expect(builtIn.trades).toHaveLength(13);
  expect(builtIn.jobTypes.length).toBeGreaterThanOrEqual(60);
  for (const entries of [...Object.values(builtIn), skills])
    expect([...new Set(codesOf(entries))]).toEqual(codesOf(entries));
});

test('every job type has phrases, and names skills, parts and a checklist that exist', () => {
  for (const jobType of builtIn.jobTypes) {
    expect(codesOf(builtIn.checklists)).toContain(jobType.checklist);
    expect(codesOf(skills)).toEqual(expect.arrayContaining(jobType.skills));
    expect(codesOf(builtIn.prices)).toEqual(expect.arrayContaining(jobType.materials));
    expect(jobType.materials).not.toEqual([]);
    expect(jobType.phrases.filter(({ en, fr }) => en !== fr).length).toBeGreaterThan(1);
  }
});

test('every entry passes the rules that an admin’s edit must pass', () => {
  const schemas = {
    trades: newTrade,
    jobTypes: newJobType,
    checklists: newChecklistTemplate,
    prices: newPriceItem,
  };
  for (const [kind, schema] of Object.entries(schemas))
    for (const entry of builtIn[kind]) expect(() => validate(schema, entry)).not.toThrow();
});

test('a reading that says what to do in danger has a limit that raises it', () => {
  const advising = builtIn.checklists
    .flatMap(({ items }) => items)
    .filter(({ kind, dangerAdvice }) => kind === 'reading' && dangerAdvice);
  expect(Object.fromEntries(advising.map(({ unit, limits }) => [unit, limits.dangerFrom]))).toEqual(
    { ppm: 50, 'L/h': 6 },
  );
});
