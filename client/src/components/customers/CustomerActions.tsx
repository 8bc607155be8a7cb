import type { Customer } from '@aplomb/domain/customers/customer';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { JobEditor } from '@/components/interventions/editor/JobEditor';
import { ActionMenu } from '@/components/shared/ActionMenu';
import { Button } from '@/components/shared/Button';
import { Row } from '@/components/shared/Stack';
import { useWindowSize } from '@/context/useWindowSize';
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
  const narrow = useWindowSize().phone;
  const [sheet, setSheet] = useState<'edit' | 'job' | { mergeWith?: Customer }>();
  const actions = useCustomerActions(customer, () => setSheet({}));
  const close = (): void => setSheet(undefined);
  const { id, name, phone, email } = customer;
  return (
    <>
      <Row wrap>
        <Button icon={CalendarPlus} label={t('newJob')} onPress={() => setSheet('job')} />
        {phone && (
          <Button
            round={narrow}
            look="navy"
            icon={Phone}
            label={t('call')}
            onPress={() => dial(phone)}
          />
        )}
        <Button
          round={narrow}
          look="outline"
          icon={Pencil}
          label={t('common:edit')}
          onPress={() => setSheet('edit')}
        />
        <ActionMenu actions={actions} />
      </Row>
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
