import {
  type BillingDocument,
  type NewDocument,
  newDocument,
} from '@aplomb/domain/billing/document';
import { documentEndpoints } from '@aplomb/domain/billing/endpoints';
import type { Terms } from '@aplomb/domain/billing/terms';
import { LABOUR_CODE, type PriceItem } from '@aplomb/domain/materials/priceList';
import { asTyped } from '@aplomb/domain/text/decimal';
import type { Customer } from '@aplomb/domain/customers/customer';
import { customerEndpoints } from '@aplomb/domain/customers/endpoints';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { call } from '@/api/http';
import { useRemote } from '@/api/queries';
import { confirm, toast } from '@/context/feedback';
import { type EntryForm, useEntryForm } from '@/controllers/shared/useEntryForm';
import { useLeaveGuard } from '@/controllers/shared/useLeaveGuard';
import { useFormats } from '@/i18n/useFormats';
import {
  type DraftSeed,
  type DraftValues,
  draftValues,
  withoutTrailingBlanks,
} from './draftValues';
import { changeDocument, deleteDraft } from './documents';

export interface DraftSources {
  seed: DraftSeed;
  terms: Terms;
  prices: PriceItem[];
}

export interface DraftEditing extends DraftSources {
  form: EntryForm<DraftValues>;
  customer: Customer | undefined;
  /** The VAT rate that a first line starts with. */
  usualRate: string;
  pages: string[] | null;
  changedElsewhere: boolean;
  deleted: boolean;
  preview(): Promise<void>;
  issue(): Promise<void>;
  remove(): Promise<void>;
  closePreview(): void;
  keep(whose: 'mine' | 'theirs'): void;
}

export function useDraftEditor({ seed, terms, prices }: DraftSources): DraftEditing {
  const { t } = useTranslation('billing');
  const { language, money } = useFormats();
  const router = useRouter();
  const [deleted, setDeleted] = useState(false);
  const [version, setVersion] = useState(seed.version);
  const [pages, setPages] = useState<string[] | null>(null);
  const labourRate = prices.find(({ code }) => code === LABOUR_CODE)?.vatRate;
  const usualRate = asTyped(terms.vatExempt ? 0 : labourRate, language);

  const store = async (input: NewDocument): Promise<BillingDocument> => {
    const draft = seed.id
      ? await changeDocument(documentEndpoints.update, { ...input, id: seed.id, version })
      : await changeDocument(documentEndpoints.create, {
          ...input,
          interventionId: seed.interventionId,
        });
    setVersion(draft.version);
    if (!seed.id)
      router.setParams({ id: draft.id, kind: undefined, customerId: undefined, jobId: undefined });
    return draft;
  };
  const preview = async (input: NewDocument): Promise<void> => {
    const { id } = await store(input);
    setPages((await call(documentEndpoints.preview, { id })).pages);
  };
  const issue = async (input: NewDocument): Promise<void> => {
    const draft = await store(input);
    const title = t('issueTitle', { total: money(draft.totalIncVat) });
    if (!(await confirm({ title, body: t('issueBody'), confirmLabel: t('issue') }))) return;
    const { number } = await changeDocument(documentEndpoints.issue, {
      id: draft.id,
      version: draft.version,
    });
    toast(t('issuedAs', { number }));
  };

  const initial = draftValues(seed, usualRate, language);
  const form = useEntryForm({
    schema: newDocument,
    initial,
    toInput: withoutTrailingBlanks,
    save: (input) => store(input).then(() => toast(t('draftSaved'))),
  });
  useLeaveGuard(form, initial, '/billing/[id]');
  const customerId = useWatch({ control: form.control, name: 'customerId' });
  const customer = useRemote(customerEndpoints.read, customerId ? { id: customerId } : null).data;

  return {
    seed,
    terms,
    prices,
    form,
    customer,
    usualRate,
    pages,
    changedElsewhere: !form.busy && (seed.version ?? 0) > (version ?? 0),
    // Not before the form is clean, or leaving would ask about the changes.
    deleted: deleted && !form.dirty,
    preview: () => form.submitTo(preview),
    issue: () => form.submitTo(issue),
    remove: async () => {
      if (!seed.id || !(await deleteDraft(seed.id))) return;
      form.reset();
      setDeleted(true);
    },
    closePreview: () => setPages(null),
    keep: (whose) => {
      if (whose === 'theirs') form.reset(initial);
      setVersion(seed.version);
    },
  };
}
