// Part of the service worker, through which alone Chrome on Android shows notifications.
self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(
    self.clients.matchAll({ type: 'window' }).then(([page]) => {
      if (!page) return self.clients.openWindow(self.registration.scope);
      page.postMessage({ tappedNotice: event.notification.data });
      return page.focus();
    }),
  );
});
