import { Platform } from 'react-native';
import { drawnTextScale } from '../services/textSize';

export const palette = {
  page: '#000000',
  card: '#111111',
  raised: '#161616',
  sheet: '#1A1A1A',
  line: 'rgba(255, 255, 255, 0.15)',
  hairline: 'rgba(255, 255, 255, 0.05)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  outline: '#4A4F57',
  brand: '#FFCC00',
  brandDeep: '#E6B800',
  onBrand: '#000000',
  bright: '#FFFFFF',
  muted: '#A0AAB5',
  faint: '#8A95A5',
  good: '#2ED573',
  caution: '#FF8F00',
  bad: '#FF5252',
  neutral: '#2196F3',
  // The sides of a match in play: lettering on black, and keys under white lettering.
  redSide: '#FF5C5C',
  redKey: '#D32F2F',
  blueSide: '#4DA8FF',
  blueKey: '#1565C0',
};

/** A tone of the palette, such as 'brand', at a share of its strength. */
export const tint = (tone, share) =>
  palette[tone] +
  Math.round(share * 255)
    .toString(16)
    .padStart(2, '0');

/** Spacing, in multiples of 4. */
export const gap = { x1: 4, x2: 8, x3: 12, x4: 16, x5: 20, x6: 24, x8: 32 };

export const corner = {
  chip: 6,
  badge: 8,
  key: 10,
  match: 12,
  card: 14,
  row: 18,
  control: 20,
  sheet: 28,
  round: 999,
};

/** The least size of anything that can be tapped. */
export const THUMB = 44;

export const PHONE_WIDTH = 430;

const face = (weight, size, more) => ({
  fontFamily: `Outfit-${weight}`,
  fontSize: size * drawnTextScale,
  ...more,
});

// not-a-message: font weights.
export const lettering = {
  hero: face('ExtraBold', 32),
  title: face('Bold', 24),
  figure: face('ExtraBold', 22),
  section: face('Bold', 19),
  heading: face('Bold', 18),
  strong: face('Bold', 16),
  name: face('SemiBold', 15),
  body: face('Regular', 16),
  prose: face('Regular', 16, { lineHeight: 25 * drawnTextScale }),
  label: face('Bold', 14),
  cell: face('Medium', 14),
  note: face('Regular', 13),
  tag: face('Bold', 11, { textTransform: 'uppercase', letterSpacing: 0.6 }),
};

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
