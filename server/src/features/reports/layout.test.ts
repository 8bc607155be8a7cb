import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { drawPhoto, drawSignature } from '../../../../test/support/fieldWork';
import { readPdf } from '../../../../test/support/pdf';
import { typstRenderer } from '../../pdf/renderer';
import { shadesOf } from '../letterhead/stationery';
import { reportPrintout } from './printout';
import { specimen } from './specimen';

const RIGHT_EDGE = 556;
const renderer = typstRenderer();
afterAll(renderer.close);

const pictures = {
  photo: await drawPhoto(120, 90),
  tall: await drawPhoto(90, 120),
  strip: await drawPhoto(400, 20),
  signature: await drawSignature(),
};
const firm = {
  name: 'Ateliers Roux',
  initials: 'AR',
  contact: '',
  footer: 'Legal footer',
  logo: null,
  ...shadesOf('#E76124'),
};

function render(changes) {
  const ratios = { photo: 4 / 3, tall: 3 / 4, strip: 20 };
  const signature = { fileKey: 'signature', name: 'Anne Morel', when: 'Signed at noon', late: '' };
  const snapshot = {
    ...specimen('en', '7 January 2027'),
    zone: 'UTC',
    hiddenSections: [],
    firm,
    ratios,
    signature,
    ...changes,
  };
  const review = { url: 'https://aplomb.example/review/token', openUntil: '2027-02-06' };
  const edition = {
    snapshot,
    review,
    version: 1,
    code: 'ABCDE-12345',
    createdAt: '2027-01-07T12:00:00Z',
  };
  return reportPrintout('https://aplomb.example', edition, pictures).then(renderer.pdf);
}
const print = (changes) => render(changes).then(readPdf);
const saying = (text) => ({ passages: [{ text, spoken: '', late: '' }] });
const numbered = (count, make) => Array.from({ length: count }, (_, index) => make(index + 1));
const bodyOf = (page) => page.pieces.filter(({ y }) => y > 55 && y < 795);

test('signed reports of 1 to 120 lines split no signature and strand no heading', async () => {
  const headings = ['What was asked', 'What was done', 'Photos', 'Materials used'];
  const reports = await Promise.all(
    numbered(120, (count) => print(saying(numbered(count, (line) => `Line ${line}.`).join('\n')))),
  );
  for (const [index, { pages, text }] of reports.entries()) {
    expect(text.match(/Line \d+\./g)).toHaveLength(index + 1);
    for (const [number, page] of pages.entries()) {
      expect(page.text).toContain(`Page ${number + 1} of ${pages.length}`);
      expect(page.text).toContain('Ateliers Roux');
      const [lowest] = bodyOf(page).sort((a, b) => a.y - b.y);
      expect(headings).not.toContain(lowest.text);
    }
    expect(pages.at(-1).text.replaceAll(' ', '')).toContain('SIGNATUREAnneMorelSignedatnoon');
    expect((await pages.at(-1).images()).at(-1).pixels).toEqual({ width: 600, height: 200 });
  }
}, 180_000);

test('it is a tagged PDF/A in its language', async () => {
  const { document, bytes } = await print(specimen('fr', '7 janvier 2027'));
  expect(await document.getMarkInfo()).toMatchObject({ Marked: true });
  expect((await document.getMetadata()).info.Language).toBe('fr');
  expect(bytes.toString('latin1')).toMatch(/pdfaid:part>2<.*pdfaid:conformance>A</s);
});

test('100 photos of any shape are whole, unstretched and on their page', async () => {
  const photo = (rank) => ({
    fileKey: ['photo', 'tall', 'strip'][rank % 3],
    label: 'After',
    caption: `View ${rank}`,
    late: '',
  });
  const pairs = numbered(30, (rank) => [photo(rank), photo(rank + 1)]);
  const images = await (
    await print({ photos: { pairs, unpaired: numbered(40, photo) }, signature: null })
  ).images();
  expect(images).toHaveLength(100);
  for (const { x, y, width, height, pixels } of images) {
    expect(width / height).toBeCloseTo(pixels.width / pixels.height, 2);
    expect(width).toBeLessThan(251);
    expect(x + width).toBeLessThan(RIGHT_EDGE);
    expect(y).toBeGreaterThan(55);
  }
});

function checklistOf(length) {
  const result = { label: 'OK', tone: 'green' };
  const rows = numbered(length, (rank) => ({
    label: `Check ${rank}`,
    value: '',
    limits: '',
    comment: '',
    late: '',
    result,
  }));
  return { checklists: [{ title: 'Boiler service', outcome: result, rows, notes: ['A note.'] }] };
}

test('a table repeats its heading on every page', async () => {
  const { pages } = await print(checklistOf(80));
  const spanned = pages.filter(({ text }) => text.includes('Check '));
  expect(spanned.length).toBeGreaterThan(2);
  for (const { text } of spanned) expect(text).toContain('Boiler service');
});

test('a table’s heading never stands over its note alone', async () => {
  for (const { pages } of await Promise.all(numbered(45, (length) => print(checklistOf(length)))))
    for (const { text } of pages)
      expect(text.includes('Boiler service')).toBe(text.includes('Check '));
});

test('a section with nothing in it is left out', async () => {
  const { text } = await print({
    asked: '',
    materials: [],
    signature: null,
    photos: { pairs: [], unpaired: [] },
  });
  expect(text).toContain('What was done');
  expect(text).not.toMatch(/What was asked|Materials|Photos|SIGNATURE/);
});

test('12,000 characters with a 200-character word all stay on the page', async () => {
  const word = 'W'.repeat(200);
  const { pages, text } = await print({
    ...saying(`${'joint '.repeat(1966)}${word} end`),
    title: 'M'.repeat(120),
    parties: [{ label: 'Customer', value: 'Q'.repeat(200) }],
  });
  expect(text.match(/joint/g)).toHaveLength(1966);
  expect(text.match(/W(?!hat|\s?E)/g)).toHaveLength(200);
  for (const { x, width } of pages.flatMap(({ pieces }) => pieces))
    expect(x + width).toBeLessThan(RIGHT_EDGE);
});

test('a word longer than a page, or words joined by no-break spaces, stay in view', async () => {
  const { pages, text } = await print(saying(`${'Z'.repeat(6000)} ${'Zinc\u00A0'.repeat(100)}`));
  expect(text.match(/Z/g)).toHaveLength(6100);
  for (const { x, y, width } of pages.flatMap(({ pieces }) =>
    pieces.filter((piece) => piece.text.includes('Z')),
  )) {
    expect([x + width < RIGHT_EDGE, y > 55]).toEqual([true, true]);
  }
});

test.each([
  'Cœur de chaudière remplacé, 12 € à prévoir',
  'Zażółć gęślą jaźń',
  'Αντικατάσταση σωλήνα',
  'Заменили трубу',
  'Fixed 🔧 👍',
  '#panic("x") *bold* $x^2$ <b>tag</b> // @ref \\ [a] -> 3x4',
])('“%s” is printed as typed', async (typed) => {
  expect((await print(saying(typed))).text).toContain(typed);
});

test('Arabic is set from the right', async () => {
  const [page] = (await print(saying('تم تغيير الصمام'))).pages;
  const arabic = page.pieces.filter(({ text }) => /\p{Script=Arabic}/u.test(text));
  expect(arabic.map(({ text }) => text).join('')).toContain('الصمام');
  expect(Math.min(...arabic.map(({ x }) => x))).toBeGreaterThan(400);
});

test('text pasted from Word keeps its bullets, and a character with no font shows as a box', async () => {
  const { text } = await print(saying('\uFEFF\uF0B7\tValve\r\n\uF0A7\tGas\u00ADket\u000B水\u0007'));
  expect(text).toContain('• Valve • Gasket □');
});

test('no character stops a report', async () => {
  const joiners = fc.constantFrom(
    ...'aяم1 \n😀🏽🇫\u0301\u064E\u200D\u200C\u20E3\uFE0F\u202E\u0600\u0640\uFFFE',
  );
  const nearby = fc.integer({ min: 1, max: 0x2bff }).map((point) => String.fromCodePoint(point));
  const unit = fc.oneof(joiners, nearby, fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }));
  for (const typed of fc.sample(fc.string({ unit, minLength: 400, maxLength: 400 }), {
    numRuns: 25,
    seed: 4,
  })) {
    expect(
      (await render({ ...saying(typed), title: [...typed].slice(0, 60).join('') })).toString(
        'latin1',
        0,
        4,
      ),
    ).toBe('%PDF');
  }
});
