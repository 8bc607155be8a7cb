import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's Back, for a screen that must ask before it is left. */
export function useBackButton(onPress: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}
