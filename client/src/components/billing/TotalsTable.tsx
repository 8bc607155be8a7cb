import { type Priced, totalsByRate, totalsOf } from '@aplomb/domain/billing/totals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Band } from '@/components/shared/Card';
import { Column, Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { useFormats } from '@/i18n/useFormats';

export function TotalsTable({ lines }: { lines: Priced[] }): ReactNode {
  const { t } = useTranslation('billing');
  const { money, number } = useFormats();
  const totals = totalsOf(lines);
  return (
    <Column gap={10}>
      <Row style={styles.row}>
        <Text grow variant="strong">
          {t('totalExVat')}
        </Text>
        <Text variant="strong">{money(totals.totalExVat)}</Text>
      </Row>
      {totalsByRate(lines).map(({ vatRate, totalExVat, totalVat }) => (
        <Row key={vatRate} style={styles.row}>
          <Text grow color="muted">
            {t('vatOn', { rate: number(vatRate), net: money(totalExVat) })}
          </Text>
          <Text>{money(totalVat)}</Text>
        </Row>
      ))}
      <Band tint="cream" style={styles.row}>
        <Text grow variant="heading">
          {t('totalIncVat')}
        </Text>
        <Text variant="figure">{money(totals.totalIncVat)}</Text>
      </Band>
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 12 } });
