import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { corner, palette } from '../../../theme';

/** A news item's picture. It takes no room if there is none, or it cannot be fetched. */
export function NewsImage({ url, small }) {
  const [failed, setFailed] = useState(null);
  if (!url || failed === url) return null;
  return (
    <Image
      aria-hidden
      source={{ uri: url }}
      onError={() => setFailed(url)}
      style={[styles.image, small ? styles.small : styles.wide]}
    />
  );
}

const styles = StyleSheet.create({
  image: { borderRadius: corner.key, backgroundColor: palette.raised },
  wide: { width: '100%', aspectRatio: 16 / 9 },
  small: { width: 76, height: 56 },
});
