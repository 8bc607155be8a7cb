import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import { catchUp } from '@/offline/catchUp';
import { sharePosition } from '@/offline/positions';
import { onFix } from './location';

const CATCH_UP_TASK = 'catch-up';
/** The least that either system allows. They choose the moment themselves. */
const CATCH_UP_MIN = 15;

defineTask(CATCH_UP_TASK, () =>
  catchUp().then(
    () => BackgroundTaskResult.Success,
    () => BackgroundTaskResult.Failed,
  ),
);

// Sharing keeps the app awake, so a technician on the road hears of an emergency within a minute.
onFix(async (position) => {
  const wanted = await sharePosition(position);
  if (AppState.currentState !== 'active') await catchUp().catch(() => undefined);
  return wanted;
});

export function prepareForFieldWork(): Promise<void> {
  return registerTaskAsync(CATCH_UP_TASK, { minimumInterval: CATCH_UP_MIN });
}
