import { t } from '@pelota/rules/language';
import { strokePath } from '@pelota/rules/report/signature';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ownTouches } from '../../services/ownTouches';
import { corner, gap, layout, palette } from '../../theme';
import { Ink } from './SignatureImage';

const HEIGHT = 200;
const yes = () => true;
const no = () => false;

/** Records a finger's strokes. `onChange` gets the whole `{viewBox, paths}` after each one. */
export function SignaturePad({ paths, onChange }) {
  const [width, setWidth] = useState(300);
  const [wet, setWet] = useState(null);
  const stroke = useRef(null);
  const viewBox = [0, 0, width, HEIGHT];

  function begin(event) {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    // Later events measure `location` from whatever is under the finger, so use the page's frame.
    stroke.current = { left: pageX - locationX, top: pageY - locationY, points: [] };
    extend(event);
    // Stops Android's scroll views from taking the touch.
    return true;
  }

  function extend({ nativeEvent: { pageX, pageY } }) {
    const { left, top, points } = stroke.current;
    points.push([
      Math.min(Math.max(pageX - left, 0), width),
      Math.min(Math.max(pageY - top, 0), HEIGHT),
    ]);
    setWet(strokePath(points));
  }

  function finish(event) {
    extend(event);
    setWet(null);
    onChange({ viewBox, paths: [...paths, strokePath(stroke.current.points)] });
  }

  return (
    <View
      ref={ownTouches}
      role="img"
      aria-label={t('Signature pad')}
      accessible
      style={styles.pad}
      onLayout={event => setWidth(Math.round(event.nativeEvent.layout.width))}
      onStartShouldSetResponder={yes}
      onResponderTerminationRequest={no}
      onResponderGrant={begin}
      onResponderMove={extend}
      onResponderRelease={finish}
      onResponderTerminate={finish}
    >
      <View style={styles.surface}>
        <View style={styles.baseline} />
        <Ink viewBox={viewBox} paths={wet ? [...paths, wet] : paths} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    height: HEIGHT,
    borderRadius: corner.card,
    backgroundColor: palette.bright,
    overflow: 'hidden',
    touchAction: 'none',
    userSelect: 'none',
  },
  surface: { ...layout.cover, pointerEvents: 'none' },
  baseline: {
    position: 'absolute',
    left: gap.x6,
    right: gap.x6,
    bottom: 48,
    height: 1,
    backgroundColor: palette.muted,
  },
});
