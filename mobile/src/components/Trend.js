import { t } from '@pelota/rules/language';
import { plural } from '@pelota/rules/text';
import { StyleSheet, View } from 'react-native';
import { circle, tint } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const RESULTS = { W: { tone: 'good', word: 'won' }, L: { tone: 'bad', word: 'lost' } };

/** The latest results, such as "WLW", newest last. */
export function FormCircles({ form, size = 18 }) {
  if (!form) return null;
  const letters = [...form];
  return (
    <View
      role="img"
      accessible
      aria-label={t('Latest results: {{list}}', {
        list: letters.map(letter => RESULTS[letter].word).join(', '),
      })}
      style={styles.form}
    >
      {letters.map((letter, index) => (
        <View
          key={index}
          style={[circle(size), { backgroundColor: tint(RESULTS[letter].tone, 0.15) }]}
        >
          <Text size={Math.max(11, size / 2)} tone={RESULTS[letter].tone}>
            {letter}
          </Text>
        </View>
      ))}
    </View>
  );
}

export const describeMovement = places =>
  `${places > 0 ? t('Up') : t('Down')} ${plural(Math.abs(places), 'place')}`;

/** The places gained or lost since the previous round. */
export function Movement({ places }) {
  if (!places) return null;
  const tone = places > 0 ? 'good' : 'bad';
  return (
    <View role="img" accessible aria-label={describeMovement(places)} style={styles.movement}>
      <Icon name={places > 0 ? 'arrow-up-bold' : 'arrow-down-bold'} size={11} tone={tone} />
      <Text size={11} tone={tone}>
        {Math.abs(places)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flexDirection: 'row', gap: 2 },
  movement: { flexDirection: 'row', alignItems: 'center' },
});
