import type { Figures } from '@aplomb/domain/history/selection';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTrades } from '@/api/trades';
import { Sheet } from '@/components/shared/Sheet';
import { Column, Row } from '@/components/shared/Stack';
import { Tap } from '@/components/shared/Tap';
import { Text } from '@/components/shared/Text';
import { TradeDisc } from '@/components/trades/TradeDisc';
import { colors, radii, sizes } from '@/constants/theme';
import { monthsBefore, whole } from '@/controllers/history/periods';
import type { History } from '@/controllers/history/useHistory';
import { useFormats } from '@/i18n/useFormats';

type Counts = Figures['months'];

interface ChartProps {
  counts: Counts;
  filter: History['filter'];
}

const BAR_HEIGHT = 38;

const sum = (counts: Counts): number => counts.reduce((total, { count }) => total + count, 0);
const inMonth = (counts: Counts, wanted: string): Counts =>
  counts.filter(({ month }) => month === wanted);
const busiest = (counts: Counts, months: string[]): number =>
  Math.max(1, ...months.map((month) => sum(inMonth(counts, month))));

/** Every month of the selection, split by trade. A month or a trade narrows the list to it. */
function Breakdown({ counts, filter }: ChartProps): ReactNode {
  const formats = useFormats();
  const { trade, tradeName } = useTrades();
  const months = [...new Set(counts.map(({ month }) => month))].reverse();
  const most = busiest(counts, months);
  const trades = [...new Set(counts.map(({ type }) => type))]
    .map((type) => ({ type, count: sum(counts.filter((entry) => entry.type === type)) }))
    .sort((a, b) => b.count - a.count);
  const bar = (month: string): ReactNode => {
    const parts = trades.flatMap(({ type }) =>
      inMonth(counts, month).filter((part) => part.type === type),
    );
    const spoken = parts.map(({ type, count }) => `${tradeName(type)} ${count}`).join(', ');
    return (
      <Tap
        key={month}
        label={`${formats.month(month)}: ${spoken}`}
        onPress={() => filter(whole('month', month))}
        style={styles.line}
      >
        <Text variant="secondary" style={styles.month}>
          {formats.month(month)}
        </Text>
        <Column grow>
          <Row
            gap={1}
            align="stretch"
            style={[styles.stack, { width: `${(100 * sum(parts)) / most}%` }]}
          >
            {parts.map(({ type, count }) => (
              <View key={type} style={{ flex: count, backgroundColor: trade(type)?.color }} />
            ))}
          </Row>
        </Column>
        <Text variant="strong" align="right" style={styles.total}>
          {formats.number(sum(parts))}
        </Text>
      </Tap>
    );
  };
  return (
    <>
      <Row wrap gap={6}>
        {trades.map(({ type, count }) => (
          <Tap key={type} onPress={() => filter({ type })} style={[styles.line, styles.key]}>
            <TradeDisc type={type} size={26} />
            <Text variant="secondary" color="body">
              {tradeName(type)}
            </Text>
            <Text variant="strong">{formats.number(count)}</Text>
          </Tap>
        ))}
      </Row>
      <Column gap={0}>{months.map(bar)}</Column>
    </>
  );
}

/** The selection's last twelve months at a glance. It opens the whole breakdown. */
export function MonthChart({ counts, filter }: ChartProps): ReactNode {
  const { t } = useTranslation('history');
  const formats = useFormats();
  const [open, setOpen] = useState(false);
  const latest = counts.at(-1)?.month;
  if (!latest) return null;
  const months = Array.from({ length: 12 }, (_, index) => monthsBefore(latest, 11 - index));
  const most = busiest(counts, months);
  const barOf = (month: string): object => {
    const count = sum(inMonth(counts, month));
    const fill = month === latest ? colors.accent : colors.navy;
    return {
      height: Math.max(4, (BAR_HEIGHT * count) / most),
      backgroundColor: count ? fill : colors.divider,
    };
  };
  return (
    <>
      <Tap label={t('byMonth')} onPress={() => setOpen(true)} style={styles.glance}>
        {months.map((month) => (
          <Column key={month} aria-hidden grow gap={2} align="center">
            <View style={[styles.bar, barOf(month)]} />
            <Text variant="small" style={styles.initial}>
              {formats.month(month).charAt(0)}
            </Text>
          </Column>
        ))}
      </Tap>
      {open && (
        <Sheet title={t('byMonth')} width={760} onClose={() => setOpen(false)}>
          <Breakdown
            counts={counts}
            filter={(changes) => {
              setOpen(false);
              filter(changes);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  glance: { flexDirection: 'row', alignItems: 'flex-end', gap: 3, flexGrow: 1, flexBasis: 150 },
  bar: { width: '100%', maxWidth: 16, borderRadius: 6 },
  initial: { fontSize: 10, lineHeight: 12, textTransform: 'uppercase' },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: sizes.touch },
  key: {
    paddingLeft: 9,
    paddingRight: 14,
    borderRadius: radii.capsule,
    backgroundColor: colors.page,
  },
  month: { width: 112 },
  stack: { height: 20, minWidth: 4, overflow: 'hidden', borderRadius: 7 },
  total: { minWidth: 40 },
});
