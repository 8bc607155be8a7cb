import type { Photo } from '@aplomb/domain/interventions/captures';
import { dotted } from '@aplomb/domain/text/dotted';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NightLayer } from '@/components/captures/NightLayer';
import { Button } from '@/components/shared/Button';
import { Column, Row } from '@/components/shared/Stack';
import { StoredImage } from '@/components/shared/StoredImage';
import { Swipe } from '@/components/shared/Swipe';
import { Text } from '@/components/shared/Text';
import { colors, radii, sizes } from '@/constants/theme';
import { useWindowSize } from '@/context/useWindowSize';
import { useFormats } from '@/i18n/useFormats';

function Side({ photos }: { photos: Photo[] }): ReactNode {
  const { t } = useTranslation('captures');
  const { time } = useFormats();
  const [index, setIndex] = useState(0);
  const photo = photos[index];
  if (!photo) return null;
  const { kind, fileKey, takenAt, caption } = photo;
  const several = photos.length > 1;
  const step = (by: number): void => setIndex((index + by + photos.length) % photos.length);
  return (
    <Column grow gap={8} style={styles.side}>
      <Row style={styles.heading}>
        {several && (
          <Button
            round
            look="night"
            icon={ChevronLeft}
            label={t('previousPhoto')}
            onPress={() => step(-1)}
          />
        )}
        <Text grow weight="bold" color="white" align="center">
          {dotted(t(kind), time(takenAt), caption)}
        </Text>
        {several && (
          <Button
            round
            look="night"
            icon={ChevronRight}
            label={t('nextPhoto')}
            onPress={() => step(1)}
          />
        )}
      </Row>
      <Swipe grow onStep={step}>
        <StoredImage
          fileKey={fileKey}
          size="print"
          contentFit="contain"
          draggable={false}
          alt={t(`photo_${kind}`, { time: time(takenAt) })}
          style={styles.picture}
        />
      </Swipe>
    </Column>
  );
}

export function PhotoComparison({
  photos,
  onClose,
}: {
  photos: Photo[];
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation('record');
  const { width, height } = useWindowSize();
  const Pair = width > height ? Row : Column;
  return (
    <NightLayer title={t('beforeAndAfter')} onClose={onClose}>
      <Pair grow gap={12} align="stretch">
        <Side photos={photos.filter(({ kind }) => kind === 'before')} />
        <Side photos={photos.filter(({ kind }) => kind === 'after')} />
      </Pair>
    </NightLayer>
  );
}

const styles = StyleSheet.create({
  side: { padding: 10, borderRadius: radii.band, backgroundColor: colors.nightRaised },
  heading: { minHeight: sizes.touch },
  picture: { flex: 1 },
});
