import { customerEndpoints } from '@aplomb/domain/customers/endpoints';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemote } from '@/api/queries';
import { CustomerDocuments } from '@/components/billing/CustomerDocuments';
import { RecentJobs } from '@/components/history/RecentJobs';
import { ReviewList } from '@/components/reviews/ReviewList';
import { Card } from '@/components/shared/Card';
import { Notice } from '@/components/shared/Notice';
import { Loaded } from '@/components/shared/States';
import { TitleBand } from '@/components/shared/TitleBand';
import { useFormats } from '@/i18n/useFormats';
import { CustomerActions } from './CustomerActions';
import { CustomerFacts } from './CustomerFacts';
import { CustomerFace } from './CustomerRow';
import { CustomerSites } from './CustomerSites';

interface CustomerDetailProps {
  id: string;
  /** Given the record that remains, which may be the other one. */
  onMerged(keptId: string): void;
}

export function CustomerDetail({ id, onMerged }: CustomerDetailProps): ReactNode {
  const { t } = useTranslation('customers');
  const { date } = useFormats();
  const remote = useRemote(customerEndpoints.read, { id });
  return (
    <Loaded remote={remote}>
      {(customer) => (
        <>
          <Card gap={16}>
            <TitleBand
              leading={<CustomerFace customer={customer} size={48} />}
              title={customer.name}
              detail={`${t(customer.kind)} · ${t('since', { date: date(customer.createdAt) })}`}
            />
            {customer.deletedAt ? (
              <Notice
                tone="grey"
                icon={ShieldCheck}
                title={t('erasedTitle', { date: date(customer.deletedAt) })}
                text={t('erased')}
              />
            ) : (
              <>
                <CustomerActions customer={customer} onMerged={onMerged} />
                <CustomerFacts customer={customer} />
              </>
            )}
          </Card>
          {!customer.deletedAt && <CustomerSites customerId={id} />}
          <RecentJobs filter={{ customerId: id }} />
          <CustomerDocuments key={id} customerId={id} erased={customer.deletedAt !== null} />
          {!customer.deletedAt && <ReviewList customerId={id} />}
        </>
      )}
    </Loaded>
  );
}
