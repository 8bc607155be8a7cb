import { router } from 'expo-router';

export function useGoBack(): () => void {
  return router.back;
}

/** A phone has no tab to close or reload. */
export function useAskBeforeClosing(_unsaved: boolean): void {}

/** Nor has it an address. */
export function useAddressReturn(): () => void {
  return () => undefined;
}
