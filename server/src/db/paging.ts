import { DEFAULT_PAGE_SIZE, type Page, type Paging } from '@aplomb/domain/api/paging';
import { problems } from '@aplomb/domain/api/problem';
import { type SelectQueryBuilder, sql, type StringReference } from 'kysely';

// No stored text can hold this character, so it safely separates a cursor's values.
const SEPARATOR = '\0';

/**
 * One page in the order of `columns`, at the same cost at any depth. The columns are selected
 * under their own names, are never null, and end with a unique one.
 */
export async function readPage<Schema, From extends keyof Schema, Item extends object>(
  query: SelectQueryBuilder<Schema, From, Item>,
  { limit = DEFAULT_PAGE_SIZE, cursor }: Paging,
  columns: StringReference<Schema, From>[],
  direction: 'asc' | 'desc' = 'asc',
): Promise<Page<Item>> {
  let page = query.limit(sql.lit(limit + 1));
  for (const column of columns) page = page.orderBy(sql.ref(column), direction);
  if (cursor) {
    const values = Buffer.from(cursor, 'base64url').toString().split(SEPARATOR);
    if (values.length !== columns.length) throw problems.unreadable();
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    page = page.where(
      sql<boolean>`(${sql.join(columns.map(sql.ref))}) ${beyond} (${sql.join(values)})`,
    );
  }

  const rows: Item[] = await page.execute();
  if (rows.length <= limit) return wholeList(rows);
  const last = rows[limit - 1] as Record<string, unknown>;
  const position = columns.map((column) => last[column.replace(/.*\./, '')]).join(SEPARATOR);
  return { items: rows.slice(0, limit), nextCursor: Buffer.from(position).toString('base64url') };
}

export function wholeList<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
