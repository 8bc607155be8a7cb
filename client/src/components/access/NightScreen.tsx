import { router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/shared/Button';
import { OnNight } from '@/components/shared/Input';
import { Mark } from '@/components/shared/Mark';
import { Scroller } from '@/components/shared/Scroller';
import { Column } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { colors } from '@/constants/theme';
import { usePageTitle } from '@/device/Pages';

/** The dark page of everything that comes before signing in. */
export function NightScreen({
  title,
  footer,
  children,
}: PropsWithChildren<{ title: string; footer?: ReactNode }>): ReactNode {
  usePageTitle(title);
  const { t } = useTranslation('access');
  const insets = useSafeAreaInsets();
  return (
    <OnNight value>
      <KeyboardAvoidingView role="main" behavior="padding" style={styles.page}>
        <StatusBar style="light" />
        <Scroller
          contentContainerStyle={[
            styles.content,
            { paddingTop: insets.top + 32, paddingBottom: insets.bottom + 12 },
          ]}
        >
          <Column gap={32} justify="center" style={styles.column}>
            <Column gap={6} align="center">
              <Mark height={96} />
              <Text variant="headline" role="heading" aria-level={1} weight="heavy" color="white">
                Aplomb
              </Text>
              <Text color="nightLink">{t('tagline')}</Text>
            </Column>
            {children}
          </Column>
          {footer ?? (
            <Button
              look="nightLink"
              label={t('backToSignIn')}
              onPress={() => router.replace('/sign-in')}
            />
          )}
        </Scroller>
      </KeyboardAvoidingView>
    </OnNight>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.night },
  content: { flexGrow: 1, alignItems: 'center', paddingHorizontal: 28 },
  column: { flexGrow: 1, width: '100%', maxWidth: 380 },
});
