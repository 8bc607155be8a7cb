import { Inter_300Light } from '@expo-google-fonts/inter/300Light';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useFonts } from 'expo-font';
import { type ErrorBoundaryProps, SplashScreen } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect } from 'react';
import { Button } from '@/components/shared/Button';
import { FeedbackLayer } from '@/components/shared/FeedbackLayer';
import { DeadEnd } from '@/components/shell/DeadEnd';
import { Providers } from '@/context/Providers';
import { Pages } from '@/device/Pages';
import { i18n } from '@/i18n';

void SplashScreen.preventAutoHideAsync();

export default function Root(): ReactNode {
  // The router mounts at once, behind the splash: holding it back for fonts breaks cold starts.
  const [loaded, failed] = useFonts({
    Inter_300Light,
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
    Inter_800ExtraBold,
  });
  useEffect(() => {
    if (loaded || failed) void SplashScreen.hideAsync();
  }, [loaded, failed]);

  return (
    <Providers>
      <Pages />
      <FeedbackLayer />
    </Providers>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  const t = i18n.getFixedT(null, 'shell');
  return (
    <DeadEnd icon={TriangleAlert} title={t('crashed')} hint={t('crashedHint')}>
      <Button label={i18n.t('retry')} onPress={retry} />
    </DeadEnd>
  );
}
