import type { ColumnType, Generated } from 'kysely';

/** A company table's row. The `Defaulted` columns, like `id` and `companyId`, may be left out. */
export type Row<Columns, Defaulted extends keyof Columns = never> = {
  [Name in keyof Omit<Columns, 'companyId'>]: Name extends Defaulted | 'id'
    ? Generated<Columns[Name]>
    : Columns[Name];
} & { companyId: Generated<string> };

/** Written with JSON.stringify, since pg would send an array as a PostgreSQL array. */
export type Json<Value> = ColumnType<Value, string, string>;
export type OptionalJson<Value> = ColumnType<Value, string | null | undefined, string | null>;

export type Diff = Record<string, { from: unknown; to: unknown }>;

/** Each feature adds its own tables to this interface, in its `tables.ts`. */
export interface Tables {
  publicKeys: Row<{ kind: string; keyHash: string; subjectId: string; expiresAt: string | null }>;
  counters: Row<{ prefix: string; year: number; last: number }>;
  storedReplies: Row<
    {
      userId: string;
      key: string;
      requestHash: string;
      body: OptionalJson<unknown>;
      createdAt: string;
    },
    'userId' | 'createdAt'
  >;
  auditEvents: Row<
    {
      id: string;
      seq: number;
      userId: string | null;
      action: string;
      entity: string;
      entityId: string | null;
      at: string;
    },
    'seq' | 'at'
  >;
  auditValues: Row<{
    eventId: string;
    customerId: string | null;
    interventionId: string | null;
    diff: Json<Diff>;
  }>;
}
