import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { Section } from '@/components/shared/Card';
import { EmptyState } from '@/components/shared/States';
import { Screen } from '@/components/shell/Screen';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { WaitingRow } from '@/components/sync/WaitingRow';
import { useWaitingList } from '@/controllers/field/useWaitingList';

export function Sync(): ReactNode {
  const { t } = useTranslation('sync');
  const { items, sendNow } = useWaitingList();
  return (
    <Screen title={t('title')} back="/today" maxWidth={760}>
      <SyncBanner aboveList />
      {items.length === 0 ? (
        <EmptyState icon={CloudCheck} title={t('allSent')} hint={t('allSentHint')} />
      ) : (
        <>
          <Section flush title={t('waitingCount', { count: items.length })}>
            {items.map((item) => (
              <WaitingRow key={item.entry.id} item={item} />
            ))}
          </Section>
          <Button large look="navy" icon={CloudUpload} label={t('sendNow')} onPress={sendNow} />
        </>
      )}
    </Screen>
  );
}
