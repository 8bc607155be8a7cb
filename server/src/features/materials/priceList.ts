import type { Received } from '@aplomb/domain/api/endpoint';
import { found } from '@aplomb/domain/api/problem';
import type { priceEndpoints } from '@aplomb/domain/materials/endpoints';
import { isRate, type PriceItem } from '@aplomb/domain/materials/priceList';
import { builtIn } from '@aplomb/domain/trades/catalogue/index';
import { known, tradeProblems } from '@aplomb/domain/trades/problems';
import type { Tenant } from '../../db/tenant';
import { type Catalogue, holdCatalogue, overlay, readCatalogue } from '../trades/catalogue';

const columns = ['code', 'trade', 'names', 'unit', 'unitPrice', 'vatRate', 'archived'] as const;

/** The whole price list by code, archived entries included. */
export async function readPrices({ db }: Tenant): Promise<Map<string, PriceItem>> {
  return overlay(
    builtIn.prices,
    await db.selectFrom('priceItems').select(columns).orderBy('code').execute(),
  );
}

export async function listPrices(
  tenant: Tenant,
  { all }: { all?: boolean } = {},
): Promise<PriceItem[]> {
  const prices = [...(await readPrices(tenant)).values()];
  if (all) return prices;
  const { trades } = await readCatalogue(tenant);
  return prices.filter(({ archived, trade }) => !archived && (!trade || trades.get(trade)?.active));
}

function storePrice({ db }: Tenant, { trades }: Catalogue, item: PriceItem): Promise<PriceItem> {
  if (item.trade) known(trades, item.trade, 'trade');
  return db
    .insertInto('priceItems')
    .values(item)
    .onConflict((conflict) => conflict.columns(['companyId', 'code']).doUpdateSet(item))
    .returning(columns)
    .executeTakeFirstOrThrow();
}

export async function createPrice(
  tenant: Tenant,
  input: Received<typeof priceEndpoints.create>,
): Promise<PriceItem> {
  const catalogue = await holdCatalogue(tenant);
  if ((await readPrices(tenant)).has(input.code)) throw tradeProblems.codeTaken();
  return storePrice(tenant, catalogue, { trade: null, archived: false, ...input });
}

export async function updatePrice(
  tenant: Tenant,
  changes: Received<typeof priceEndpoints.update>,
): Promise<PriceItem> {
  const catalogue = await holdCatalogue(tenant);
  const before = found((await readPrices(tenant)).get(changes.code));
  const item = { ...before, ...changes };
  if (isRate(item) && item.archived) throw tradeProblems.fixedRate('archived');
  if (isRate(item) && item.unit !== before.unit) throw tradeProblems.fixedRate('unit');
  return storePrice(tenant, catalogue, item);
}
