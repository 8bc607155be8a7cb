import { question } from '@aplomb/domain/checklists/template';
import type { Intervention } from '@aplomb/domain/interventions/intervention';
import { minutesBetween } from '@aplomb/domain/time/calendar';
import { anyOf } from '../../db/expressions';
import type { Tenant } from '../../db/tenant';
import type { EventListener } from '../interventions/events';
import { type Catalogue, readCatalogue } from '../trades/catalogue';
import { changesTrades } from '../trades/jobDefaults';
import type { Sheet } from './tables';
import { latestTemplates } from './templates';

/** A job's checklists by code, each with whether it is required: its job types', then its trades'. */
function codesFor(catalogue: Catalogue, job: Intervention): Map<string, boolean> {
  const jobTypes = job.jobTypes.flatMap((code) => catalogue.jobTypes.get(code) ?? []);
  const trades = [job.type, ...jobTypes.map(({ trade }) => trade)].flatMap(
    (code) => catalogue.trades.get(code) ?? [],
  );
  const codes = [...jobTypes, ...trades].flatMap(({ checklist }) => checklist ?? []);
  const isRequired = (code: string): boolean =>
    jobTypes.some((jobType) => jobType.checklist === code && jobType.checklistRequired);
  return new Map(codes.map((code) => [code, isRequired(code)]));
}

/** The checklists that the catalogue gives each job today, by the job's id. */
export async function sheetsByJob(
  tenant: Tenant,
  jobs: Intervention[],
): Promise<Map<string, Sheet[]>> {
  if (jobs.length === 0) return new Map();
  const catalogue = await readCatalogue(tenant);
  const allCodes = jobs.flatMap((job) => [...codesFor(catalogue, job).keys()]);
  if (allCodes.length === 0) return new Map();

  const templates = await latestTemplates(tenant, [...new Set(allCodes)]);
  const sheetsOf = (job: Intervention): Sheet[] =>
    [...codesFor(catalogue, job)].flatMap(([code, required]) => {
      const template = templates.get(code);
      return template && !template.archived
        ? { ...template, required, instrumentId: null, instrument: null }
        : [];
    });
  return new Map(jobs.map((job) => [job.id, sheetsOf(job)]));
}

export async function sheetsFromCatalogue(tenant: Tenant, job: Intervention): Promise<Sheet[]> {
  return (await sheetsByJob(tenant, [job])).get(job.id) ?? [];
}

/** Gives a job its own copy. If it has one, that copy takes only the columns to `replace`. */
export async function storeSheet(
  { db }: Tenant,
  interventionId: string,
  sheet: Sheet,
  replace: 'all' | 'required',
): Promise<void> {
  const {
    referenceCode,
    version,
    trade,
    names,
    notice,
    showsMeterNumber,
    required,
    instrumentId,
    instrument,
  } = sheet;
  const items = JSON.stringify(sheet.items.map((item) => question.parse(item)));
  const row = {
    interventionId,
    referenceCode,
    version,
    trade,
    names,
    notice,
    showsMeterNumber,
    required,
    instrumentId,
    instrument,
    items,
  };
  await db
    .insertInto('jobChecklists')
    .values(row)
    .onConflict((conflict) =>
      conflict
        .columns(['companyId', 'interventionId', 'referenceCode'])
        .doUpdateSet(replace === 'all' ? row : { required }),
    )
    .execute();
}

/** Checklists that the job no longer calls for go, unless someone has answered them. */
async function releaseOthers(
  { db }: Tenant,
  interventionId: string,
  wanted: Sheet[],
): Promise<void> {
  const codes = wanted.map(({ referenceCode }) => referenceCode);
  const answered = db
    .selectFrom('checklistAnswers')
    .select('referenceCode')
    .where('interventionId', '=', interventionId);
  const released = await db
    .updateTable('jobChecklists')
    .set({ required: false })
    .where('interventionId', '=', interventionId)
    .where((eb) => eb.not(eb('referenceCode', '=', anyOf(codes))))
    .returning('referenceCode')
    .execute();
  await db
    .deleteFrom('jobChecklists')
    .where('interventionId', '=', interventionId)
    .where('referenceCode', '=', anyOf(released.map(({ referenceCode }) => referenceCode)))
    .where('referenceCode', 'not in', answered)
    .execute();
}

const OFFLINE_AFTER_MIN = 1;

/** A phone that began offline may not know of a newer job type. It enforces the one that it holds. */
async function mayHoldOlderJobType(
  { db, now }: Tenant,
  job: Intervention,
  begunAt: string,
): Promise<boolean> {
  if (minutesBetween(begunAt, now) < OFFLINE_AFTER_MIN) return false;
  const edit = await db
    .selectFrom('auditEvents')
    .select('id')
    .where('entity', '=', 'job_type')
    .where('at', '>', job.createdAt)
    .where(
      'entityId',
      'in',
      db.selectFrom('jobTypes').select('id').where('code', '=', anyOf(job.jobTypes)),
    )
    .executeTakeFirst();
  return edit !== undefined;
}

/** From the moment a job begins, it keeps its own copies, which no edit of the catalogue reaches. */
export const pinChecklists: EventListener = async (tenant, job, event) => {
  const begins =
    event.type === 'status' && event.facts.to === 'in_progress' && event.facts.from !== 'completed';
  const retyped = event.type === 'changed' && changesTrades(event.facts);
  if (!begins && !retyped) return;

  const wanted = await sheetsFromCatalogue(tenant, job);
  if (retyped) await releaseOthers(tenant, job.id, wanted);
  if (!job.arrivedAt) return;
  const leftToPhone = begins && (await mayHoldOlderJobType(tenant, job, event.at));
  for (const sheet of wanted) {
    const required = sheet.required && !leftToPhone;
    await storeSheet(tenant, job.id, { ...sheet, required }, 'required');
  }
};
