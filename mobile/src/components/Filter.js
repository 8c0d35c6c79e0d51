import { labelled } from '@pelota/rules/text/punctuation';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { corner, gap } from '../theme';
import { Button } from './Button';
import { Picker } from './Picker';

/** A pill that shows the chosen one of its `options`, and opens them. */
export function Filter({ name, ...choice }) {
  const [open, setOpen] = useState(false);
  const { title } = choice.options.find(option => option.value === choice.value);
  return (
    <>
      <Button
        small
        kind="quiet"
        icon="chevron-down"
        title={title}
        label={labelled(name, title)}
        style={styles.filter}
        onPress={() => setOpen(true)}
      />
      {open && <Picker title={name} onClose={() => setOpen(false)} {...choice} />}
    </>
  );
}

const styles = StyleSheet.create({
  filter: {
    flexDirection: 'row-reverse',
    gap: 2,
    paddingRight: gap.x2,
    borderRadius: corner.round,
  },
});
