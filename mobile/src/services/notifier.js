import notifee, { AndroidImportance, AuthorizationStatus, EventType } from '@notifee/react-native';
import { t } from '@pelota/rules/language';
import { Linking, Platform } from 'react-native';

const CHANNEL = { id: 'federation', importance: AndroidImportance.HIGH };

const isAllowed = settings => settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;

export const askToNotify = async () => isAllowed(await notifee.requestPermission());

export const mayNotify = async () => isAllowed(await notifee.getNotificationSettings());

export const openNotificationSettings = () => Linking.openSettings();

export async function showNotification(title, body, route) {
  // Android reads a notification's words as HTML.
  const plain = text =>
    Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
  const android = {
    channelId: await notifee.createChannel({ ...CHANNEL, name: t('Federation') }),
    smallIcon: 'ic_notification',
    pressAction: { id: 'default' },
  };
  await notifee.displayNotification({
    title: plain(title),
    body: plain(body),
    data: { route },
    android,
  });
}

let openRoute = null;
let unopened = null;

export function clearNotifications() {
  unopened = null;
  return notifee.cancelAllNotifications();
}

async function onEvent({ type, detail }) {
  if (type !== EventType.PRESS) return;
  const { route } = detail.notification.data;
  if (openRoute) openRoute(route);
  else unopened = route;
}

// Set as the app loads, to hear the tap that starts it: Android tells the first, and iOS the second.
notifee.onBackgroundEvent(onEvent);
notifee.onForegroundEvent(onEvent);

/** Calls `listener(route)` for each tap on a notification, and for one that came before. Gives the function that stops it. */
export function watchTaps(listener) {
  openRoute = listener;
  if (unopened) listener(unopened);
  unopened = null;
  return () => {
    openRoute = null;
  };
}
