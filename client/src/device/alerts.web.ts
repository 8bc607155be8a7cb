import type { InboxItem } from '@aplomb/domain/notifications/inbox';
import type { OpenedAlert } from './alerts';

// Phones' browsers show notifications only through a service worker, which needs HTTPS.
const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker;
const permission = (): NotificationPermission =>
  workers && 'Notification' in window ? Notification.permission : 'denied';

export async function mayAskForAlerts(): Promise<boolean> {
  return permission() === 'default';
}

export async function askForAlerts(): Promise<void> {
  await Notification.requestPermission();
}

export async function raiseAlert({ id, title, body, link, priority }: InboxItem): Promise<void> {
  if (permission() !== 'granted') return;
  const worker = await workers?.ready;
  await worker?.showNotification(title, {
    body,
    tag: id,
    icon: '/icon-512.png',
    data: { id, link },
    requireInteraction: priority === 'high',
  });
}

export function onAlertOpened(open: (alert: OpenedAlert) => void): () => void {
  const listener = ({ data }: MessageEvent<OpenedAlert>): void => open(data);
  workers?.addEventListener('message', listener);
  return () => workers?.removeEventListener('message', listener);
}
