// Part of the service worker: a tap on a notification brings the app forward, on its subject.
self.addEventListener('notificationclick', (event) => {
  const { data } = event.notification;
  event.notification.close();
  event.waitUntil(
    self.clients.matchAll({ type: 'window' }).then(([tab]) => {
      if (!tab) return self.clients.openWindow(data.link ?? '/');
      tab.postMessage(data);
      return tab.focus();
    }),
  );
});
