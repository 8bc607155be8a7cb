import { Redirect, useRouter } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SigningForm } from '@/components/captures/SigningForm';
import { Glow } from '@/components/shared/Glow';
import { Skeleton } from '@/components/shared/States';
import { colors, sizes } from '@/constants/theme';
import { useFieldJob } from '@/controllers/field/useFieldJob';
import { usePageTitle } from '@/device/Pages';

/** No navigation and no bell: the phone is in the customer's hands. */
export function Sign(): ReactNode {
  const { t } = useTranslation('captures');
  const router = useRouter();
  const { id, remote } = useFieldJob();
  usePageTitle(t('customerSignature'));
  const job = remote.data;
  const itsTab = `/jobs/${id}?tab=signature` as const;
  if (job ? job.status === 'completed' : remote.error) return <Redirect href={itsTab} />;

  const leave = (): void => (router.canGoBack() ? router.back() : router.replace(itsTab));
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.page}>
      <StatusBar style="dark" />
      <Glow />
      <SafeAreaView style={styles.content}>
        {job ? <SigningForm job={job} onLeave={leave} /> : <Skeleton />}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flex: 1, padding: sizes.gutter },
});
