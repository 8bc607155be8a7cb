import { found } from '@aplomb/domain/api/problem';
import type { BillingDocument, ListedDocument } from '@aplomb/domain/billing/document';
import { both, type Language } from '@aplomb/domain/text/localized';
import { type Selectable, type SelectQueryBuilder, sql, type Updateable } from 'kysely';
import type { Tables } from '../../db/tables';
import type { Tenant } from '../../db/tenant';
import { signal } from '../live/signal';

export const erasedName = both('Erased customer', 'Client effacé');
const erasedLine = both('Description erased', 'Désignation effacée');

type Wording = Pick<
  Selectable<Tables['documentWordings']>,
  'title' | 'notes' | 'place' | 'orderReference' | 'descriptions' | 'buyerName'
>;
type DocumentRow = Omit<Selectable<Tables['documents']>, 'imprint' | 'notificationId'> & {
  /** Null once the customer is erased. */
  wording: Wording | null;
  currentName: string;
};

const columns = [
  'id',
  'companyId',
  'customerId',
  'interventionId',
  'sourceId',
  'kind',
  'number',
  'status',
  'amounts',
  'totalExVat',
  'totalVat',
  'totalIncVat',
  'reverseCharge',
  'serviceOn',
  'dueOn',
  'validUntil',
  'issuedAt',
  'sentAt',
  'remindedAt',
  'paidOn',
  'paymentMethod',
  'pdfKey',
  'version',
  'createdAt',
  'listedAt',
] as const;

const ofCustomer = sql`from customers where id = documents.customer_id`;

// Subqueries rather than joins: they run only for the rows that a page keeps.
const words = [
  sql<Wording | null>`(
    select json_build_object(
      'title', title, 'notes', notes, 'place', place, 'orderReference', order_reference,
      'descriptions', descriptions, 'buyerName', buyer_name
    ) from document_wordings where id = documents.id
  )`.as('wording'),
  sql<string>`(select name ${ofCustomer})`.as('currentName'),
] as const;

const surroundings = [
  sql<string | null>`(select email ${ofCustomer})`.as('customerEmail'),
  sql<boolean>`(select deleted_at is not null ${ofCustomer})`.as('customerErased'),
  sql<Language | null>`coalesce(imprint ->> 'language', (select language ${ofCustomer}))`.as(
    'language',
  ),
  sql<string | null>`(select number from interventions where id = documents.intervention_id)`.as(
    'interventionNumber',
  ),
  sql<BillingDocument['related']>`(
    select coalesce(json_agg(linked order by created_at), '[]') from (
      select id, kind, number, status, created_at from documents as source where id = documents.source_id
      union all
      select id, kind, number, status, created_at from documents as made where source_id = documents.id
    ) as linked
  )`.as('related'),
  sql<BillingDocument['delivery']>`(
    select json_build_object('recipient', recipient, 'status', status, 'error', error)
    from notifications where id = documents.notification_id
  )`.as('delivery'),
] as const;

export function selectDocuments({
  db,
}: Tenant): SelectQueryBuilder<Tables, 'documents', DocumentRow> {
  return db.selectFrom('documents').select(columns).select(words);
}

export function toDocument(
  { wording, amounts, currentName, ...row }: DocumentRow,
  language: Language,
): ListedDocument {
  return {
    ...row,
    title: wording?.title ?? '',
    notes: wording?.notes ?? '',
    place: wording?.place ?? '',
    orderReference: wording?.orderReference ?? '',
    customerName: wording?.buyerName ?? currentName,
    lines: amounts.map((line, index) => ({
      desc: wording?.descriptions[index] ?? erasedLine[language],
      ...line,
    })),
  };
}

export async function readDocument(
  tenant: Tenant,
  { id }: { id: string },
): Promise<BillingDocument> {
  const row = found(
    await selectDocuments(tenant).select(surroundings).where('id', '=', id).executeTakeFirst(),
  );
  const { customerEmail, customerErased, interventionNumber, related, delivery } = row;
  const language = row.language ?? tenant.company.language;
  return {
    ...toDocument(row, language),
    customerEmail,
    customerErased,
    interventionNumber,
    related,
    delivery,
    language,
  };
}

/** The document that a write is about. Locks go customer, job, document, so that none deadlock. */
export async function holdDocument(tenant: Tenant, id: string): Promise<BillingDocument> {
  const document = tenant.db.selectFrom('documents').where('id', '=', id);
  await document
    .select([
      sql`(select id ${ofCustomer} for key share)`.as('customer'),
      sql`(select id from interventions where id = documents.intervention_id for no key update)`.as(
        'job',
      ),
    ])
    .execute();
  await document.select('id').forNoKeyUpdate().execute();
  return readDocument(tenant, { id });
}

export async function saveDocument(
  tenant: Tenant,
  id: string,
  changes: Updateable<Tables['documents']>,
): Promise<BillingDocument> {
  await tenant.db
    .updateTable('documents')
    .set((eb) => ({ ...changes, version: eb('version', '+', 1) }))
    .where('id', '=', id)
    .execute();
  await signal(tenant, 'billing', { office: true });
  return readDocument(tenant, { id });
}
