import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeFailure } from '@/api/failure';
import { type Remote, retryFailed } from '@/api/queries';
import { colors, radii } from '@/constants/theme';
import { IconDisc } from './Avatar';
import { Button } from './Button';
import { Card } from './Card';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** Says why there is nothing here. Its children offer what to do next. */
export function EmptyState({
  icon,
  title,
  hint,
  children,
}: PropsWithChildren<{ icon: LucideIcon; title: string; hint: string }>): ReactNode {
  return (
    <Card align="center" justify="center" style={styles.empty}>
      <IconDisc icon={icon} size={56} fill={colors.cream} ink={colors.orangeText} />
      <Column gap={4} style={styles.words}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text variant="secondary" align="center">
          {hint}
        </Text>
      </Column>
      {children}
    </Card>
  );
}

export function ErrorState({ error, retry }: { error: unknown; retry(): unknown }): ReactNode {
  const { t } = useTranslation();
  const { code, detail } = describeFailure(error);
  if (code === 'not_found')
    return <EmptyState icon={SearchX} title={t('goneTitle')} hint={t('goneHint')} />;
  const offline = code === 'unreachable';
  return (
    <EmptyState
      icon={offline ? CloudOff : TriangleAlert}
      title={t(offline ? 'offlineTitle' : 'failedTitle')}
      hint={detail}
    >
      <Button
        look="outline"
        label={t('retry')}
        onPress={() => Promise.all([retry(), retryFailed()])}
      />
    </EmptyState>
  );
}

export function Skeleton({ rows = 5 }: { rows?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card role="progressbar" aria-label={t('loading')} gap={20}>
      {Array.from({ length: rows }, (_, row) => (
        <Row key={row} gap={12} style={{ opacity: 1 - row / (rows + 1) }}>
          <View style={[styles.bone, styles.disc]} />
          <Column grow gap={8}>
            <View style={[styles.bone, { width: `${45 + (row % 3) * 12}%` }]} />
            <View style={[styles.bone, { width: `${80 - (row % 2) * 18}%` }]} />
          </Column>
        </Row>
      ))}
    </Card>
  );
}

/** Draws a remote's data, or its skeleton, or its error with a retry. */
export function Loaded<Data>({
  remote,
  rows,
  children,
}: {
  remote: Remote<Data>;
  rows?: number;
  children(data: Data): ReactNode;
}): ReactNode {
  if (remote.data !== undefined) return children(remote.data);
  return remote.error ? (
    <ErrorState error={remote.error} retry={remote.refetch} />
  ) : (
    <Skeleton rows={rows} />
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, paddingVertical: 32 },
  words: { maxWidth: 340 },
  bone: { height: 11, borderRadius: radii.capsule, backgroundColor: colors.divider },
  disc: { width: 40, height: 40 },
});
