import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii } from '@/constants/theme';
import { useWindowSize } from '@/context/useWindowSize';
import { Button } from './Button';
import { Layer } from './Layer';
import { Scroller } from './Scroller';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  onClose(): void;
  /** Buttons that stay in view under the scrolling content. */
  footer?: ReactNode;
  width?: number;
}

/** Rises from the foot of a phone and stands centred on a desk. Mount it to open it. */
export function Sheet({
  title,
  onClose,
  footer,
  width = 520,
  children,
}: PropsWithChildren<SheetProps>): ReactNode {
  const { t } = useTranslation();
  const { phone } = useWindowSize();
  const insets = useSafeAreaInsets();
  const place = phone ? [styles.foot, { paddingTop: insets.top + 16 }] : styles.centre;
  const shape = phone ? [styles.risen, { paddingBottom: insets.bottom }] : { maxWidth: width };
  return (
    <Layer label={title} onClose={onClose} style={[styles.scrim, place]}>
      <Column gap={0} style={[styles.sheet, shape]}>
        <Row style={styles.header}>
          <Text grow variant="figure" role="heading" aria-level={2}>
            {title}
          </Text>
          <Button round look="soft" icon={X} label={t('close')} onPress={() => void onClose()} />
        </Row>
        <Scroller gap={14} contentContainerStyle={styles.content}>
          {children}
        </Scroller>
        {footer && (
          <Column gap={8} style={styles.footer}>
            {footer}
          </Column>
        )}
      </Column>
    </Layer>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim, alignItems: 'center' },
  foot: { justifyContent: 'flex-end' },
  centre: { justifyContent: 'center', padding: 24 },
  sheet: { width: '100%', flexShrink: 1, borderRadius: radii.card, backgroundColor: colors.white },
  risen: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  header: { paddingLeft: 20, paddingRight: 14, paddingTop: 14, paddingBottom: 6 },
  content: { paddingHorizontal: 20, paddingTop: 6, paddingBottom: 20 },
  footer: {
    paddingHorizontal: 20,
    paddingVertical: 14,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
});
