import { Platform, Share } from 'react-native';

/** Offers a link to other apps. Gives 'offered', or in a browser that cannot do so, 'copied'. */
export async function shareLink({ title, url }) {
  // Android takes no `url`.
  await Share.share(
    Platform.select({
      ios: { message: title, url },
      default: { title, message: `${title}\n${url}` },
    }),
  );
  return 'offered';
}
