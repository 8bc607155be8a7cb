import type { Customer } from '@aplomb/domain/customers/customer';
import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Eraser from 'lucide-react-native/icons/eraser';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { Figure } from '@/components/shared/Facts';
import { Columns } from '@/components/shared/Columns';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { Row } from '@/components/shared/Stack';
import { Loaded } from '@/components/shared/States';
import { useErasure } from '@/controllers/privacy/useErasure';
import { useFormats } from '@/i18n/useFormats';

const counted = ['sites', 'jobs', 'files', 'invoices'] as const;
const unfinished = ['openJobs', 'unbilledJobs', 'unpaidInvoices'] as const;

function Choices({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation('privacy');
  const { holdings, awaitsDownload, download, erase } = useErasure(customer);
  return (
    <Loaded remote={holdings} rows={3}>
      {(held) => (
        <>
          <Columns min={120} gap={8}>
            {counted.map((name) => (
              <Figure key={name} boxed value={held[name]} label={t(name, { count: held[name] })} />
            ))}
          </Columns>
          <Notice tone="orange" icon={Eraser} title={t('goes')} text={t('goesBody')} />
          <Notice tone="blue" icon={Archive} title={t('stays')} text={t('staysBody')} />
          {unfinished.map(
            (name) => held[name] > 0 && <Notice key={name} text={t(name, { count: held[name] })} />,
          )}
          {awaitsDownload && <Notice text={t('downloadFirst')} />}
          <Row wrap>
            <Button grow look="navy" icon={Download} label={t('download')} onPress={download} />
            <Button
              grow
              look="danger"
              icon={Eraser}
              label={t('erase')}
              disabled={awaitsDownload}
              onPress={erase}
            />
          </Row>
        </>
      )}
    </Loaded>
  );
}

export function CustomerRequest({
  customer,
  onClose,
}: {
  customer: Customer;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation(['privacy', 'jobEditor']);
  const { longDate } = useFormats();
  return (
    <>
      <ListRow
        ground="page"
        title={customer.name}
        detail={customer.billingAddress}
        leading={<Avatar name={customer.name} />}
        trailing={
          <Button
            round
            look="soft"
            icon={X}
            label={t('jobEditor:changeCustomer')}
            onPress={onClose}
          />
        }
      />
      {customer.deletedAt ? (
        <Notice
          tone="green"
          icon={CircleCheck}
          text={t('erasedOn', { date: longDate(customer.deletedAt) })}
        />
      ) : (
        <Choices customer={customer} />
      )}
    </>
  );
}
