import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChunk } from '@/api/chunks';
import { Button } from '@/components/shared/Button';
import { DeadEnd, Splash } from '@/components/shell/DeadEnd';
import type * as screens from '@/screens';

const load = (): Promise<typeof screens> => import('@/screens');

/**
 * The screens behind sign-in come as one chunk. With a chunk a route, Metro would send whatever
 * two of them share before the first screen.
 */
export function signedInScreen(name: keyof typeof screens): ComponentType {
  return function SignedInScreen(): ReactNode {
    const { t } = useTranslation();
    const { data, error, refetch } = useChunk('screens', load);
    const Screen = data?.[name];
    if (Screen) return <Screen />;
    if (!error) return <Splash />;
    return (
      <DeadEnd icon={CloudOff} title={t('offlineTitle')} hint={t('unreachable')}>
        <Button label={t('retry')} onPress={refetch} />
      </DeadEnd>
    );
  };
}
