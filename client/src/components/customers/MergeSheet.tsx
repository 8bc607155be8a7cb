import type { Customer } from '@aplomb/domain/customers/customer';
import { customerEndpoints } from '@aplomb/domain/customers/endpoints';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Merge from 'lucide-react-native/icons/merge';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '@/api/http';
import { queryClient } from '@/api/queries';
import { CustomerFinder } from '@/components/interventions/editor/CustomerFinder';
import { Button } from '@/components/shared/Button';
import { Band } from '@/components/shared/Card';
import { Columns } from '@/components/shared/Columns';
import { Notice } from '@/components/shared/Notice';
import { Pill } from '@/components/shared/Pill';
import { Sheet } from '@/components/shared/Sheet';
import { Column, Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { confirm, toast } from '@/context/feedback';
import { CustomerFacts } from './CustomerFacts';
import { CustomerFace } from './CustomerRow';

function Side({ customer, kept }: { customer: Customer; kept?: boolean }): ReactNode {
  const { t } = useTranslation('customers');
  return (
    <Column gap={12}>
      <Band tint={kept ? 'sky' : 'page'}>
        <CustomerFace customer={customer} />
        <Text grow variant="strong">
          {customer.name}
        </Text>
        <Pill tone={kept ? 'green' : 'red'} label={t(kept ? 'kept' : 'absorbed')} />
      </Band>
      <CustomerFacts customer={customer} />
    </Column>
  );
}

interface MergeSheetProps {
  customer: Customer;
  suggested?: Customer;
  onMerged(keptId: string): void;
  onClose(): void;
}

export function MergeSheet({ customer, suggested, onMerged, onClose }: MergeSheetProps): ReactNode {
  const { t } = useTranslation('customers');
  const [{ kept, duplicate }, setPair] = useState({ kept: customer, duplicate: suggested });
  const sheet = { title: t('mergeTitle'), width: 780, onClose };
  if (!duplicate)
    return (
      <Sheet {...sheet}>
        <CustomerFinder
          exceptId={kept.id}
          onPick={(picked) => setPair({ kept, duplicate: picked })}
        />
      </Sheet>
    );

  const merge = async (): Promise<void> => {
    const body = t('mergeBody', { kept: kept.name, duplicate: duplicate.name });
    const question = { title: t('mergeQuestion'), body, confirmLabel: t('mergeConfirm') };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await call(customerEndpoints.merge, { id: kept.id, duplicateId: duplicate.id });
    onClose();
    onMerged(kept.id);
    toast(t('merged'));
    // The removed record would only answer that it is gone.
    void queryClient.invalidateQueries({
      predicate: ({ queryHash }) => !queryHash.includes(duplicate.id),
    });
  };
  const buttons = (
    <Row wrap justify="flex-end">
      <Button
        look="outline"
        icon={ArrowLeftRight}
        label={t('swap')}
        onPress={() => setPair({ kept: duplicate, duplicate: kept })}
      />
      <Button icon={Merge} label={t('merge')} onPress={merge} />
    </Row>
  );
  return (
    <Sheet {...sheet} footer={buttons}>
      <Columns min={300} gap={24}>
        <Side kept customer={kept} />
        <Side customer={duplicate} />
      </Columns>
      <Notice tone="blue" text={t('mergeHint', { name: kept.name })} />
    </Sheet>
  );
}
