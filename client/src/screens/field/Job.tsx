import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { DefectsNotice } from '@/components/equipment/DefectsNotice';
import { ActionDock } from '@/components/job/ActionDock';
import { JobEnding } from '@/components/job/JobEnding';
import { JobSummary } from '@/components/job/JobSummary';
import { LoadedJob } from '@/components/job/LoadedJob';
import { PartPanel } from '@/components/job/PartPanel';
import { PartTabs } from '@/components/job/PartTabs';
import { ReportActions } from '@/components/reports/ReportActions';
import { Columns } from '@/components/shared/Columns';
import { Notice } from '@/components/shared/Notice';
import { Column } from '@/components/shared/Stack';
import { Screen } from '@/components/shell/Screen';
import { ConflictBanners } from '@/components/sync/ConflictBanners';
import { ConflictReview } from '@/components/sync/ConflictReview';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { RunningBreak } from '@/components/today/DayHeadline';
import { useWindowSize } from '@/context/useWindowSize';
import { useFieldJob } from '@/controllers/field/useFieldJob';
import { useJobParts } from '@/controllers/field/useJobParts';

const COLUMN = 380;
const GUTTERS = 44;

export function Job(): ReactNode {
  const { t } = useTranslation('field');
  const opened = useFieldJob();
  const { remote, workable, withdrawn } = opened;
  const page = useRef<ScrollView>(null);
  const stacked = useWindowSize().width < 2 * COLUMN + GUTTERS;
  const { part, show, onSummaryLayout } = useJobParts(page, stacked);
  return (
    <Screen
      title={remote.data?.number ?? t('job')}
      back="/today"
      maxWidth={1080}
      scrollRef={page}
      dock={workable && remote.data && <ActionDock job={remote.data} onShowPart={show} />}
    >
      <SyncBanner />
      <RunningBreak />
      <LoadedJob opened={opened}>
        {(job) => (
          <Columns key={job.id} min={COLUMN}>
            <Column onLayout={onSummaryLayout}>
              {withdrawn && <Notice text={t('withdrawn')} />}
              <ConflictBanners jobId={job.id} />
              <ConflictReview job={job} />
              <JobSummary job={job} workable={workable} stacked={stacked} />
              {workable && <DefectsNotice job={job} onPress={() => show('checklist')} />}
              <JobEnding job={job} />
              <ReportActions job={job} />
            </Column>
            <Column>
              <PartTabs job={job} shown={part} onShow={show} />
              <PartPanel part={part} job={job} editable={workable} />
            </Column>
          </Columns>
        )}
      </LoadedJob>
    </Screen>
  );
}
