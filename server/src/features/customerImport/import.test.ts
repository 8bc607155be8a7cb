import { windows1252fromString } from '@exodus/bytes/single-byte.js';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { fileForm } from '../../../../test/support/caller';
import { createFirm } from '../../../../test/support/firm';
import { serverForSuite } from '../../../../test/support/suite';
import { workbookOf } from '../../../../test/support/workbook';

const server = await serverForSuite();

async function office() {
  const firm = await createFirm(server);
  return {
    ...firm,
    take: async (file, query = '') =>
      (await firm.admin.send('POST', `/customers/import?${query}`, fileForm(file))).body,
    customers: async () => (await firm.admin.get('/customers')).items,
  };
}

const rows = [
  ['Nos clients, au 1er mars'],
  [],
  ['VILLE', 'prenom', 'Nom', 'Tél.', 'Courriel', 'Rue', 'Code Postal', 'SMS'],
  ['Laon', 'Chloé', 'D’Œuf', 639985501, ' Chloe@Home.example', '2, rue Haute\nEsc. C', 2000, 'oui'],
  [],
  ['Bondy', '', 'Café "Aux 2 €"', '12', '', '1 rue Basse', 93140, ''],
  ['Lille', '', '', '', '', '', '', ''],
];
const csv = (delimiter) => Papa.unparse(rows, { delimiter });

test.each([
  ['commas in UTF-8', csv(',')],
  ['semicolons in Windows-1252', windows1252fromString(csv(';'))],
  ['tabs in UTF-16', Buffer.from(`\uFEFF${csv('\t')}`, 'utf16le')],
  ['a workbook', workbookOf(rows)],
])('%s give the same customers, once', async (_, file) => {
  const { take, customers } = await office();
  const problems = [
    { row: 6, code: 'invalid_value', rowRefused: false },
    { row: 7, code: 'name_missing', rowRefused: true },
  ];
  expect(await take(file, 'preview=true')).toMatchObject({ created: 2, skipped: 1, problems });
  expect(await customers()).toEqual([]);

  const reports = await Promise.all([take(file), take(file)]);
  expect(reports.map(({ created }) => created).sort()).toEqual([0, 2]);
  await server.settle();
  expect(await customers()).toMatchObject([
    { name: 'Café "Aux 2 €"', phone: null, hasUnplacedSite: false },
    {
      name: 'Chloé D’Œuf',
      phone: '+33639985501',
      email: 'chloe@home.example',
      siteAddress: '2, rue Haute, Esc. C, 02000 Laon',
      siteCount: 1,
      hasUnplacedSite: true,
      consentSms: false,
    },
  ]);
});

test('columns can be matched by hand, namesakes stay apart, and a second address is a site', async () => {
  const { take, customers } = await office();
  const file =
    'Jean Roy;0639980001;1 rue A\nJean Roy;0639980002;2 rue B\nROY Jean;06 39 98 00 01;3 rue C';
  expect(await take(file)).toMatchObject({ code: 'no_name_column' });
  expect(await take(file, 'columns=name,phone,address')).toMatchObject({
    created: 2,
    sitesCreated: 3,
  });
  expect((await customers()).map(({ siteCount }) => siteCount).sort()).toEqual([1, 2]);
  expect(await take(file, 'columns=name,phone,address')).toMatchObject({ skipped: 3 });
});

test.each(['en', 'fr'])('our own export, in %s, imports back unchanged', async (language) => {
  const [from, to] = [await office(), await office()];
  const { id } = await from.addCustomer(
    {
      name: '=Syndic; "Nation"',
      kind: 'business',
      language: 'fr',
      phone: '+32 470 12 34 56',
      companyNumber: '000412310',
      vatNumber: 'FR00',
      notes: '- one\n- C:\\new',
      billingAddress: 'BP 4\nLille',
    },
    { accessNotes: '@gate', gasMeterNumber: '007', contactName: 'Roy', contactPhone: '0639980001' },
  );
  await from.admin.post('/sites', { customerId: id, address: 'Barge', lat: 47.2, lng: -1.55 });
  await from.admin.post('/customers', { name: 'No site' });
  const exported = async ({ admin }) =>
    String(
      (await admin.send('GET', '/customers/export', undefined, { 'accept-language': language }))
        .body,
    );
  const withoutIds = (text) => text.replace(/[\da-f-]{36}/g, '');

  const file = await exported(from);
  expect(file).toContain(`"'=Syndic`);
  expect(await to.take(file, 'limit=1')).toMatchObject({
    created: 1,
    sitesCreated: 2,
    problems: [],
  });
  expect(await to.take(file, 'offset=1')).toMatchObject({ created: 1, skipped: 0 });
  expect(withoutIds(await exported(to))).toBe(withoutIds(file));
  expect(await from.take(file)).toMatchObject({ skipped: 3 });
  expect(await to.take(file)).toMatchObject({ skipped: 3 });
});

test('a file that is too large or unreadable is refused with its cause', async () => {
  const { take, customers } = await office();
  expect(await take(`Name\n${'Roy\n'.repeat(100_001)}`)).toMatchObject({
    status: 413,
    code: 'too_many_rows',
  });
  expect(await take(Buffer.alloc(20 * 2 ** 20 + 1, 'a'))).toMatchObject({ code: 'too_large' });
  expect(await take('')).toMatchObject({ code: 'empty_file' });
  expect(await take('PK\x03\x04 cut short')).toMatchObject({ code: 'unsupported_file' });
  expect((await take('Name,Town\nRoy,Lille\n"Fabre,Laon\nPons,Metz')).detail).toContain('row 3');
  expect(await customers()).toEqual([]);
});

test('a total is no customer, and numbers that a spreadsheet rounded are told, not guessed', async () => {
  const { take, customers } = await office();
  const { problems } = await take('Nom;Tél;CP;Ville\nRoy;3,364E+10;7,5E+04;Paris\nTotal;;1;');
  expect(problems.map(({ detail }) => detail)).toEqual([
    'Postcode: “7,5E+04” is not valid.',
    'Phone: “3,364E+10” is not valid.',
  ]);
  expect(await customers()).toMatchObject([{ name: 'Roy', phone: null, siteAddress: 'Paris' }]);
});

test('fences, rules and control codes are no customers, nor part of one', async () => {
  const { take, customers } = await office();
  const lines = [
    '```csv',
    'Nom;Ville',
    '=====;=====',
    '\x1B[32mRoy\x1B[0m;#REF!',
    '???;Lille',
    '```',
    '\x1A',
  ];
  expect(await take(lines.join('\n'))).toMatchObject({
    created: 1,
    problems: [{ row: 5, code: 'name_missing' }],
  });
  expect(await customers()).toMatchObject([{ name: 'Roy', siteAddress: null }]);
});

test('a date of consent is read if it can mean only one day, and told if not', async () => {
  const { take, customers } = await office();
  const dates = ['2026-03-14', '14/03/2026', '3/14/2026', '14.03.2026 09:30', '02/11/2026'];
  const { problems } = await take(
    ['Name;Date of text consent', ...dates.map((date, rank) => `Flat ${rank};${date}`)].join('\n'),
  );
  expect(problems).toMatchObject([
    { row: 6, detail: 'Date of text consent: write “02/11/2026” as YYYY-MM-DD.' },
  ]);
  expect((await customers()).map(({ consentSmsAt }) => consentSmsAt)).toEqual([
    ...Array(4).fill('2026-03-14T12:00:00.000Z'),
    null,
  ]);
});
