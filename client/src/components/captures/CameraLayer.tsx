import { CameraView } from 'expo-camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Images from 'lucide-react-native/icons/images';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { Column, Row } from '@/components/shared/Stack';
import { Tap } from '@/components/shared/Tap';
import { useBusy } from '@/components/shared/useBusy';
import { colors, radii } from '@/constants/theme';
import { useCamera } from '@/controllers/captures/useCamera';
import { NightLayer } from './NightLayer';
import { PermissionNotice } from './PermissionNotice';

interface CameraLayerProps {
  title: string;
  onShot(uri: string): Promise<unknown>;
  onGallery(): void;
  onClose(): void;
}

/** Stays open between shots. Each one is on disk before it is counted. */
export function CameraLayer({ title, onShot, onGallery, onClose }: CameraLayerProps): ReactNode {
  const { t } = useTranslation(['captures', 'common']);
  const view = useRef<CameraView>(null);
  const { state, onReady, onFailure, shoot } = useCamera(view);
  const [torch, setTorch] = useState(false);
  const [count, setCount] = useState(0);
  const [busy, release] = useBusy(async () => {
    const uri = await shoot();
    if (!uri) return;
    await onShot(uri);
    setCount(count + 1);
  });

  const allowed = state !== 'asking' && state !== 'refused';
  const torchButton = (
    <Button
      round
      look={torch ? 'primary' : 'night'}
      icon={torch ? Flashlight : FlashlightOff}
      label={t(torch ? 'torchOff' : 'torchOn')}
      onPress={() => setTorch(!torch)}
    />
  );
  return (
    <NightLayer
      title={title}
      detail={count > 0 ? t('shots', { count }) : undefined}
      onClose={onClose}
    >
      <Column grow justify="center" style={styles.finder}>
        {allowed && (
          <CameraView
            ref={view}
            facing="back"
            enableTorch={torch}
            onCameraReady={onReady}
            onMountError={onFailure}
            style={StyleSheet.absoluteFill}
          />
        )}
        {state === 'refused' && <PermissionNotice refused="camera" />}
        {state === 'silent' && (
          <Notice text={t('cameraSilent')}>
            <Button look="outline" icon={Images} label={t('gallery')} onPress={onGallery} />
          </Notice>
        )}
      </Column>
      <Row>
        <Row grow>
          <Button round look="night" icon={Images} label={t('gallery')} onPress={onGallery} />
          {state === 'ready' && torchButton}
        </Row>
        <Tap
          label={t('shutter')}
          disabled={state !== 'ready' || busy}
          onPress={release}
          style={styles.shutter}
        >
          <View style={styles.disc} />
        </Tap>
        <Row grow justify="flex-end">
          <Button
            look={count > 0 ? 'success' : 'night'}
            label={t('common:done')}
            disabled={busy}
            onPress={onClose}
          />
        </Row>
      </Row>
    </NightLayer>
  );
}

const styles = StyleSheet.create({
  finder: {
    padding: 16,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.nightRaised,
  },
  shutter: { padding: 4, borderWidth: 3, borderColor: colors.accent, borderRadius: radii.capsule },
  disc: { width: 60, height: 60, borderRadius: radii.capsule, backgroundColor: colors.white },
});
