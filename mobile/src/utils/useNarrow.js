import { useWindowDimensions } from 'react-native';
import { textScale } from '../services/textSize';
import { PHONE_WIDTH } from '../theme';

/** Whether large text leaves too little width to set things side by side. */
export const useNarrow = () => Math.min(useWindowDimensions().width, PHONE_WIDTH) / textScale < 310;
