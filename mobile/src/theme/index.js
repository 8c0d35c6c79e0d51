import { FACES, PHONE_WIDTH, THUMB, corner, gap, palette, tint } from '@pelota/rules/screens/look';
import { Platform } from 'react-native';
import { drawnTextScale } from '../services/textSize';

export { PHONE_WIDTH, THUMB, corner, gap, palette, tint };

const face = ({ weight, size, lineHeight, ...more }) => ({
  fontFamily: `Outfit-${weight}`,
  fontSize: size * drawnTextScale,
  ...(lineHeight && { lineHeight: lineHeight * drawnTextScale }),
  ...more,
});

export const lettering = Object.fromEntries(
  Object.entries(FACES).map(([kind, each]) => [kind, face(each)]),
);

// not-a-message: a font weight.
/** Lettering that is part of a drawing, and keeps its size: pass it as a Text's `size`. */
export const fixedLettering = (fontSize, weight = 'Bold') => ({
  fontFamily: `Outfit-${weight}`,
  fontSize,
});

export const layout = {
  fill: { flex: 1, minWidth: 0 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: gap.x2 },
  wrap: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: gap.x2 },
  stack: { gap: gap.x3 },
  centre: { alignItems: 'center', justifyContent: 'center' },
  page: { padding: gap.x4, paddingBottom: gap.x8, gap: gap.x3 },
  /** In a browser, what is to be read keeps to a phone's width. */
  column: Platform.select({
    web: { width: '100%', maxWidth: PHONE_WIDTH, marginHorizontal: 'auto' },
  }),
  cover: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
};

export const circle = size => ({
  width: size,
  height: size,
  borderRadius: size / 2,
  ...layout.centre,
});
