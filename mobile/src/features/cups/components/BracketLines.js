import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { palette } from '../../../theme';
import { CARD, playsIn } from '../geometry';

const polyline = ({ points }) => `M ${points.map(point => point.join(' ')).join(' L ')}`;
const box = ({ x, y }) =>
  `M ${x} ${y + 16} h ${CARD.width} v ${CARD.height - 32} h ${-CARD.width} z`;

/**
 * The lines within the window `shown`, and `outlines` of cards too small to read. The picture is
 * only as large as the screen shows it, since a phone cannot hold one the size of a large bracket.
 */
export function BracketLines({ lines, outlines, litId, shown: [left, top, right, bottom, scale] }) {
  const [width, height] = [Math.max(1, right - left), Math.max(1, bottom - top)];
  const isLit = line => Boolean(litId) && line.teamId === litId;
  const near = lines.filter(
    ({ points }) => points.some(([, y]) => y >= top) && points.some(([, y]) => y <= bottom),
  );
  const layers = [
    {
      d: near.filter(line => !isLit(line)).map(polyline),
      fill: 'none',
      stroke: palette.outline,
      strokeWidth: Math.max(1.5, 0.75 / scale),
    },
    { d: outlines.map(box), fill: palette.outline },
    {
      d: near.filter(isLit).map(polyline),
      fill: 'none',
      stroke: palette.brand,
      strokeWidth: Math.max(3, 1.5 / scale),
    },
    { d: outlines.filter(card => playsIn(litId, card.match)).map(box), fill: palette.brand },
  ];
  return (
    <View aria-hidden style={[styles.picture, { left, top, transform: [{ scale: 1 / scale }] }]}>
      <Svg
        width={width * scale}
        height={height * scale}
        viewBox={[left, top, width, height].join(' ')}
      >
        {layers.map(
          ({ d, ...paint }, index) =>
            d.length > 0 && <Path key={index} d={d.join(' ')} strokeLinejoin="round" {...paint} />,
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { position: 'absolute', transformOrigin: 'left top', pointerEvents: 'none' },
});
