import type { ListedCustomer } from '@aplomb/domain/customers/customer';
import { dotted } from '@aplomb/domain/text/dotted';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerFinder } from '@/components/interventions/editor/CustomerFinder';
import { Avatar } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Columns } from '@/components/shared/Columns';
import { Form } from '@/components/shared/form/Form';
import { FieldFrame } from '@/components/shared/form/FieldFrame';
import { MomentField } from '@/components/shared/form/MomentField';
import { TextField } from '@/components/shared/form/TextField';
import { useField } from '@/components/shared/form/useField';
import { ListRow } from '@/components/shared/ListRow';
import { Column } from '@/components/shared/Stack';
import type { DraftEditing } from '@/controllers/billing/useDraftEditor';

function CustomerField({ form, customer, seed }: DraftEditing): ReactNode {
  const { t } = useTranslation('billing');
  const { value, error, onChange } = useField({ form, name: 'customerId' });
  const pick = ({ id, siteCount, siteAddress }: ListedCustomer): void => {
    onChange(id);
    if (siteCount === 1 && !form.getValues('place')) form.setValue('place', siteAddress ?? '');
  };
  const unpick = (): void => {
    onChange(null);
    form.setValue('place', '');
  };
  if (!value) return <CustomerFinder error={error} onPick={pick} />;
  const isFree = !seed.interventionId && !seed.sourceId;
  return (
    <FieldFrame error={error}>
      <ListRow
        ground="page"
        title={customer?.name}
        detail={dotted(customer?.billingAddress, customer?.email)}
        leading={<Avatar name={customer?.name ?? ''} size={48} />}
        trailing={
          isFree && (
            <Button round look="soft" icon={X} label={t('changeCustomer')} onPress={unpick} />
          )
        }
      />
    </FieldFrame>
  );
}

export function DraftHeading(editor: DraftEditing): ReactNode {
  const { t } = useTranslation('billing');
  const { form, seed, terms } = editor;
  const [lastDay, count] =
    seed.kind === 'quote'
      ? (['validUntil', terms.quoteDays] as const)
      : (['dueOn', terms.paymentDays] as const);
  return (
    <Card>
      <Form form={form}>
        <Columns min={400} gap={16}>
          <Column>
            <CustomerField {...editor} />
            <TextField form={form} name="title" label={t('subject')} />
          </Column>
          <Column>
            <TextField form={form} name="place" label={t('place')} />
            <Columns min={150}>
              <MomentField form={form} name="serviceOn" mode="date" label={t('serviceOn')} />
              <MomentField
                form={form}
                name={lastDay}
                mode="date"
                label={t(lastDay)}
                hint={t('afterIssue', { count })}
              />
              <TextField form={form} name="orderReference" label={t('orderReference')} />
            </Columns>
          </Column>
        </Columns>
      </Form>
    </Card>
  );
}
