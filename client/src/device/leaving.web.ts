import { router, useNavigation, usePathname } from 'expo-router';
import { useEffect } from 'react';

/** The router forgets the pages of a group that it has left, so only the browser can return to one. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => (navigation.getState()?.index ? router.back() : history.back());
}

export function useAskBeforeClosing(unsaved: boolean): void {
  useEffect(() => {
    if (!unsaved) return;
    const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, [unsaved]);
}

/** The browser's Back changes the address before anything can ask. Staying must change it again. */
export function useAddressReturn(): () => void {
  const pathname = usePathname();
  return () => {
    if (location.pathname !== pathname) history.forward();
  };
}
