import { forgetTap, passTapOn } from './notifierTaps';

export const mayNotify = async () => window.Notification?.permission === 'granted';

export const askToNotify = async () =>
  (await window.Notification?.requestPermission()) === 'granted';

/** A page cannot open the browser's settings. */
export const openNotificationSettings = null;

export async function showNotification(title, body, data) {
  await (await navigator.serviceWorker.ready).showNotification(title, { body, data });
}

export async function clearNotifications() {
  forgetTap();
  const worker = await navigator.serviceWorker?.getRegistration();
  if (worker && (await mayNotify()))
    for (const shown of await worker.getNotifications()) shown.close();
}

// The service worker passes a tap on: see web/public/notificationTaps.js.
navigator.serviceWorker?.addEventListener('message', ({ data }) => data.route && passTapOn(data));
