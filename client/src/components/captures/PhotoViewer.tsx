import type { Photo } from '@aplomb/domain/interventions/captures';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Column, Row } from '@/components/shared/Stack';
import { Swipe } from '@/components/shared/Swipe';
import { Text } from '@/components/shared/Text';
import { useFormats } from '@/i18n/useFormats';
import { CaptureImage } from './CaptureImage';
import { NightLayer } from './NightLayer';

interface PhotoViewerProps {
  photos: Photo[];
  firstId: string;
  onClose(): void;
  /** Stands in place of the caption, where it gives anything. */
  tools?(photo: Photo): ReactNode;
}

export function PhotoViewer({ photos, firstId, onClose, tools }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation('captures');
  const { dateTime, time } = useFormats();
  const [wanted, setWanted] = useState(() => photos.findIndex(({ id }) => id === firstId));
  const index = Math.max(0, Math.min(wanted, photos.length - 1));
  const photo = photos[index];
  if (!photo) return null;

  const step = (by: number): void => setWanted((index + by + photos.length) % photos.length);
  const { id, kind, fileKey, caption, takenAt, lat, lng } = photo;
  const place = lat !== null && lng !== null ? ` · ${lat.toFixed(4)}, ${lng.toFixed(4)}` : '';
  return (
    <NightLayer title={t(kind)} detail={dateTime(takenAt) + place} onClose={onClose}>
      <Swipe grow onStep={step}>
        <CaptureImage
          id={id}
          fileKey={fileKey}
          size="print"
          contentFit="contain"
          alt={caption || t(`photo_${kind}`, { time: time(takenAt) })}
          style={styles.picture}
        />
      </Swipe>
      <Column style={styles.foot}>
        {tools?.(photo) || (
          <Text color="white" align="center">
            {caption}
          </Text>
        )}
        {photos.length > 1 && (
          <Row justify="space-between">
            <Button
              round
              look="night"
              icon={ChevronLeft}
              label={t('previousPhoto')}
              onPress={() => step(-1)}
            />
            <Text color="nightText">
              {t('position', { index: index + 1, total: photos.length })}
            </Text>
            <Button
              round
              look="night"
              icon={ChevronRight}
              label={t('nextPhoto')}
              onPress={() => step(1)}
            />
          </Row>
        )}
      </Column>
    </NightLayer>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1 },
  foot: { width: '100%', maxWidth: 520, alignSelf: 'center' },
});
