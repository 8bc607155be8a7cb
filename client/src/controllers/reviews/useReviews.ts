import { reviewEndpoints } from '@aplomb/domain/reviews/endpoints';
import type { NamedScore, Review, ReviewSummary } from '@aplomb/domain/reviews/review';
import { useTranslation } from 'react-i18next';
import { type Remote, type RemoteList, useRemote, useRemoteList } from '@/api/queries';
import { useTrades } from '@/api/trades';
import { useAddressState } from '@/controllers/shared/useAddressState';

type Filter = 'technicianId' | 'type' | 'customerId' | 'rating';

export interface Grouping {
  filter: Filter;
  label: string;
  scores: NamedScore[];
}

export interface Reviews {
  list: RemoteList<Review>;
  summary: Remote<ReviewSummary>;
  groupings: Grouping[];
  filters: Partial<Record<Filter, string>>;
  narrow(filter: Filter, value: string | undefined): void;
}

export function useReviews(): Reviews {
  const { t } = useTranslation('reviews');
  const { tradeName } = useTrades();
  const [{ technicianId, type, customerId, rating }, setFilters] = useAddressState<Filter>();
  const filters = { technicianId, type, customerId, rating };
  const summary = useRemote(reviewEndpoints.summary, filters, { keepPrevious: true });
  const { byTechnician = [], byTrade = [], byCustomer = [] } = summary.data ?? {};
  return {
    list: useRemoteList(reviewEndpoints.list, filters),
    summary,
    groupings: [
      { filter: 'technicianId', label: t('technician'), scores: byTechnician },
      {
        filter: 'type',
        label: t('trade'),
        scores: byTrade.map((score) => ({ ...score, name: tradeName(score.key) })),
      },
      { filter: 'customerId', label: t('customer'), scores: byCustomer },
    ],
    filters,
    narrow: (filter, value) => setFilters({ [filter]: value }),
  };
}
