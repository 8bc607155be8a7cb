import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Glow } from '@/components/shared/Glow';
import { Mark } from '@/components/shared/Mark';
import { Column } from '@/components/shared/Stack';
import { EmptyState } from '@/components/shared/States';
import { colors } from '@/constants/theme';

function MarkedPage({ children, ...access }: PropsWithChildren<ViewProps>): ReactNode {
  return (
    <Column grow gap={24} align="center" justify="center" style={styles.page} {...access}>
      <Glow />
      <View>
        <Mark height={64} />
      </View>
      {children}
    </Column>
  );
}

export function Splash(): ReactNode {
  const { t } = useTranslation();
  return <MarkedPage role="progressbar" aria-label={t('loading')} />;
}

/** A whole page that says why there is nothing to show, and offers a way out. */
export function DeadEnd(state: ComponentProps<typeof EmptyState>): ReactNode {
  return (
    <MarkedPage role="main">
      <View style={styles.card}>
        <EmptyState {...state} />
      </View>
    </MarkedPage>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  card: { width: '100%', maxWidth: 440, paddingHorizontal: 16 },
});
