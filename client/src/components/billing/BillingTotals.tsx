import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/shared/Card';
import { Row } from '@/components/shared/Stack';
import { Tap } from '@/components/shared/Tap';
import { Text } from '@/components/shared/Text';
import { colors, radii } from '@/constants/theme';
import { useWindowSize } from '@/context/useWindowSize';
import type { Billing } from '@/controllers/billing/useBilling';
import { useFormats } from '@/i18n/useFormats';

const sums = [
  { name: 'outstanding', status: 'awaited', ink: 'navy' },
  { name: 'overdue', status: 'overdue', ink: 'danger' },
  { name: 'paidThisMonth', status: 'paid', ink: 'success' },
] as const;

/** Each total narrows the list to its invoices. */
export function BillingTotals({ billing }: { billing: Billing }): ReactNode {
  const { t } = useTranslation('billing');
  const { money } = useFormats();
  const { phone } = useWindowSize();
  return (
    <Card tight>
      <Row wrap gap={0} align="stretch">
        {sums.map(({ name, status, ink }) => {
          const sum = billing.figures?.[name];
          const chosen = billing.tab === 'invoices' && billing.status === status;
          return (
            <Tap
              key={name}
              onPress={() => billing.show('invoices', chosen ? undefined : status)}
              style={[styles.sum, !phone && styles.roomy, chosen && styles.chosen]}
            >
              <Text variant={phone ? 'small' : 'label'}>{t(name)}</Text>
              <Text variant={phone ? 'heading' : 'figure'} color={sum?.count ? ink : 'strong'}>
                {sum ? money(sum.amount) : '–'}
              </Text>
              {!phone && (
                <Text variant="small">{sum ? t('invoiceCount', { count: sum.count }) : ' '}</Text>
              )}
            </Tap>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  sum: { flexGrow: 1, gap: 1, padding: 8, borderRadius: radii.band },
  roomy: { flexBasis: 0, paddingHorizontal: 16 },
  chosen: { backgroundColor: colors.selected },
});
