import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** About what the header, the small keys and the gaps take. The score and the point keys share the rest. */
const TAKEN = 340;

/** What the scoreboard has room for between the safe areas. No score or timeout changes it, so no key moves. */
export function useRoom() {
  const { top, bottom } = useSafeAreaInsets();
  const height = useWindowDimensions().height - top - bottom;
  return {
    keyHeight: Math.max(96, Math.min(240, (height - TAKEN) / 2)),
    showsEvents: height >= 620,
    tall: height >= 740,
  };
}
