import type { Received } from '@aplomb/domain/api/endpoint';
import { found, Problem } from '@aplomb/domain/api/problem';
import { withMaterial } from '@aplomb/domain/materials/changes';
import type { materialEndpoints } from '@aplomb/domain/materials/endpoints';
import { type Material, MAX_MATERIALS } from '@aplomb/domain/materials/material';
import { both } from '@aplomb/domain/text/localized';
import { checkMayReplace } from '@aplomb/domain/trades/author';
import type { Acting } from '../../db/tenant';
import { recordEvent } from '../interventions/events';
import { beginFieldWrite } from '../trades/fieldWrite';

type Input<Name extends keyof typeof materialEndpoints> = Received<
  (typeof materialEndpoints)[Name]
>;

const tooMany = both(
  `A job holds at most ${MAX_MATERIALS} lines of materials.`,
  `Une intervention contient au plus ${MAX_MATERIALS} lignes de fournitures.`,
);

export async function saveMaterial(acting: Acting, input: Input<'save'>): Promise<Material> {
  const { job, by } = await beginFieldWrite(acting, input);
  const before = job.materials.find(({ id }) => id === input.id);
  checkMayReplace(job, by, before?.authorId);
  if (!before && job.materials.length >= MAX_MATERIALS)
    throw new Problem(422, 'too_many_materials', tooMany);

  const line = found(withMaterial(job, input, by).find(({ id }) => id === input.id));
  if (before)
    await acting.db.updateTable('materials').set(line).where('id', '=', line.id).execute();
  else
    await acting.db
      .insertInto('materials')
      .values({ ...line, interventionId: job.id })
      .execute();
  await recordEvent(acting, job, {
    type: 'material_changed',
    facts: { change: before ? 'edited' : 'added' },
    note: line.names[acting.company.language],
    at: by.at,
  });
  return line;
}

export async function removeMaterial(
  acting: Acting,
  input: Input<'remove'>,
): Promise<Record<string, never>> {
  const { job, by } = await beginFieldWrite(acting, input);
  const line = job.materials.find(({ id }) => id === input.id);
  if (!line) return {};
  checkMayReplace(job, by, line.authorId);
  await acting.db.deleteFrom('materials').where('id', '=', line.id).execute();
  await recordEvent(acting, job, {
    type: 'material_changed',
    facts: { change: 'removed' },
    note: line.names[acting.company.language],
    at: by.at,
  });
  return {};
}

export async function setLabour(
  acting: Acting,
  { minutes, ...input }: Input<'setLabour'>,
): Promise<Record<string, never>> {
  const { db, user } = acting;
  const { job, by } = await beginFieldWrite(acting, input);
  checkMayReplace(job, by, job.labour?.authorId);
  if (minutes === null) {
    await db.deleteFrom('labourCorrections').where('interventionId', '=', job.id).execute();
  } else {
    const row = { interventionId: job.id, minutes, authorId: user.id };
    await db
      .insertInto('labourCorrections')
      .values(row)
      .onConflict((conflict) => conflict.columns(['companyId', 'interventionId']).doUpdateSet(row))
      .execute();
  }
  await recordEvent(acting, job, { type: 'labour_corrected', facts: { minutes }, at: by.at });
  return {};
}
