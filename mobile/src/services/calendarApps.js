import { Linking, Platform } from 'react-native';

/** A calendar subscribes to a `webcal:` address, where it would import an `https:` one only once. */
const asWebcal = url => url.replace(/^https?:/, 'webcal:');

/** Android's own calendar is Google's, which takes no `webcal:` link. */
export const PREFERS_GOOGLE =
  Platform.OS === 'android' || (Platform.OS === 'web' && /Android/.test(navigator.userAgent));

export const subscribeOnDevice = url => Linking.openURL(asWebcal(url));

export const subscribeInGoogle = url =>
  Linking.openURL(
    `https://calendar.google.com/calendar/render?cid=${encodeURIComponent(asWebcal(url))}`,
  );
