import type { FieldMove } from '@aplomb/domain/field/actions';
import type { FieldJob } from '@aplomb/domain/field/days';
import { checkMove, isUnderWay } from '@aplomb/domain/interventions/status';
import { useTranslation } from 'react-i18next';
import { toast, toastFailure } from '@/context/feedback';
import { useSession } from '@/context/session';
import { useBreak } from './useBreak';
import { useRecord } from './useFieldDays';
import { useSharing } from './useSharing';

interface JobMoves {
  move(to: FieldMove): Promise<void>;
  halt(reason: string): Promise<void>;
}

export function useJobMoves(job: FieldJob): JobMoves {
  const { t } = useTranslation('field');
  const { user } = useSession();
  const record = useRecord();
  const sharing = useSharing(job.id);
  const pause = useBreak();
  return {
    move: async (to) => {
      checkMove(user, job, to);
      if (isUnderWay(to.status) && pause.running) {
        await pause.end();
        toast(t('breakEnded'));
      }
      await record({ type: 'move', interventionId: job.id, ...to }, { job });
      if (isUnderWay(to.status)) sharing.afterTap().catch(toastFailure);
    },
    halt: (reason) => record({ type: 'halt', interventionId: job.id, reason }, { job }),
  };
}
