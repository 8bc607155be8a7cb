import { FIX_EVERY_MS, type Position } from '@aplomb/domain/presence/sharing';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { colors } from '@/constants/theme';
import { i18n } from '@/i18n';

/** Receives a fix, and says whether more are wanted. */
export type FixHandler = (position: Position) => Promise<boolean>;

const SHARING_TASK = 'share-position';
const JITTER_MS = 2000;
const UNKNOWN_ACCURACY_M = 1000;

function positionOf({ coords, timestamp }: Location.LocationObject): Position {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy ?? UNKNOWN_ACCURACY_M,
    at: new Date(timestamp).toISOString(),
  };
}

/** Call it once, as the app's code loads. */
export function onFix(handle: FixHandler): void {
  let handledAt = 0;
  defineTask<{ locations?: Location.LocationObject[] } | null>(SHARING_TASK, async ({ data }) => {
    const latest = data?.locations?.at(-1);
    // iOS ignores the interval asked for.
    if (!latest || Math.abs(latest.timestamp - handledAt) < FIX_EVERY_MS - JITTER_MS) return;
    handledAt = latest.timestamp;
    if (!(await handle(positionOf(latest)))) await stopTracking();
  });
}

/** “While using the app” is enough: tracking that starts in front goes on in the background. */
export async function askForLocation(): Promise<boolean> {
  return (await Location.requestForegroundPermissionsAsync()).granted;
}

/** Fails if the device will not give a position. Android allows it only while the app is in front. */
export function startTracking(): Promise<void> {
  return Location.startLocationUpdatesAsync(SHARING_TASK, {
    accuracy: Location.Accuracy.High,
    timeInterval: FIX_EVERY_MS,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: i18n.t('field:sharingOn'),
      notificationBody: i18n.t('field:sharingOnHint'),
      notificationColor: colors.accent,
    },
  });
}

export async function stopTracking(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(SHARING_TASK))
    await Location.stopLocationUpdatesAsync(SHARING_TASK);
}
