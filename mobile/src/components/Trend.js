import { tn } from '@pelota/rules/language';
import { FORM_LETTERS, FORM_TONES, describeForm } from '@pelota/rules/screens/profile';
import { StyleSheet, View } from 'react-native';
import { circle, tint } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** The latest results, such as "WLW", newest last. */
export function FormCircles({ form, size = 18 }) {
  if (!form) return null;
  return (
    <View role="img" accessible aria-label={describeForm(form)} style={styles.form}>
      {[...form].map((letter, index) => (
        <View
          key={index}
          style={[circle(size), { backgroundColor: tint(FORM_TONES[letter], 0.15) }]}
        >
          <Text size={Math.max(11, size / 2)} tone={FORM_TONES[letter]}>
            {FORM_LETTERS[letter]}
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
