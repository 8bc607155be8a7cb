import { isDeepStrictEqual } from 'node:util';
import type { Received } from '@aplomb/domain/api/endpoint';
import { found, problems } from '@aplomb/domain/api/problem';
import type { checklistEndpoints } from '@aplomb/domain/checklists/endpoints';
import type { ChecklistTemplate } from '@aplomb/domain/checklists/template';
import { both } from '@aplomb/domain/text/localized';
import { builtIn } from '@aplomb/domain/trades/catalogue/index';
import { known, tradeProblems } from '@aplomb/domain/trades/problems';
import { anyOf } from '../../db/expressions';
import type { Tenant } from '../../db/tenant';
import { holdCatalogue } from '../trades/catalogue';

const columns = [
  'referenceCode',
  'version',
  'trade',
  'names',
  'notice',
  'showsMeterNumber',
  'items',
  'archived',
] as const;

/** The latest version of each checklist, or of those named, by reference code. */
export async function latestTemplates(
  { db }: Tenant,
  only?: string[],
): Promise<Map<string, ChecklistTemplate>> {
  let query = db
    .selectFrom('checklistVersions')
    .select(columns)
    .distinctOn('referenceCode')
    .orderBy('referenceCode')
    .orderBy('version', 'desc');
  if (only) query = query.where('referenceCode', '=', anyOf(only));
  const shipped = builtIn.checklists.filter(
    ({ referenceCode }) => only?.includes(referenceCode) ?? true,
  );
  return new Map(
    [...shipped, ...(await query.execute())].map((template) => [template.referenceCode, template]),
  );
}

export async function readTemplate(
  { db }: Tenant,
  referenceCode: string,
  version: number,
): Promise<ChecklistTemplate> {
  const own = await db
    .selectFrom('checklistVersions')
    .select(columns)
    .where('referenceCode', '=', referenceCode)
    .where('version', '=', version)
    .executeTakeFirst();
  return found(
    own ??
      builtIn.checklists.find(
        (shipped) => shipped.referenceCode === referenceCode && shipped.version === version,
      ),
  );
}

async function addVersion({ db }: Tenant, template: ChecklistTemplate): Promise<ChecklistTemplate> {
  await db
    .insertInto('checklistVersions')
    .values({ ...template, items: JSON.stringify(template.items) })
    .execute();
  return template;
}

export async function createTemplate(
  tenant: Tenant,
  input: Received<typeof checklistEndpoints.create>,
): Promise<ChecklistTemplate> {
  known((await holdCatalogue(tenant)).trades, input.trade, 'trade');
  if ((await latestTemplates(tenant)).has(input.referenceCode))
    throw tradeProblems.codeTaken('referenceCode');
  return addVersion(tenant, {
    notice: both('', ''),
    showsMeterNumber: false,
    archived: false,
    ...input,
    version: 1,
  });
}

export async function reviseTemplate(
  tenant: Tenant,
  changes: Received<typeof checklistEndpoints.revise>,
): Promise<ChecklistTemplate> {
  const { trades } = await holdCatalogue(tenant);
  const latest = found((await latestTemplates(tenant)).get(changes.referenceCode));
  const revised = { ...latest, ...changes };
  if (revised.version !== latest.version) throw problems.staleVersion();
  known(trades, revised.trade, 'trade');
  if (isDeepStrictEqual(revised, latest)) return latest;
  return addVersion(tenant, { ...revised, version: latest.version + 1 });
}
