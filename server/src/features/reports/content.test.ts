import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { fileForm } from '../../../../test/support/caller';
import {
  addPhoto,
  addReport,
  arrive,
  drawPhoto,
  moveTo,
  sign,
} from '../../../../test/support/fieldWork';
import { createFirm } from '../../../../test/support/firm';
import { linkTo, reportEmails, reportOf, visit } from '../../../../test/support/reports';
import { serverForSuite } from '../../../../test/support/suite';
import { inCompany } from '../../db/tenant';

const server = await serverForSuite();
const firm = await createFirm(server);
const technician = await firm.hire();

/** The report of a job worked to the end, with whatever `work` adds before the signature. */
async function reported(details = {}, work = async (_job) => undefined) {
  const job = await firm.book(technician, details);
  await arrive(technician, job);
  await work(job);
  await addPhoto(technician, job, 'after', await drawPhoto(120, 90));
  await addReport(technician, job);
  await sign(technician, job);
  await moveTo(technician, job, 'completed', { outcome: 'temporary_fix' });
  await server.settle();
  return reportOf(firm.admin, job);
}

const register = (table, values) =>
  inCompany(server.services, { companyId: firm.id }, ({ db }) =>
    db.insertInto(table).values(values).returning('id').executeTakeFirstOrThrow(),
  );

test('it names the people and the work, on the company’s clock, and nothing confidential', async () => {
  const { site } = await firm.addCustomer(
    { notes: 'Pays late' },
    { accessNotes: 'Door code 4417B' },
  );
  const details = {
    siteId: site.id,
    orderReference: 'PO-778',
    description: 'Water on the floor',
    plannedStart: '2026-07-01T09:00:00Z',
  };
  const { text } = await reported(details, async ({ id }) => {
    await technician.put(`/interventions/${id}/materials/${randomUUID()}`, {
      code: 'copper_pipe',
      names: { en: 'Copper pipe' },
      quantity: '1,5',
      unit: 'm',
    });
    await technician.put(`/interventions/${id}/equipment/${randomUUID()}`, {
      kind: 'water_heater',
      serial: 'WH-2210',
    });
  });
  for (const words of [
    'Fournil des Lilas',
    'Oberkampf',
    'Inès Carré',
    'PO-778',
    'Water on the floor',
    'Temporary fix',
    '11:00, 1 Jul',
    'Copper pipe 1.5 m',
    'WH-2210',
    'Version 1',
    'VAT FR00000000000',
  ]) {
    expect(text).toContain(words);
  }
  expect(text).not.toMatch(/Pays late|4417B|8\.20|€/);
});

test('a gas report opens with the danger, and prints readings, calibration and qualification', async () => {
  const instrument = await register('instruments', {
    name: 'Manometer',
    serial: 'MN-7',
    lastCalibration: '2020-03-01',
    nextCalibration: '2021-03-01',
  });
  const welder = { userId: technician.id, standard: 'ATG B.540-9' };
  await register('welderQualifications', {
    ...welder,
    process: 'Brazing',
    validUntil: '2150-05-31',
  });
  await register('welderQualifications', {
    ...welder,
    process: 'Electrofusion',
    validUntil: '2020-05-31',
  });
  const { site } = await firm.addCustomer({}, { gasMeterNumber: 'G4-99120' });
  const items = [
    { code: 'outlet_pressure', value: '21' },
    { code: 'tightness', result: 'nok', severity: 'danger', comment: 'Leak at the outlet union.' },
  ];

  const { text, pages } = await reported(
    { siteId: site.id, type: 'gas', requiredSkills: ['gas', 'welding'] },
    async ({ id }) => {
      const [checklist] = (await technician.get(`/interventions/${id}`)).checklists;
      const answers = checklist.items.map(
        ({ code }) => items.find((item) => item.code === code) ?? { code, result: 'na' },
      );
      await technician.put(`/interventions/${id}/checklists/REAL0622`, {
        items: answers,
        instrumentId: instrument.id,
      });
    },
  );
  expect(pages[0].text).toMatch(/Danger.*Leak at the outlet union\..*Fournil des Lilas/);
  for (const words of [
    'REAL0622',
    'G4-99120',
    'Non-compliant',
    '21 mbar',
    '17 – 25 mbar',
    'not a certificate',
    'Manometer (MN-7)',
    'overdue since 1 March 2021',
    'Brazing · ATG B.540-9',
  ]) {
    expect(text).toContain(words);
  }
  expect(text).not.toContain('Electrofusion');
});

test('it is in the customer’s language, and lists a recording that has no text', async () => {
  const { site } = await firm.addCustomer({ language: 'fr' });
  const { text } = await reported({ siteId: site.id }, async ({ id }) => {
    const audioKey = await technician.upload(Buffer.from('RIFF\0\0\0\0WAVEfmt '.padEnd(64, '\0')));
    await technician.post(`/interventions/${id}/report-entries`, { audioKey, durationSec: 101 });
  });
  expect(text).toMatch(/Travaux réalisés Enregistrement vocal réalisé à .* \(1:41\)/);
  expect(text).toContain('Page 1 sur 1');
});

test('all 8 orientations, PNG and WebP come out upright, and no GPS tag follows them', async () => {
  const upright = await drawPhoto(120, 90);
  const stored = [
    [0, false],
    [0, true],
    [180, false],
    [180, true],
    [270, true],
    [270, false],
    [90, true],
    [90, false],
  ];
  const exif = {
    IFD0: { Make: 'Telltale' },
    IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 0/1' },
  };
  const photos = [
    ...stored.map(([angle, mirrored], index) =>
      sharp(upright)
        .rotate(angle)
        .flop(mirrored)
        .withExif(exif)
        .withMetadata({ orientation: index + 1 }),
    ),
    sharp(upright).png(),
    sharp(upright).webp(),
  ];
  const pdf = await reported({}, async (job) => {
    for (const photo of photos) await addPhoto(technician, job, 'before', await photo.toBuffer());
  });

  const printed = (await Promise.all(pdf.pages.map((page) => page.pixels()))).flat().slice(0, -1);
  expect(printed).toHaveLength(11);
  for (const { width, height, data, channels } of printed) {
    const [topBlue, bottomBlue] = [data[2], data.at(2 - channels)];
    expect([width, height, topBlue > 200, bottomBlue < 80]).toEqual([120, 90, true, true]);
  }
  expect(pdf.bytes.toString('latin1')).not.toMatch(/Exif\0|Telltale/);
});

test('a picture that cannot be decoded is refused at upload', async () => {
  const { status, body } = await technician.send(
    'POST',
    '/files',
    fileForm((await drawPhoto()).subarray(0, 900)),
  );
  expect([status, body.code]).toEqual([422, 'damaged_file']);
});

test('a title from the catalogue, and a fault in the email, are in the customer’s language', async () => {
  const { site, email } = await firm.addCustomer({ language: 'fr' });
  let jobId;
  const details = { siteId: site.id, type: 'gas', title: '', jobTypes: ['gas_pipework'] };
  const { text, links } = await reported(details, async ({ id }) => {
    jobId = id;
    for (const { referenceCode, items } of (await technician.get(`/interventions/${id}`))
      .checklists) {
      await technician.put(`/interventions/${id}/checklists/${referenceCode}`, {
        items: items.map(({ code }) =>
          code === 'outlet_pressure'
            ? { code, value: 30, comment: 'Coupé.' }
            : { code, result: 'na' },
        ),
      });
    }
  });
  expect(text).toContain('Travaux de tuyauterie gaz');
  expect(text).not.toContain('Gas pipework');
  expect((await visit(linkTo({ links }, 'review'))).html).toContain('Travaux de tuyauterie gaz');
  expect((await firm.admin.post(`/interventions/${jobId}/invoice`)).title).toBe(
    'Travaux de tuyauterie gaz',
  );
  await server.settle();
  expect(reportEmails(server, email)[0].text).toMatch(/• Coupé\.\n.*Pression en sortie · 30\smbar/);
});

test('a fault found again is one point, open since the first visit', async () => {
  const { site } = await firm.addCustomer(
    {},
    { address: 'Bâtiment C\n14 rue Haute\n75011 Paris Cedex 11' },
  );
  const finding =
    (comment, at) =>
    ({ id }) =>
      technician.put(`/interventions/${id}/checklists/REAL0622`, {
        at,
        items: [{ code: 'bonding', result: 'nok', comment }],
      });
  const details = { siteId: site.id, type: 'gas' };
  for (const [comment, year] of [
    ['No clamp', 2024],
    ['No clamp', 2025],
    ['Wire cut', 2026],
  ])
    await finding(comment, `${year}-03-01T10:00Z`)(await firm.book(technician, details));
  const { text } = await reported(details, finding('No clamp'));
  expect(text).toMatch(
    /2 points need your attention No clamp [^·]+· open since 1 Mar 2024 Wire cut [^·]+· open since 1 Mar 2026/,
  );
  expect(text).toContain('Bâtiment C, 14 rue Haute 75011 Paris Cedex 11');
});

test('the letterhead dresses later reports, and its preview saves nothing', async () => {
  const { admin } = firm;
  const logoKey = await admin.upload(await drawPhoto(300, 100));
  const changes = {
    logoKey,
    accent: '0f766e',
    footer: 'SARL with a capital of 8 000',
    hiddenSections: ['request', 'review'],
  };
  const [plain, dressed] = [
    await admin.post('/letterhead/preview', {}),
    await admin.post('/letterhead/preview', changes),
  ];
  expect(plain.pages).toEqual([expect.stringMatching(/^data:image\/png/)]);
  const insideLogo = { left: 150, top: 95, width: 1, height: 1 };
  const page = sharp(Buffer.from(dressed.pages[0].split(',')[1], 'base64'));
  const [red, , blue] = await page.extract(insideLogo).raw().toBuffer();
  expect([red < 140, blue > 220], 'the sky of the logo').toEqual([true, true]);
  expect((await admin.get('/letterhead')).logoKey).toBeNull();

  expect(
    (await admin.send('PATCH', '/letterhead', { accent: 'red' })).body.fields.accent,
  ).toContain('#E76124');
  expect((await admin.patch('/letterhead', changes)).accent).toBe('#0F766E');
  const pdf = await reported({ description: 'Water on the floor' });
  expect(pdf.text).toContain('SARL with a capital of 8 000');
  expect(pdf.text).not.toContain('Water on the floor');
  expect(linkTo(pdf, 'review')).toBeUndefined();
  expect((await pdf.images())[0].pixels).toEqual({ width: 300, height: 100 });
});
