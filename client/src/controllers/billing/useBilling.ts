import type { NewDocument } from '@aplomb/domain/billing/document';
import {
  billingEndpoints,
  type BillingFigures,
  type DocumentFilters,
} from '@aplomb/domain/billing/endpoints';
import { standingName } from '@aplomb/domain/billing/names';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemote } from '@/api/queries';
import type { Option } from '@/components/shared/Options';
import { useSettled } from '@/context/useSettled';
import { useFormats } from '@/i18n/useFormats';

const tabs = ['invoices', 'quotes', 'jobs'] as const;
type Tab = (typeof tabs)[number];
type Status = NonNullable<DocumentFilters['status']> | 'credit_note';

const standings = {
  invoice: ['overdue', 'draft', 'issued', 'sent', 'paid', 'void'],
  quote: ['draft', 'issued', 'sent', 'accepted', 'expired', 'void'],
} as const;

export interface Billing {
  figures: BillingFigures | undefined;
  tab: Tab;
  tabOptions: Option<Tab>[];
  kind: NewDocument['kind'];
  status: Status | undefined;
  statusOptions: Option<Status>[];
  typed: string;
  filters: DocumentFilters;
  /** The row whose detail stands beside the list, on a desk. */
  openId: string | undefined;
  search(typed: string): void;
  show(tab: Tab, status?: Status): void;
  open(id: string): void;
}

export function useBilling(): Billing {
  const { t } = useTranslation('billing');
  const { say, number } = useFormats();
  const router = useRouter();
  const params = useLocalSearchParams<{ tab?: string; status?: string; open?: string }>();
  const [typed, search] = useState('');
  const q = useSettled(typed.trim()) || undefined;
  const figures = useRemote(billingEndpoints.figures, {}).data;

  const tab = tabs.find((name) => name === params.tab) ?? 'invoices';
  const kind = tab === 'quotes' ? 'quote' : 'invoice';
  const statusOptions: Option<Status>[] = [
    { value: 'awaited', label: t(`awaited_${kind}`) },
    ...standings[kind].map((value) => ({ value, label: say(standingName(kind, value)) })),
    ...(kind === 'invoice' ? [{ value: 'credit_note', label: t('creditNotes') } as const] : []),
  ];
  const status = statusOptions.find(({ value }) => value === params.status)?.value;
  const waiting = figures?.toInvoice ? ` (${number(figures.toInvoice)})` : '';
  return {
    figures,
    tab,
    kind,
    status,
    statusOptions,
    typed,
    search,
    tabOptions: tabs.map((value) => ({
      value,
      label: t(value) + (value === 'jobs' ? waiting : ''),
    })),
    filters: status === 'credit_note' ? { q, kind: status } : { q, kind, status },
    openId: params.open,
    show: (next, narrowed) => router.setParams({ tab: next, status: narrowed, open: undefined }),
    open: (id) => router.setParams({ open: id }),
  };
}
