import sharp from 'sharp';
import type { Caller } from './caller';

const svg = (width: number, height: number, content: string) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`,
    ),
  );

/** Sky above ground, so that a test can tell which way up it is. */
export const drawPhoto = (width = 1200, height = 900) =>
  svg(
    width,
    height,
    '<rect width="100%" height="100%" fill="#79b8f0"/><rect y="60%" width="100%" height="40%" fill="#6b4a2b"/>',
  )
    .jpeg()
    .toBuffer();

export const drawSignature = () =>
  svg(
    600,
    200,
    '<path d="M30 150 C90 10 110 190 170 80 S250 170 330 100 S480 120 570 70" fill="none" stroke="#1e1951" stroke-width="5"/>',
  )
    .png()
    .toBuffer();

/** Empty frames of the bare AAC that Android records. */
export const aacFrames = (count: number) => Buffer.from('fff15040011ffc00'.repeat(count), 'hex');

export const moveTo = (person: Caller, job: { id: string }, status: string, details = {}) =>
  person.post(`/interventions/${job.id}/status`, { status, ...details });

export async function arrive(technician: Caller, job: { id: string }) {
  await moveTo(technician, job, 'en_route');
  return moveTo(technician, job, 'in_progress');
}

export async function addPhoto(
  technician: Caller,
  job: { id: string },
  kind = 'after',
  picture?: Buffer,
) {
  return technician.post(`/interventions/${job.id}/photos`, {
    kind,
    fileKey: await technician.upload(picture ?? (await drawPhoto())),
  });
}

export const addReport = (
  technician: Caller,
  job: { id: string },
  text = 'Replaced the split joint.',
) => technician.post(`/interventions/${job.id}/report-entries`, { text });

export async function sign(technician: Caller, job: { id: string }, signerName = 'Anne Morel') {
  return technician.post(`/interventions/${job.id}/signature`, {
    signerName,
    imageKey: await technician.upload(await drawSignature()),
  });
}

/** Takes a scheduled job all the way to completed. */
export async function workJob(
  technician: Caller,
  job: { id: string },
  { text = undefined, outcome = undefined } = {},
) {
  await arrive(technician, job);
  await addPhoto(technician, job);
  await addReport(technician, job, text);
  await sign(technician, job);
  return moveTo(technician, job, 'completed', { outcome });
}

export function halt(person: Caller & { id: string }, job: { id: string }, reason: string) {
  return person.post('/field/actions', {
    id: crypto.randomUUID(),
    authorId: person.id,
    at: new Date().toISOString(),
    action: { type: 'halt', interventionId: job.id, reason },
  });
}
