import { found } from '@aplomb/domain/api/problem';
import type { Customer } from '@aplomb/domain/customers/customer';
import { isClosed } from '@aplomb/domain/interventions/status';
import { both } from '@aplomb/domain/text/localized';
import { type RawBuilder, sql } from 'kysely';
import { auditAct, auditWithoutValues } from '../../db/audit';
import { anyOf, together } from '../../db/expressions';
import type { Acting, Tenant } from '../../db/tenant';
import { eraseCustomerDocuments } from '../billing/erase';
import { readCustomer } from '../customers/queries';
import { discardFiles } from '../files/discard';
import { recordMove } from '../interventions/move';
import { selectJobs } from '../interventions/queries';
import { signal } from '../live/signal';
import { atSitesOf } from './customerRows';

const erasedName = both('Erased customer', 'Client effacé');
const erased = both('Erased', 'Effacé');

/** Tables whose rows go whole. */
const ofItsJobs = [
  'photos',
  'reportEntries',
  'signatures',
  'jobChecklists',
  'materials',
  'jobNotes',
  'reviews',
  'locationFixes',
  'conflicts',
  'interventionEventValues',
] as const;
const ofItsSites = ['defects', 'checklistAnswers'] as const;
const ofTheCustomer = ['maintenancePlans', 'equipment'] as const;

interface Reach {
  id: string;
  jobIds: string[];
  /** Jobs that were theirs before the office gave them to another customer. */
  formerJobIds: string[];
}

function about(id: string, jobIds: string[]): RawBuilder<boolean> {
  return sql`(customer_id = ${id} or intervention_id = any(${jobIds}))`;
}

async function blankRecords({ db, company, now }: Tenant, { id }: Reach): Promise<void> {
  const gone = erased[company.language];
  const customer = db.updateTable('customers').where('id', '=', id).set({
    name: erasedName[company.language],
    email: null,
    phone: null,
    billingAddress: '',
    companyNumber: '',
    vatNumber: '',
    notes: '',
    consentSms: false,
    consentSmsAt: null,
    deletedAt: now,
  });
  const sites = db.updateTable('sites').where('customerId', '=', id).set({
    address: gone,
    lat: null,
    lng: null,
    precision: null,
    accessNotes: '',
    gasMeterNumber: null,
    contactName: '',
    contactPhone: null,
  });
  const jobs = db.updateTable('interventions').where('customerId', '=', id).set({
    title: gone,
    description: '',
    orderReference: '',
    postponeReason: null,
    cancelReason: null,
    reportPdfKey: null,
    noCharge: true,
  });
  await together(customer, sites, jobs).execute(db);
}

async function deleteRows({ db }: Tenant, { id, jobIds }: Reach): Promise<void> {
  const onItsJobs = sql<boolean>`intervention_id = any(${jobIds})`;
  const linked = db
    .selectFrom('reports')
    .select('id')
    .where(about(id, jobIds))
    .unionAll(db.selectFrom('reviews').select('id').where(onItsJobs));
  const itsEquipment = sql<boolean>`equipment_id = any(array(select id from equipment where customer_id = ${id}))`;
  await together(
    db.deleteFrom('publicKeys').where('subjectId', 'in', linked),
    db.deleteFrom('jobEquipment').where((eb) => eb.or([onItsJobs, itsEquipment])),
    ...ofItsJobs.map((table) => db.deleteFrom(table).where(onItsJobs)),
    ...ofItsSites.map((table) => db.deleteFrom(table).where(atSitesOf(id))),
    ...ofTheCustomer.map((table) => db.deleteFrom(table).where('customerId', '=', id)),
  ).execute(db);
}

async function deleteReportsAndFiles(tenant: Tenant, { id, jobIds }: Reach): Promise<void> {
  const { db } = tenant;
  const reports = await db
    .deleteFrom('reports')
    .where(about(id, jobIds))
    .returning(['pdfKey', 'fieldCopyKey'])
    .execute();
  const pdfKeys = reports.flatMap(({ pdfKey, fieldCopyKey }) => [pdfKey, fieldCopyKey]);
  await db
    .updateTable('interventions')
    .set({ reportPdfKey: null })
    .where('reportPdfKey', '=', anyOf(pdfKeys))
    .execute();
  await discardFiles(tenant, sql`${about(id, jobIds)} or id = any(${pdfKeys})`);
}

/** What messages, logs and other customers' jobs still say of them. */
async function deleteEchoes({ db }: Tenant, { id, jobIds, formerJobIds }: Reach): Promise<void> {
  const everTheirs = [...jobIds, ...formerJobIds];
  const deliveries = db
    .selectFrom('interventionEvents')
    .select('id')
    .where('interventionId', '=', anyOf(formerJobIds))
    .where('type', '=', 'message');
  // An import's answer quotes cells, and names no customer by id.
  const quotesThem = sql<boolean>`has_details and (
    string_to_array(body::text, '"') && ${[id, ...everTheirs]} or body -> 'problems' <> '[]'
  )`;
  await together(
    db.deleteFrom('inboxItems').where('interventionId', '=', anyOf(everTheirs)),
    db.deleteFrom('notifications').where(about(id, everTheirs)),
    db.deleteFrom('auditValues').where(about(id, everTheirs)),
    db.updateTable('storedReplies').set({ body: null }).where(quotesThem),
    db
      .deleteFrom('interventionEventValues')
      .where('interventionId', '=', anyOf(formerJobIds))
      .where((eb) => eb.or([eb('eventId', 'in', deliveries), atSitesOf(id)])),
  ).execute(db);
  await db
    .updateTable('interventionEventValues')
    .set({
      changes: sql`changes - '{customerName, siteAddress, title, description, orderReference}'::text[]`,
    })
    .where('interventionId', '=', anyOf(formerJobIds))
    .execute();
}

export async function eraseCustomer(acting: Acting, { id }: { id: string }): Promise<Customer> {
  const { db } = acting;
  // Waits for every write that holds the customer, and turns away those that follow.
  const customer = found(
    await db
      .selectFrom('customers')
      .selectAll()
      .where('id', '=', id)
      .forUpdate()
      .executeTakeFirst(),
  );
  if (customer.deletedAt) return readCustomer(acting, id);

  await auditWithoutValues(acting);
  const jobs = await selectJobs(db).where('customerId', '=', id).execute();
  for (const job of jobs.filter(({ status }) => !isClosed(status)))
    await recordMove(acting, job, { status: 'cancelled' }, { status: 'cancelled' });

  const jobIds = jobs.map((job) => job.id);
  const logged = await db
    .selectFrom('auditValues')
    .select('interventionId')
    .distinct()
    .where('customerId', '=', id)
    .execute();
  const formerJobIds = logged
    .flatMap(({ interventionId }) => interventionId ?? [])
    .filter((jobId) => !jobIds.includes(jobId));

  await eraseCustomerDocuments(acting, id);
  for (const step of [blankRecords, deleteRows, deleteReportsAndFiles, deleteEchoes])
    await step(acting, { id, jobIds, formerJobIds });
  await auditAct(acting, 'erase', 'customer', id);
  await signal(acting, 'interventions', { everyone: true });
  return readCustomer(acting, id);
}
