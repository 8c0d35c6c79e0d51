// Part of the service worker: a tap on a notification opens its screen.
self.addEventListener('notificationclick', event => {
  const { data } = event.notification;
  event.notification.close();
  event.waitUntil(
    self.clients.matchAll({ type: 'window' }).then(([page]) => {
      page?.postMessage(data);
      return page ? page.focus() : self.clients.openWindow(`/app${data.route}`);
    }),
  );
});
