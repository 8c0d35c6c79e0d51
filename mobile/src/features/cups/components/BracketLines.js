import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { palette } from '../../../theme';

const polyline = ({ points }) => `M ${points.map(point => point.join(' ')).join(' L ')}`;

export const Lines = ({ lines, ...paint }) =>
  lines.length > 0 && (
    <Path d={lines.map(polyline).join(' ')} fill="none" strokeLinejoin="round" {...paint} />
  );

/** The lines within the window `shown`. The picture is no larger, since a phone cannot hold one the size of a large bracket. */
export function BracketLines({ lines, litId, shown: [left, top, right, bottom] }) {
  const [width, height] = [right - left, bottom - top];
  const isLit = line => Boolean(litId) && line.teamId === litId;
  const near = lines.filter(
    ({ points }) => points.some(([, y]) => y >= top) && points.some(([, y]) => y <= bottom),
  );
  return (
    <View aria-hidden style={[styles.picture, { left, top }]}>
      <Svg width={width} height={height} viewBox={[left, top, width, height].join(' ')}>
        <Lines
          lines={near.filter(line => !isLit(line))}
          stroke={palette.outline}
          strokeWidth={1.5}
        />
        <Lines lines={near.filter(isLit)} stroke={palette.brand} strokeWidth={3} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ picture: { position: 'absolute', pointerEvents: 'none' } });
