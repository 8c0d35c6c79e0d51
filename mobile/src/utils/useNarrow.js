import { useWindowDimensions } from 'react-native';
import { textScale } from '../services/textSize';
import { PHONE_WIDTH } from '../theme';

/** Whether the screen, at the user's text size, lacks the width `needed` to set things side by side. */
export const useNarrow = (needed = 310) =>
  Math.min(useWindowDimensions().width, PHONE_WIDTH) / textScale < needed;
