import type { InboxItem } from '@aplomb/domain/notifications/inbox';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/i18n';

export type OpenedAlert = Pick<InboxItem, 'id' | 'link'>;

const channelOf = { normal: 'jobs', high: 'emergencies' };

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channelOf.normal, {
    name: i18n.t('field:jobsChannel'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  await Notifications.setNotificationChannelAsync(channelOf.high, {
    name: i18n.t('field:emergenciesChannel'),
    importance: Notifications.AndroidImportance.MAX,
    vibrationPattern: [0, 400, 200, 400],
  });
}

export async function mayAskForAlerts(): Promise<boolean> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  return !granted && canAskAgain;
}

export async function askForAlerts(): Promise<void> {
  // Android shows its question only once a channel exists.
  await createChannels();
  await Notifications.requestPermissionsAsync();
}

export async function raiseAlert({ id, title, body, link, priority }: InboxItem): Promise<void> {
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  await createChannels();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: true,
      data: { id, link },
      interruptionLevel: priority === 'high' ? 'timeSensitive' : 'active',
    },
    trigger: Platform.OS === 'android' ? { channelId: channelOf[priority] } : null,
  });
}

/** Also reports the tap that launched the app. */
export function onAlertOpened(open: (alert: OpenedAlert) => void): () => void {
  const handle = (response: Notifications.NotificationResponse | null): void => {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    open(response.notification.request.content.data as OpenedAlert);
  };
  handle(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  return () => subscription.remove();
}
