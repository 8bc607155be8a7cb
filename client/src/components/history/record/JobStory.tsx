import type { Story } from '@aplomb/domain/history/story';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { JobBilling } from '@/components/billing/JobBilling';
import { ChecklistResults } from '@/components/checklists/ChecklistResults';
import { DefectRow } from '@/components/equipment/DefectRow';
import { MaterialsList } from '@/components/materials/MaterialsList';
import { ReportVersions } from '@/components/reports/ReportVersions';
import { JobReview } from '@/components/reviews/JobReview';
import { Section } from '@/components/shared/Card';
import { Columns } from '@/components/shared/Columns';
import { Column } from '@/components/shared/Stack';
import { ConflictReview } from '@/components/sync/ConflictReview';
import { InternalNotes } from './InternalNotes';
import { LinkedJobs } from './LinkedJobs';
import { RecordDetails } from './RecordDetails';
import { RecordSummary } from './RecordSummary';
import { Timeline } from './Timeline';

function Findings({ story: { job } }: { story: Story }): ReactNode {
  const { t } = useTranslation('record');
  const checklists = job.checklists.filter(({ items }) => items.some(({ result }) => result));
  return (
    <>
      {(job.arrivedAt !== null || job.materials.length > 0) && <MaterialsList job={job} />}
      <ChecklistResults job={{ ...job, checklists }} />
      {job.closedDefects.length > 0 && (
        <Section title={t('closedDefects')}>
          {job.closedDefects.map((defect) => (
            <DefectRow key={defect.id} defect={defect} />
          ))}
        </Section>
      )}
    </>
  );
}

function Paperwork({ story }: { story: Story }): ReactNode {
  const { job, hasReport, timeline } = story;
  return (
    <>
      <JobBilling job={job} />
      <LinkedJobs story={story} />
      <InternalNotes story={story} />
      {hasReport && <ReportVersions job={job} />}
      {(hasReport || timeline.some(({ type }) => type === 'reviewed')) && <JobReview job={job} />}
    </>
  );
}

interface JobStoryProps {
  story: Story;
  /** The searched words, to mark in the report. */
  terms?: string[];
  twoColumns?: boolean;
}

/** The record of one job, for the office. */
export function JobStory({ story, terms = [], twoColumns }: JobStoryProps): ReactNode {
  const opening = (
    <>
      <ConflictReview job={story.job} />
      <RecordSummary story={story} terms={terms} />
    </>
  );
  const timeline = <Timeline events={story.timeline} />;
  return twoColumns ? (
    <Columns min={360} gap={14}>
      <Column>
        {opening}
        <RecordDetails story={story} />
        <Findings story={story} />
      </Column>
      <Column>
        {timeline}
        <Paperwork story={story} />
      </Column>
    </Columns>
  ) : (
    <Column>
      {opening}
      {timeline}
      <RecordDetails story={story} />
      <Paperwork story={story} />
      <Findings story={story} />
    </Column>
  );
}
