import fc from 'fast-check';
import { expect, test } from 'vitest';
import { totalsByRate, totalsOf } from './totals';

const at = (vatRate, ...pairs) => pairs.map(([qty, unitPrice]) => ({ qty, unitPrice, vatRate }));

test('each line’s net and VAT are rounded, halves away from zero', () => {
  expect(totalsOf(at(0, [0.5, '2.01'])).totalExVat).toBe('1.01');
  expect(totalsOf(at(0, [0.5, '-2.01'])).totalExVat).toBe('-1.01');
  expect(totalsOf(at(20, [0.001, '-0.01'])).totalIncVat).toBe('0.00');
  expect(totalsOf(at(20, [1, '299.33'], [1, '179.33'], [1, '99.34'])).totalVat).toBe('115.61');
  expect(
    totalsOf(at(10, [1.5, '55.00'], [1, '35.00'], [2, '12.40'], [3.5, '8.20'])).totalIncVat,
  ).toBe('188.10');
});

const cents = (amount) => BigInt(amount.replace('.', ''));
const sum = (values) => values.reduce((total, value) => total + value, 0n);
const rounded = (value, by) => (value + (value < 0n ? -by : by) / 2n) / by;
const wholeLines = fc.array(
  fc.record({
    thousandths: fc.bigInt(1n, 100_000_000n),
    price: fc.bigInt(-100_000_000n, 100_000_000n),
    basisPoints: fc.oneof(fc.constantFrom(0n, 550n, 1000n, 2000n), fc.bigInt(0n, 10_000n)),
  }),
  { maxLength: 30 },
);

test('totals match whole-number arithmetic, in any order, by rate and when credited', () => {
  fc.assert(
    fc.property(wholeLines, (whole) => {
      const lines = whole.map(({ thousandths, price, basisPoints }) => ({
        qty: Number(thousandths) / 1000,
        unitPrice: `${price}e-2`,
        vatRate: Number(basisPoints) / 100,
      }));
      const nets = whole.map(({ thousandths, price }) => rounded(thousandths * price, 1000n));
      const vat = sum(
        whole.map(({ basisPoints }, index) => rounded(nets[index] * basisPoints, 10_000n)),
      );
      const totals = totalsOf(lines);

      expect(Object.values(totals).map(cents)).toEqual([sum(nets), vat, sum(nets) + vat]);
      expect(totalsOf(lines.toReversed())).toEqual(totals);
      expect(sum(totalsByRate(lines).map(({ totalVat }) => cents(totalVat)))).toBe(vat);
      expect(cents(totalsOf(lines.map((line) => ({ ...line, qty: -line.qty }))).totalIncVat)).toBe(
        -cents(totals.totalIncVat),
      );
    }),
    { seed: 153, numRuns: 500 },
  );
});
