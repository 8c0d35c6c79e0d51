// The values of LOOK.md, for the app's theme and for the pages that the server draws.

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

/** The kinds of lettering, at the usual text size. */
export const FACES = {
  hero: { weight: 'ExtraBold', size: 32 },
  title: { weight: 'Bold', size: 24 },
  figure: { weight: 'ExtraBold', size: 22 },
  section: { weight: 'Bold', size: 19 },
  heading: { weight: 'Bold', size: 18 },
  strong: { weight: 'Bold', size: 16 },
  name: { weight: 'SemiBold', size: 15 },
  body: { weight: 'Regular', size: 16 },
  prose: { weight: 'Regular', size: 16, lineHeight: 25 },
  label: { weight: 'Bold', size: 14 },
  cell: { weight: 'Medium', size: 14 },
  note: { weight: 'Regular', size: 13 },
  tag: { weight: 'Bold', size: 11, textTransform: 'uppercase', letterSpacing: 0.6 },
};
