import { Camera, type CameraView } from 'expo-camera';
import { type RefObject, useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Some Android cameras never start, and raise no error. */
const PATIENCE_MS = 5000;
/** A camera says that it is ready before its first frame. A shot then fails, or is black. */
const FIRST_FRAME_MS = 600;

type CameraState = 'asking' | 'refused' | 'starting' | 'silent' | 'ready';

interface CameraControls {
  state: CameraState;
  onReady(): void;
  onFailure(): void;
  shoot(): Promise<string | undefined>;
}

export function useCamera(view: RefObject<CameraView | null>): CameraControls {
  const [state, setState] = useState<CameraState>('asking');

  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => setState(granted ? 'starting' : 'refused'),
      () => setState('silent'),
    );
  }, []);

  useEffect(() => {
    if (state !== 'starting') return;
    const timer = setTimeout(() => setState('silent'), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [state]);

  useEffect(() => {
    if (state !== 'refused') return;
    const backFromSettings = AppState.addEventListener('change', async () => {
      if ((await Camera.getCameraPermissionsAsync()).granted) setState('starting');
    });
    return () => backFromSettings.remove();
  }, [state]);

  const take = async (): Promise<string | undefined> =>
    (await view.current?.takePictureAsync({ imageType: 'jpg', quality: 0.9 }))?.uri;
  const takeShortly = (): Promise<string | undefined> =>
    new Promise((resolve) => setTimeout(resolve, FIRST_FRAME_MS)).then(take);
  return {
    state,
    onReady: () => void setTimeout(() => setState('ready'), FIRST_FRAME_MS),
    onFailure: () => setState('silent'),
    shoot: () => take().catch(takeShortly),
  };
}
