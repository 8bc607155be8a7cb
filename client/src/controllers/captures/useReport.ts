import type { FieldJob } from '@aplomb/domain/field/days';
import type { ReportEntry } from '@aplomb/domain/interventions/captures';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/context/feedback';
import { useSession } from '@/context/session';
import { newId } from '@/device/ids';
import { useRecord } from '../field/useFieldDays';

interface Report {
  /** The person's typed entry, which their first keystroke creates. */
  typed: { id: string; text: string };
  others: ReportEntry[];
  isOwn(entry: ReportEntry): boolean;
  write(id: string, text: string): Promise<void>;
  remove(id: string): Promise<void>;
}

export function useReport(job: FieldJob): Report {
  const { t } = useTranslation(['captures', 'common']);
  const { user } = useSession();
  const record = useRecord();
  const interventionId = job.id;
  const isOwn = (entry: ReportEntry): boolean => entry.authorId === user.id;
  const [typedId] = useState(
    () => job.reportEntries.find((entry) => isOwn(entry) && !entry.audioKey)?.id ?? newId(),
  );
  const typed = job.reportEntries.find(({ id }) => id === typedId);
  return {
    typed: { id: typedId, text: typed?.text ?? '' },
    others: job.reportEntries.filter((entry) => entry !== typed),
    isOwn,
    write: (id, text) =>
      record({ type: 'writeReport', id, interventionId, text }, { job, typing: true }),
    remove: async (id) => {
      const question = {
        title: t('removeRecordingTitle'),
        body: t('removeBody'),
        confirmLabel: t('common:remove'),
      };
      if (await confirm({ ...question, destructive: true }))
        await record({ type: 'removeReport', id, interventionId }, { job });
    },
  };
}
