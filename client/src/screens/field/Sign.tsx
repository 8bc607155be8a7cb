import { Redirect, useRouter } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SigningForm } from '@/components/captures/SigningForm';
import { Glow } from '@/components/shared/Glow';
import { Skeleton } from '@/components/shared/States';
import { colors, sizes } from '@/constants/theme';
import { useSession } from '@/context/session';
import { useFieldJob } from '@/controllers/field/useFieldJob';
import { usePageTitle } from '@/device/Pages';
import { i18n } from '@/i18n';

/** The phone is in the customer's hands: it speaks their language, with no navigation and no bell. */
export function Sign(): ReactNode {
  const { t } = useTranslation('captures');
  const router = useRouter();
  const { id, remote } = useFieldJob();
  usePageTitle(t('customerSignature'));
  const job = remote.data;
  const { company } = useSession();
  const lng = job?.customer.language ?? company.language;
  const inTheirLanguage = useMemo(() => i18n.cloneInstance({ lng }), [lng]);
  const itsTab = `/jobs/${id}?tab=signature` as const;
  if (job ? job.status === 'completed' : remote.error) return <Redirect href={itsTab} />;

  const leave = (): void => (router.canGoBack() ? router.back() : router.replace(itsTab));
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.page}>
      <StatusBar style="dark" />
      <Glow />
      <SafeAreaView style={styles.content}>
        <I18nextProvider i18n={inTheirLanguage}>
          {job ? <SigningForm job={job} onLeave={leave} /> : <Skeleton />}
        </I18nextProvider>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flex: 1, padding: sizes.gutter },
});
