import { useRouter } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { DeadEnd } from '@/components/shell/DeadEnd';

export default function NotFound(): ReactNode {
  const { t } = useTranslation('shell');
  const router = useRouter();
  return (
    <DeadEnd icon={Compass} title={t('notFound')} hint={t('notFoundHint')}>
      <Button label={t('goHome')} onPress={() => router.replace('/')} />
    </DeadEnd>
  );
}
