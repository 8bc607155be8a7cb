import type { FieldJob } from '@aplomb/domain/field/days';
import { missingForCompletion, type MissingItem } from '@aplomb/domain/interventions/completion';
import type { Outcome } from '@aplomb/domain/interventions/intervention';
import { useTranslation } from 'react-i18next';
import { toast } from '@/context/feedback';
import { useSession } from '@/context/session';
import { unsavedAnswers } from '../checklists/drafts';
import { useJobMoves } from './useJobMoves';

interface Completion {
  missing: MissingItem[];
  /** What is missing, after any answer that is half given at this moment. */
  obstacles(): MissingItem[];
  complete(outcome: Outcome): Promise<void>;
}

export function useCompletion(job: FieldJob): Completion {
  const { t } = useTranslation('field');
  const { company, user } = useSession();
  const { move } = useJobMoves(job);
  const missing = missingForCompletion(job, company);
  return {
    missing,
    obstacles: () => [...unsavedAnswers(user.id, job), ...missing],
    complete: async (outcome) => {
      await move({ status: 'completed', outcome });
      toast(t('completed', { number: job.number }));
    },
  };
}
