import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/shared/States';
import type { FieldPanelProps } from '@/components/trades/fieldPanel';
import { ChecklistCard } from './ChecklistCard';
import { ChecklistResults } from './ChecklistResults';
import type { ItemPhotos } from './Failure';

/** The Checklist tab of a job. */
export function ChecklistPanel({
  job,
  onWrite,
  readOnly,
  photos,
}: FieldPanelProps & { photos?: ItemPhotos }): ReactNode {
  const { t } = useTranslation('checklists');
  if (job.checklists.length === 0)
    return <EmptyState icon={ListChecks} title={t('emptyTitle')} hint={t('emptyHint')} />;
  if (readOnly) return <ChecklistResults job={job} showPhoto={photos?.show} />;
  return job.checklists.map((checklist) => (
    <ChecklistCard
      key={`${job.id} ${checklist.referenceCode}`}
      checklist={checklist}
      job={job}
      photos={photos}
      onSave={(answers) =>
        onWrite({ kind: 'saveChecklist', input: { ...answers, interventionId: job.id } })
      }
    />
  ));
}
