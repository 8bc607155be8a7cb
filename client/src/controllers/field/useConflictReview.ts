import type { Conflict } from '@aplomb/domain/field/conflict';
import { fieldEndpoints } from '@aplomb/domain/field/endpoints';
import type { Intervention } from '@aplomb/domain/interventions/intervention';
import { useTranslation } from 'react-i18next';
import { change, useRemote } from '@/api/queries';
import { confirm } from '@/context/feedback';
import { useCan } from '@/context/session';

interface Review {
  conflicts: Conflict[];
  keepPlan(conflict: Conflict): Promise<unknown>;
  acceptWork(conflict: Conflict): Promise<unknown>;
}

export function useConflictReview(job: Intervention): Review {
  const { t } = useTranslation('sync');
  const { data } = useRemote(fieldEndpoints.conflicts, useCan('plan') ? { id: job.id } : null);
  return {
    conflicts: data?.items ?? [],
    keepPlan: ({ id }) => change(fieldEndpoints.review, { id, decision: 'keep_plan' }),
    acceptWork: async ({ id, technicianName }) => {
      const body = t('acceptBody', {
        name: technicianName,
        customer: job.customerName,
        address: job.siteAddress,
      });
      const sure = await confirm({ title: t('acceptTitle'), body, confirmLabel: t('acceptWork') });
      return sure && change(fieldEndpoints.review, { id, decision: 'accept_work' });
    },
  };
}
