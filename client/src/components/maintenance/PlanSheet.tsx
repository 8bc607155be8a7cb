import type { Customer } from '@aplomb/domain/customers/customer';
import { siteEndpoints } from '@aplomb/domain/customers/endpoints';
import type { Site } from '@aplomb/domain/customers/site';
import type { MaintenancePlan } from '@aplomb/domain/maintenance/plan';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '@/api/http';
import { CustomerFinder } from '@/components/interventions/editor/CustomerFinder';
import { Avatar } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { Columns } from '@/components/shared/Columns';
import { ToggleField } from '@/components/shared/form/ChoiceFields';
import { FormSheet } from '@/components/shared/form/FormSheet';
import { MomentField } from '@/components/shared/form/MomentField';
import { Select, SelectField } from '@/components/shared/form/Select';
import { useField } from '@/components/shared/form/useField';
import { ListRow } from '@/components/shared/ListRow';
import { toastFailure } from '@/context/feedback';
import { type PlanValues, usePlanForm } from '@/controllers/maintenance/usePlanForm';
import type { EntryForm } from '@/controllers/shared/useEntryForm';
import { RepeatFields } from './RepeatFields';

function SiteFinder({ form }: { form: EntryForm<PlanValues> }): ReactNode {
  const { t } = useTranslation('maintenance');
  const { value, error, onChange } = useField<string, PlanValues>({ form, name: 'siteId' });
  const [customer, setCustomer] = useState<{ name: string; sites: Site[] } | null>(null);
  const chooseSite = (id: string | null): void => {
    onChange(id);
    form.setValue('equipmentId', null);
  };
  const chooseCustomer = async ({ id, name }: Customer): Promise<void> => {
    const { items } = await call(siteEndpoints.list, { customerId: id, limit: 500 });
    setCustomer({ name, sites: items });
    if (items.length === 1) chooseSite(items[0]?.id ?? null);
  };
  if (!customer)
    return (
      <CustomerFinder
        error={error}
        onPick={(picked) => chooseCustomer(picked).catch(toastFailure)}
      />
    );
  return (
    <>
      <ListRow
        ground="page"
        title={customer.name}
        leading={<Avatar name={customer.name} />}
        trailing={
          <Button
            round
            look="soft"
            icon={X}
            label={t('changeCustomer')}
            onPress={() => {
              setCustomer(null);
              chooseSite(null);
            }}
          />
        }
      />
      <Select
        label={t('site')}
        options={customer.sites.map(({ id, address }) => ({ value: id, label: address }))}
        value={value}
        error={error}
        onChange={chooseSite}
      />
    </>
  );
}

export function PlanSheet({
  plan,
  siteId,
  onClose,
}: {
  plan?: MaintenancePlan;
  siteId?: string;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation('maintenance');
  const { form, jobTypes, equipment, technicians, booked, suggestInterval } = usePlanForm(
    plan,
    siteId,
    onClose,
  );
  const jobType = useField<string, PlanValues>({ form, name: 'jobType' });
  return (
    <FormSheet form={form} title={t(plan ? 'edit' : 'add')} onClose={onClose}>
      {plan && (
        <ListRow
          ground="page"
          title={plan.customerName}
          detail={plan.siteAddress}
          leading={<Avatar name={plan.customerName} />}
        />
      )}
      {!plan && !siteId && <SiteFinder form={form} />}
      <Select
        label={t('jobType')}
        options={jobTypes}
        value={jobType.value}
        error={jobType.error}
        onChange={(code) => {
          jobType.onChange(code);
          suggestInterval(code);
        }}
      />
      {equipment.length > 0 && (
        <SelectField
          form={form}
          name="equipmentId"
          label={t('equipment')}
          options={[{ value: '', label: t('wholeSite') }, ...equipment]}
        />
      )}
      <RepeatFields form={form} every="every" unit="unit" />
      <Columns min={160}>
        <MomentField form={form} name="startsOn" mode="date" label={t('startsOn')} />
        <MomentField form={form} name="endsOn" mode="date" label={t('endsOn')} />
      </Columns>
      <Columns min={160}>
        <SelectField
          form={form}
          name="technicianId"
          label={t('technician')}
          options={[{ value: '', label: t('toPlan') }, ...technicians]}
        />
        {booked && <MomentField form={form} name="time" mode="time" label={t('time')} />}
      </Columns>
      {plan && <ToggleField form={form} name="active" label={t('active')} hint={t('editHint')} />}
    </FormSheet>
  );
}
