import { PixelRatio } from 'react-native';

/** How much larger than usual the user wants text. */
export const textScale = PixelRatio.getFontScale();

/** The part of that which the app must apply itself. A phone applies it all. */
export const drawnTextScale = 1;
