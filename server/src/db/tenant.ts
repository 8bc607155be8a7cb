import type { Role } from '@aplomb/domain/access/roles';
import { problems } from '@aplomb/domain/api/problem';
import type { Company } from '@aplomb/domain/company/company';
import type { Language } from '@aplomb/domain/text/localized';
import { sql } from 'kysely';
import pg from 'pg';
import type { Services } from '../services/services';
import { builderOn, type Db } from './connection';

export interface Actor {
  id: string;
  name: string;
  role: Role;
}

/** One transaction, which sees one company. */
export interface Tenant {
  db: Db;
  services: Services;
  company: Pick<
    Company,
    'id' | 'name' | 'country' | 'timeZone' | 'language' | 'requireSignature' | 'shareSiteHistory'
  >;
  /** Null in background work and on public pages. */
  user: Actor | null;
  now: string;
  /** The caller's language, for words in the answer. */
  language: Language;
}

export interface Acting extends Tenant {
  user: Actor;
}

export interface Scope {
  companyId: string;
  userId?: string;
  sessionId?: string;
  language?: Language;
}

type Entered = Pick<Tenant, 'company' | 'user'>;

async function begin(client: pg.PoolClient, scope: Scope, now: string): Promise<Entered> {
  // Two statements share a round trip only as plain text, so the values are escaped, not bound.
  const values = [scope.companyId, scope.userId, scope.sessionId, now].map((value) =>
    value ? pg.escapeLiteral(value) : 'null',
  );
  const results = await client.query(`begin; select enter_company(${values.join()}) as entered`);
  const [, entry] = results as unknown as [unknown, { rows: [{ entered: Entered }] }];
  return entry.rows[0].entered;
}

export async function inCompany<Result>(
  services: Services,
  scope: Scope,
  work: (tenant: Tenant) => Promise<Result>,
): Promise<Result> {
  const client = await services.database.tenants.connect();
  try {
    const now = services.clock.now();
    const { company, user } = await begin(client, scope, now);
    const language = scope.language ?? 'en';
    const result = await work({ db: builderOn(client), services, company, user, now, language });
    await client.query('commit');
    client.release();
    return result;
  } catch (error) {
    await client.query('rollback').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
}

export function asUser<Result>(
  services: Services,
  scope: Scope,
  work: (acting: Acting) => Promise<Result>,
): Promise<Result> {
  return inCompany(services, scope, (tenant) => {
    if (!tenant.user) throw problems.signedOut();
    return work({ ...tenant, user: tenant.user });
  });
}

/** For sums over all of a firm's records, the only reads that repay starting PostgreSQL's workers. */
export async function allowParallelReads({ db }: Tenant): Promise<void> {
  await sql`set local max_parallel_workers_per_gather = 2`.execute(db);
}
