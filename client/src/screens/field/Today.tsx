import { useRouter } from 'expo-router';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { Column, Row } from '@/components/shared/Stack';
import { Loaded } from '@/components/shared/States';
import { Swipe } from '@/components/shared/Swipe';
import { Text } from '@/components/shared/Text';
import { Screen } from '@/components/shell/Screen';
import { ConflictBanners } from '@/components/sync/ConflictBanners';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { AlertsOffer } from '@/components/today/AlertsOffer';
import { DayAgenda } from '@/components/today/DayAgenda';
import { DayHeadline, RunningBreak } from '@/components/today/DayHeadline';
import { DayStrip } from '@/components/today/DayStrip';
import { useSession } from '@/context/session';
import { useNow } from '@/context/useNow';
import { useSyncStatus } from '@/controllers/field/useSyncStatus';
import { useToday } from '@/controllers/field/useToday';
import { useFormats } from '@/i18n/useFormats';

function Greeting(): ReactNode {
  const { name } = useSession().user;
  const { weekday } = useFormats();
  const now = useNow();
  return (
    <Row grow gap={10}>
      <Avatar name={name} size={48} />
      <Column grow gap={0}>
        <Text color="muted" numberOfLines={1}>
          {weekday(now)}
        </Text>
        <Text variant="heading" numberOfLines={1}>
          {name}
        </Text>
      </Column>
    </Row>
  );
}

function SyncButton(): ReactNode {
  const { t } = useTranslation('sync');
  const router = useRouter();
  const count = useSyncStatus().waiting.length;
  return (
    <Button
      round
      look="white"
      icon={count > 0 ? CloudUpload : CloudCheck}
      label={count > 0 ? t('waitingCount', { count }) : t('allSent')}
      onPress={() => router.navigate('/sync')}
    />
  );
}

export function Today(): ReactNode {
  const { t } = useTranslation(['field', 'shell']);
  const today = useToday();
  return (
    <Screen title={t('shell:today')} heading={<Greeting />} actions={<SyncButton />} maxWidth={720}>
      <SyncBanner />
      <ConflictBanners />
      <Loaded remote={today.days}>
        {({ lastDay }) => (
          <Swipe onStep={today.step}>
            {today.day > lastDay && (
              <Notice
                tone="red"
                icon={CloudOff}
                title={t('dayNotHeld')}
                text={t('dayNotHeldHint')}
              />
            )}
            <DayHeadline today={today} />
            <RunningBreak />
            <DayStrip today={today} />
            <DayAgenda today={today} />
          </Swipe>
        )}
      </Loaded>
      {today.days.data && <AlertsOffer />}
    </Screen>
  );
}
