import { missingDetails, type Terms } from '@aplomb/domain/billing/terms';
import type { Customer } from '@aplomb/domain/customers/customer';
import { dotted } from '@aplomb/domain/text/dotted';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { useCan, useSession } from '@/context/session';

export function MissingDetails({
  terms,
  customer,
}: {
  terms: Terms;
  customer?: Customer;
}): ReactNode {
  const { t } = useTranslation('billing');
  const { company } = useSession();
  const router = useRouter();
  const isAdmin = useCan('manageCompany');
  const own = missingDetails(company, terms);
  const missing = missingDetails(company, terms, customer);
  if (missing.length === 0) return null;

  const remedies = [
    isAdmin && own.length > 0 && (
      <Button
        key="own"
        look="white"
        label={t('openSettings')}
        onPress={() => router.push('/settings/billing')}
      />
    ),
    customer && missing.length > own.length && (
      <Button
        key="theirs"
        look="white"
        label={t('openCustomer')}
        onPress={() => router.push(`/customers/${customer.id}`)}
      />
    ),
  ];
  return (
    <Notice title={t('missing')} text={dotted(...missing.map((detail) => t(`missing_${detail}`)))}>
      {remedies.some(Boolean) && remedies}
    </Notice>
  );
}
