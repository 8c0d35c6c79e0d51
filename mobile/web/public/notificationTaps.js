// Part of the service worker: a tap on a notification opens its screen.
self.addEventListener('notificationclick', event => {
  const { data } = event.notification;
  event.notification.close();
  event.waitUntil(
    self.clients.matchAll({ type: 'window' }).then(async ([open]) => {
      const page = open ?? (await self.clients.openWindow(`/app${data.route}`));
      page?.postMessage(data);
      return open?.focus();
    }),
  );
});
