import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PanelProps } from '@/components/job/panel';
import { EmptyState } from '@/components/shared/States';
import { useTradeWrite } from '@/controllers/field/useFieldDays';
import { ChecklistCard } from './ChecklistCard';
import { ChecklistResults } from './ChecklistResults';
import type { ItemPhotos } from './Failure';

/** The Checklist tab of a job. */
export function ChecklistPanel({
  job,
  editable,
  photos,
}: PanelProps & { photos?: ItemPhotos }): ReactNode {
  const { t } = useTranslation('checklists');
  const write = useTradeWrite(job);
  if (job.checklists.length === 0)
    return <EmptyState icon={ListChecks} title={t('emptyTitle')} hint={t('emptyHint')} />;
  if (!editable) return <ChecklistResults job={job} showPhoto={photos?.show} />;
  return job.checklists.map((checklist) => (
    <ChecklistCard
      key={`${job.id} ${checklist.referenceCode}`}
      checklist={checklist}
      job={job}
      photos={photos}
      onSave={(answers) =>
        write({ kind: 'saveChecklist', input: { ...answers, interventionId: job.id } })
      }
    />
  ));
}
