import { t } from '@pelota/rules/language';
import { storedSignature } from '@pelota/rules/report/signature';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { corner, palette } from '../../theme';

export function Ink({ viewBox, paths }) {
  return (
    <Svg width="100%" height="100%" viewBox={viewBox.join(' ')}>
      {paths.map((d, index) => (
        <Path
          key={index}
          d={d}
          fill="none"
          stroke={palette.onBrand}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}

export function SignatureImage({ svg }) {
  return (
    <View role="img" aria-label={t('Signature')} accessible style={styles.paper}>
      <Ink {...storedSignature(svg)} />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    height: 120,
    borderRadius: corner.key,
    backgroundColor: palette.bright,
    overflow: 'hidden',
  },
});
