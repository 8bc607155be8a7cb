import type { FieldJob } from '@aplomb/domain/field/days';
import type { ReportEntry } from '@aplomb/domain/interventions/captures';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/context/feedback';
import { useSession } from '@/context/session';
import { newId } from '@/device/ids';
import { useRecord } from '../field/useFieldDays';
import { type Dictation, useDictation } from './useDictation';

interface Report {
  /** The person's typed entry, which their first keystroke creates. */
  typed: string;
  type(text: string): Promise<void>;
  dictation: Dictation;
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
  const dictation = useDictation(job);
  // The take under way is stored as it grows, but there is nothing to play until it ends.
  const entries = job.reportEntries.filter(
    (entry) => !(dictation.live && isOwn(entry) && entry.createdAt > dictation.live.since),
  );
  const [typedId, setTypedId] = useState<string>();
  const typed = entries.find((entry) =>
    typedId ? entry.id === typedId : isOwn(entry) && !entry.audioKey,
  );
  const [unusedId] = useState(newId);
  const id = typedId ?? typed?.id ?? unusedId;

  const write = (entryId: string, text: string): Promise<void> =>
    record({ type: 'writeReport', id: entryId, interventionId, text }, { job, typing: true });
  return {
    dictation,
    typed: typed?.text ?? '',
    type: (text) => {
      setTypedId(id);
      return write(id, text);
    },
    others: entries.filter((entry) => entry !== typed),
    isOwn,
    write,
    remove: async (entryId) => {
      const question = {
        title: t('removeRecordingTitle'),
        body: t('removeBody'),
        confirmLabel: t('common:remove'),
      };
      if (await confirm({ ...question, destructive: true }))
        await record({ type: 'removeReport', id: entryId, interventionId }, { job });
    },
  };
}
