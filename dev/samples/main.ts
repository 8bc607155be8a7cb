import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { both } from '@aplomb/domain/text/localized';
import { addDays, atTime, dayOf } from '@aplomb/domain/time/calendar';
import { inCompany } from '@aplomb/server/db/tenant';
import { addReport, moveTo, sign } from '../../test/support/fieldWork';
import { createFirm } from '../../test/support/firm';
import { startServer } from '../../test/support/server';
import { drawPipe } from './drawings';
import { type SampleVisit, sampleVisits } from './visits';

// Works each sample job through the API, on the tests' throwaway server, and saves its report.
const folder = process.argv[2] ?? 'docs/samples';
const named = process.argv[2] ? Object.keys(sampleVisits) : ['plumbing', 'gas'];
const zone = 'Europe/Paris';

const server = await startServer();
server.services.settings.PUBLIC_URL = 'https://ateliers-roux.example';
const firm = await createFirm(server);
const technician = await firm.hire();
const today = dayOf(server.clock.now(), zone);
await firm.admin.patch('/company', {
  phone: '01 99 00 12 34',
  email: 'contact@ateliers-roux.example',
  address: '8 rue de la Folie-Méricourt, 75011 Paris',
});
const gauge = await inCompany(server.services, { companyId: firm.id }, async ({ db }) => {
  const [lastCalibration, nextCalibration] = [addDays(today, -200), addDays(today, 165)];
  await db
    .insertInto('welderQualifications')
    .values({
      userId: technician.id,
      process: 'Brasage',
      standard: 'ATG B.540-9',
      validUntil: addDays(today, 500),
    })
    .execute();
  return db
    .insertInto('instruments')
    .values({ name: 'Manotest 200', serial: 'PG-2210', lastCalibration, nextCalibration })
    .returning('id')
    .executeTakeFirstOrThrow();
});

async function capture(
  address: string,
  { language = 'en', photos, answers = {}, materials = [] }: SampleVisit,
) {
  for (let rank = 0; rank < photos; rank++) {
    const [kind, caption] =
      rank % 2
        ? ['before', both('Split joint', 'Raccord fendu')]
        : ['after', both('New valve', 'Robinet de coupure')];
    const fileKey = await technician.upload(await drawPipe(kind, rank % 5 === 3));
    await technician.post(`${address}/photos`, {
      kind,
      caption: caption[language],
      fileKey,
      takenAt: atTime(today, rank % 2 ? '11:14' : '12:07', zone),
    });
  }
  for (const { referenceCode, items } of (await technician.get(address)).checklists) {
    const given = items.map(({ code, kind }) => ({
      code,
      ...(answers[code] ?? { result: ['check', 'tick'].includes(kind) ? 'ok' : 'na' }),
    }));
    await technician.put(`${address}/checklists/${referenceCode}`, {
      items: given,
      instrumentId: gauge.id,
    });
  }
  for (const [en, quantity, unit] of materials) {
    await technician.put(`${address}/materials/${randomUUID()}`, { names: { en }, quantity, unit });
  }
}

async function reportOf(visit: SampleVisit): Promise<Buffer> {
  server.clock.set(atTime(today, '10:52', zone));
  const { site } = await firm.addCustomer(
    { language: visit.language },
    { gasMeterNumber: '0421 7730' },
  );
  const job = await firm.book(technician, {
    ...visit.job,
    siteId: site.id,
    plannedStart: atTime(today, '11:00', zone),
  });
  const address = `/interventions/${job.id}`;
  await moveTo(technician, job, 'en_route');
  server.clock.advance(20);
  await moveTo(technician, job, 'in_progress');
  server.clock.advance(66);
  await capture(address, visit);
  await addReport(technician, job, visit.text);
  await sign(technician, job);
  await moveTo(technician, job, 'completed', { outcome: visit.outcome });
  await server.settle();
  return firm.admin.get(`/files/${(await firm.admin.get(address)).reportPdfKey}`);
}

try {
  await mkdir(folder, { recursive: true });
  for (const name of named) {
    await writeFile(path.join(folder, `${name}.pdf`), await reportOf(sampleVisits[name]));
  }
} finally {
  await server.stop();
}
