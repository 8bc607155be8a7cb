import { expect, test } from 'vitest';
import { issued, line, pdfOf } from '../support/billing';
import { createFirm } from '../support/firm';
import { serverForSuite } from '../support/suite';

const server = await serverForSuite();

test('Acceptance check 9: an issued invoice totals 130.00, 23.00 of VAT and 153.00', async () => {
  const firm = await createFirm(server);
  const invoice = await issued(firm, { lines: [line(2, '50.00', 20), line(1, 30, 10)] });
  expect(invoice).toMatchObject({
    status: 'issued',
    number: expect.stringMatching(/^INV-\d{4}-0001$/),
    totalExVat: '130.00',
    totalVat: '23.00',
    totalIncVat: '153.00',
  });
  expect((await pdfOf(firm, invoice)).text).toContain(
    'Total excl. VAT €130.00 VAT €23.00 Total incl. VAT €153.00',
  );
});
