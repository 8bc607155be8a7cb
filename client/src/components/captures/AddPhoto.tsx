import type { Photo } from '@aplomb/domain/interventions/captures';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconDisc } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { Row } from '@/components/shared/Stack';
import { Tap } from '@/components/shared/Tap';
import { Text } from '@/components/shared/Text';
import { colors, radii } from '@/constants/theme';

interface AddPhotoProps {
  kind: Photo['kind'];
  busy: boolean;
  onCamera(): void;
  onGallery(): void;
}

export function AddPhoto({ kind, busy, onCamera, onGallery }: AddPhotoProps): ReactNode {
  const { t } = useTranslation('captures');
  return (
    <Row style={styles.frame}>
      <Tap onPress={onCamera} style={styles.camera}>
        <IconDisc icon={Camera} size={44} fill={colors.cream} ink={colors.orangeText} />
        <Text grow weight="bold" color="strong">
          {t(`take_${kind}`)}
        </Text>
      </Tap>
      <Button
        round
        look="outline"
        icon={Images}
        busy={busy}
        label={t(`pick_${kind}`)}
        onPress={onGallery}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: {
    paddingRight: 12,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputOutline,
    borderRadius: radii.band,
    backgroundColor: colors.page,
  },
  camera: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 14,
    borderRadius: radii.band,
  },
});
