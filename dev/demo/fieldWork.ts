import { randomUUID } from 'node:crypto';
import type { ChecklistItem, GivenAnswer } from '@aplomb/domain/checklists/checklist';
import { addMinutes } from '@aplomb/domain/time/calendar';
import type { Acting } from '@aplomb/server/db/tenant';
import { addPhoto, addReportEntry, addSignature } from '@aplomb/server/features/captures/capture';
import { answerChecklist } from '@aplomb/server/features/checklists/answer';
import { storeBytes } from '@aplomb/server/features/files/storage';
import { readRecord } from '@aplomb/server/features/interventions/record';
import { saveMaterial } from '@aplomb/server/features/materials/lines';
import { listPrices } from '@aplomb/server/features/materials/priceList';
import { readCatalogue } from '@aplomb/server/features/trades/catalogue';
import { between } from './chance';
import { drawScene, drawSignature } from './pictures';

export function passingAnswer({ code, kind, limits, options, unit }: ChecklistItem): GivenAnswer {
  if (kind === 'choice') return { code, value: options?.find((option) => !option.fails)?.code };
  if (kind === 'check' || kind === 'tick') return { code, result: 'ok' };
  if (limits?.min == null && limits?.max == null) return { code, result: 'na' };
  const low = limits.min ?? 0;
  const high = limits.max ?? (unit === '%' ? 100 : 2 * low);
  return { code, value: Number((low + (high - low) * between(0.3, 0.7)).toPrecision(3)) };
}

async function upload(
  { db, services, company }: Acting,
  picture: Promise<Buffer>,
): Promise<string> {
  const facts = await storeBytes({ services, companyId: company.id }, await picture);
  await db.insertInto('files').values(facts).execute();
  return facts.id;
}

/** Captures all that a job needs to be completed. */
export async function doTheWork(technician: Acting, interventionId: string): Promise<void> {
  const { now, company } = technician;
  const job = await readRecord(technician, { id: interventionId });
  const jobType = (await readCatalogue(technician)).jobTypes.get(job.jobTypes[0] ?? '');

  for (const [kind, takenAt] of [
    ['before', addMinutes(job.arrivedAt ?? now, 3)],
    ['after', addMinutes(now, -6)],
  ] as const) {
    await addPhoto(technician, {
      interventionId,
      kind,
      takenAt,
      fileKey: await upload(technician, drawScene(job.type, kind)),
    });
  }
  const text = jobType?.phrases
    .slice(0, 2)
    .map((phrase) => phrase[company.language])
    .join(' ');
  await addReportEntry(technician, { interventionId, text: text || job.title });
  for (const { referenceCode, items } of job.checklists) {
    const unanswered = items.filter(({ result, optional }) => result === null && !optional);
    await answerChecklist(technician, {
      interventionId,
      referenceCode,
      items: unanswered.map(passingAnswer),
    });
  }
  const parts = (await listPrices(technician)).filter(({ code }) =>
    jobType?.materials.slice(0, 2).includes(code),
  );
  for (const { code, names, unit } of parts)
    await saveMaterial(technician, {
      interventionId,
      id: randomUUID(),
      code,
      names,
      unit,
      quantity: '1',
    });

  const signerName = job.site.contactName || job.customerName;
  await addSignature(technician, {
    interventionId,
    signerName,
    imageKey: await upload(technician, drawSignature()),
  });
}
