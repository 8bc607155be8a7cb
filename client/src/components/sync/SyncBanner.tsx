import { useRouter } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/shared/Notice';
import { useSyncStatus } from '@/controllers/field/useSyncStatus';
import { useCacheState } from '@/offline/cache';
import { Banner } from './Banner';

/** Silent while all is well, so that ordinary sending never shifts a button under the thumb. */
export function SyncBanner({ aboveList }: { aboveList?: boolean }): ReactNode {
  const { t } = useTranslation('sync');
  const router = useRouter();
  const { waiting, stuck, offline, held, expired } = useSyncStatus();
  const full = useCacheState((state) => state.full);
  const showList = (): void => router.navigate('/sync');

  if (expired)
    return <Banner icon={LogIn} text={t('expired')} onPress={() => router.push('/sign-in')} />;
  if (full) return <Notice tone="red" text={t('full')} />;
  if (stuck.length > 0 && !aboveList)
    return <Banner tone="red" text={t('stuckCount', { count: stuck.length })} onPress={showList} />;
  if (!offline || (!held && waiting.length === 0)) return null;
  const text = waiting.length > 0 ? t('offlineWith', { count: waiting.length }) : t('offline');
  return <Banner icon={CloudOff} text={text} onPress={showList} />;
}
