import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentList, ToInvoiceList } from '@/components/billing/BillingLists';
import { BillingTotals } from '@/components/billing/BillingTotals';
import { kindLooks } from '@/components/billing/DocumentRow';
import { JournalSheet } from '@/components/billing/JournalSheet';
import { ActionList } from '@/components/shared/ActionMenu';
import { Button } from '@/components/shared/Button';
import { FilterChip } from '@/components/shared/Chips';
import { Popover } from '@/components/shared/Popover';
import { SearchBox } from '@/components/shared/SearchBox';
import { Segmented } from '@/components/shared/Segmented';
import { Screen } from '@/components/shell/Screen';
import { useWindowSize } from '@/context/useWindowSize';
import { startDocument } from '@/controllers/billing/documents';
import { useBilling } from '@/controllers/billing/useBilling';

export function Billing(): ReactNode {
  const { t } = useTranslation('billing');
  const { phone } = useWindowSize();
  const billing = useBilling();
  const [exporting, setExporting] = useState(false);
  const { tab } = billing;
  const List = tab === 'jobs' ? ToInvoiceList : DocumentList;
  const starts = (['quote', 'invoice'] as const).map((kind) => ({
    label: t(`new_${kind}`),
    icon: kindLooks[kind].icon,
    run: () => startDocument(kind),
  }));
  const tools = (
    <>
      <SearchBox grow label={t('search')} value={billing.typed} onChange={billing.search} />
      {tab !== 'jobs' && (
        <FilterChip
          label={t('status')}
          options={billing.statusOptions}
          value={billing.status}
          onChange={(status) => billing.show(tab, status)}
        />
      )}
    </>
  );
  const actions = (
    <>
      <Button
        round={phone}
        look="outline"
        icon={Download}
        label={t('export')}
        onPress={() => setExporting(true)}
      />
      <Popover
        title={t('new')}
        trigger={(open) => <Button round={phone} icon={Plus} label={t('new')} onPress={open} />}
      >
        {(close) => <ActionList actions={starts} onDone={close} />}
      </Popover>
    </>
  );
  return (
    <Screen fixed title={t('title')} tools={tools} actions={actions}>
      <List billing={billing}>
        <BillingTotals billing={billing} />
        <Segmented
          label={t('show')}
          options={billing.tabOptions}
          value={tab}
          onChange={billing.show}
        />
      </List>
      {exporting && <JournalSheet onClose={() => setExporting(false)} />}
    </Screen>
  );
}
