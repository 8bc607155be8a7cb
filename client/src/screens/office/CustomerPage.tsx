import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerDetail } from '@/components/customers/CustomerDetail';
import { Screen } from '@/components/shell/Screen';

export function CustomerPage(): ReactNode {
  const { t } = useTranslation('customers');
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={t('customer')} back="/customers" maxWidth={820}>
      <CustomerDetail key={id} id={id} onMerged={(keptId) => router.setParams({ id: keptId })} />
    </Screen>
  );
}
