import type { Photo } from '@aplomb/domain/interventions/captures';
import { dotted } from '@aplomb/domain/text/dotted';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/shared/Stack';
import { Tap } from '@/components/shared/Tap';
import { Text } from '@/components/shared/Text';
import { colors, radii } from '@/constants/theme';
import { useFormats } from '@/i18n/useFormats';
import { CaptureImage } from './CaptureImage';

export function PhotoGrid({
  photos,
  onOpen,
}: {
  photos: Photo[];
  onOpen(id: string): void;
}): ReactNode {
  const { t } = useTranslation('captures');
  const { time } = useFormats();
  if (photos.length === 0) return null;
  return (
    <Row wrap gap={6} justify="space-between">
      {photos.map(({ id, kind, fileKey, takenAt, caption }) => (
        <Tap
          key={id}
          label={t(`photo_${kind}`, { time: time(takenAt) })}
          onPress={() => onOpen(id)}
          style={styles.tile}
        >
          <Column grow align="center" justify="center">
            <ImageIcon size={28} color={colors.inputOutline} />
          </Column>
          <CaptureImage
            id={id}
            fileKey={fileKey}
            alt={caption || t(kind)}
            style={StyleSheet.absoluteFill}
          />
          <Text
            variant="small"
            weight="semibold"
            color="white"
            numberOfLines={1}
            style={styles.caption}
          >
            {dotted(time(takenAt), caption)}
          </Text>
        </Tap>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: '48.8%',
    aspectRatio: 1.45,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.divider,
  },
  caption: {
    zIndex: 1,
    position: 'relative',
    paddingHorizontal: 8,
    paddingVertical: 4,
    backgroundColor: colors.caption,
  },
});
