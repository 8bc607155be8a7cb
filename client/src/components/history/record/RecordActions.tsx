import type { Story } from '@aplomb/domain/history/story';
import { usePathname, useRouter } from 'expo-router';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InvoiceJobButton } from '@/components/billing/JobBilling';
import { CancelJobSheet, PostponeJobSheet } from '@/components/interventions/CallOffSheets';
import { JobEditor } from '@/components/interventions/editor/JobEditor';
import { ActionMenu } from '@/components/shared/ActionMenu';
import { Button } from '@/components/shared/Button';
import { Row } from '@/components/shared/Stack';
import { useWindowSize } from '@/context/useWindowSize';
import { useRecordActions } from '@/controllers/history/useRecordActions';

export function RecordActions({ story }: { story: Story }): ReactNode {
  const { t } = useTranslation('record');
  const router = useRouter();
  const { phone } = useWindowSize();
  const { job } = story;
  const { main, followUp, others, dialog, closeDialog } = useRecordActions(story);
  const page = `/history/${job.id}` as const;
  const enlarge = usePathname() !== page && {
    label: t('openPage'),
    icon: Maximize2,
    run: () => router.push(page),
  };
  return (
    <Row wrap>
      {main && <Button icon={main.icon} label={main.label} onPress={main.run} />}
      <InvoiceJobButton job={job} />
      {!phone && <Button look="outline" label={followUp.label} onPress={followUp.run} />}
      <ActionMenu actions={[enlarge, phone && followUp, ...others]} />
      {dialog === 'postpone' && <PostponeJobSheet job={job} onClose={closeDialog} />}
      {dialog === 'cancel' && <CancelJobSheet job={job} onClose={closeDialog} />}
      {typeof dialog === 'object' && <JobEditor seed={dialog} onClose={closeDialog} />}
    </Row>
  );
}
