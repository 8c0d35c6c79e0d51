import notifee, { AndroidImportance, AuthorizationStatus, EventType } from '@notifee/react-native';
import { t } from '@pelota/rules/language';
import { Linking, Platform } from 'react-native';
import { forgetTap, passTapOn } from './notifierTaps';

const CHANNEL = { id: 'federation', importance: AndroidImportance.HIGH };

const isAllowed = settings => settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;

export const askToNotify = async () => isAllowed(await notifee.requestPermission());

export const mayNotify = async () => isAllowed(await notifee.getNotificationSettings());

export const openNotificationSettings = () => Linking.openSettings();

/** A tap on it hands `data` to `watchTaps`. */
export async function showNotification(title, body, data) {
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
    data,
    android,
  });
}

export function clearNotifications() {
  forgetTap();
  return notifee.cancelAllNotifications();
}

async function onEvent({ type, detail }) {
  if (type === EventType.PRESS) passTapOn(detail.notification.data);
}

// Set as the app loads, to hear the tap that starts it: Android tells the first, and iOS the second.
notifee.onBackgroundEvent(onEvent);
notifee.onForegroundEvent(onEvent);
