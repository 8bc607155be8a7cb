import type { Story } from '@aplomb/domain/history/story';
import { usePathname, useRouter } from 'expo-router';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CancelJobSheet, PostponeJobSheet } from '@/components/interventions/CallOffSheets';
import { JobEditor } from '@/components/interventions/editor/JobEditor';
import { ActionBar } from '@/components/shared/ActionBar';
import { useRecordActions } from '@/controllers/history/useRecordActions';

export function RecordActions({ story }: { story: Story }): ReactNode {
  const { t } = useTranslation('record');
  const router = useRouter();
  const { job } = story;
  const { first, others, dialog, closeDialog } = useRecordActions(story);
  const page = `/history/${job.id}` as const;
  const enlarge = usePathname() !== page && {
    label: t('openPage'),
    icon: Maximize2,
    run: () => router.push(page),
  };
  return (
    <>
      <ActionBar first={first} more={[enlarge, ...others]} />
      {dialog === 'postpone' && <PostponeJobSheet job={job} onClose={closeDialog} />}
      {dialog === 'cancel' && <CancelJobSheet job={job} onClose={closeDialog} />}
      {typeof dialog === 'object' && <JobEditor seed={dialog} onClose={closeDialog} />}
    </>
  );
}
