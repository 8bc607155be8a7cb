import { useState } from 'react';
import { toastFailure } from '@/context/feedback';

/** Runs a press once at a time, and shows its failure, so that no button can fail in silence. */
export function useBusy(action: () => unknown): [boolean, () => void] {
  const [busy, setBusy] = useState(false);
  const run = (): void => {
    if (busy) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    setBusy(true);
    void result.catch(toastFailure).finally(() => setBusy(false));
  };
  return [busy, run];
}
