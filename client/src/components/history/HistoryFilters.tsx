import { customerEndpoints } from '@aplomb/domain/customers/endpoints';
import { outcomeNames, priorityNames, statusNames } from '@aplomb/domain/interventions/names';
import { teamEndpoints } from '@aplomb/domain/team/endpoints';
import type { Localized } from '@aplomb/domain/text/localized';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemote } from '@/api/queries';
import { useTrades } from '@/api/trades';
import { CustomerFinder } from '@/components/interventions/editor/CustomerFinder';
import { Chip, ChipRow, FilterChip, ToggleChip } from '@/components/shared/Chips';
import { type Option, OptionRow } from '@/components/shared/Options';
import { Popover } from '@/components/shared/Popover';
import { useCan } from '@/context/session';
import { useWindowSize } from '@/context/useWindowSize';
import type { Filters, History } from '@/controllers/history/useHistory';
import { useFormats } from '@/i18n/useFormats';
import { PeriodChip } from './PeriodChip';

function CustomerChip({ history: { filters, filter } }: { history: History }): ReactNode {
  const { t } = useTranslation('history');
  const id = filters.customerId;
  const name = useRemote(customerEndpoints.read, id ? { id } : null).data?.name;
  const choices = (close: () => void): ReactNode => {
    const choose = (customerId?: string): void => {
      close();
      filter({ customerId });
    };
    return (
      <>
        <CustomerFinder onPick={(customer) => choose(customer.id)} />
        {Boolean(id) && <OptionRow label={t('allCustomers')} onPress={() => choose()} />}
      </>
    );
  };
  return (
    <Popover
      title={t('customer')}
      minWidth={340}
      trigger={(open) => (
        <Chip
          label={name && `${t('customer')}: ${name}`}
          text={name ?? t('customer')}
          active={Boolean(id)}
          icon={ChevronDown}
          onPress={open}
        />
      )}
    >
      {choices}
    </Popover>
  );
}

export function HistoryFilters({ history }: { history: History }): ReactNode {
  const { t } = useTranslation(['history', 'common']);
  const { say } = useFormats();
  const { phone } = useWindowSize();
  const office = useCan('seeAllJobs');
  const { subject, filters, filter, clear } = history;
  // Trades that were switched off and people who have left still have a history.
  const trades = (useTrades().remote.data ?? []).map(({ code, names }) => ({
    value: code,
    label: say(names),
  }));
  const team = useRemote(teamEndpoints.list, office ? { limit: 500 } : null).data?.items ?? [];
  const people = team
    .filter(({ worksInField, id }) => worksInField || id === filters.technicianId)
    .map(({ id, name, active }) => ({
      value: id,
      label: name,
      detail: active ? undefined : t('formerMember'),
    }));

  const named = (names: Record<string, Localized>): Option[] =>
    Object.entries(names).map(([value, name]) => ({ value, label: say(name) }));
  const choice = (name: keyof Filters, label: string, options: Option[]): ReactNode => (
    <FilterChip
      label={label}
      options={options}
      value={filters[name]}
      onChange={(value) => filter({ [name]: value })}
    />
  );
  const toggle = (name: keyof Filters, label: string): ReactNode => (
    <ToggleChip
      label={label}
      value={filters[name] === 'true'}
      onChange={(on) => filter({ [name]: on ? 'true' : undefined })}
    />
  );
  const chips = (
    <>
      <PeriodChip history={history} />
      {choice('type', t('trade'), trades)}
      {!subject.technicianId && choice('technicianId', t('technician'), people)}
      {Object.keys(subject).length === 0 && <CustomerChip history={history} />}
      {choice('status', t('status'), named(statusNames))}
      {choice('priority', t('priority'), named(priorityNames))}
      {choice('outcome', t('outcome'), named(outcomeNames))}
      {toggle('nonCompliant', t('common:nonCompliant'))}
      {office && toggle('toInvoice', t('toInvoice'))}
    </>
  );
  const clearing = clear && <Chip text={t('clearFilters')} icon={X} onPress={clear} />;
  return (
    <ChipRow>
      {phone && clearing}
      {chips}
      {!phone && clearing}
    </ChipRow>
  );
}
