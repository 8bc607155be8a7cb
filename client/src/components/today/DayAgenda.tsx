import { isUnderWay } from '@aplomb/domain/interventions/status';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/shared/States';
import type { Today } from '@/controllers/field/useToday';
import { JobCard } from './JobCard';
import { JobRows } from './JobRows';

export function DayAgenda({ today }: { today: Today }): ReactNode {
  const { t } = useTranslation('field');
  const { toDo, overdue, over } = today.agenda;
  if (toDo.length + overdue.length + over.length === 0)
    return (
      <EmptyState icon={CalendarCheck} title={t('nothingPlanned')} hint={t('nothingPlannedHint')} />
    );

  const upNext = toDo.filter(
    (job, index) =>
      today.isToday && (index === 0 || isUnderWay(job.status) || job.priority === 'emergency'),
  );
  return (
    <>
      {upNext.map((job) => (
        <JobCard key={job.id} job={job} />
      ))}
      <JobRows
        title={today.isToday ? t('laterToday') : undefined}
        jobs={toDo.filter((job) => !upNext.includes(job))}
      />
      <JobRows dated title={t('overdue')} jobs={overdue} />
      <JobRows title={today.isToday ? t('done') : undefined} jobs={over} />
    </>
  );
}
