import type { BillingDocument } from '@aplomb/domain/billing/document';
import { billingEndpoints, documentEndpoints } from '@aplomb/domain/billing/endpoints';
import { interventionEndpoints } from '@aplomb/domain/interventions/endpoints';
import { priceEndpoints } from '@aplomb/domain/materials/endpoints';
import { headingFromJob } from '@aplomb/domain/billing/lines';
import { useLocalSearchParams } from 'expo-router';
import { type Remote, useRemote } from '@/api/queries';
import { UNSAVED } from './documents';
import type { DraftSeed } from './draftValues';
import type { DraftSources } from './useDraftEditor';

type Address = { id: string; kind?: string; customerId?: string; jobId?: string };

/** All three are missing while the page loads. */
interface DocumentPage {
  issued?: BillingDocument;
  draft?: DraftSources;
  failed?: Remote<unknown>;
}

function useNewDraft({ kind, customerId, jobId }: Address): Remote<DraftSeed> {
  const job = useRemote(interventionEndpoints.read, jobId ? { id: jobId } : null);
  const blank: DraftSeed = { kind: kind === 'quote' ? 'quote' : 'invoice', customerId };
  return { ...job, data: jobId ? job.data && { ...blank, ...headingFromJob(job.data) } : blank };
}

export function useDocumentPage(): DocumentPage {
  const address = useLocalSearchParams<Address>();
  const { id } = address;
  const unsaved = useNewDraft(address);
  const saved = useRemote(documentEndpoints.read, id === UNSAVED ? null : { id });
  const terms = useRemote(billingEndpoints.terms, {});
  const prices = useRemote(priceEndpoints.list, {});

  if (saved.data && saved.data.status !== 'draft') return { issued: saved.data };
  const seed = id === UNSAVED ? unsaved : saved;
  if (seed.data && terms.data && prices.data)
    return { draft: { seed: seed.data, terms: terms.data, prices: prices.data.items } };
  return { failed: [seed, terms, prices].find(({ error }) => error) };
}
