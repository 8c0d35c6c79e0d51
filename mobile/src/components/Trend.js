import { messages, t, tn } from '@pelota/rules/language';
import { StyleSheet, View } from 'react-native';
import { circle, tint } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = { W: 'good', L: 'bad' };
const WORDS = messages({ W: 'won|a match', L: 'lost|a match' });
const LETTERS = messages({ W: 'W|won, in a table', L: 'L|lost, in a table' });

/** The latest results, such as "WLW", newest last. */
export function FormCircles({ form, size = 18 }) {
  if (!form) return null;
  const letters = [...form];
  return (
    <View
      role="img"
      accessible
      aria-label={t('Latest results: {{list}}', {
        list: letters.map(letter => WORDS[letter]).join(', '),
      })}
      style={styles.form}
    >
      {letters.map((letter, index) => (
        <View key={index} style={[circle(size), { backgroundColor: tint(TONES[letter], 0.15) }]}>
          <Text size={Math.max(11, size / 2)} tone={TONES[letter]}>
            {LETTERS[letter]}
          </Text>
        </View>
      ))}
    </View>
  );
}

export const describeMovement = places =>
  places > 0
    ? tn(places, 'Up {{count}} place', 'Up {{count}} places')
    : tn(Math.abs(places), 'Down {{count}} place', 'Down {{count}} places');

/** The places gained or lost since the previous round, or in a season ranking's last week. */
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
