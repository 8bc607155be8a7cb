import type { Photo } from '@aplomb/domain/interventions/captures';
import type { ReportPhotos } from '@aplomb/domain/reports/work';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { colors, radii } from '@/constants/theme';

interface SummaryPhotosProps extends ReportPhotos {
  photos: Photo[];
  renderPhoto(photo: Photo): ReactNode;
}

export function SummaryPhotos({
  pairs,
  unpaired,
  photos,
  renderPhoto,
}: SummaryPhotosProps): ReactNode {
  return (
    <Row wrap gap={6} align="flex-start" justify="space-between">
      {[...pairs.flat(), ...unpaired].map(({ id, label, caption }) => {
        const photo = photos.find((taken) => taken.id === id);
        return (
          <Column key={id} gap={4} style={styles.tile}>
            <View style={styles.frame}>{photo && renderPhoto(photo)}</View>
            <Text variant="small">
              <Text variant="inline" weight="bold" color="strong">
                {label}
              </Text>{' '}
              {caption}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { width: '48.5%', paddingBottom: 6 },
  frame: {
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.page,
  },
});
