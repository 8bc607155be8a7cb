import { randomUUID } from 'node:crypto';
import { found } from '@aplomb/domain/api/problem';
import { blankChecklist } from '@aplomb/domain/checklists/checklist';
import { rendition } from '@aplomb/domain/files/endpoints';
import type { Intervention } from '@aplomb/domain/interventions/intervention';
import type { Material } from '@aplomb/domain/materials/material';
import type { Acting } from '@aplomb/server/db/tenant';
import { answerChecklist } from '@aplomb/server/features/checklists/answer';
import { sheetsFromCatalogue, storeSheet } from '@aplomb/server/features/checklists/sheets';
import {
  readBytes,
  type Shelf,
  storeBytes,
  storedName,
} from '@aplomb/server/features/files/storage';
import type { FileFacts } from '@aplomb/server/features/files/tables';
import { recordEvent } from '@aplomb/server/features/interventions/events';
import sharp from 'sharp';
import { passingAnswer } from '../fieldWork';
import { drawScene, drawSignature } from '../pictures';
import type { Tale } from './tales';

// These write the rows directly: the field's own checks would make two years take too long.

export type Pictures = Record<'before' | 'after' | 'signature', FileFacts>;

const originals = new Map<string, Promise<FileFacts>>();

async function storeDrawing(shelf: Shelf, drawing: Buffer): Promise<FileFacts> {
  const small = sharp(drawing).resize(560).flatten({ background: '#f6f6f6' });
  return storeBytes(shelf, await small.jpeg().toBuffer());
}

/** A file belongs to one job, and copying its renditions is far quicker than making them again. */
async function copyOf(shelf: Shelf, original: FileFacts): Promise<FileFacts> {
  const id = randomUUID();
  for (const size of [undefined, ...rendition.options]) {
    const bytes = await readBytes(shelf, original.id, size);
    await shelf.services.files.put(storedName(shelf.companyId, id, size), bytes);
  }
  return { ...original, id };
}

export async function storePictures(
  { services, company }: Acting,
  trade: string,
  signer: string,
): Promise<Pictures> {
  const shelf = { services, companyId: company.id };
  const store = async (subject: string, draw: () => Promise<Buffer>): Promise<FileFacts> => {
    const known = originals.get(subject);
    if (known) return copyOf(shelf, await known);
    const original = draw().then((drawing) => storeDrawing(shelf, drawing));
    originals.set(subject, original);
    return original;
  };
  const [before, after, signature] = await Promise.all([
    store(`${trade} before`, () => drawScene(trade, 'before')),
    store(`${trade} after`, () => drawScene(trade, 'after')),
    store(signer, drawSignature),
  ]);
  return { before, after, signature };
}

export async function photograph(
  technician: Acting,
  job: Intervention,
  kind: 'before' | 'after',
  pictures: Pictures,
): Promise<void> {
  await technician.db
    .insertInto('photos')
    .values({ interventionId: job.id, kind, fileKey: pictures[kind].id, takenAt: technician.now })
    .execute();
  await recordEvent(technician, job, { type: 'photo_added', facts: { kind } });
}

export async function write(technician: Acting, job: Intervention, text: string): Promise<void> {
  await technician.db
    .insertInto('reportEntries')
    .values({ interventionId: job.id, text, createdAt: technician.now })
    .execute();
  await recordEvent(technician, job, { type: 'report_added', facts: { durationSec: null } });
}

export async function fit(
  technician: Acting,
  job: Intervention,
  { code, names, unit }: Pick<Material, 'code' | 'names' | 'unit'>,
): Promise<void> {
  const { db, user, now } = technician;
  await db
    .insertInto('materials')
    .values({
      interventionId: job.id,
      authorId: user.id,
      createdAt: now,
      quantity: '1',
      code,
      names,
      unit,
    })
    .execute();
  await recordEvent(technician, job, {
    type: 'material_changed',
    facts: { change: 'added' },
    note: names.en,
  });
}

export async function sign(
  technician: Acting,
  job: Intervention,
  signerName: string,
  pictures: Pictures,
): Promise<void> {
  await technician.db
    .insertInto('signatures')
    .values({
      interventionId: job.id,
      signerName,
      imageKey: pictures.signature.id,
      signedAt: technician.now,
    })
    .execute();
  await recordEvent(technician, job, { type: 'signed', facts: {}, note: signerName });
}

export async function inspect(
  technician: Acting,
  job: Intervention,
  fault: Tale['fault'],
): Promise<void> {
  for (const sheet of await sheetsFromCatalogue(technician, job)) {
    await storeSheet(technician, job.id, sheet, 'all');
    const { referenceCode, items } = blankChecklist(sheet, 'en');
    const failed = fault && found(items.find(({ label }) => fault[0].test(label)));
    const answers = items.map((item) =>
      item === failed
        ? ({ code: item.code, result: 'nok', severity: 'major', comment: fault?.[1] } as const)
        : passingAnswer(item),
    );
    await answerChecklist(technician, { interventionId: job.id, referenceCode, items: answers });
  }
}
