import { FIX_EVERY_MS, type Position } from '@aplomb/domain/presence/sharing';
import type { FixHandler } from './location';

let handler: FixHandler | undefined;
let timer: ReturnType<typeof setInterval> | undefined;

function locate(): Promise<Position> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
          at: new Date().toISOString(),
        }),
      reject,
      { enableHighAccuracy: true, maximumAge: FIX_EVERY_MS / 4, timeout: FIX_EVERY_MS / 2 },
    ),
  );
}

async function takeFix(): Promise<void> {
  await handler?.(await locate());
}

export function onFix(handle: FixHandler): void {
  handler = handle;
}

/** A browser puts its own question at the first fix. */
export async function askForLocation(): Promise<boolean> {
  return (await navigator.permissions.query({ name: 'geolocation' })).state !== 'denied';
}

export async function startTracking(): Promise<void> {
  if (timer) return;
  timer = setInterval(() => takeFix().catch(() => undefined), FIX_EVERY_MS);
  await takeFix();
}

export async function stopTracking(): Promise<void> {
  clearInterval(timer);
  timer = undefined;
}
