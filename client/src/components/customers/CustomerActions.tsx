import type { Customer } from '@aplomb/domain/customers/customer';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { JobEditor } from '@/components/interventions/editor/JobEditor';
import { ActionBar } from '@/components/shared/ActionBar';
import { useCustomerActions } from '@/controllers/customers/useCustomerActions';
import { dial } from '@/device/otherApps';
import { CustomerForm } from './CustomerForm';
import { Lookalikes } from './Lookalikes';
import { MergeSheet } from './MergeSheet';

export function CustomerActions({
  customer,
  onMerged,
}: {
  customer: Customer;
  onMerged(keptId: string): void;
}): ReactNode {
  const { t } = useTranslation(['customers', 'common']);
  const [sheet, setSheet] = useState<'edit' | 'job' | { mergeWith?: Customer }>();
  const actions = useCustomerActions(customer, () => setSheet({}));
  const close = (): void => setSheet(undefined);
  const { id, name, phone, email } = customer;
  return (
    <>
      <ActionBar
        first={[
          { label: t('newJob'), icon: CalendarPlus, run: () => setSheet('job') },
          !!phone && { label: t('call'), icon: Phone, run: () => dial(phone) },
          { label: t('common:edit'), icon: Pencil, run: () => setSheet('edit') },
        ]}
        more={actions}
      />
      <Lookalikes
        name={name}
        phone={phone}
        email={email}
        exceptId={id}
        action={t('compare')}
        onPick={(other) => setSheet({ mergeWith: other })}
      />
      {sheet === 'edit' && <CustomerForm customer={customer} onClose={close} />}
      {sheet === 'job' && <JobEditor seed={{ customerId: id }} onClose={close} />}
      {typeof sheet === 'object' && (
        <MergeSheet
          customer={customer}
          suggested={sheet.mergeWith}
          onMerged={onMerged}
          onClose={close}
        />
      )}
    </>
  );
}
