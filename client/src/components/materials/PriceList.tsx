import { priceEndpoints } from '@aplomb/domain/materials/endpoints';
import type { PriceItem } from '@aplomb/domain/materials/priceList';
import { holdsWords } from '@aplomb/domain/text/fold';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemote } from '@/api/queries';
import { useTrades } from '@/api/trades';
import { Section } from '@/components/shared/Card';
import { FilterChip } from '@/components/shared/Chips';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { Pill } from '@/components/shared/Pill';
import { SearchBox } from '@/components/shared/SearchBox';
import { Column, Row } from '@/components/shared/Stack';
import { EmptyState, Loaded } from '@/components/shared/States';
import { Text } from '@/components/shared/Text';
import { TradeDisc } from '@/components/trades/TradeDisc';
import { useWindowSize } from '@/context/useWindowSize';
import { useFormats } from '@/i18n/useFormats';
import { PriceSheet } from './PriceSheet';

interface Group {
  trade: string | null;
  items: PriceItem[];
}

function PriceGroup({
  trade,
  items,
  onEdit,
}: Group & { onEdit(item: PriceItem): void }): ReactNode {
  const { t } = useTranslation(['trades', 'materials']);
  const { say, money, number } = useFormats();
  const { tradeName } = useTrades();
  return (
    <Section
      flush
      title={trade ? tradeName(trade) : t('everyTrade')}
      aside={trade && <TradeDisc type={trade} size={28} />}
    >
      {items.map((item) => (
        <ListRow
          key={item.code}
          title={say(item.names)}
          detail={t('priceDetail', {
            unit: t(`materials:unit_${item.unit}`),
            rate: number(item.vatRate),
          })}
          onPress={() => onEdit(item)}
          trailing={
            <Row>
              {item.archived ? (
                <Pill label={t('archived')} />
              ) : (
                <Text weight="bold" color="navy">
                  {money(item.unitPrice)}
                </Text>
              )}
            </Row>
          }
        />
      ))}
    </Section>
  );
}

export function PriceList(): ReactNode {
  const { t } = useTranslation(['trades', 'common']);
  const { say } = useFormats();
  const { phone } = useWindowSize();
  const { active, tradeOptions } = useTrades();
  const prices = useRemote(priceEndpoints.list, { all: true });
  const [search, setSearch] = useState('');
  const [only, setOnly] = useState<string>();
  const [editing, setEditing] = useState<PriceItem>();

  const matching =
    prices.data?.items.filter(({ code, names }) => holdsWords(`${say(names)} ${code}`, search)) ??
    [];
  const groups = (only ? [only] : [null, ...active.map(({ code }) => code)])
    .map((trade) => ({ trade, items: matching.filter((item) => item.trade === trade) }))
    .filter(({ items }) => items.length > 0);
  const columns = phone
    ? [groups]
    : [0, 1].map((side) => groups.filter((_, index) => index % 2 === side));
  return (
    <>
      <Row>
        <SearchBox grow label={t('searchPrices')} value={search} onChange={setSearch} />
        <FilterChip label={t('trade')} options={tradeOptions} value={only} onChange={setOnly} />
      </Row>
      <Notice tone="blue" text={t('pricesHint')} />
      <Loaded remote={prices} rows={8}>
        {() =>
          groups.length === 0 && (
            <EmptyState icon={Search} title={t('common:noMatch')} hint={t('common:noMatchHint')} />
          )
        }
      </Loaded>
      <Row gap={12} align="flex-start">
        {columns.map((column, side) => (
          <Column key={side} grow>
            {column.map((group) => (
              <PriceGroup key={group.trade} {...group} onEdit={setEditing} />
            ))}
          </Column>
        ))}
      </Row>
      {editing && <PriceSheet item={editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
