import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/shared/Button';
import { OnNight } from '@/components/shared/Input';
import { Layer } from '@/components/shared/Layer';
import { Column, Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { colors, sizes } from '@/constants/theme';

interface NightLayerProps {
  title: string;
  detail?: string;
  onClose(): void;
}

/** The dark, full-screen frame of the camera and the photo viewer. */
export function NightLayer({
  title,
  detail,
  onClose,
  children,
}: PropsWithChildren<NightLayerProps>): ReactNode {
  const { t } = useTranslation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const clear = { marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left };
  return (
    <Layer label={title} onClose={onClose} style={styles.night}>
      <StatusBar style="light" />
      <Column grow style={[styles.frame, clear]}>
        <Row gap={12}>
          <Button round look="night" icon={X} label={t('close')} onPress={onClose} />
          <Column grow gap={0}>
            <Text variant="heading" color="white">
              {title}
            </Text>
            {Boolean(detail) && (
              <Text aria-live="polite" variant="small" color="nightText">
                {detail}
              </Text>
            )}
          </Column>
        </Row>
        <OnNight value>{children}</OnNight>
      </Column>
    </Layer>
  );
}

const styles = StyleSheet.create({
  night: { backgroundColor: colors.night },
  frame: { padding: sizes.gutter },
});
